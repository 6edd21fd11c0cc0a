import minBy from "lodash/minBy";

import { WakeReason } from "@/device/interfaces";

import { AppProcess } from "./AppProcess";
import { createPhoneState, listAlarms } from "./phoneState";

const SERVICE_RESTART_DELAY_MS = 5000;
const WAKE_RETRY_DELAY_MS = 60_000;

/** The simulated operating system: the process lifecycle and the passage of time. */
export class SimulatedPhone {
    state = createPhoneState();
    appProcess = null;
    /** Every asynchronous device call since the last install, as {name, args, at}. */
    callLog = [];
    /** Tests replace this; see Fault. */
    injectFault = () => null;

    #options;
    #processCount = 0;
    /** Wakes that follow a kill, as {dueTime, reason} in monotonic time. */
    #delayedWakes = new Set();

    /**
     * @param options.flushMicrotasks Resolves on a later macrotask.
     * @param options.onActivityStart Must lead to `runtime.trackForeground()`.
     */
    constructor(options) {
        this.#options = options;
        this.logger = options.logger;
        this.notifyChange = options.onChange ?? (() => {});
    }

    install(state) {
        this.shutDown();
        this.state = state;
        this.callLog = [];
    }

    shutDown() {
        this.killProcess();
        this.#delayedWakes.clear();
    }

    killProcess() {
        const { appProcess, state } = this;
        if (!appProcess) return;
        if (state.overlay)
            this.#delayWake(WakeReason.SERVICE_RESTART, SERVICE_RESTART_DELAY_MS);
        if (appProcess.activeWakeCount > 0)
            this.#delayWake(WakeReason.RETRY, WAKE_RETRY_DELAY_MS);
        appProcess.isAlive = false;
        this.appProcess = null;
        state.overlay = null;
    }

    wake(event) {
        this.#ensureProcess().runWakeTask(event);
    }

    async openApp(route = null) {
        const appProcess = this.#ensureProcess();
        if (appProcess.activity) {
            if (route) this.#options.onLink?.(route);
            appProcess.resumeActivity();
            return;
        }
        const started = appProcess.startActivity(route);
        this.#options.onActivityStart(appProcess.runtime);
        await started;
    }

    /** Fires alarms, sleeps and delayed wakes in order, letting the app react to each. */
    async advance(durationMs) {
        const endTime = this.state.monotonicTime + durationMs;
        for (;;) {
            await this.#options.flushMicrotasks();
            const remainingMs = endTime - this.state.monotonicTime;
            const timer = minBy(this.#listTimers(), "delayMs");
            if (!timer || timer.delayMs > remainingMs) {
                this.moveClocks(remainingMs);
                return;
            }
            this.moveClocks(Math.max(0, timer.delayMs));
            timer.fire();
        }
    }

    moveClocks(durationMs) {
        this.state.now += durationMs;
        this.state.monotonicTime += durationMs;
    }

    #ensureProcess() {
        if (!this.appProcess) {
            this.#processCount += 1;
            this.appProcess = new AppProcess(this, this.#processCount);
        }
        return this.appProcess;
    }

    #delayWake(reason, delayMs) {
        this.#delayedWakes.add({ reason, dueTime: this.state.monotonicTime + delayMs });
    }

    #listTimers() {
        const { appProcess, state } = this;
        const listMonotonicTimers = (entries, fire) =>
            [...entries].map((entry) => ({
                delayMs: entry.dueTime - state.monotonicTime,
                fire: () => {
                    entries.delete(entry);
                    fire(entry);
                }
            }));
        const alarmTimers = listAlarms(state).map(({ field, at }) => ({
            delayMs: at - state.now,
            fire: () => {
                state[field] = null;
                this.wake({ reason: WakeReason.ALARM });
            }
        }));
        // Sleeps stall in deep sleep, which is assumed whenever the screen is off.
        const sleeps = appProcess && state.isScreenOn ? appProcess.sleeps : [];
        return [
            ...listMonotonicTimers(sleeps, ({ resolve }) => resolve()),
            ...listMonotonicTimers(this.#delayedWakes, ({ reason }) =>
                this.wake({ reason })
            ),
            ...alarmTimers
        ];
    }
}
