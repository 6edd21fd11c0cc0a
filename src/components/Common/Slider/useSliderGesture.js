import { useMemo } from "react";
import {
    useCompetingGestures,
    usePanGesture,
    useTapGesture
} from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const THUMB_HIT_RADIUS = 20;
const HORIZONTAL_SLOP = 6;
const VERTICAL_SLOP = 8;

/** Moves the shared `thumbValue` on the UI thread, so it never waits for the store. */
export function useSliderGesture({
    range: { min, max, step },
    trackWidth,
    thumbValue,
    onChange,
    onDraggingChange
}) {
    const hasChanged = useSharedValue(false);
    /** Distance from the thumb to the finger at touch-down; null if it missed the thumb. */
    const grabOffset = useSharedValue(null);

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
            scheduleOnRN(onChange, nextValue, hasChanged.get());
            hasChanged.set(true);
        }

        function startDrag(event) {
            "worklet";
            scheduleOnRN(onDraggingChange, true);
            moveThumb(event);
        }

        function endDrag() {
            "worklet";
            scheduleOnRN(onDraggingChange, false);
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
    }, [
        onChange,
        onDraggingChange,
        grabOffset,
        hasChanged,
        max,
        min,
        step,
        thumbValue,
        trackWidth
    ]);

    return useCompetingGestures(usePanGesture(panConfig), useTapGesture(tapConfig));
}
