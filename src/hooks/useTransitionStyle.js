import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 200;

/** Returns a Reanimated style that eases changes of the style `properties`. */
export function useTransitionStyle(...properties) {
    const isMotionReduced = useReducedMotion();
    return {
        transitionProperty: properties,
        transitionDuration: isMotionReduced ? 0 : DURATION_MS
    };
}
