import { useIsFocused } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { MINUTE_MS } from "@/utils/localTime";

import { useRuntime } from "./useRuntime";

const POLL_INTERVAL_MS = 5000;

/** Returns the start of the current minute, updated only while the screen is visible. */
export function useCurrentMinute() {
    const { devices, store } = useRuntime();
    const isFocused = useIsFocused();

    const subscribe = useCallback(
        (onChange) => {
            if (!isFocused) return () => {};
            // Unlike TimeSource.sleep, this timer stops while the app is in the background.
            const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
            // A clock change arrives as a wake, which updates the store.
            const unsubscribe = store.subscribe(onChange);
            return () => {
                clearInterval(intervalId);
                unsubscribe();
            };
        },
        [isFocused, store]
    );

    return useSyncExternalStore(
        subscribe,
        () => Math.floor(devices.time.getNow() / MINUTE_MS) * MINUTE_MS
    );
}
