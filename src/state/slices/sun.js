import { createSlice } from "@reduxjs/toolkit";

import { assignChanges } from "./assignChanges";

export const sunSlice = createSlice({
    name: "sun",
    initialState: {
        lat: null,
        lon: null,
        sunsetAt: null,
        sunriseAt: null,
        computedForDate: null,
        locationUpdatedAt: null,
        locationZoneName: null,
        isManualLocation: false
    },
    reducers: { sunChanged: assignChanges }
});

export const { sunChanged } = sunSlice.actions;
