import * as Linking from "expo-linking";
import { AppState } from "react-native";

import { nativeModule } from "./nativeModule";

/** @type {import("../interfaces").EventSource} */
export const events = {
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "active") listener();
            // The URL outlives its Activity, and would redirect a later plain launch.
            if (appState === "background") Linking.clearInitialURL();
        });
        return () => subscription.remove();
    },
    getLaunchRoute() {
        const url = Linking.getLinkingURL();
        const path = url && Linking.parse(url).path;
        return path ? `/${path}` : null;
    },
    isScreenOn: () => nativeModule.isScreenOn()
};
