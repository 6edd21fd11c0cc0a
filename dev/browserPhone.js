import { router } from "expo-router";
import throttle from "lodash/throttle";

import { createObservable } from "@/utils/observable";

import { LOCATIONS } from "./locations";
import { SimulatedPhone } from "./phone/SimulatedPhone";
import { createPhoneApi } from "./phone/phoneApi";
import { createPhoneState } from "./phone/phoneState";

const STORAGE_KEY = "duskpane-simulated-phone";
const SAVE_INTERVAL_MS = 500;

// Unlike setTimeout, a message is neither clamped to 4 ms nor throttled in a hidden tab.
function createMicrotaskFlusher() {
    const { port1, port2 } = new MessageChannel();
    const resolvers = [];
    port1.onmessage = () => resolvers.shift()();
    return () =>
        new Promise((resolve) => {
            resolvers.push(resolve);
            port2.postMessage(null);
        });
}

/** A first visit: a fresh install with a live clock in the browser's zone. */
export const getFirstVisitOptions = () => ({
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    location: LOCATIONS.London,
    isClockLive: true
});

/** Each tick causes the next revision, so the clock ticks once a frame while it is live. */
function startLiveClock({ phone, api, revision }) {
    let previousTime = null;
    revision.subscribe(() => {
        const time = phone.state.isClockLive ? Math.round(performance.now()) : null;
        if (time !== null) api.tickLiveClock(time - (previousTime ?? time));
        previousTime = time;
    });
}

/** A reload acts as a kill and a launch: the phone's state survives, the process does not. */
function loadPhoneState() {
    const saved = JSON.parse(localStorage.getItem(STORAGE_KEY));
    if (!saved) return createPhoneState(getFirstVisitOptions());
    const { state, savedAt } = saved;
    const elapsedMs = state.isClockLive ? Date.now() - savedAt : 0;
    return { ...state, now: state.now + elapsedMs, overlay: null };
}

export function createBrowserPhone() {
    const revision = createObservable(0);
    const savePhoneState = () =>
        localStorage.setItem(
            STORAGE_KEY,
            JSON.stringify({ state: phone.state, savedAt: Date.now() })
        );
    const scheduleSave = throttle(savePhoneState, SAVE_INTERVAL_MS);
    let frameId = null;

    const phone = new SimulatedPhone({
        logger: console,
        flushMicrotasks: createMicrotaskFlusher(),
        // On Android, expo-router pops back to the tabs for an incoming link to Home.
        onLink: (route) =>
            route === "/" ? router.dismissTo(route) : router.navigate(route),
        onActivityStart() {
            // The app's root mounts on the next render.
            history.replaceState(null, "", "/");
            revision.set(revision.get() + 1);
        },
        // At most one render per frame, however many steps a fast-forward contains.
        onChange() {
            frameId ??= requestAnimationFrame(() => {
                frameId = null;
                revision.set(revision.get() + 1);
                scheduleSave();
            });
        }
    });
    phone.install(loadPhoneState());
    addEventListener("pagehide", savePhoneState);

    const api = createPhoneApi(phone);
    api.open();
    startLiveClock({ phone, api, revision });
    return { phone, api, revision };
}
