import clamp from "lodash/clamp";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import IconButton from "../IconButton";
import SliderTrack from "./SliderTrack";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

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
    const intervalIdRef = useRef(null);
    const valueText = `${value} ${unit}`;

    function applySteps(stepCount, fromValue = value, isContinuation = false) {
        const nextValue = clamp(fromValue + stepCount * range.step, range.min, range.max);
        if (nextValue !== fromValue) onChange(nextValue, isContinuation);
        return nextValue;
    }

    const stopRepeating = () => clearInterval(intervalIdRef.current);
    useEffect(() => stopRepeating, []);

    function startRepeating(stepCount) {
        stopRepeating();
        let heldValue = applySteps(stepCount);
        intervalIdRef.current = setInterval(() => {
            heldValue = applySteps(stepCount, heldValue, true);
        }, REPEAT_INTERVAL_MS);
    }

    function handleKeyDown(event) {
        const stepCount = STEP_COUNT_BY_KEY[event.nativeEvent.key];
        if (!stepCount) return;
        event.preventDefault();
        applySteps(stepCount);
    }

    const renderStepButton = (icon, verb, stepCount) => (
        <IconButton
            icon={icon}
            size={20}
            label={`${verb} ${label.toLowerCase()}`}
            delayLongPress={REPEAT_DELAY_MS}
            onPress={() => applySteps(stepCount)}
            onLongPress={() => startRepeating(stepCount)}
            onPressOut={stopRepeating}
        />
    );

    return (
        <View>
            <View aria-hidden style={styles.labels}>
                <Text variant="labelLarge">{label}</Text>
                <Text variant="labelLarge" style={{ color: colors.primary }}>
                    {valueText}
                </Text>
            </View>
            <View style={styles.controls}>
                {renderStepButton("minus", "Decrease", -1)}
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
                        value={value}
                        gradient={gradient}
                        onChange={onChange}
                    />
                </View>
                {renderStepButton("plus", "Increase", 1)}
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
