import { createRuntime } from "@/filter/runtime";

import { createFakeDevices } from "./fakeDevices";

/** What a phone's `injectFault(call)` may return for an asynchronous device call. */
export const Fault = Object.freeze({
    REJECT: "reject",
    HANG: "hang",
    KILL_BEFORE: "killBefore",
    KILL_AFTER: "killAfter"
});

const createPendingPromise = () => new Promise(() => {});

/** One life of the app's process. After it dies, none of its calls or sleeps settle. */
export class AppProcess {
    isAlive = true;
    activeWakeCount = 0;
    /** {route} while the app is open. */
    activity = null;
    /** {name, close} while a system page or prompt covers the app. */
    systemPage = null;
    /** Pending sleeps, as {dueTime, resolve} in monotonic time. */
    sleeps = new Set();

    #phone;
    #foregroundListener = null;
    #onSubscribe = null;

    constructor(phone, id) {
        this.#phone = phone;
        this.id = id;
        this.logger = phone.logger;
        this.runtime = createRuntime(createFakeDevices(phone.state, this));
    }

    async runDeviceCall(call, perform) {
        if (!this.isAlive) return createPendingPromise();
        const phone = this.#phone;
        phone.callLog.push({ ...call, at: phone.state.now });

        const fault = phone.injectFault(call);
        if (fault === Fault.REJECT) throw new Error(`Injected failure of ${call.name}`);
        if (fault === Fault.HANG) return createPendingPromise();
        const result = fault === Fault.KILL_BEFORE ? undefined : perform();
        if (fault) phone.killProcess();
        phone.notifyChange();
        return this.isAlive ? result : createPendingPromise();
    }

    sleep(durationMs) {
        const dueTime = this.#phone.state.monotonicTime + durationMs;
        return new Promise((resolve) => this.sleeps.add({ dueTime, resolve }));
    }

    async runWakeTask(event) {
        this.activeWakeCount += 1;
        await this.runtime.handleWake(event);
        this.activeWakeCount -= 1;
    }

    /** Resolves once the app's root has mounted and subscribed. */
    startActivity(route) {
        this.activity = { route };
        return new Promise((resolve) => {
            this.#onSubscribe = resolve;
        });
    }

    resumeActivity() {
        this.#foregroundListener?.();
    }

    subscribeToForeground(listener) {
        this.#foregroundListener = listener;
        this.#onSubscribe();
        return () => {
            this.#foregroundListener = null;
        };
    }

    showSystemPage(name) {
        this.systemPage?.close();
        return new Promise((resolve) => {
            const close = () => {
                this.systemPage = null;
                resolve();
            };
            this.systemPage = { name, close };
        });
    }
}
