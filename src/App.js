import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider, useSelector } from "react-redux";

import { RuntimeContext } from "@/hooks/useRuntime";
import { routeContext } from "@/routeContext";
import { FONT_ASSETS } from "@/theme";

SplashScreen.preventAutoHideAsync();

const Routes = () => {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isStateReady = useSelector((state) => state.session.isReady);
    const isReady = isStateReady && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady ? <ExpoRoot context={routeContext} /> : null;
};

const App = ({ runtime }) => {
    useEffect(() => runtime.trackForeground(), [runtime]);

    return (
        <RuntimeContext value={runtime}>
            <Provider store={runtime.store}>
                <GestureHandlerRootView>
                    <Routes />
                </GestureHandlerRootView>
            </Provider>
        </RuntimeContext>
    );
};

export default App;
