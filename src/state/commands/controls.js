// Commands from the notification and the widgets. A button carries "start" or "stop",
// not "toggle", so a tap does what its label said even if the state has since changed.
import { findProfileByName } from "@/utils/profileNames";
import { CUSTOM_ID, DIM_SEED, PROFILE_LIMIT_MESSAGE } from "@/utils/profiles";

import {
    selectActiveProfile,
    selectIsDenied,
    selectIsProfileListFull
} from "../selectors";
import { activateProfile } from "./custom";
import { postNotice } from "./messages";
import { postOverlayNotice, startFilter, stopFilter } from "./power";
import { appendProfile } from "./profiles";

export const ControlCommand = Object.freeze({
    START_FROM_NOTIFICATION: "startFromNotification",
    START_FROM_WIDGET: "startFromWidget",
    START_DIM: "startDim",
    STOP: "stop",
    ACTIVATE_NEXT: "activateNext",
    ACTIVATE_CUSTOM: "activateCustom"
});

const startFromControl = (startedBy) => (dispatch, getState) => {
    if (selectIsDenied(getState(), "overlay")) dispatch(postOverlayNotice());
    else if (!getState().filter.enabled) dispatch(startFilter(startedBy));
};

const startDimProfile = () => (dispatch, getState) => {
    const profile = findProfileByName(getState().profiles, DIM_SEED.name);
    if (!profile && selectIsProfileListFull(getState())) {
        dispatch(
            postNotice({ title: "Dim cannot be restored", text: PROFILE_LIMIT_MESSAGE })
        );
        return;
    }
    dispatch(activateProfile(profile?.id ?? dispatch(appendProfile(DIM_SEED))));
    dispatch(startFromControl("widget"));
};

const activateNextProfile = () => (dispatch, getState) => {
    const { profiles } = getState();
    if (profiles.length === 0) return;
    const activeIndex = profiles.indexOf(selectActiveProfile(getState()));
    dispatch(activateProfile(profiles[(activeIndex + 1) % profiles.length].id));
};

const THUNKS_BY_COMMAND = {
    [ControlCommand.START_FROM_NOTIFICATION]: startFromControl("notification"),
    [ControlCommand.START_FROM_WIDGET]: startFromControl("widget"),
    [ControlCommand.START_DIM]: startDimProfile(),
    [ControlCommand.STOP]: stopFilter(),
    [ControlCommand.ACTIVATE_NEXT]: activateNextProfile(),
    [ControlCommand.ACTIVATE_CUSTOM]: activateProfile(CUSTOM_ID)
};

export function runControlCommand(command) {
    const thunk = THUNKS_BY_COMMAND[command];
    if (!thunk) throw new Error(`Unknown control command: ${command}`);
    return thunk;
}
