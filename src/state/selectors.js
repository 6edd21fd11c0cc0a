import { createSelector } from "@reduxjs/toolkit";

import { PermissionStatus } from "@/device/interfaces";
import { CUSTOM_NAME } from "@/utils/profileNames";
import { MAX_PROFILE_COUNT } from "@/utils/profiles";
import { hasCoordinates } from "@/utils/sun";
import { computeTint } from "@/utils/tint";

export const selectProfileById = (state, id) =>
    state.profiles.find((profile) => profile.id === id);

/** Returns undefined while Custom is selected. */
export const selectActiveProfile = createSelector(
    [(state) => state.profiles, (state) => state.filter.activeProfileId],
    (profiles, id) => selectProfileById({ profiles }, id)
);

export const selectActiveValues = (state) => selectActiveProfile(state) ?? state.custom;

export const selectActiveName = (state) =>
    selectActiveProfile(state)?.name ?? CUSTOM_NAME;

export const selectTint = createSelector(
    [selectActiveValues, (state) => state.session.maxAlpha],
    computeTint
);

export const selectIsProfileListFull = (state) =>
    state.profiles.length >= MAX_PROFILE_COUNT;

export const selectIsDenied = (state, permissionName) =>
    state.session.permissions[permissionName] === PermissionStatus.DENIED;

export const selectIsGranted = (state, permissionName) =>
    state.session.permissions[permissionName] === PermissionStatus.GRANTED;

export const selectIsStorageUnread = (state) => state.session.storageFailure === "read";

export const selectHasSavedBrightness = ({ filter }) =>
    filter.savedSystemBrightness !== null || filter.savedAutoBrightness !== null;

export const selectIsLoweringBrightness = (state) =>
    state.filter.enabled && selectActiveValues(state).lowerBrightness;

/** Requires a saved original, which the result never exceeds. */
export const selectLoweredBrightness = (state) =>
    Math.min(
        selectActiveValues(state).targetBrightnessPct,
        state.filter.savedSystemBrightness
    );

export const selectHasZoneChanged = ({ schedule, sun, session }) =>
    schedule.mode === "sun" &&
    hasCoordinates(sun) &&
    sun.locationZoneName !== session.zoneName;

/** Returns user-facing text for the next automatic change, or null if there is none. */
export function selectNextChangeText({ filter, schedule, session: { upcoming } }) {
    if (!upcoming) return null;
    const isSunMode = schedule.mode === "sun";
    return filter.enabled
        ? `Until ${isSunMode ? "sunrise, " : ""}${upcoming.offLabel}`
        : `Turns on at ${isSunMode ? "sunset, " : ""}${upcoming.onLabel}`;
}

export const selectFilterTitle = (state) =>
    state.filter.enabled ? "Filter on" : "Filter off";
