import chroma from "chroma-js";

const COLOR_LAYER_MAX_ALPHA = 0.8;
const DIM_LAYER_MAX_ALPHA = 0.9;

/** Above this merged alpha the off switch is no longer visible. */
export const MAX_READABLE_ALPHA = 0.9;

export const getBlackBodyRgb = (kelvin) => chroma.temperature(kelvin).rgb();

/** Merges the colour layer and the black layer above it, then applies `maxAlpha`. */
export function computeTint({ colorTempK, intensityPct, dimPct }, maxAlpha) {
    const colorAlpha = (intensityPct / 100) * COLOR_LAYER_MAX_ALPHA;
    const dimAlpha = (dimPct / 100) * DIM_LAYER_MAX_ALPHA;
    const alpha = 1 - (1 - colorAlpha) * (1 - dimAlpha);
    const colorWeight = alpha === 0 ? 0 : (colorAlpha * (1 - dimAlpha)) / alpha;
    return {
        alpha: Math.min(alpha, maxAlpha),
        rgb: getBlackBodyRgb(colorTempK).map((level) => Math.round(level * colorWeight)),
        isCapped: alpha > maxAlpha
    };
}

/** Returns the alpha that composites to `targetAlpha` beneath `overlayAlpha`. */
export function computePreviewAlpha(targetAlpha, overlayAlpha) {
    return Math.max(0, 1 - (1 - targetAlpha) / (1 - overlayAlpha));
}

const convertSrgbToLinear = (value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

/** Returns how much less blue a white pixel emits under the tint, in linear light. */
export function computeBlueReductionPct({ alpha, rgb }) {
    const blue = 1 - alpha + (alpha * rgb[2]) / 255;
    return Math.round(100 * (1 - convertSrgbToLinear(blue)));
}

export const formatRgb = (rgb) => `rgb(${rgb.join(", ")})`;
