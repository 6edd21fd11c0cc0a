import { combineSlices, configureStore, createAction } from "@reduxjs/toolkit";

import { customSlice } from "./slices/custom";
import { filterSlice } from "./slices/filter";
import { profilesSlice } from "./slices/profiles";
import { scheduleSlice } from "./slices/schedule";
import { sessionSlice } from "./slices/session";
import { settingsSlice } from "./slices/settings";
import { sunSlice } from "./slices/sun";

export const slicesLoaded = createAction("slicesLoaded");

const reduceSlices = combineSlices(
    profilesSlice,
    customSlice,
    filterSlice,
    scheduleSlice,
    sunSlice,
    settingsSlice,
    sessionSlice
);

const reduceRoot = (state, action) =>
    slicesLoaded.match(action)
        ? { ...state, ...action.payload }
        : reduceSlices(state, action);

/** Commands are thunks, and receive `devices` as their third argument. */
export const createStore = (devices) =>
    configureStore({
        reducer: reduceRoot,
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: devices },
                // Both checks traverse every profile on every slider step.
                immutableCheck: false,
                serializableCheck: false
            })
    });
