import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { useRuntime } from "@/hooks/useRuntime";
import { selectTint } from "@/state/selectors";
import { computePreviewAlpha, formatRgb } from "@/utils/tint";

/** Adds only the tint that the real overlay is not yet drawing. */
const PreviewTint = () => {
    const { overlayAlpha } = useRuntime();
    const { alpha, rgb } = useSelector(selectTint);
    // A shared value, so that fade steps cause no render.
    const drawnAlpha = useSharedValue(overlayAlpha.get());

    useEffect(() => {
        drawnAlpha.set(overlayAlpha.get());
        return overlayAlpha.subscribe((value) => drawnAlpha.set(value));
    }, [drawnAlpha, overlayAlpha]);

    const opacityStyle = useAnimatedStyle(() => ({
        opacity: computePreviewAlpha(alpha, drawnAlpha.get())
    }));

    return (
        <Animated.View
            testID="preview-tint"
            style={[
                StyleSheet.absoluteFill,
                { backgroundColor: formatRgb(rgb) },
                opacityStyle
            ]}
        />
    );
};

export default PreviewTint;
