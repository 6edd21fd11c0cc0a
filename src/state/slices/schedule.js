import { createSlice } from "@reduxjs/toolkit";

import { CURRENT_PROFILE_ID } from "@/utils/profiles";

import { assignChanges } from "./assignChanges";

export const scheduleSlice = createSlice({
    name: "schedule",
    initialState: {
        mode: "off",
        onTime: "22:00",
        offTime: "06:00",
        profileId: CURRENT_PROFILE_ID,
        fadeSeconds: 10
    },
    reducers: { scheduleChanged: assignChanges }
});

export const { scheduleChanged } = scheduleSlice.actions;
