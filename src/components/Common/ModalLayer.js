import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const FADE_IN = {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: 150
};

/** A modal window with a backdrop. Its content stays above the keyboard. */
const ModalLayer = ({ label, onDismiss, onShow, isBackdropEnabled = true, children }) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    const isScreenFocused = useIsFocused();

    // A link can switch tabs, and Android then closes the window without a callback.
    useEffect(() => {
        if (!isScreenFocused) onDismiss();
    }, [isScreenFocused, onDismiss]);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onDismiss}
            onShow={onShow}
        >
            <Animated.View style={[styles.fill, !isMotionReduced && FADE_IN]}>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.fill, { paddingTop: insets.top }]}
                >
                    <View
                        style={[
                            StyleSheet.absoluteFill,
                            { backgroundColor: colors.backdrop }
                        ]}
                        onStartShouldSetResponder={() => isBackdropEnabled}
                        onResponderRelease={onDismiss}
                    />
                    {children}
                </KeyboardAvoidingView>
            </Animated.View>
        </Modal>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1, justifyContent: "center" }
});

export default ModalLayer;
