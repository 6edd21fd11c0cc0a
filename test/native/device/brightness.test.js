import range from "lodash/range";

import { brightness } from "@/device/android/brightness";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));

test.each([
    [0, 1],
    [20, 4],
    [50, 22],
    [80, 88],
    [100, 255]
])("%i percent on the slider is level %i of 255", async (percent, expectedLevel) => {
    await brightness.set(percent);
    expect(nativeModule.setBrightnessLevel.mock.calls).toEqual([[expectedLevel]]);
});

test.each([
    [4095, 4095],
    [null, 255],
    [0, 255]
])(
    "with a reported maximum of %p, 100 percent is level %i",
    async (maxLevel, expectedLevel) => {
        nativeModule.getMaxBrightnessLevel.mockReturnValue(maxLevel);
        await brightness.set(100);
        expect(nativeModule.setBrightnessLevel.mock.calls).toEqual([[expectedLevel]]);
    }
);

test.each([null, -1, 1, 2, 100, 255, 2047, 4095, 65535])(
    "levels 1 to 4095 survive get, JSON and set with a reported maximum of %p",
    async (maxLevel) => {
        nativeModule.getMaxBrightnessLevel.mockReturnValue(maxLevel);
        const levels = range(1, 4096);
        for (const level of levels) {
            nativeModule.getBrightnessLevel.mockResolvedValue(level);
            await brightness.set(JSON.parse(JSON.stringify(await brightness.get())));
        }
        expect(nativeModule.setBrightnessLevel.mock.calls.flat()).toEqual(levels);
    }
);

test("level 0 reads as 0 percent", async () => {
    nativeModule.getBrightnessLevel.mockResolvedValue(0);
    expect(await brightness.get()).toBe(0);
});

test("getAuto reads the brightness mode", async () => {
    nativeModule.isAutoBrightness.mockResolvedValue(true);
    expect(await brightness.getAuto()).toBe(true);
});

test("setAuto writes the brightness mode", async () => {
    await brightness.setAuto(false);
    expect(nativeModule.setAutoBrightness.mock.calls).toEqual([[false]]);
});
