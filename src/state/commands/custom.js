import { haveEqualValues, pickFilterValues } from "@/utils/filterValues";
import { CUSTOM_ID } from "@/utils/profiles";

import { selectActiveProfile, selectProfileById } from "../selectors";
import { customChanged } from "../slices/custom";
import { filterChanged } from "../slices/filter";
import { profileChanged } from "../slices/profiles";

/** `id` is a profile id or CUSTOM_ID. Any other id leaves the selection unchanged. */
export const activateProfile = (id) => (dispatch, getState) => {
    if (id === CUSTOM_ID || selectProfileById(getState(), id)) {
        dispatch(filterChanged({ activeProfileId: id }));
    }
};

/** Selects Custom with `values`. Outgoing values held nowhere else become `previous`. */
export const replaceCustom = (values) => (dispatch, getState) => {
    const { custom, profiles } = getState();
    const isHeldElsewhere = [values, ...profiles].some((other) =>
        haveEqualValues(other, custom)
    );
    const previous = isHeldElsewhere ? custom.previous : pickFilterValues(custom);
    dispatch(customChanged({ ...pickFilterValues(values), previous }));
    dispatch(activateProfile(CUSTOM_ID));
};

/**
 * Applies one slider step. `isContinuation` marks every step of a drag after its first:
 * those edit Custom even if the selection changed meanwhile, so two profiles never mix.
 */
export const adjustTint =
    ({ field, value, isContinuation = false }) =>
    (dispatch, getState) => {
        const profile = selectActiveProfile(getState());
        if (!profile || isContinuation) {
            dispatch(customChanged({ [field]: value }));
            if (profile) dispatch(activateProfile(CUSTOM_ID));
        } else if (profile[field] !== value) {
            dispatch(replaceCustom({ ...profile, [field]: value }));
        }
    };

export const swapPreviousCustom = () => (dispatch, getState) => {
    const { custom } = getState();
    if (!custom.previous) return;
    dispatch(customChanged({ ...custom.previous, previous: pickFilterValues(custom) }));
    dispatch(activateProfile(CUSTOM_ID));
};

/** Edits lowerBrightness or targetBrightnessPct of profile `id` in place, and selects it. */
export const adjustBrightness = (id, changes) => (dispatch) => {
    dispatch(id === CUSTOM_ID ? customChanged(changes) : profileChanged({ id, changes }));
    dispatch(activateProfile(id));
};
