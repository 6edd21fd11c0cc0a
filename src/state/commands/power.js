import { PermissionStatus } from "@/device/interfaces";
import { formatIso } from "@/utils/localTime";

import { filterChanged } from "../slices/filter";
import { MANUAL_FADE_MS, permissionRead, sessionChanged } from "../slices/session";
import { postNotice } from "./messages";

export const OVERLAY_PERMISSION_MESSAGE =
    "Allow drawing over other apps to use the filter";

const applyPowerChange =
    (changes, fadeMs) =>
    (dispatch, getState, { time }) => {
        dispatch(sessionChanged({ fadeMs }));
        dispatch(filterChanged({ ...changes, lastChangeAt: formatIso(time.getNow()) }));
    };

/** The caller must have checked the overlay permission. */
export const startFilter = (startedBy, fadeMs = MANUAL_FADE_MS) =>
    applyPowerChange({ enabled: true, startedBy }, fadeMs);

export const stopFilter =
    (fadeMs = MANUAL_FADE_MS) =>
    (dispatch, getState) => {
        if (getState().filter.enabled) {
            dispatch(applyPowerChange({ enabled: false }, fadeMs));
        }
    };

/** Posts at most one notice per loss of the overlay permission. */
export const postOverlayNotice = () => (dispatch, getState) => {
    if (getState().filter.hasPostedOverlayNotice) return;
    dispatch(filterChanged({ hasPostedOverlayNotice: true }));
    dispatch(
        postNotice({
            title: "The filter cannot turn on",
            text: OVERLAY_PERMISSION_MESSAGE
        })
    );
};

/** Android reports no revocation, so this runs at every wake and before a manual start. */
export const refreshOverlayPermission =
    () =>
    (dispatch, getState, { overlay }) => {
        const isGranted = overlay.hasPermission();
        const status = isGranted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
        dispatch(permissionRead({ name: "overlay", status }));
        if (isGranted) {
            dispatch(filterChanged({ hasPostedOverlayNotice: false }));
        } else if (getState().filter.enabled) {
            dispatch(stopFilter(0));
            dispatch(postOverlayNotice());
        }
    };
