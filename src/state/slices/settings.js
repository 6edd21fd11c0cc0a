import { createSlice } from "@reduxjs/toolkit";

import { assignChanges } from "./assignChanges";

export const settingsSlice = createSlice({
    name: "settings",
    initialState: {
        notificationAlways: true,
        theme: "system",
        defaultsRestoredAt: null,
        hasRequestedNotifications: false,
        hasUnreportedDamage: false
    },
    reducers: { settingsChanged: assignChanges }
});

export const { settingsChanged } = settingsSlice.actions;
