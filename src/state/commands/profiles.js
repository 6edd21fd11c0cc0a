import { nanoid } from "@reduxjs/toolkit";

import { pickFilterValues } from "@/utils/filterValues";
import { formatIso } from "@/utils/localTime";
import { findProfileByName, getNameError } from "@/utils/profileNames";
import {
    CURRENT_PROFILE_ID,
    MAX_PROFILE_COUNT,
    PROFILE_LIMIT_MESSAGE,
    PROFILE_SEEDS,
    createProfile
} from "@/utils/profiles";
import { normalizeText } from "@/utils/typedText";

import { selectIsProfileListFull, selectProfileById } from "../selectors";
import { profileChanged, profileInserted, profileRemoved } from "../slices/profiles";
import { scheduleChanged } from "../slices/schedule";
import { settingsChanged } from "../slices/settings";
import { activateProfile, replaceCustom } from "./custom";
import { showSnackbar } from "./messages";
import { offerUndo } from "./undo";

/** Appends {name, values, isDefault} without validation, and returns the new id. */
export const appendProfile =
    (fields) =>
    (dispatch, getState, { time }) => {
        const createdAt = formatIso(time.getNow());
        const profile = createProfile({ ...fields, id: nanoid(), createdAt });
        dispatch(profileInserted({ profile }));
        return profile.id;
    };

/** Returns a user-facing error, or null on success. */
export const saveProfile = (name, values) => (dispatch, getState) => {
    if (selectIsProfileListFull(getState())) return PROFILE_LIMIT_MESSAGE;
    const error = getNameError(name, getState().profiles);
    if (error) return error;
    const id = dispatch(appendProfile({ name: normalizeText(name), values }));
    dispatch(activateProfile(id));
    return null;
};

/** Returns a user-facing error, or null on success. */
export const renameProfile = (id, name) => (dispatch, getState) => {
    const otherProfiles = getState().profiles.filter((profile) => profile.id !== id);
    const error = getNameError(name, otherProfiles);
    if (error) return error;
    dispatch(profileChanged({ id, changes: { name: normalizeText(name) } }));
    return null;
};

export const replaceProfileWithCustom = (id) => (dispatch, getState) => {
    const profile = selectProfileById(getState(), id);
    if (!profile) return;
    dispatch(profileChanged({ id, changes: pickFilterValues(getState().custom) }));
    dispatch(offerUndo({ type: "replace", profile }));
};

export const deleteProfile = (id) => (dispatch, getState) => {
    const { custom, filter, schedule } = getState();
    const profile = selectProfileById(getState(), id);
    if (!profile) return;

    const wasActive = filter.activeProfileId === id;
    const wasScheduled = schedule.profileId === id;
    dispatch(profileRemoved(id));
    if (wasActive) dispatch(replaceCustom(profile));
    if (wasScheduled) dispatch(scheduleChanged({ profileId: CURRENT_PROFILE_ID }));

    const customChange = wasActive ? { before: custom, after: getState().custom } : null;
    dispatch(offerUndo({ type: "delete", profile, customChange, wasScheduled }));
};

function describeRestoration(addedCount, missingCount) {
    if (missingCount === 0) return "No default profiles are missing";
    const summary = `Restored ${addedCount} default profile${addedCount === 1 ? "" : "s"}`;
    return addedCount < missingCount ? `${summary}. ${PROFILE_LIMIT_MESSAGE}` : summary;
}

export const restoreDefaultProfiles =
    () =>
    (dispatch, getState, { time }) => {
        const { profiles } = getState();
        const missingSeeds = PROFILE_SEEDS.filter(
            (seed) => !findProfileByName(profiles, seed.name)
        );
        const freeSlotCount = Math.max(0, MAX_PROFILE_COUNT - profiles.length);
        const addedSeeds = missingSeeds.slice(0, freeSlotCount);
        addedSeeds.forEach((seed) => dispatch(appendProfile(seed)));
        dispatch(settingsChanged({ defaultsRestoredAt: formatIso(time.getNow()) }));
        dispatch(
            showSnackbar(describeRestoration(addedSeeds.length, missingSeeds.length))
        );
    };
