import mapValues from "lodash/mapValues";

import { WakeReason } from "@/device/interfaces";

import {
    assertPermissionName,
    assertZoneName,
    createPhoneState,
    createSnapshot,
    getVisibleNotification,
    hasPermission,
    parseInstant
} from "./phoneState";

function assertDuration(durationMs) {
    if (!Number.isFinite(durationMs) || durationMs < 0) {
        throw new Error(`durationMs must be a non-negative number, got ${durationMs}`);
    }
}

function defineUserActions(phone) {
    async function tapButton(button) {
        if (button.route) await phone.openApp(button.route);
        else phone.wake({ reason: WakeReason.ACTION, command: button.command });
    }

    function setPermission(name, isGranted) {
        assertPermissionName(name);
        const { state } = phone;
        if (hasPermission(state, name) === isGranted) return;
        const others = state.permissions.filter((other) => other !== name);
        state.permissions = isGranted ? [...others, name] : others;
        phone.appProcess?.resumeActivity();

        if (name === "notifications" && !isGranted) {
            Object.assign(state, { notification: null, notice: null });
        }
        if (name === "alarms" && !isGranted && state.switchAlarm) {
            state.switchAlarm.isExact = false;
        }
        if (name === "alarms" && isGranted)
            phone.wake({ reason: WakeReason.ALARM_PERMISSION });
    }

    return {
        async reset(options) {
            phone.install(createPhoneState(options));
            await phone.openApp();
        },
        async advance(durationMs) {
            assertDuration(durationMs);
            await phone.advance(durationMs);
        },
        /** A tick queued behind a reset must not move the clock that the reset froze. */
        async tickLiveClock(durationMs) {
            if (phone.state.isClockLive) await phone.advance(durationMs);
        },
        setClock(iso) {
            phone.state.now = parseInstant(iso);
            phone.wake({ reason: WakeReason.CLOCK });
        },
        setClockLive(isClockLive) {
            phone.state.isClockLive = isClockLive;
        },
        set24HourClock(is24Hour) {
            phone.state.is24Hour = is24Hour;
            phone.wake({ reason: WakeReason.CLOCK });
        },
        setZone(zoneName) {
            assertZoneName(zoneName);
            phone.state.zone = zoneName;
            phone.wake({ reason: WakeReason.ZONE });
        },
        setScreen(isOn) {
            if (phone.state.isScreenOn === isOn) return;
            phone.state.isScreenOn = isOn;
            // The screen receiver is registered only while the overlay exists.
            if (phone.state.overlay) {
                phone.wake({
                    reason: isOn ? WakeReason.SCREEN_ON : WakeReason.SCREEN_OFF
                });
            }
            if (isOn) phone.appProcess?.resumeActivity();
        },
        setPermission,
        setBrightness(changes) {
            Object.assign(phone.state.brightness, changes);
        },
        setLocation(location) {
            phone.state.location = location;
        },
        closeSystemPage(isGranted = false) {
            const { name, close } = phone.appProcess.systemPage;
            if (isGranted) setPermission(name, true);
            close();
        },
        dropAlarms() {
            Object.assign(phone.state, { switchAlarm: null, refreshAlarm: null });
        },
        kill: () => phone.killProcess(),
        open: (route) => phone.openApp(route),
        reboot(downMs = 0) {
            assertDuration(downMs);
            phone.shutDown();
            phone.moveClocks(downMs);
            Object.assign(phone.state, {
                switchAlarm: null,
                refreshAlarm: null,
                notification: null,
                notice: null,
                isScreenOn: true
            });
            phone.wake({ reason: WakeReason.BOOT });
        },
        async tapWidget(id) {
            if (id !== "toggle" && id !== "dim")
                throw new Error(`Unknown widget button "${id}"`);
            await tapButton(phone.state.widget?.[id] ?? { route: "/" });
        },
        /** A button that is not shown cannot be tapped, so the call then has no effect. */
        async tapNotification(id) {
            const actions = getVisibleNotification(phone.state)?.actions ?? [];
            const button = actions.find((action) => action.id === id);
            if (button) await tapButton(button);
        },
        dismissNotification() {
            phone.state.notification = null;
        },
        dismissNotice() {
            phone.state.notice = null;
        }
    };
}

/** Returns window.phone. Calls run in order, and resolve once the app has reacted. */
export function createPhoneApi(phone) {
    let queue = Promise.resolve();

    function enqueue(operation) {
        const result = queue.then(operation);
        // The caller receives the rejection; later calls still run.
        queue = result.catch(() => {});
        return result;
    }

    const wrapAction =
        (action) =>
        (...args) =>
            enqueue(async () => {
                await action(...args);
                await phone.advance(0);
                phone.notifyChange();
            });

    return {
        ...mapValues(defineUserActions(phone), wrapAction),
        look: () => enqueue(() => createSnapshot(phone.state))
    };
}
