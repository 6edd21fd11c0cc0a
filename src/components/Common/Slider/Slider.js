import clamp from "lodash/clamp";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSharedValue } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import SliderTrack from "./SliderTrack";
import StepButton from "./StepButton";

const STEP_COUNT_BY_KEY = {
    ArrowLeft: -1,
    ArrowDown: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    PageDown: -10,
    PageUp: 10,
    Home: -Infinity,
    End: Infinity
};
const STEP_COUNT_BY_ACTION = { decrement: -1, increment: 1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_COUNT_BY_ACTION).map((name) => ({ name }));

/**
 * Calls `onChange(value, isContinuation)`. `isContinuation` is true for every change after
 * the first of one drag or one held button. `range` is {min, max, step}.
 */
const Slider = ({ label, unit, range, value, gradient, onChange }) => {
    const { colors } = useTheme();
    const thumbValue = useSharedValue(value);
    // React state, so that it clears only after every queued change has been handled.
    const [isDragging, setIsDragging] = useState(false);
    const valueText = `${value} ${unit}`;

    useEffect(() => {
        if (!isDragging) thumbValue.set(value);
    }, [isDragging, thumbValue, value]);

    // Stable callbacks, so that a new value renders neither the track nor the buttons.
    const emitChange = useLatestCallback(onChange);
    const applySteps = useLatestCallback((stepCount, heldValue) => {
        const fromValue = heldValue ?? value;
        const nextValue = clamp(fromValue + stepCount * range.step, range.min, range.max);
        if (nextValue !== fromValue) onChange(nextValue, heldValue !== undefined);
        return nextValue;
    });

    function handleKeyDown(event) {
        const stepCount = STEP_COUNT_BY_KEY[event.nativeEvent.key];
        if (!stepCount) return;
        event.preventDefault();
        applySteps(stepCount);
    }

    return (
        <View>
            <View aria-hidden style={styles.labels}>
                <Text variant="labelLarge">{label}</Text>
                <Text variant="labelLarge" style={{ color: colors.primary }}>
                    {valueText}
                </Text>
            </View>
            <View style={styles.controls}>
                <StepButton
                    icon="minus"
                    label={`Decrease ${label.toLowerCase()}`}
                    stepCount={-1}
                    applySteps={applySteps}
                />
                <View
                    accessible
                    role="slider"
                    tabIndex={0}
                    aria-label={label}
                    aria-valuemin={range.min}
                    aria-valuemax={range.max}
                    aria-valuenow={value}
                    aria-valuetext={valueText}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    style={styles.track}
                    onKeyDown={handleKeyDown}
                    onAccessibilityAction={({ nativeEvent }) =>
                        applySteps(STEP_COUNT_BY_ACTION[nativeEvent.actionName])
                    }
                >
                    <SliderTrack
                        range={range}
                        gradient={gradient}
                        thumbValue={thumbValue}
                        onChange={emitChange}
                        onDraggingChange={setIsDragging}
                    />
                </View>
                <StepButton
                    icon="plus"
                    label={`Increase ${label.toLowerCase()}`}
                    stepCount={1}
                    applySteps={applySteps}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    labels: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        paddingTop: 6,
        paddingHorizontal: 16
    },
    controls: { flexDirection: "row", paddingHorizontal: 2 },
    track: { flex: 1, borderRadius: 8 }
});

export default Slider;
