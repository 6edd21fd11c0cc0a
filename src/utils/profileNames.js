import toArray from "lodash/toArray";

import { normalizeText } from "./typedText";

export const CUSTOM_NAME = "Custom";
export const MAX_NAME_LENGTH = 30;

// Bounds a name padded with combining marks, which do not count as characters.
const MAX_CODE_UNITS = 16 * MAX_NAME_LENGTH;

const BLANK_NAME = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const MARKS_AND_TAGS = /[\p{M}\u{e0020}-\u{e007f}]/gu;
const JOINERS_AND_VARIATION_SELECTORS = /\u200c|\u200d|\ufe0e|\ufe0f/g;

// Upper-casing folds "ß" and the final sigma, which lower-casing alone does not.
export const getNameKey = (name) =>
    normalizeText(name.replace(JOINERS_AND_VARIATION_SELECTORS, ""))
        .normalize("NFKC")
        .toLowerCase()
        .toUpperCase();

// Hermes lacks Intl.Segmenter. lodash's toArray keeps an emoji sequence together.
const isTooLong = (name) =>
    name.length > MAX_CODE_UNITS ||
    toArray(name.replace(MARKS_AND_TAGS, "")).length > MAX_NAME_LENGTH;

export function findProfileByName(profiles, name) {
    const key = getNameKey(name);
    return profiles.find((profile) => getNameKey(profile.name) === key);
}

/** Returns the user-facing reason that `name` is invalid beside `otherProfiles`, or null. */
export function getNameError(name, otherProfiles) {
    const text = normalizeText(name);
    if (BLANK_NAME.test(text)) return "Enter a name";
    if (isTooLong(text)) {
        return `Use ${MAX_NAME_LENGTH} characters or fewer`;
    }
    if (getNameKey(name) === getNameKey(CUSTOM_NAME)) {
        return `“${CUSTOM_NAME}” is reserved for the unsaved filter`;
    }
    const duplicate = findProfileByName(otherProfiles, name);
    return duplicate ? `A profile named “${duplicate.name}” already exists` : null;
}

/** Returns `name`, with the suffix " (2)", " (3)"… if its key is in the Set `usedKeys`. */
export function makeNameUnique(name, usedKeys) {
    let uniqueName = name;
    for (let number = 2; usedKeys.has(getNameKey(uniqueName)); number += 1) {
        const suffix = ` (${number})`;
        const characters = toArray(name).slice(0, MAX_NAME_LENGTH - suffix.length);
        uniqueName = characters.join("").trimEnd() + suffix;
    }
    return uniqueName;
}
