import { PermissionStatus } from "@/device/interfaces";

import { hasPermission } from "./phoneState";
import { getZoneOffset } from "./zoneOffsets";

const MAX_OVERLAY_ALPHA = 0.8;
const MAX_NOTIFICATION_ACTIONS = 3;

/** Returns Devices that act on the phone `state` on behalf of one `appProcess`. */
export function createFakeDevices(state, appProcess) {
    /** `counterName` is the entry of state.calls that a mutating call increments. */
    const defineCall =
        (name, counterName, perform) =>
        (...args) =>
            appProcess.runDeviceCall({ name, args }, () => {
                if (counterName) state.calls[counterName] += 1;
                return perform(...args);
            });

    function assertPermission(name) {
        if (!hasPermission(state, name))
            throw new Error(`Permission "${name}" is denied`);
    }

    function assertActivity() {
        if (!appProcess.activity) throw new Error("The call requires an Activity");
    }

    function assertTouchable(alpha) {
        if (!(alpha >= 0 && alpha <= MAX_OVERLAY_ALPHA)) {
            throw new Error(`alpha ${alpha} is outside 0–${MAX_OVERLAY_ALPHA}`);
        }
    }

    return {
        overlay: {
            show: defineCall("overlay.show", "overlay", (alpha, rgb) => {
                assertPermission("overlay");
                assertTouchable(alpha);
                state.overlay = { alpha, rgb };
            }),
            setAlpha: defineCall("overlay.setAlpha", "overlay", (alpha) => {
                assertTouchable(alpha);
                state.overlay &&= { ...state.overlay, alpha };
            }),
            hide: defineCall("overlay.hide", "overlay", () => {
                state.overlay = null;
            }),
            hasPermission: () => hasPermission(state, "overlay"),
            getMaxAlpha: () => MAX_OVERLAY_ALPHA
        },
        brightness: {
            get: defineCall("brightness.get", null, () => state.brightness.percent),
            getAuto: defineCall("brightness.getAuto", null, () => state.brightness.auto),
            set: defineCall("brightness.set", "brightness", (percent) => {
                assertPermission("settings");
                state.brightness.percent = percent;
            }),
            setAuto: defineCall("brightness.setAuto", "brightness", (isAuto) => {
                assertPermission("settings");
                state.brightness.auto = isAuto;
            })
        },
        location: {
            getCoarse: defineCall("location.getCoarse", null, () => {
                assertPermission("location");
                assertActivity();
                if (!state.location) throw new Error("No location fix is available");
                return state.location;
            })
        },
        time: {
            getNow: () => state.now,
            getMonotonicTime: () => state.monotonicTime,
            getUtcOffset: (instant) => getZoneOffset(state.zone, instant),
            getZoneName: () => state.zone,
            is24HourClock: () => state.is24Hour,
            sleep: (durationMs) => appProcess.sleep(durationMs)
        },
        alarms: {
            setSwitchAlarm: defineCall("alarms.setSwitchAlarm", "alarms", (instant) => {
                const isExact = hasPermission(state, "alarms");
                state.switchAlarm = instant === null ? null : { instant, isExact };
            }),
            setRefreshAlarm: defineCall("alarms.setRefreshAlarm", "alarms", (instant) => {
                state.refreshAlarm = instant === null ? null : { instant };
            })
        },
        notification: {
            update: defineCall("notification.update", "notification", (content) => {
                if (content.actions.length > MAX_NOTIFICATION_ACTIONS) {
                    throw new Error(
                        `actions has more than ${MAX_NOTIFICATION_ACTIONS} entries`
                    );
                }
                if (hasPermission(state, "notifications")) state.notification = content;
            }),
            postNotice: defineCall(
                "notification.postNotice",
                "notification",
                (notice) => {
                    if (!hasPermission(state, "notifications")) return;
                    state.notice = notice;
                    state.noticeCount += 1;
                }
            )
        },
        widgets: {
            update: defineCall("widgets.update", "widget", (content) => {
                state.widget = content;
            })
        },
        permissions: {
            getStatus: defineCall("permissions.getStatus", null, (name) =>
                hasPermission(state, name)
                    ? PermissionStatus.GRANTED
                    : PermissionStatus.DENIED
            ),
            request: defineCall("permissions.request", null, (name) => {
                assertActivity();
                return appProcess.showSystemPage(name);
            }),
            openBatterySettings: defineCall(
                "permissions.openBatterySettings",
                null,
                () => {
                    assertActivity();
                    return appProcess.showSystemPage("battery");
                }
            )
        },
        storage: {
            multiGet: defineCall("storage.multiGet", null, (keys) =>
                keys.map((key) => [key, state.storage[key] ?? null])
            ),
            multiSet: defineCall("storage.multiSet", "storage", (entries) => {
                if (entries.length === 0) throw new Error("entries must not be empty");
                Object.assign(state.storage, Object.fromEntries(entries));
            })
        },
        events: {
            subscribeToForeground: (listener) =>
                appProcess.subscribeToForeground(listener),
            getLaunchRoute: () => appProcess.activity.route,
            isScreenOn: () => state.isScreenOn
        },
        logger: appProcess.logger
    };
}
