import * as Notifications from "expo-notifications";

import { notification } from "@/device/android/notification";

import { nativeModule } from "./nativeModuleDouble";

jest.mock("@/device/android/nativeModule", () => require("./nativeModuleDouble"));
jest.mock("expo", () => require("./expoDouble"));
jest.mock("expo-notifications");

const NOTICE = { title: "Filter is off", text: "Allow drawing over other apps" };

beforeEach(() => {
    jest.clearAllMocks();
    Notifications.scheduleNotificationAsync.mockResolvedValue("notice");
});

test("update sends the content as JSON", async () => {
    const content = {
        title: "Filter on",
        text: '"ليل" 🌙 · until 06:00',
        actions: [{ id: "toggle", label: "Turn off", command: "stop" }],
        isVisible: true
    };
    await notification.update(content);
    expect(JSON.parse(nativeModule.updateNotification.mock.lastCall[0])).toEqual(content);
});

test("a notice is posted on the channel created for it", async () => {
    await notification.postNotice(NOTICE);
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
        content: { title: NOTICE.title, body: NOTICE.text },
        trigger: { channelId }
    });
});

test("a second notice replaces the first", async () => {
    await notification.postNotice(NOTICE);
    await notification.postNotice({ title: "Schedule skipped", text: NOTICE.text });
    const { calls } = Notifications.scheduleNotificationAsync.mock;
    expect(calls.map(([request]) => request.identifier)).toEqual(["notice", "notice"]);
});

test("a notice is shown while the app is in the foreground", async () => {
    await notification.postNotice(NOTICE);
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
        shouldShowBanner: true,
        shouldShowList: true
    });
});

test("postNotice resolves while the library's broadcast is still queued", async () => {
    Notifications.scheduleNotificationAsync.mockReturnValue(new Promise(() => {}));
    await expect(notification.postNotice(NOTICE)).resolves.toBeUndefined();
});

test("a notice that fails to post is logged", async () => {
    const error = new Error("Failed to schedule the notification");
    const warn = jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    Notifications.scheduleNotificationAsync.mockRejectedValue(error);
    await notification.postNotice(NOTICE);
    expect(warn).toHaveBeenCalledWith("Failed to post the notice", error);
});
