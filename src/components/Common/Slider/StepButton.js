import { memo, useEffect, useRef } from "react";

import IconButton from "../IconButton";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

/** Repeats while held. `applySteps(stepCount, heldValue)` returns the new value. */
const StepButton = ({ icon, label, stepCount, applySteps }) => {
    const intervalIdRef = useRef(null);
    const stopRepeating = () => clearInterval(intervalIdRef.current);
    useEffect(() => stopRepeating, []);

    function startRepeating() {
        stopRepeating();
        let heldValue = applySteps(stepCount);
        intervalIdRef.current = setInterval(() => {
            heldValue = applySteps(stepCount, heldValue);
        }, REPEAT_INTERVAL_MS);
    }

    return (
        <IconButton
            icon={icon}
            size={20}
            label={label}
            delayLongPress={REPEAT_DELAY_MS}
            onPress={() => applySteps(stepCount)}
            onLongPress={startRepeating}
            onPressOut={stopRepeating}
        />
    );
};

export default memo(StepButton);
