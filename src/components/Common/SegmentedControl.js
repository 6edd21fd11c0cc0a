import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { TOUCH_TARGET } from "@/theme";

import Touchable from "./Touchable";

/** `labels` maps each value to its label. Segments wrap instead of truncating. */
const SegmentedControl = ({ label, labels, value, onChange }) => {
    const { colors } = useTheme();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[
                styles.group,
                { borderColor: colors.outline, backgroundColor: colors.outline }
            ]}
        >
            {Object.entries(labels).map(([segmentValue, segmentLabel]) => {
                const isSelected = segmentValue === value;
                const backgroundColor = isSelected
                    ? colors.secondaryContainer
                    : colors.surface;
                return (
                    <Touchable
                        key={segmentValue}
                        role="radio"
                        aria-checked={isSelected}
                        style={[styles.segment, { backgroundColor }]}
                        onPress={() => onChange(segmentValue)}
                    >
                        <Text
                            variant="labelLarge"
                            style={isSelected && { color: colors.onSecondaryContainer }}
                        >
                            {segmentLabel}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    // The group's background shows through the gaps as dividers.
    group: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: 1,
        borderWidth: 1,
        borderRadius: TOUCH_TARGET / 2 + 1,
        overflow: "hidden"
    },
    segment: {
        flexGrow: 1,
        minWidth: "30%",
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 8,
        alignItems: "center",
        justifyContent: "center",
        outlineOffset: -4
    }
});

export default SegmentedControl;
