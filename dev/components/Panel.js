import { createPortal } from "react-dom";
import { useWindowDimensions } from "react-native";

import ClockControls from "./ClockControls";
import LocationControls from "./LocationControls";
import Notifications from "./Notifications";
import PermissionControls from "./PermissionControls";
import SystemControls from "./SystemControls";
import Widgets from "./Widgets";

// Equal to the breakpoint in the style sheets.
const WIDE_WINDOW_WIDTH = 900;

const Section = ({ title, children }) => (
    <section aria-label={title}>
        <h3>{title}</h3>
        {children}
    </section>
);

const Panel = ({ isDrawerOpen, onCloseDrawer }) => {
    const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
    if (!isWide && !isDrawerOpen) return null;

    return createPortal(
        <aside className="panel simulator" aria-label="Simulator">
            <div className="panel-heading">
                <h2>Simulated phone</h2>
                <button className="drawer-only" onClick={onCloseDrawer}>
                    Close
                </button>
                <p>Duskpane’s real screens and logic, with a stand-in for Android.</p>
            </div>
            <div className="panel-sections">
                <Section title="Notification shade">
                    <Notifications />
                </Section>
                <Section title="Widgets">
                    <Widgets />
                </Section>
                <Section title="Clock">
                    <ClockControls />
                </Section>
                <Section title="System">
                    <SystemControls />
                </Section>
                <Section title="Place">
                    <LocationControls />
                </Section>
                <Section title="Granted permissions">
                    <PermissionControls />
                </Section>
            </div>
        </aside>,
        document.body
    );
};

export default Panel;
