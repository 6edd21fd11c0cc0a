// session.snackbar.undo is null, {replacedProfile} or {deletions}.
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

export const undoLastChange = () => (dispatch, getState) => {
    const { replacedProfile, deletions = [] } = getState().session.snackbar?.undo ?? {};
    dispatch(sessionChanged({ snackbar: null }));
    if (replacedProfile) {
        const changes = pickFilterValues(replacedProfile);
        dispatch(profileChanged({ id: replacedProfile.id, changes }));
    }
    [...deletions].reverse().forEach((deletion) => dispatch(revertDeletion(deletion)));
};
