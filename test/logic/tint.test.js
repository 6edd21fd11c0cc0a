import {
    computeBlueReductionPct,
    computePreviewAlpha,
    computeTint,
    getBlackBodyRgb
} from "@/utils/tint";

import { createValues } from "../support/testData";

test.each([
    [[1800, 60, 20], 0.5736],
    [[2700, 45, 10], 0.4176],
    [[4500, 20, 30], 0.3868],
    [[6500, 0, 60], 0.54],
    [[3000, 0, 0], 0]
])("values %j give alpha %d", (values, expectedAlpha) => {
    expect(computeTint(createValues(...values), 0.8).alpha).toBeCloseTo(expectedAlpha, 6);
});

test.each([0, 128, 255])("one merged layer matches two layers over level %d", (level) => {
    const { alpha, rgb } = computeTint(createValues(2700, 45, 30), 0.9);
    getBlackBodyRgb(2700).forEach((channel, index) => {
        const expectedLevel = (level * (1 - 0.36) + channel * 0.36) * (1 - 0.27);
        expect(level * (1 - alpha) + rgb[index] * alpha).toBeCloseTo(expectedLevel, 0);
    });
});

test("the cap limits alpha and keeps the colour", () => {
    const values = createValues(1000, 100, 100);
    expect(computeTint(values, 0.8)).toEqual({
        alpha: 0.8,
        rgb: computeTint(values, 1).rgb,
        isCapped: true
    });
});

// Planck's law with the CIE 1931 observer, computed with colour-science 0.4.7.
test.each([
    [1500, 255, 102, 0],
    [1800, 255, 126, 0],
    [2700, 255, 173, 89],
    [4500, 255, 222, 188],
    [6500, 255, 248, 254],
    [10000, 205, 217, 255]
])("%d K is within 5 levels of a black body", (kelvin, ...expectedRgb) => {
    getBlackBodyRgb(kelvin).forEach((level, index) => {
        expect(Math.abs(level - expectedRgb[index])).toBeLessThanOrEqual(5);
    });
});

test.each([
    [[1800, 60, 20], 85],
    [[2700, 45, 10], 56],
    [[10000, 100, 0], 0]
])("values %j reduce blue by %d percent", (values, expectedPct) => {
    expect(computeBlueReductionPct(computeTint(createValues(...values), 0.8))).toBe(
        expectedPct
    );
});

test.each([0, 0.2, 0.5])(
    "the preview under overlay alpha %d is tinted once",
    (overlayAlpha) => {
        const previewAlpha = computePreviewAlpha(0.5, overlayAlpha);
        expect(1 - (1 - previewAlpha) * (1 - overlayAlpha)).toBeCloseTo(0.5, 9);
    }
);
