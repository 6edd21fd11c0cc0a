// sort-imports-ignore
import "./resetAddress";

import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { createBrowserPhone } from "./browserPhone";
import Simulator from "./components/Simulator";

// Hides inactive tabs in the browser, as is the default on Android.
enableScreens();

const browserPhone = createBrowserPhone();
window.phone = browserPhone.api;

registerRootComponent(() => <Simulator browserPhone={browserPhone} />);
