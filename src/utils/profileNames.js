import toArray from "lodash/toArray";

import { normalizeText } from "./typedText";

export const CUSTOM_NAME = "Custom";
export const MAX_NAME_LENGTH = 30;

const JOINERS_AND_VARIATION_SELECTORS = /\u200c|\u200d|\ufe0e|\ufe0f/g;

// Upper-casing folds "ß" and the final sigma, which lower-casing alone does not.
export const getNameKey = (name) =>
    normalizeText(name.replace(JOINERS_AND_VARIATION_SELECTORS, ""))
        .normalize("NFKC")
        .toLowerCase()
        .toUpperCase();

// lodash keeps emoji sequences and combining marks together; Hermes lacks Intl.Segmenter.
const countCharacters = (name) => toArray(normalizeText(name)).length;

export function findProfileByName(profiles, name) {
    const key = getNameKey(name);
    return profiles.find((profile) => getNameKey(profile.name) === key);
}

/** Returns the user-facing reason that `name` is invalid beside `otherProfiles`, or null. */
export function getNameError(name, otherProfiles) {
    const key = getNameKey(name);
    if (key === "") return "Enter a name";
    if (countCharacters(name) > MAX_NAME_LENGTH) {
        return `Use ${MAX_NAME_LENGTH} characters or fewer`;
    }
    if (key === getNameKey(CUSTOM_NAME)) {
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
