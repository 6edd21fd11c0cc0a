import * as Brightness from "expo-brightness";
import * as Linking from "expo-linking";
import * as ClassicLocation from "expo-location";
import { Location } from "expo-location/next";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { permissions } from "@/device/android/permissions";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));
jest.mock("expo", () => require("./expoDouble"));
jest.mock("expo-brightness");
jest.mock("expo-constants", () => ({ expoConfig: require("../../../app.json").expo }));
jest.mock("expo-linking");
jest.mock("expo-location");
jest.mock("expo-location/next");
jest.mock("expo-notifications");

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const UNDETERMINED = { status: "undetermined", granted: false, canAskAgain: true };
const BLOCKED = { status: "denied", granted: false, canAskAgain: false };

const GETTERS = {
    settings: Brightness.getPermissionsAsync,
    location: ClassicLocation.getForegroundPermissionsAsync,
    notifications: Notifications.getPermissionsAsync,
    alarms: Notifications.getExactAlarmPermissionsAsync
};

const setApiLevel = (apiLevel) =>
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);

function mockLocationPrompt({ response, durationMs }) {
    GETTERS.location.mockResolvedValue(UNDETERMINED);
    Location.requestForegroundPermissions.mockImplementation(async () => {
        nativeModule.getMonotonicTime.mockReturnValue(durationMs);
        return response;
    });
}

beforeEach(() => {
    jest.clearAllMocks();
    setApiLevel(36);
    Object.values(GETTERS).forEach((getter) => getter.mockResolvedValue(BLOCKED));
});

describe("getStatus", () => {
    test.each(Object.keys(GETTERS))("reports %s as granted", async (name) => {
        GETTERS[name].mockResolvedValue(GRANTED);
        expect(await permissions.getStatus(name)).toBe("granted");
    });

    test.each(Object.keys(GETTERS))(
        "reports %s as denied before any request",
        async (name) => {
            GETTERS[name].mockResolvedValue(UNDETERMINED);
            expect(await permissions.getStatus(name)).toBe("denied");
        }
    );

    test.each([
        ["alarms", 30, "notRequired"],
        ["alarms", 31, "granted"],
        ["notifications", 32, "notRequired"],
        ["notifications", 33, "granted"]
    ])("reports allowed %s on API %i as %s", async (name, apiLevel, expectedStatus) => {
        setApiLevel(apiLevel);
        GETTERS[name].mockResolvedValue(GRANTED);
        expect(await permissions.getStatus(name)).toBe(expectedStatus);
    });

    test.each([30, 36])(
        "reports notifications turned off on API %i as denied",
        async (apiLevel) => {
            setApiLevel(apiLevel);
            GETTERS.notifications.mockResolvedValue({ ...BLOCKED, granted: true });
            expect(await permissions.getStatus("notifications")).toBe("denied");
        }
    );
});

describe("request", () => {
    test("opens the overlay page", async () => {
        await permissions.request("overlay");
        expect(Linking.sendIntent.mock.lastCall[0]).toBe(
            "android.settings.action.MANAGE_OVERLAY_PERMISSION"
        );
    });

    test("opens App info on a phone without the overlay page", async () => {
        Linking.sendIntent.mockRejectedValueOnce(new Error("Could not launch Intent"));
        await permissions.request("overlay");
        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test.each([
        ["settings", Brightness.requestPermissionsAsync],
        ["alarms", Notifications.requestExactAlarmPermissionsAsync],
        ["notifications", Notifications.requestPermissionsAsync]
    ])("asks for %s through its library", async (name, requestPermission) => {
        GETTERS[name].mockResolvedValue(UNDETERMINED);
        requestPermission.mockResolvedValue(GRANTED);
        await permissions.request(name);
        expect(requestPermission).toHaveBeenCalledTimes(1);
    });

    test("asks for approximate location only", async () => {
        mockLocationPrompt({ response: GRANTED, durationMs: 2000 });
        await permissions.request("location");
        expect(Location.requestForegroundPermissions).toHaveBeenCalledWith({
            accuracy: "reduced"
        });
    });

    test("opens no page after the user declines the prompt", async () => {
        mockLocationPrompt({ response: BLOCKED, durationMs: 2000 });
        await permissions.request("location");
        expect(Linking.openSettings).not.toHaveBeenCalled();
    });

    test("opens no page after an immediate grant", async () => {
        mockLocationPrompt({ response: GRANTED, durationMs: 50 });
        await permissions.request("location");
        expect(Linking.openSettings).not.toHaveBeenCalled();
    });

    test("opens App info when Android denies location without a prompt", async () => {
        mockLocationPrompt({ response: BLOCKED, durationMs: 50 });
        await permissions.request("location");
        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test("opens the app's notification page when notifications are blocked", async () => {
        await permissions.request("notifications");
        expect(Linking.sendIntent).toHaveBeenCalledWith(
            "android.settings.APP_NOTIFICATION_SETTINGS",
            [{ key: "android.provider.extra.APP_PACKAGE", value: "app.duskpane" }]
        );
    });
});

test("openBatterySettings opens the battery optimisation page", async () => {
    await permissions.openBatterySettings();
    expect(Linking.sendIntent.mock.lastCall[0]).toBe(
        "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS"
    );
});
