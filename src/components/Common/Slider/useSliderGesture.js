import { useEffect } from "react";
import {
    useCompetingGestures,
    usePanGesture,
    useTapGesture
} from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const THUMB_HIT_RADIUS = 20;
const HORIZONTAL_SLOP = 4;
const VERTICAL_SLOP = 8;

/**
 * Returns the gesture, and shared values for the track's width and the thumb's value.
 * The thumb moves on the UI thread, so it never waits for the store.
 */
export function useSliderGesture({ range: { min, max, step }, value, onChange }) {
    const trackWidth = useSharedValue(0);
    const thumbValue = useSharedValue(value);
    const isDragging = useSharedValue(false);
    const hasChanged = useSharedValue(false);
    /** Distance from the thumb to the finger at touch-down; null if it missed the thumb. */
    const grabOffset = useSharedValue(null);

    useEffect(() => {
        if (!isDragging.get()) thumbValue.set(value);
    }, [isDragging, thumbValue, value]);

    function beginTouch({ x }) {
        "worklet";
        const offset = x - ((thumbValue.get() - min) / (max - min)) * trackWidth.get();
        grabOffset.set(Math.abs(offset) <= THUMB_HIT_RADIUS ? offset : null);
        hasChanged.set(false);
    }

    function moveThumb({ x }) {
        "worklet";
        const fraction = clamp((x - (grabOffset.get() ?? 0)) / trackWidth.get(), 0, 1);
        const nextValue = min + Math.round((fraction * (max - min)) / step) * step;
        if (nextValue === thumbValue.get()) return;
        thumbValue.set(nextValue);
        scheduleOnRN(onChange, nextValue, hasChanged.get());
        hasChanged.set(true);
    }

    const pan = usePanGesture({
        activeOffsetX: [-HORIZONTAL_SLOP, HORIZONTAL_SLOP],
        failOffsetY: [-VERTICAL_SLOP, VERTICAL_SLOP],
        onBegin: beginTouch,
        onActivate: (event) => {
            isDragging.set(true);
            moveThumb(event);
        },
        onUpdate: moveThumb,
        onFinalize: () => {
            isDragging.set(false);
        }
    });
    const tap = useTapGesture({
        maxDistance: VERTICAL_SLOP,
        onActivate: (event) => {
            if (grabOffset.get() === null) moveThumb(event);
        }
    });

    return { gesture: useCompetingGestures(pan, tap), trackWidth, thumbValue };
}
