// Commands that may show a system prompt. They require an Activity, so only screens use them.
import { WakeReason } from "@/device/interfaces";

import { selectIsDenied } from "../selectors";
import { sessionChanged } from "../slices/session";
import { settingsChanged } from "../slices/settings";
import { refreshStaleLocation, updateLocation } from "./location";
import { showSnackbar } from "./messages";
import { refreshOverlayPermission, startFilter, stopFilter } from "./power";
import { applySchedule, updateSchedule } from "./schedule";
import { processWake } from "./wake";

const openSystemPage =
    (open) =>
    async (dispatch, getState, { permissions, logger }) => {
        try {
            await open(permissions);
            await dispatch(processWake({ reason: WakeReason.FOREGROUND }));
        } catch (error) {
            logger.warn("PermissionControl failed to open a system page", error);
            dispatch(
                showSnackbar(
                    "That page did not open. Find Duskpane in Android’s Settings."
                )
            );
        }
    };

export const requestPermission = (name) =>
    openSystemPage((permissions) => permissions.request(name));

export const openBatterySettings = () =>
    openSystemPage((permissions) => permissions.openBatterySettings());

const requestNotificationsOnce = () => (dispatch, getState) => {
    const state = getState();
    if (
        selectIsDenied(state, "notifications") &&
        !state.settings.hasRequestedNotifications
    ) {
        dispatch(settingsChanged({ hasRequestedNotifications: true }));
        dispatch(requestPermission("notifications"));
    }
};

/** Returns false if the overlay permission is missing and `isEnabled` is true. */
export const setFilterEnabled = (isEnabled) => (dispatch, getState) => {
    dispatch(refreshOverlayPermission());
    // Otherwise a late alarm for an earlier event would override this command.
    dispatch(applySchedule(WakeReason.ACTION));
    if (!isEnabled) {
        dispatch(stopFilter());
        return true;
    }
    if (selectIsDenied(getState(), "overlay")) return false;
    if (!getState().filter.enabled) dispatch(startFilter("user"));
    dispatch(requestNotificationsOnce());
    return true;
};

export const setScheduleMode = (mode) => (dispatch, getState) => {
    const isNewSchedule = getState().schedule.mode === "off" && mode !== "off";
    dispatch(updateSchedule({ mode }));
    dispatch(refreshStaleLocation());
    if (isNewSchedule && selectIsDenied(getState(), "alarms")) {
        dispatch(requestPermission("alarms"));
    }
};

export const requestLocationUpdate = () => async (dispatch, getState) => {
    if (selectIsDenied(getState(), "location"))
        await dispatch(requestPermission("location"));
    if (selectIsDenied(getState(), "location"))
        dispatch(sessionChanged({ locationFailure: "denied" }));
    else dispatch(updateLocation());
};
