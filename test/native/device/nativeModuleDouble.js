const createAsyncDouble = (result) => jest.fn(async () => result);

function createFunctions() {
    return {
        hasOverlayPermission: jest.fn(() => true),
        getMaxOverlayAlpha: jest.fn(() => Math.fround(0.8)),
        showOverlay: createAsyncDouble(),
        setOverlayAlpha: createAsyncDouble(),
        hideOverlay: createAsyncDouble(),
        getMaxBrightnessLevel: jest.fn(() => 255),
        getBrightnessLevel: createAsyncDouble(88),
        setBrightnessLevel: createAsyncDouble(),
        isAutoBrightness: createAsyncDouble(false),
        setAutoBrightness: createAsyncDouble(),
        getMonotonicTime: jest.fn(() => 0),
        getUtcOffset: jest.fn(() => 0),
        getZoneName: jest.fn(() => "UTC"),
        is24HourClock: jest.fn(() => true),
        // The monotonic time is constant, so a sleep never ends.
        sleep: jest.fn(() => new Promise(() => {})),
        setSwitchAlarm: createAsyncDouble(),
        setRefreshAlarm: createAsyncDouble(),
        updateNotification: createAsyncDouble(),
        updateWidgets: createAsyncDouble(),
        isScreenOn: jest.fn(() => true)
    };
}

/** A recording double of ScreenFilterModule.kt, reset before each test. */
export const nativeModule = {};

beforeEach(() => {
    Object.assign(nativeModule, createFunctions());
});
