import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 290;

/** Returns true if the text is too large for a row to hold text and controls side by side. */
export function useIsCompact() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_SCALED_WIDTH;
}
