// Builds valid slices from stored text. An absent key or field takes its default silently;
// an invalid one takes its default and calls `onDamage`.
import { nanoid } from "@reduxjs/toolkit";
import isPlainObject from "lodash/isPlainObject";

import { INITIAL_FILTER_VALUES } from "@/utils/filterValues";
import { getNameKey, makeNameUnique } from "@/utils/profileNames";
import {
    CURRENT_PROFILE_ID,
    CUSTOM_ID,
    createInitialProfiles,
    createProfile
} from "@/utils/profiles";

import { selectIsLoweringBrightness, selectLoweredBrightness } from "../selectors";
import { customSlice } from "../slices/custom";
import { filterSlice } from "../slices/filter";
import { scheduleSlice } from "../slices/schedule";
import { settingsSlice } from "../slices/settings";
import { sunSlice } from "../slices/sun";
import { FIELDS_BY_SLICE, PROFILE_FIELDS } from "./schemas";

const OBJECT_SLICES = [customSlice, filterSlice, scheduleSlice, sunSlice, settingsSlice];
const RECOVERED_PROFILE_NAME = "Recovered profile";

/** Returns undefined if `text` is absent, malformed or fails `hasExpectedType`. */
function parseSlice(text, hasExpectedType, onDamage) {
    if (text === null || text === undefined) return undefined;
    try {
        const value = JSON.parse(text);
        if (hasExpectedType(value)) return value;
    } catch {
        // Malformed JSON is reported below, like a wrong type.
    }
    onDamage();
    return undefined;
}

function recoverFields(stored, schemas, defaults, onDamage) {
    const recovered = { ...defaults };
    for (const [name, schema] of Object.entries(schemas)) {
        if (stored[name] === undefined) continue;
        if (schema.isValidSync(stored[name], { strict: true }))
            recovered[name] = stored[name];
        else onDamage();
    }
    return recovered;
}

function recoverProfiles(text, createdAt, onDamage) {
    const entries = parseSlice(text, Array.isArray, onDamage);
    if (!entries) return createInitialProfiles(createdAt);
    if (!entries.every(isPlainObject)) onDamage();

    return entries
        .filter(isPlainObject)
        .map((entry, sortIndex) => {
            const defaults = createProfile({
                id: nanoid(),
                name: RECOVERED_PROFILE_NAME,
                values: INITIAL_FILTER_VALUES,
                sortIndex,
                createdAt
            });
            return recoverFields(entry, PROFILE_FIELDS, defaults, onDamage);
        })
        .sort((first, second) => first.sortIndex - second.sortIndex);
}

function deduplicateProfiles(profiles) {
    const usedIds = new Set();
    const usedNameKeys = new Set();
    return profiles.map((profile, sortIndex) => {
        const id = usedIds.has(profile.id) ? nanoid() : profile.id;
        const name = makeNameUnique(profile.name, usedNameKeys);
        usedIds.add(id);
        usedNameKeys.add(getNameKey(name));
        return { ...profile, id, name, sortIndex };
    });
}

/** Makes profile ids and names unique, and resets references to missing profiles. */
export function repairReferences(slices) {
    const profiles = deduplicateProfiles(slices.profiles);
    const validIds = new Set([CUSTOM_ID, ...profiles.map((profile) => profile.id)]);
    const filter = { ...slices.filter };
    const schedule = { ...slices.schedule };
    if (!validIds.has(filter.activeProfileId)) filter.activeProfileId = CUSTOM_ID;
    if (!validIds.has(schedule.profileId)) schedule.profileId = CURRENT_PROFILE_ID;
    return { ...slices, profiles, filter, schedule };
}

/** A mismatch means that a kill interrupted a brightness change, so the level is unknown. */
function discardStaleBrightness(slices) {
    const isCurrent =
        selectIsLoweringBrightness(slices) &&
        slices.filter.appliedBrightness === selectLoweredBrightness(slices);
    return isCurrent
        ? slices
        : { ...slices, filter: { ...slices.filter, appliedBrightness: null } };
}

/** `textsBySlice` maps slice names to stored JSON. `createdAt` dates any new profile. */
export function recoverSlices(textsBySlice, createdAt) {
    let isDamaged = false;
    const onDamage = () => {
        isDamaged = true;
    };

    const slices = {
        profiles: recoverProfiles(textsBySlice.profiles, createdAt, onDamage)
    };
    for (const { name, getInitialState } of OBJECT_SLICES) {
        const stored = parseSlice(textsBySlice[name], isPlainObject, onDamage) ?? {};
        slices[name] = recoverFields(
            stored,
            FIELDS_BY_SLICE[name],
            getInitialState(),
            onDamage
        );
    }
    if (slices.schedule.onTime === slices.schedule.offTime) {
        const { onTime, offTime } = scheduleSlice.getInitialState();
        Object.assign(slices.schedule, { onTime, offTime });
        onDamage();
    }
    if (isDamaged) slices.settings.hasUnreportedDamage = true;
    return discardStaleBrightness(repairReferences(slices));
}
