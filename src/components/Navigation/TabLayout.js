import { Tabs } from "expo-router/js-tabs";
import { useState } from "react";

import SnackbarHost from "@/components/Common/SnackbarHost";

import TabBar, { TABS } from "./TabBar";

const TabLayout = () => {
    const [tabBarHeight, setTabBarHeight] = useState(0);
    return (
        <>
            <Tabs
                screenOptions={{ headerShown: false }}
                tabBar={(props) => <TabBar {...props} onHeightChange={setTabBarHeight} />}
            >
                {Object.keys(TABS).map((name) => (
                    <Tabs.Screen key={name} name={name} />
                ))}
            </Tabs>
            <SnackbarHost bottomOffset={tabBarHeight} />
        </>
    );
};

export default TabLayout;
