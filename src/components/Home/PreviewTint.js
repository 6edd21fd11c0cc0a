import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { useRuntime } from "@/hooks/useRuntime";
import { selectTint } from "@/state/selectors";
import { computePreviewAlpha, formatRgb } from "@/utils/tint";

function computeTintStyle({ store, overlayAlpha }) {
    const { alpha, rgb } = selectTint(store.getState());
    return {
        backgroundColor: formatRgb(rgb),
        opacity: computePreviewAlpha(alpha, overlayAlpha.get())
    };
}

/** Adds only the tint that the real overlay is not yet drawing. */
const PreviewTint = () => {
    const runtime = useRuntime();
    // A shared value, so that slider and fade steps cause no render.
    const tintStyle = useSharedValue(computeTintStyle(runtime));
    const animatedStyle = useAnimatedStyle(() => ({ ...tintStyle.get() }));

    useEffect(() => {
        const updateStyle = () => tintStyle.set(computeTintStyle(runtime));
        updateStyle();
        const unsubscribeFromStore = runtime.store.subscribe(updateStyle);
        const unsubscribeFromOverlay = runtime.overlayAlpha.subscribe(updateStyle);
        return () => {
            unsubscribeFromStore();
            unsubscribeFromOverlay();
        };
    }, [runtime, tintStyle]);

    return (
        <Animated.View
            testID="preview-tint"
            style={[StyleSheet.absoluteFill, animatedStyle]}
        />
    );
};

export default PreviewTint;
