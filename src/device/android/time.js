import { nativeModule } from "./nativeModule";

/** @type {import("../interfaces").TimeSource} */
export const time = {
    getNow: () => Date.now(),
    getMonotonicTime: () => nativeModule.getMonotonicTime(),
    getUtcOffset: (instant) => nativeModule.getUtcOffset(instant),
    getZoneName: () => nativeModule.getZoneName(),
    is24HourClock: () => nativeModule.is24HourClock(),
    // Android counts whole milliseconds, and a sleep must not end early.
    sleep: (durationMs) => nativeModule.sleep(Math.ceil(durationMs))
};
