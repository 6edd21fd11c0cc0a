import { createSlice } from "@reduxjs/toolkit";

import { CUSTOM_ID } from "@/utils/profiles";

import { assignChanges } from "./assignChanges";

export const filterSlice = createSlice({
    name: "filter",
    initialState: {
        enabled: false,
        activeProfileId: CUSTOM_ID,
        startedBy: "user",
        lastChangeAt: null,
        savedSystemBrightness: null,
        savedAutoBrightness: null,
        appliedBrightness: null,
        scheduleRecord: null,
        hasPostedOverlayNotice: false
    },
    reducers: { filterChanged: assignChanges }
});

export const { filterChanged } = filterSlice.actions;
