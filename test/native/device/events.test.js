import Constants, { ExecutionEnvironment } from "expo-constants";
import * as Linking from "expo-linking";
import { AppState } from "react-native";

import { events } from "@/device/android/events";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));
jest.mock("expo-linking", () => ({
    ...jest.requireActual("expo-linking"),
    getLinkingURL: jest.fn(),
    clearInitialURL: jest.fn()
}));

const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

beforeEach(() => {
    jest.clearAllMocks();
    Constants.executionEnvironment = ExecutionEnvironment.Bare;
});

test.each([
    ["active", 1],
    ["background", 0]
])("app state %s calls the foreground listener %i time(s)", (appState, expectedCount) => {
    const listener = jest.fn();
    events.subscribeToForeground(listener);
    emitAppState(appState);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("unsubscribing removes the AppState listener", () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = events.subscribeToForeground(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
});

test("leaving the app clears the launch URL", () => {
    events.subscribeToForeground(jest.fn());
    emitAppState("background");
    expect(Linking.clearInitialURL).toHaveBeenCalledTimes(1);
});

test.each([
    ["duskpane:///permissions", "/permissions"],
    ["duskpane:///permissions?command=start", "/permissions"],
    ["duskpane:///", null],
    ["exp+duskpane://expo-development-client/?url=metro", null],
    [null, null]
])("the launch route of %p is %p", (url, expectedRoute) => {
    Linking.getLinkingURL.mockReturnValue(url);
    expect(events.getLaunchRoute()).toBe(expectedRoute);
});

test("isScreenOn reports a screen that is off", () => {
    nativeModule.isScreenOn.mockReturnValue(false);
    expect(events.isScreenOn()).toBe(false);
});
