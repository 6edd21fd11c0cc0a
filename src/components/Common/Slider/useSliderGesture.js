import { useEffect, useMemo, useState } from "react";
import {
    useCompetingGestures,
    usePanGesture,
    useTapGesture
} from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

const THUMB_HIT_RADIUS = 20;
const HORIZONTAL_SLOP = 6;
const VERTICAL_SLOP = 8;

/**
 * Returns the gesture, and shared values for the track's width and the thumb's value.
 * The thumb moves on the UI thread, so it never waits for the store.
 */
export function useSliderGesture({ range: { min, max, step }, value, onChange }) {
    const emitChange = useLatestCallback(onChange);
    // React state, so that it clears only after every queued change has been handled.
    const [isDragging, setIsDragging] = useState(false);
    const trackWidth = useSharedValue(0);
    const thumbValue = useSharedValue(value);
    const hasChanged = useSharedValue(false);
    /** Distance from the thumb to the finger at touch-down; null if it missed the thumb. */
    const grabOffset = useSharedValue(null);

    useEffect(() => {
        if (!isDragging) thumbValue.set(value);
    }, [isDragging, thumbValue, value]);

    // Memoized because each new config is sent to the native gesture handler.
    const { panConfig, tapConfig } = useMemo(() => {
        function beginTouch({ x }) {
            "worklet";
            const offset =
                x - ((thumbValue.get() - min) / (max - min)) * trackWidth.get();
            grabOffset.set(Math.abs(offset) <= THUMB_HIT_RADIUS ? offset : null);
            hasChanged.set(false);
        }

        function moveThumb({ x }) {
            "worklet";
            const fraction = clamp(
                (x - (grabOffset.get() ?? 0)) / trackWidth.get(),
                0,
                1
            );
            const nextValue = min + Math.round((fraction * (max - min)) / step) * step;
            if (nextValue === thumbValue.get()) return;
            thumbValue.set(nextValue);
            scheduleOnRN(emitChange, nextValue, hasChanged.get());
            hasChanged.set(true);
        }

        function startDrag(event) {
            "worklet";
            scheduleOnRN(setIsDragging, true);
            moveThumb(event);
        }

        function endDrag() {
            "worklet";
            scheduleOnRN(setIsDragging, false);
        }

        function handleTap(event) {
            "worklet";
            if (grabOffset.get() === null) moveThumb(event);
        }

        return {
            panConfig: {
                activeOffsetX: [-HORIZONTAL_SLOP, HORIZONTAL_SLOP],
                failOffsetY: [-VERTICAL_SLOP, VERTICAL_SLOP],
                onBegin: beginTouch,
                onActivate: startDrag,
                onUpdate: moveThumb,
                onDeactivate: endDrag
            },
            tapConfig: { maxDistance: VERTICAL_SLOP, onActivate: handleTap }
        };
    }, [emitChange, grabOffset, hasChanged, max, min, step, thumbValue, trackWidth]);

    const gesture = useCompetingGestures(
        usePanGesture(panConfig),
        useTapGesture(tapConfig)
    );
    return { gesture, trackWidth, thumbValue };
}
