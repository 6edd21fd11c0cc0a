import { StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { TOUCH_TARGET } from "@/theme";

const Button = ({ style, ...props }) => (
    <PaperButton
        style={[styles.button, style]}
        contentStyle={styles.content}
        {...props}
    />
);

const styles = StyleSheet.create({
    button: { borderRadius: TOUCH_TARGET / 2, minWidth: 80, maxWidth: "100%" },
    content: { minHeight: TOUCH_TARGET }
});

export default Button;
