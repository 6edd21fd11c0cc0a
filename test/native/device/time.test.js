import { time } from "@/device/android/time";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));

test("getUtcOffset returns Android's offset at the given instant", () => {
    nativeModule.getUtcOffset.mockImplementation((instant) =>
        instant < 1000 ? 0 : 3_600_000
    );
    expect([time.getUtcOffset(999), time.getUtcOffset(1000)]).toEqual([0, 3_600_000]);
});

test.each([
    ["getZoneName", "Europe/London", "Asia/Tokyo"],
    ["is24HourClock", true, false],
    ["getMonotonicTime", 10, 20]
])("%s is read from Android at every call", (name, firstValue, secondValue) => {
    nativeModule[name].mockReturnValueOnce(firstValue).mockReturnValueOnce(secondValue);
    expect([time[name](), time[name]()]).toEqual([firstValue, secondValue]);
});

test("sleep rounds a fractional duration up", () => {
    time.sleep(16.2);
    expect(nativeModule.sleep.mock.calls).toEqual([[17]]);
});
