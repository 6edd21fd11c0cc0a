import { registerRootComponent } from "expo";
import { AppRegistry } from "react-native";

import { createAndroidDevices } from "@/device/android";
import { createRuntime } from "@/filter/runtime";

const runtime = createRuntime(createAndroidDevices());

function Root() {
    // Required here so that a wake with the app closed loads no screen code.
    const App = require("@/App").default;
    return <App runtime={runtime} />;
}

const handleWake = (event) => runtime.handleWake(event);

AppRegistry.registerHeadlessTask("DuskpaneWake", () => handleWake);
registerRootComponent(Root);
