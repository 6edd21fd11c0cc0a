// Android's brightness slider is perceptual: it maps to the linear setting through the
// hybrid log-gamma (HLG) curve, whose constants these are.
const HLG_A = 0.17883277;
const HLG_B = 0.28466892;
const HLG_C = 0.55991073;

// Level 0 turns the backlight off on some phones.
const MIN_LEVEL = 1;

/** Not clamped to `maxLevel`, which a phone may misreport. */
export function convertPercentToLevel(percent, maxLevel) {
    const position = percent / 100;
    const fraction =
        position <= 0.5
            ? position ** 2 / 3
            : (Math.exp((position - HLG_C) / HLG_A) + HLG_B) / 12;
    return Math.round(MIN_LEVEL + (maxLevel - MIN_LEVEL) * fraction);
}

/** The unrounded inverse of convertPercentToLevel. */
export function convertLevelToPercent(level, maxLevel) {
    const fraction = Math.max(0, level - MIN_LEVEL) / (maxLevel - MIN_LEVEL);
    const position =
        fraction <= 1 / 12
            ? Math.sqrt(3 * fraction)
            : HLG_A * Math.log(12 * fraction - HLG_B) + HLG_C;
    return position * 100;
}
