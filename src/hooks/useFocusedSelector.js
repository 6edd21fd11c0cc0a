import { useIsFocused } from "expo-router";
import { useSelector } from "react-redux";

/** Like useSelector, but store changes cause no render while the screen is hidden. */
export function useFocusedSelector(selector) {
    const isFocused = useIsFocused();
    return useSelector(selector, (previous, next) => !isFocused || previous === next);
}
