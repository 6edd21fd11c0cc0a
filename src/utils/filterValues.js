export const VALUE_RANGES = {
    colorTempK: { min: 1000, max: 10000, step: 100 },
    intensityPct: { min: 0, max: 100, step: 1 },
    dimPct: { min: 0, max: 100, step: 1 },
    targetBrightnessPct: { min: 0, max: 100, step: 1 }
};

export const INITIAL_FILTER_VALUES = {
    colorTempK: 3000,
    intensityPct: 50,
    dimPct: 0,
    lowerBrightness: false,
    targetBrightnessPct: 20
};

const FIELD_NAMES = Object.keys(INITIAL_FILTER_VALUES);

/** Returns the five fields that a saved profile and Custom have in common. */
export const pickFilterValues = (source) =>
    Object.fromEntries(FIELD_NAMES.map((name) => [name, source[name]]));

export const haveEqualValues = (first, second) =>
    FIELD_NAMES.every((name) => first[name] === second[name]);

export const formatLevels = ({ intensityPct, dimPct }) =>
    `Intensity ${intensityPct}\u00a0% · Dim\u00a0${dimPct}\u00a0%`;
