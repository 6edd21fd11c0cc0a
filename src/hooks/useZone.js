import { useSelector } from "react-redux";

import { useRuntime } from "./useRuntime";

/** Returns the `zone` argument for utils/localTime, and renders again when it changes. */
export function useZone() {
    const name = useSelector((state) => state.session.zoneName);
    const { time } = useRuntime().devices;
    return { name, getUtcOffset: (instant) => time.getUtcOffset(instant) };
}
