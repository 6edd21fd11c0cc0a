import { StyleSheet, View } from "react-native";

/** Aligns buttons to the end, and wraps them when the text is large. */
const ButtonRow = ({ style, children }) => (
    <View style={[styles.row, style]}>{children}</View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 }
});

export default ButtonRow;
