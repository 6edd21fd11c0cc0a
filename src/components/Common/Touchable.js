import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

/** A Pressable that shows Material's state layer while it is pressed. */
const Touchable = ({ role = "button", style, children, onPress, disabled, ...props }) => {
    const { colors } = useTheme();

    // Android activates any focused view on Space; the web does so only for buttons.
    function handleKeyDown(event) {
        if (event.key !== " " || role === "button" || disabled) return;
        event.preventDefault();
        onPress();
    }

    return (
        <Pressable
            role={role}
            style={[styles.container, style]}
            disabled={disabled}
            onPress={onPress}
            onKeyDown={handleKeyDown}
            {...props}
        >
            {({ pressed }) => (
                <>
                    {children}
                    {pressed && (
                        <View
                            style={[
                                styles.stateLayer,
                                { backgroundColor: colors.stateLayer }
                            ]}
                        />
                    )}
                </>
            )}
        </Pressable>
    );
};

const styles = StyleSheet.create({
    container: { overflow: "hidden" },
    stateLayer: { position: "absolute", inset: 0, pointerEvents: "none" }
});

export default Touchable;
