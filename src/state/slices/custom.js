import { createSlice } from "@reduxjs/toolkit";

import { INITIAL_FILTER_VALUES } from "@/utils/filterValues";

import { assignChanges } from "./assignChanges";

export const customSlice = createSlice({
    name: "custom",
    initialState: { ...INITIAL_FILTER_VALUES, previous: null },
    reducers: { customChanged: assignChanges }
});

export const { customChanged } = customSlice.actions;
