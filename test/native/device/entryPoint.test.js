import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Brightness from "expo-brightness";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import path from "node:path";
import { AppRegistry } from "react-native";

import { WakeReason } from "@/device/interfaces";
import { ControlCommand } from "@/state/commands/controls";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("expo", () => require("./expoDouble"));
jest.mock("expo-brightness");
jest.mock("expo-location");
jest.mock("expo-notifications");

const PROJECT_ROOT = path.resolve(__dirname, "../../..");
const SCREEN_CODE_PREFIXES = [
    "app/",
    "src/App.js",
    "src/components/",
    "src/hooks/",
    "src/theme/",
    "node_modules/expo-router/",
    "node_modules/react-native-paper/",
    "node_modules/react-native-reanimated/"
];

let runWakeTask;

beforeAll(() => {
    const response = { status: "granted" };
    Brightness.getPermissionsAsync.mockResolvedValue(response);
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(response);

    const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
    require("../../../index");
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    runWakeTask = getTask();
});

test("a wake with the app closed loads no screen code", async () => {
    await runWakeTask({ reason: WakeReason.BOOT });

    const loadedPaths = Object.keys(require.cache).map((filePath) =>
        path.relative(PROJECT_ROOT, filePath)
    );
    const screenPaths = loadedPaths.filter((filePath) =>
        SCREEN_CODE_PREFIXES.some((prefix) => filePath.startsWith(prefix))
    );
    expect(loadedPaths).toContain("src/filter/runtime.js");
    expect(screenPaths).toEqual([]);
});

test("a widget tap is drawn and stored before its task ends", async () => {
    await runWakeTask({
        reason: WakeReason.ACTION,
        command: ControlCommand.START_FROM_WIDGET
    });

    expect(nativeModule.showOverlay).toHaveBeenCalledTimes(1);
    expect(JSON.parse(await AsyncStorage.getItem("duskpane/filter")).enabled).toBe(true);
});
