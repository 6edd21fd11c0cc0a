import { alarms } from "@/device/android/alarms";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));

test.each(["setSwitchAlarm", "setRefreshAlarm"])(
    "%s arms and cancels its own alarm",
    async (name) => {
        const instant = Date.parse("2027-01-08T22:00:00Z");
        await alarms[name](instant);
        await alarms[name](null);
        expect(nativeModule[name].mock.calls).toEqual([[instant], [null]]);
    }
);
