import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { CARD_RADIUS } from "@/theme";

const Card = ({ style, ...props }) => {
    const { colors } = useTheme();
    return (
        <View
            style={[styles.card, { backgroundColor: colors.surfaceContainer }, style]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    card: { borderRadius: CARD_RADIUS }
});

export default Card;
