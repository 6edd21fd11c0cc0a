import * as Notifications from "expo-notifications";

import { nativeModule } from "./nativeModule";

const NOTICE_ID = "notice";
const NOTICE_CHANNEL_ID = "notices";

const FOREGROUND_BEHAVIOR = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false
};

async function postNotice({ title, text }) {
    Notifications.setNotificationHandler({
        handleNotification: async () => FOREGROUND_BEHAVIOR
    });
    await Notifications.setNotificationChannelAsync(NOTICE_CHANNEL_ID, {
        name: "Permission problems",
        // eslint-disable-next-line import/namespace -- the rule misses this re-export
        importance: Notifications.AndroidImportance.DEFAULT,
        sound: null,
        enableVibrate: false
    });
    // Not awaited: the library posts through a broadcast, which Android queues behind
    // the broadcast that the current wake holds open until its task ends.
    Notifications.scheduleNotificationAsync({
        identifier: NOTICE_ID,
        content: { title, body: text, sound: false },
        trigger: { channelId: NOTICE_CHANNEL_ID }
    }).catch((error) => console.warn("Failed to post the notice", error));
}

/** @type {import("../interfaces").NotificationControl} */
export const notification = {
    update: (content) => nativeModule.updateNotification(JSON.stringify(content)),
    postNotice
};
