import { registerRootComponent } from "expo";

import { createBrowserPhone } from "./browserPhone";
import Simulator from "./components/Simulator";

const browserPhone = createBrowserPhone();
window.phone = browserPhone.api;

registerRootComponent(() => <Simulator browserPhone={browserPhone} />);
