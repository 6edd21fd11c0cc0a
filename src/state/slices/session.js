import { createSlice } from "@reduxjs/toolkit";

import { MAX_READABLE_ALPHA } from "@/utils/tint";

import { assignChanges } from "./assignChanges";

export const MANUAL_FADE_MS = 500;

/** State that lasts as long as the process and is never stored. */
export const sessionSlice = createSlice({
    name: "session",
    initialState: {
        wakeCount: 0,
        /** Incremented to resend the notification and widgets with unchanged content. */
        resendCount: 0,
        /** True once storage and the permissions have been read. */
        isReady: false,
        /** PermissionStatus by name; a name is absent until it has been read. */
        permissions: {},
        isScreenOn: true,
        maxAlpha: MAX_READABLE_ALPHA,
        zoneName: null,
        is24Hour: true,
        /** Duration of the fade for the latest change of filter.enabled. */
        fadeMs: MANUAL_FADE_MS,
        /** {switchAt, refreshAt, onLabel, offLabel}, or null without a schedule. */
        upcoming: null,
        isPolarNight: false,
        /** "read", "write" or null. */
        storageFailure: null,
        isDamageBannerVisible: false,
        locationRequestId: null,
        /** "denied", "timeout", "unavailable" or null. */
        locationFailure: null,
        /** {id, title, text}: the latest one-time system notification. */
        notice: null,
        /** {id, text, undoEntries}; see commands/undo.js. */
        snackbar: null
    },
    reducers: {
        sessionChanged: assignChanges,
        permissionRead(session, { payload: { name, status } }) {
            const previousStatus = session.permissions[name];
            if (previousStatus && previousStatus !== status) session.resendCount += 1;
            session.permissions[name] = status;
        }
    }
});

export const { sessionChanged, permissionRead } = sessionSlice.actions;
