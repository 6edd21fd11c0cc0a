import Constants from "expo-constants";
import * as Linking from "expo-linking";

/** Opens App info instead on a phone that has no page for `action`. */
async function openSystemPage(action, extras) {
    try {
        await Linking.sendIntent(action, extras);
    } catch {
        await Linking.openSettings();
    }
}

export const openAppInfo = () => Linking.openSettings();

export const openOverlaySettings = () =>
    openSystemPage("android.settings.action.MANAGE_OVERLAY_PERMISSION");

export const openBatterySettings = () =>
    openSystemPage("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS");

export const openNotificationSettings = () =>
    openSystemPage("android.settings.APP_NOTIFICATION_SETTINGS", [
        {
            key: "android.provider.extra.APP_PACKAGE",
            value: Constants.expoConfig.android.package
        }
    ]);
