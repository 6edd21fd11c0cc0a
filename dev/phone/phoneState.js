// Everything on the simulated phone that outlives the app's process. It is plain JSON.
import { getZoneOffset } from "./zoneOffsets";

export const PERMISSION_NAMES = [
    "overlay",
    "settings",
    "location",
    "notifications",
    "alarms"
];

const KEY_PREFIX = "duskpane/";
// Android delivers an inexact alarm anywhere in a 10-minute window.
const INEXACT_DELAY_MS = 5 * 60_000;

export function parseInstant(iso) {
    const instant = Date.parse(iso);
    if (Number.isNaN(instant)) throw new Error(`Not an ISO date and time: ${iso}`);
    return instant;
}

export function assertPermissionName(name) {
    if (!PERMISSION_NAMES.includes(name)) {
        throw new Error(
            `Unknown permission "${name}"; expected one of ${PERMISSION_NAMES}`
        );
    }
}

export const assertZoneName = (zoneName) => void getZoneOffset(zoneName, 0);

export function createPhoneState({
    now = new Date().toISOString(),
    zone = "UTC",
    permissions = [],
    brightness = { percent: 80, auto: false },
    location = null,
    stored = {},
    isClockLive = false
} = {}) {
    assertZoneName(zone);
    permissions.forEach(assertPermissionName);
    return {
        now: parseInstant(now),
        monotonicTime: 0,
        isClockLive,
        zone,
        is24Hour: true,
        isScreenOn: true,
        permissions: [...permissions],
        brightness: { ...brightness },
        location,
        storage: Object.fromEntries(
            Object.entries(stored).map(([name, value]) => [
                KEY_PREFIX + name,
                typeof value === "string" ? value : JSON.stringify(value)
            ])
        ),
        overlay: null,
        notification: null,
        notice: null,
        noticeCount: 0,
        widget: null,
        switchAlarm: null,
        refreshAlarm: null,
        calls: {
            overlay: 0,
            brightness: 0,
            alarms: 0,
            notification: 0,
            widget: 0,
            storage: 0
        }
    };
}

export const hasPermission = (state, name) => state.permissions.includes(name);

/** Returns the armed alarms as {field, at, wakes}, where `at` is the delivery instant. */
export function listAlarms({ switchAlarm, refreshAlarm }) {
    const alarms = [];
    if (switchAlarm) {
        const at = switchAlarm.instant + (switchAlarm.isExact ? 0 : INEXACT_DELAY_MS);
        alarms.push({ field: "switchAlarm", at, wakes: true });
    }
    if (refreshAlarm)
        alarms.push({ field: "refreshAlarm", at: refreshAlarm.instant, wakes: false });
    return alarms;
}

export const getVisibleOverlay = (state) =>
    hasPermission(state, "overlay") ? state.overlay : null;

/** The foreground service holds the notification for as long as the overlay exists. */
export const getVisibleNotification = ({ notification, overlay }) =>
    notification && (notification.isVisible || overlay) ? notification : null;

function parseStoredText(text) {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
}

/** Returns the result of window.phone.look(). */
export function createSnapshot(state) {
    const notification = getVisibleNotification(state);
    return {
        now: state.now,
        overlay: getVisibleOverlay(state),
        brightness: { ...state.brightness },
        notification: notification && {
            title: notification.title,
            text: notification.text,
            actions: notification.actions.map(({ id, label }) => ({ id, label }))
        },
        notices: state.noticeCount,
        widget: { on: state.widget?.isOn ?? false },
        alarms: listAlarms(state).map(({ at, wakes }) => ({ at, wakes })),
        stored: Object.fromEntries(
            Object.entries(state.storage).map(([key, text]) => [
                key.slice(KEY_PREFIX.length),
                parseStoredText(text)
            ])
        ),
        calls: { ...state.calls }
    };
}
