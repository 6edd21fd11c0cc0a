import { createPortal } from "react-dom";

import App from "@/App";
import { formatRgb } from "@/utils/tint";

import { getVisibleOverlay } from "../phone/phoneState";
import AppIcon from "./AppIcon";
import Glyph from "./Glyph";
import SystemPage from "./SystemPage";
import Widgets from "./Widgets";
import { usePhoneApi, usePhoneClock, usePhoneSelector } from "./usePhone";

const Clock = () =>
    usePhoneClock(usePhoneSelector(({ state }) => state.is24Hour) ? "HH:mm" : "h:mm");

const Launcher = () => {
    const api = usePhoneApi();
    return (
        <main className="launcher simulator">
            <h1>
                <Clock />
            </h1>
            <p>Duskpane is closed. Its schedule, notification and widgets still work.</p>
            <Widgets />
            <button className="launcher-icon" onClick={() => api.open()}>
                <AppIcon size={60} />
                Duskpane
            </button>
        </main>
    );
};

/** Rendered into the body, so that these layers also cover the app's dialogs. */
const SystemLayers = () => {
    const api = usePhoneApi();
    const overlay = usePhoneSelector(({ state }) => getVisibleOverlay(state));
    const isScreenOn = usePhoneSelector(({ state }) => state.isScreenOn);
    return createPortal(
        <div className="simulator">
            {overlay && (
                <div
                    className="overlay"
                    data-testid="overlay"
                    style={{ background: formatRgb(overlay.rgb), opacity: overlay.alpha }}
                />
            )}
            <SystemPage />
            {!isScreenOn && (
                <button className="screen-off" onClick={() => api.setScreen(true)}>
                    The screen is off. Tap to wake it.
                </button>
            )}
        </div>,
        document.body
    );
};

const PhoneScreen = ({ onOpenDrawer }) => {
    const openProcess = usePhoneSelector(({ appProcess }) =>
        appProcess?.activity ? appProcess : null
    );
    return (
        <>
            <header className="status-bar simulator">
                <Clock />
                <button className="drawer-only" onClick={onOpenDrawer}>
                    Simulator <Glyph name="chevron-down" size={16} />
                </button>
                <span>
                    <Glyph name="wifi" size={14} /> <Glyph name="battery-80" size={14} />
                </span>
            </header>
            {openProcess ? (
                <App key={openProcess.id} runtime={openProcess.runtime} />
            ) : (
                <Launcher />
            )}
            <SystemLayers />
        </>
    );
};

export default PhoneScreen;
