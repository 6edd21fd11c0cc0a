import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import SupportingText from "@/components/Common/SupportingText";
import Touchable from "@/components/Common/Touchable";
import { useIsCompact } from "@/hooks/useIsCompact";
import { CARD_RADIUS } from "@/theme";
import { formatLevels } from "@/utils/filterValues";

import Swatch from "./Swatch";

const MIN_WIDTH_FOR_INLINE_CONTROLS = 384;

/** `children` are the row's trailing controls. */
const ProfileRow = ({ profile, onPress, children }) => {
    const { colors } = useTheme();
    const isCompact = useIsCompact();
    const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_INLINE_CONTROLS;
    const isActive = useSelector((state) => state.filter.activeProfileId === profile.id);
    const textColor = isActive && { color: colors.onSecondaryContainer };

    return (
        <Card
            style={[
                styles.row,
                isActive && { backgroundColor: colors.secondaryContainer }
            ]}
        >
            <Touchable
                role="radio"
                aria-checked={isActive}
                style={[styles.summary, !isCompact && styles.row]}
                onPress={onPress}
            >
                <Swatch values={profile} />
                <View style={styles.texts}>
                    <View style={[styles.row, styles.heading]}>
                        <Text variant="titleMedium" style={[styles.name, textColor]}>
                            {profile.name}
                        </Text>
                        {isActive && (
                            <Icon name="check-circle" size={16} color={colors.primary} />
                        )}
                    </View>
                    <SupportingText style={textColor}>
                        {profile.colorTempK} K
                    </SupportingText>
                    <SupportingText style={textColor}>
                        {formatLevels(profile)}
                    </SupportingText>
                </View>
            </Touchable>
            <View style={[!isNarrow && styles.row, isCompact && styles.cornerControls]}>
                {children}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    summary: {
        flex: 1,
        gap: 12,
        padding: 12,
        paddingRight: 0,
        borderRadius: CARD_RADIUS,
        outlineOffset: -2
    },
    texts: { flexShrink: 1 },
    heading: { gap: 6, paddingRight: 8 },
    name: { flexShrink: 1, minWidth: 0, textAlign: "left" },
    cornerControls: { flexDirection: "row", position: "absolute", top: 22, right: 0 }
});

export default ProfileRow;
