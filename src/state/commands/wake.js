import { WakeReason } from "@/device/interfaces";
import { MAX_READABLE_ALPHA } from "@/utils/tint";

import { permissionRead, sessionChanged } from "../slices/session";
import { runControlCommand } from "./controls";
import { refreshStaleLocation } from "./location";
import { reportStorageDamage } from "./messages";
import { refreshOverlayPermission } from "./power";
import { applySchedule } from "./schedule";

const OPTIONAL_PERMISSIONS = ["settings", "location", "notifications", "alarms"];

const refreshPhoneStatus =
    (reason) =>
    (dispatch, getState, { events, overlay, time }) => {
        const { wakeCount, resendCount } = getState().session;
        dispatch(
            sessionChanged({
                wakeCount: wakeCount + 1,
                resendCount: resendCount + (reason === WakeReason.FOREGROUND ? 1 : 0),
                isScreenOn: events.isScreenOn(),
                maxAlpha: Math.min(overlay.getMaxAlpha(), MAX_READABLE_ALPHA),
                zoneName: time.getZoneName(),
                is24Hour: time.is24HourClock()
            })
        );
    };

const refreshPermission =
    (name) =>
    async (dispatch, getState, { permissions, logger }) => {
        try {
            dispatch(permissionRead({ name, status: await permissions.getStatus(name) }));
        } catch (error) {
            logger.warn(`PermissionControl.getStatus("${name}") failed`, error);
        }
    };

/** Handles a WakeEvent. Every switch happens before the first await, in dispatch order. */
export const processWake =
    ({ reason, command }) =>
    async (dispatch) => {
        dispatch(refreshPhoneStatus(reason));
        dispatch(refreshOverlayPermission());
        dispatch(applySchedule(reason));
        if (reason === WakeReason.ACTION) dispatch(runControlCommand(command));

        await Promise.all(
            OPTIONAL_PERMISSIONS.map((name) => dispatch(refreshPermission(name)))
        );
        dispatch(sessionChanged({ isReady: true }));
        if (reason === WakeReason.FOREGROUND) {
            dispatch(reportStorageDamage());
            dispatch(refreshStaleLocation());
        }
    };
