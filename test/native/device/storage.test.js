import AsyncStorage from "@react-native-async-storage/async-storage";

import { storage } from "@/device/android/storage";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

beforeEach(() => {
    jest.clearAllMocks();
});

test("multiGet returns stored values, and null for a missing key", async () => {
    await storage.multiSet([["stored", "1"]]);
    expect(await storage.multiGet(["stored", "missing"])).toEqual([
        ["stored", "1"],
        ["missing", null]
    ]);
});

test("multiSet does not pass an empty list to AsyncStorage", async () => {
    await storage.multiSet([]);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});
