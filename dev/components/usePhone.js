import { createContext, use, useSyncExternalStore } from "react";

import { toLocalTime } from "@/utils/localTime";

import { getZoneOffset } from "../phone/zoneOffsets";

export const PhoneContext = createContext(null);

export const usePhoneApi = () => use(PhoneContext).api;

/** `selector` receives the SimulatedPhone, and must return a stable value. */
export function usePhoneSelector(selector) {
    const { phone, revision } = use(PhoneContext);
    return useSyncExternalStore(revision.subscribe, () => selector(phone));
}

export const createZone = (zoneName) => ({
    getUtcOffset: (instant) => getZoneOffset(zoneName, instant)
});

/** Returns the phone's wall clock in the moment `format`, updated every minute. */
export function usePhoneClock(format) {
    const minute = usePhoneSelector(({ state }) => Math.floor(state.now / 60_000));
    const zoneName = usePhoneSelector(({ state }) => state.zone);
    return toLocalTime(minute * 60_000, createZone(zoneName)).format(format);
}
