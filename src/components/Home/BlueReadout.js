import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useSelector } from "react-redux";

import { selectTint } from "@/state/selectors";
import { SCENE_COLORS } from "@/theme/colors";
import { computeBlueReductionPct } from "@/utils/tint";

const selectBlueReductionPct = (state) => computeBlueReductionPct(selectTint(state));

const BlueReadout = () => {
    const reductionPct = useSelector(selectBlueReductionPct);
    return (
        <Text variant="labelLarge" maxFontSizeMultiplier={1.5} style={styles.badge}>
            {reductionPct > 0
                ? `${reductionPct} % less blue on white`
                : "No blue reduction"}
        </Text>
    );
};

const styles = StyleSheet.create({
    badge: {
        alignSelf: "flex-start",
        marginLeft: 4,
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 16,
        fontSize: 13,
        color: SCENE_COLORS.text,
        backgroundColor: SCENE_COLORS.badge
    }
});

export default BlueReadout;
