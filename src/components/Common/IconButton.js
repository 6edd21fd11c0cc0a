import { StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/theme";

import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, size, ...props }) => (
    <Touchable aria-label={label} style={styles.button} {...props}>
        <Icon name={icon} size={size} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: "center",
        justifyContent: "center"
    }
});

export default IconButton;
