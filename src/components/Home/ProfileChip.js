import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useDispatch } from "react-redux";

import Icon from "@/components/Common/Icon";
import Touchable from "@/components/Common/Touchable";
import { activateProfile } from "@/state/commands/custom";
import { TOUCH_TARGET } from "@/theme";

const ProfileChip = ({ ref, id, name, isActive }) => {
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const color = isActive ? colors.onSecondaryContainer : colors.onSurfaceVariant;
    const chipColors = isActive
        ? {
              borderColor: colors.secondaryContainer,
              backgroundColor: colors.secondaryContainer
          }
        : { borderColor: colors.outlineVariant };

    return (
        <Touchable
            ref={ref}
            role="radio"
            aria-checked={isActive}
            style={styles.target}
            onPress={() => dispatch(activateProfile(id))}
        >
            <View style={[styles.chip, chipColors]}>
                {isActive && <Icon name="check" size={18} color={color} />}
                <Text variant="labelLarge" style={{ color }}>
                    {name}
                </Text>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        justifyContent: "center",
        borderRadius: 8
    },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 8,
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderWidth: 1,
        borderRadius: 8
    }
});

export default memo(ProfileChip);
