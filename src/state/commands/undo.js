// An undo entry is {type: "delete" | "replace", profile}, with the profile as it was.
import isEqual from "lodash/isEqual";

import { pickFilterValues } from "@/utils/filterValues";
import { getNameKey, makeNameUnique } from "@/utils/profileNames";
import { CURRENT_PROFILE_ID, CUSTOM_ID, PROFILE_LIMIT_MESSAGE } from "@/utils/profiles";

import { selectIsProfileListFull } from "../selectors";
import { customChanged } from "../slices/custom";
import { profileChanged, profileInserted } from "../slices/profiles";
import { scheduleChanged } from "../slices/schedule";
import { sessionChanged } from "../slices/session";
import { activateProfile } from "./custom";
import { showSnackbar } from "./messages";

/** Reverts each side effect of the deletion only if nothing has changed it since. */
const revertDeletion =
    ({ profile, customChange, wasScheduled }) =>
    (dispatch, getState) => {
        if (selectIsProfileListFull(getState())) {
            dispatch(showSnackbar(PROFILE_LIMIT_MESSAGE));
            return;
        }
        const { profiles, custom, filter, schedule } = getState();
        const usedKeys = new Set(profiles.map(({ name }) => getNameKey(name)));
        const name = makeNameUnique(profile.name, usedKeys);
        dispatch(
            profileInserted({ profile: { ...profile, name }, index: profile.sortIndex })
        );

        if (customChange && isEqual(custom, customChange.after)) {
            dispatch(customChanged(customChange.before));
            if (filter.activeProfileId === CUSTOM_ID)
                dispatch(activateProfile(profile.id));
        }
        if (wasScheduled && schedule.profileId === CURRENT_PROFILE_ID) {
            dispatch(scheduleChanged({ profileId: profile.id }));
        }
    };

const revertReplacement = ({ profile }) =>
    profileChanged({ id: profile.id, changes: pickFilterValues(profile) });

const selectUndoEntries = (state) => state.session.snackbar?.undoEntries ?? [];

function describeEntries(entries) {
    const verb = entries.every(({ type }) => type === "delete") ? "deleted" : "changed";
    const profileCount = new Set(entries.map(({ profile }) => profile.id)).size;
    const subject =
        profileCount === 1 ? entries[0].profile.name : `${profileCount} profiles`;
    return `${subject} ${verb}`;
}

/** Changes made while a snackbar is showing share it, and are undone together. */
export const offerUndo = (entry) => (dispatch, getState) => {
    const entries = [...selectUndoEntries(getState()), entry];
    dispatch(showSnackbar(describeEntries(entries), entries));
};

export const undoChanges = () => (dispatch, getState) => {
    const entries = selectUndoEntries(getState());
    dispatch(sessionChanged({ snackbar: null }));
    for (const entry of [...entries].reverse()) {
        dispatch(
            entry.type === "delete" ? revertDeletion(entry) : revertReplacement(entry)
        );
    }
};
