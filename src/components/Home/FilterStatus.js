import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSelector } from "react-redux";

import { selectFilterTitle, selectNextChangeText } from "@/state/selectors";
import { SCENE_COLORS } from "@/theme/colors";

function selectStatusText(state) {
    const nextChange = selectNextChangeText(state);
    if (nextChange) return nextChange;
    if (state.filter.enabled) return "Until you turn it off";
    return state.schedule.mode === "sun" ? "Waiting for a location" : "Showing a preview";
}

const FilterStatus = () => {
    const title = useSelector(selectFilterTitle);
    const statusText = useSelector(selectStatusText);
    return (
        <View style={styles.status}>
            <Text
                role="heading"
                variant="titleMedium"
                maxFontSizeMultiplier={1.3}
                style={[styles.text, styles.title]}
            >
                {title}
            </Text>
            <Text variant="bodyLarge" style={styles.text}>
                {statusText}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    status: { flex: 1, paddingBottom: 6 },
    text: { color: SCENE_COLORS.text },
    title: { fontSize: 32, lineHeight: 38 }
});

export default FilterStatus;
