import { Stack, router } from "expo-router";
import { useEffect } from "react";

import { useRuntime } from "@/hooks/useRuntime";

import AppTheme from "./AppTheme";

const RootLayout = () => {
    const { events } = useRuntime().devices;

    useEffect(() => {
        // expo-router stops waiting for the initial URL after 150 ms.
        if (events.getLaunchRoute() === "/permissions") router.navigate("/permissions");
    }, [events]);

    return (
        <AppTheme>
            <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
        </AppTheme>
    );
};

export default RootLayout;
