/** Returns the first group of each match of the global `pattern`. */
export const findNames = (text, pattern) =>
    [...text.matchAll(pattern)].map((match) => match[1]);

/** Throws if nothing matches, so that a refactoring cannot silently empty a check. */
export function requireNames(text, pattern) {
    const names = findNames(text, pattern);
    if (names.length === 0) throw new Error(`No match for ${pattern}`);
    return names;
}

/** Returns one error message for each name that is in only one of the lists. */
export function compareNames(subject, actualNames, expectedNames) {
    const subtractNames = (names, excludedNames) =>
        [...new Set(names)].filter((name) => !excludedNames.includes(name));
    return [
        ...subtractNames(expectedNames, actualNames).map(
            (name) => `${subject}: missing ${name}`
        ),
        ...subtractNames(actualNames, expectedNames).map(
            (name) => `${subject}: unexpected ${name}`
        )
    ];
}
