import { nanoid } from "@reduxjs/toolkit";

import { roundCoordinates } from "@/utils/coordinates";
import { DAY_MS, SECOND_MS, formatIso } from "@/utils/localTime";
import { hasCoordinates } from "@/utils/sun";

import { selectHasZoneChanged, selectIsGranted } from "../selectors";
import { sessionChanged } from "../slices/session";
import { sunChanged } from "../slices/sun";
import { changeTimeline } from "./schedule";

const FIX_TIMEOUT_MS = 30 * SECOND_MS;

const storeCoordinates =
    (coordinates, isManualLocation) =>
    (dispatch, getState, { time }) => {
        const changes = {
            ...roundCoordinates(coordinates),
            locationUpdatedAt: formatIso(time.getNow()),
            locationZoneName: time.getZoneName(),
            isManualLocation
        };
        dispatch(sessionChanged({ locationRequestId: null, locationFailure: null }));
        dispatch(changeTimeline(sunChanged(changes)));
    };

/** Also discards the result of a pending fix. */
export const setManualLocation = (coordinates) => storeCoordinates(coordinates, true);

async function requestFix({ location, logger }) {
    try {
        return { coordinates: await location.getCoarse() };
    } catch (error) {
        logger.warn("LocationSource.getCoarse failed", error);
        return { failure: "unavailable" };
    }
}

export const updateLocation = () => async (dispatch, getState, devices) => {
    if (getState().session.locationRequestId !== null) return;
    const requestId = nanoid();
    dispatch(sessionChanged({ locationRequestId: requestId, locationFailure: null }));

    const { coordinates, failure } = await Promise.race([
        requestFix(devices),
        devices.time.sleep(FIX_TIMEOUT_MS).then(() => ({ failure: "timeout" }))
    ]);
    if (getState().session.locationRequestId !== requestId) return;
    if (coordinates) dispatch(storeCoordinates(coordinates, false));
    else dispatch(sessionChanged({ locationRequestId: null, locationFailure: failure }));
};

function isLocationStale(state, now) {
    const { sun } = state;
    if (!hasCoordinates(sun)) return true;
    if (sun.isManualLocation) return false;
    return (
        selectHasZoneChanged(state) ||
        sun.locationUpdatedAt === null ||
        now - Date.parse(sun.locationUpdatedAt) >= DAY_MS
    );
}

/** Location is foreground-only, so a background wake must not dispatch this. */
export const refreshStaleLocation =
    () =>
    (dispatch, getState, { time }) => {
        const state = getState();
        if (
            state.schedule.mode === "sun" &&
            selectIsGranted(state, "location") &&
            isLocationStale(state, time.getNow())
        ) {
            dispatch(updateLocation());
        }
    };
