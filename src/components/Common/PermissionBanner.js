import { router } from "expo-router";

import { useIsDenied } from "@/hooks/useIsDenied";

import Banner from "./Banner";

const BANNERS = {
    overlay: {
        icon: "layers-outline",
        text: "Duskpane needs permission to draw over other apps."
    },
    settings: {
        icon: "brightness-6",
        text: "Duskpane needs permission to change and restore brightness."
    },
    location: {
        icon: "map-marker-outline",
        text: "The sun schedule has no location yet."
    },
    alarms: { icon: "alarm", text: "Without exact alarms, the filter may switch late." }
};

/** Renders nothing unless the permission `name` is denied. */
const PermissionBanner = ({ name }) =>
    useIsDenied(name) && (
        <Banner
            {...BANNERS[name]}
            actionLabel="Set up"
            onAction={() => router.navigate("/permissions")}
        />
    );

export default PermissionBanner;
