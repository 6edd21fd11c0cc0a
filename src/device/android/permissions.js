import * as Brightness from "expo-brightness";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { PermissionStatus } from "../interfaces";
import { promptForCoarseLocation } from "./location";
import {
    openAppInfo,
    openBatterySettings,
    openNotificationSettings,
    openOverlaySettings
} from "./systemPages";
import { time } from "./time";

// A denial that returns faster than this was Android's: no prompt was shown.
const MIN_PROMPT_DURATION_MS = 500;

const FIRST_API_LEVELS = { settings: 23, location: 23, alarms: 31, notifications: 33 };

// None of these needs an Activity.
const PERMISSION_GETTERS = {
    settings: Brightness.getPermissionsAsync,
    // expo-location/next also counts the fine permission, so its canAskAgain stays true.
    location: Location.getForegroundPermissionsAsync,
    notifications: Notifications.getPermissionsAsync,
    alarms: Notifications.getExactAlarmPermissionsAsync
};

const PERMISSION_REQUESTERS = {
    overlay: openOverlaySettings,
    settings: Brightness.requestPermissionsAsync,
    location: () => promptOrOpenPage("location", promptForCoarseLocation, openAppInfo),
    notifications: () =>
        promptOrOpenPage(
            "notifications",
            Notifications.requestPermissionsAsync,
            openNotificationSettings
        ),
    alarms: Notifications.requestExactAlarmPermissionsAsync
};

async function promptOrOpenPage(name, showPrompt, openPage) {
    const { canAskAgain } = await PERMISSION_GETTERS[name]();
    if (canAskAgain) {
        const startTime = time.getMonotonicTime();
        const { status } = await showPrompt();
        const durationMs = time.getMonotonicTime() - startTime;
        if (status === "granted" || durationMs >= MIN_PROMPT_DURATION_MS) return;
    }
    await openPage();
}

/** @type {import("../interfaces").PermissionControl} */
export const permissions = {
    async getStatus(name) {
        const { status } = await PERMISSION_GETTERS[name]();
        // Notifications can be turned off even on versions that have no such permission.
        if (status !== "granted") return PermissionStatus.DENIED;
        return Platform.Version < FIRST_API_LEVELS[name]
            ? PermissionStatus.NOT_REQUIRED
            : PermissionStatus.GRANTED;
    },
    async request(name) {
        await PERMISSION_REQUESTERS[name]();
    },
    openBatterySettings
};
