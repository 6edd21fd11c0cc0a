import { getVisibleNotification, hasPermission } from "../phone/phoneState";
import AppIcon from "./AppIcon";
import Glyph from "./Glyph";
import { usePhoneApi, usePhoneSelector } from "./usePhone";

const Notification = ({ title, text, actions = [], onDismiss }) => {
    const api = usePhoneApi();
    return (
        <div className="notification">
            <button className="notification-body plain" onClick={() => api.open("/")}>
                <AppIcon size={40} />
                <span>
                    <strong>{title}</strong>
                    {text}
                </span>
            </button>
            <button className="plain" aria-label="Swipe away" onClick={onDismiss}>
                <Glyph name="close" />
            </button>
            <div className="notification-actions">
                {actions.map(({ id, label }) => (
                    <button
                        key={id}
                        className="plain"
                        onClick={() => api.tapNotification(id)}
                    >
                        {label}
                    </button>
                ))}
            </div>
        </div>
    );
};

const Notifications = () => {
    const api = usePhoneApi();
    const notification = usePhoneSelector(({ state }) => getVisibleNotification(state));
    const notice = usePhoneSelector(({ state }) => state.notice);
    const isAllowed = usePhoneSelector(({ state }) =>
        hasPermission(state, "notifications")
    );
    if (!notification && !notice) {
        return (
            <p className="placeholder">
                {isAllowed
                    ? "The shade is empty."
                    : "The controls appear here once notifications are allowed."}
            </p>
        );
    }
    return (
        <>
            {notification && (
                <Notification {...notification} onDismiss={api.dismissNotification} />
            )}
            {notice && <Notification {...notice} onDismiss={api.dismissNotice} />}
        </>
    );
};

export default Notifications;
