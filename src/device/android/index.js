import { alarms } from "./alarms";
import { brightness } from "./brightness";
import { events } from "./events";
import { location } from "./location";
import { notification } from "./notification";
import { overlay } from "./overlay";
import { permissions } from "./permissions";
import { storage } from "./storage";
import { time } from "./time";
import { widgets } from "./widgets";

/** @returns {import("../interfaces").Devices} */
export function createAndroidDevices() {
    return {
        overlay,
        brightness,
        location,
        time,
        alarms,
        notification,
        widgets,
        permissions,
        storage,
        events,
        logger: console
    };
}
