import { useState } from "react";

import "../styles/base.css";
import "../styles/panel.css";
import "../styles/phone.css";
import "../styles/surfaces.css";
import Panel from "./Panel";
import PhoneScreen from "./PhoneScreen";
import { PhoneContext } from "./usePhone";

const Simulator = ({ browserPhone }) => {
    const [isDrawerOpen, setIsDrawerOpen] = useState(false);
    return (
        <PhoneContext value={browserPhone}>
            <PhoneScreen onOpenDrawer={() => setIsDrawerOpen(true)} />
            <Panel
                isDrawerOpen={isDrawerOpen}
                onCloseDrawer={() => setIsDrawerOpen(false)}
            />
        </PhoneContext>
    );
};

export default Simulator;
