import isEqual from "lodash/isEqual";

import { haveEqualValues, pickFilterValues } from "@/utils/filterValues";

import { repairReferences } from "./recovery";

// Fields that are only meaningful together: a change to one carries the others.
const LINKED_FIELDS = [
    ["enabled", "startedBy", "lastChangeAt"],
    ["onTime", "offTime"],
    ["lat", "lon", "isManualLocation"]
];

function mergeFields(defaults, edited, stored) {
    const changedNames = Object.keys(edited)
        .filter((name) => !isEqual(edited[name], defaults[name]))
        .flatMap((name) => LINKED_FIELDS.find((names) => names.includes(name)) ?? name);
    return {
        ...stored,
        ...Object.fromEntries(changedNames.map((name) => [name, edited[name]]))
    };
}

/** Stored profiles are never removed or changed; new and edited ones are appended. */
function mergeProfiles(defaults, edited, stored) {
    const isUnchangedDefault = (profile) =>
        defaults.some(
            (seed) =>
                seed.id === profile.id &&
                seed.name === profile.name &&
                haveEqualValues(seed, profile)
        );
    return [...stored, ...edited.filter((profile) => !isUnchangedDefault(profile))];
}

/**
 * Three-way merge for a read that succeeds after a failure. The app ran on `defaults`,
 * the user changed them to `edited`, and `stored` is what was on disk all along.
 */
export function mergeSlices({ defaults, edited, stored }) {
    const merged = {
        profiles: mergeProfiles(defaults.profiles, edited.profiles, stored.profiles),
        custom: stored.custom
    };
    for (const name of ["filter", "schedule", "sun", "settings"]) {
        merged[name] = mergeFields(defaults[name], edited[name], stored[name]);
    }
    if (!haveEqualValues(edited.custom, defaults.custom)) {
        merged.custom = { ...edited.custom, previous: pickFilterValues(stored.custom) };
        merged.filter.activeProfileId = edited.filter.activeProfileId;
    }
    return repairReferences(merged);
}
