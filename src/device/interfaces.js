// The contract between the app and the phone. index.js supplies the Android adapters.
// Instants are epoch milliseconds. A failed asynchronous call rejects.

/** Why the app is being woken. Kotlin reports all but FOREGROUND. */
export const WakeReason = Object.freeze({
    ACTION: "action",
    ALARM: "alarm",
    ALARM_PERMISSION: "alarmPermission",
    BOOT: "boot",
    CLOCK: "clock",
    FOREGROUND: "foreground",
    RETRY: "retry",
    SCREEN_OFF: "screenOff",
    SCREEN_ON: "screenOn",
    SERVICE_RESTART: "serviceRestart",
    UPDATE: "update",
    ZONE: "zone"
});

export const PermissionStatus = Object.freeze({
    GRANTED: "granted",
    DENIED: "denied",
    /** This Android version allows the feature without a permission. */
    NOT_REQUIRED: "notRequired"
});

/**
 * @typedef {object} WakeEvent
 * @property {string} reason A WakeReason.
 * @property {string} [command] With ACTION: the `command` of the tapped ControlButton.
 */

/**
 * @typedef {object} OverlayControl
 * @property {(alpha: number, rgb: number[]) => Promise<void>} show Adds the window, or
 *     recolours it. `alpha` is 0–1; `rgb` holds integers 0–255.
 * @property {(alpha: number) => Promise<void>} setAlpha No effect without a window.
 * @property {() => Promise<void>} hide Removes the window. No effect without one.
 * @property {() => boolean} hasPermission
 * @property {() => number} getMaxAlpha Highest alpha that passes touches; 1 if unlimited.
 */

/**
 * Levels are unrounded positions on the phone's own slider, in percent.
 *
 * @typedef {object} BrightnessControl
 * @property {() => Promise<number>} get At least 0; above 100 if the maximum is misreported.
 * @property {(percent: number) => Promise<void>} set
 * @property {() => Promise<boolean>} getAuto
 * @property {(isAuto: boolean) => Promise<void>} setAuto
 */

/**
 * @typedef {object} LocationSource
 * @property {() => Promise<{lat: number, lon: number}>} getCoarse
 */

/**
 * @typedef {object} TimeSource
 * @property {() => number} getNow
 * @property {() => number} getMonotonicTime Milliseconds; ignores clock changes.
 * @property {(instant: number) => number} getUtcOffset Milliseconds east of UTC.
 * @property {() => string} getZoneName
 * @property {() => boolean} is24HourClock
 * @property {(durationMs: number) => Promise<void>} sleep Also runs in the background.
 */

/**
 * Each call replaces the previous alarm of its kind; null cancels it.
 *
 * @typedef {object} AlarmControl
 * @property {(instant: number | null) => Promise<void>} setSwitchAlarm Wakes the phone.
 * @property {(instant: number | null) => Promise<void>} setRefreshAlarm Does not wake it.
 */

/**
 * A tap opens `route` if it is set, and otherwise wakes the app with `command`.
 *
 * @typedef {object} ControlButton
 * @property {string} id Stable and unique within the notification or the widgets.
 * @property {string} label
 * @property {string} command
 * @property {string} [route] An app path such as "/permissions".
 */

/**
 * @typedef {object} NotificationContent
 * @property {string} title
 * @property {string} text
 * @property {ControlButton[]} actions At most three.
 * @property {boolean} isVisible If false, shown only while the service requires it.
 */

/**
 * @typedef {object} NotificationControl
 * @property {(content: NotificationContent) => Promise<void>} update
 * @property {(notice: {title: string, text: string}) => Promise<void>} postNotice
 *     Replaces any earlier notice.
 */

/**
 * @typedef {object} WidgetContent
 * @property {boolean} isOn
 * @property {ControlButton & {description: string}} toggle `description` is spoken.
 * @property {ControlButton & {description: string}} dim
 */

/**
 * @typedef {object} WidgetControl
 * @property {(content: WidgetContent) => Promise<void>} update
 */

/**
 * Names are "overlay", "settings", "location", "notifications" and "alarms".
 *
 * @typedef {object} PermissionControl
 * @property {(name: string) => Promise<string>} getStatus A PermissionStatus. Works without
 *     an Activity. Not for "overlay", which OverlayControl reports.
 * @property {(name: string) => Promise<void>} request Shows the prompt or opens the system
 *     page. Requires an Activity.
 * @property {() => Promise<void>} openBatterySettings
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(keys: string[]) => Promise<[string, string | null][]>} multiGet
 * @property {(entries: [string, string][]) => Promise<void>} multiSet One transaction.
 */

/**
 * @typedef {object} EventSource
 * @property {(listener: () => void) => () => void} subscribeToForeground
 * @property {() => string | null} getLaunchRoute The path of the link that opened the app.
 * @property {() => boolean} isScreenOn
 */

/**
 * @typedef {object} Devices
 * @property {OverlayControl} overlay
 * @property {BrightnessControl} brightness
 * @property {LocationSource} location
 * @property {TimeSource} time
 * @property {AlarmControl} alarms
 * @property {NotificationControl} notification
 * @property {WidgetControl} widgets
 * @property {PermissionControl} permissions
 * @property {KeyValueStorage} storage
 * @property {EventSource} events
 * @property {{warn: (message: string, error: Error) => void}} logger
 */
