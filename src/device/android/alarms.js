import { nativeModule } from "./nativeModule";

/** @type {import("../interfaces").AlarmControl} */
export const alarms = {
    setSwitchAlarm: (instant) => nativeModule.setSwitchAlarm(instant),
    setRefreshAlarm: (instant) => nativeModule.setRefreshAlarm(instant)
};
