import { WakeReason } from "@/device/interfaces";
import { processWake } from "@/state/commands/wake";
import { createPersistence } from "@/state/storage/persistence";
import { createStore } from "@/state/store";
import { createObservable } from "@/utils/observable";

import { createBrightnessSync } from "./brightnessSync";
import { createOutputSyncs } from "./outputs";
import { createOverlaySync } from "./overlaySync";
import { createTaskRunner } from "./taskRunner";

/**
 * Builds the store and the tasks that keep `devices` matching it. The screens and the
 * headless wakes share one runtime. No device is called before the first wake.
 */
export function createRuntime(devices) {
    const store = createStore(devices);
    const persistence = createPersistence(devices, store);
    const overlayAlpha = createObservable(0);
    const { createTask, waitUntilIdle } = createTaskRunner(devices);

    const requestLoad = createTask("load", () =>
        persistence.load(() => store.dispatch(processWake({ reason: WakeReason.RETRY })))
    );
    const requestOverlaySync = createTask(
        "overlay",
        createOverlaySync({
            devices,
            store,
            requestRun: () => requestOverlaySync(),
            onAlphaChange: overlayAlpha.set
        })
    );
    const requestBrightnessSync = createTask(
        "brightness",
        createBrightnessSync({ devices, store, persistence })
    );
    const requestSave = createTask("save", async () => {
        await persistence.save();
        // Lowering the brightness waits until the original is on disk.
        requestBrightnessSync();
    });
    const syncRequests = [
        requestSave,
        requestOverlaySync,
        requestBrightnessSync,
        ...Object.entries(createOutputSyncs(devices, store)).map(([name, sync]) =>
            createTask(name, sync)
        )
    ];

    let syncedState = null;
    store.subscribe(() => {
        const state = store.getState();
        // Loaded state may be out of date until a wake has applied the schedule to it.
        if (state === syncedState || state.session.wakeCount === 0) return;
        syncedState = state;
        syncRequests.forEach((requestSync) => requestSync());
    });

    /** Never rejects: Android does not finish a headless task that rejected. */
    async function handleWake(event) {
        await requestLoad();
        try {
            await store.dispatch(processWake(event));
        } catch (error) {
            devices.logger.warn(`Wake with reason "${event.reason}" failed`, error);
        }
        await waitUntilIdle();
    }

    /** Wakes now and at each return to the foreground. Returns the unsubscribe function. */
    function trackForeground() {
        const wake = () => handleWake({ reason: WakeReason.FOREGROUND });
        wake();
        return devices.events.subscribeToForeground(wake);
    }

    return { store, devices, overlayAlpha, handleWake, trackForeground };
}
