import { ControlCommand } from "@/state/commands/controls";
import {
    selectActiveName,
    selectFilterTitle,
    selectIsDenied,
    selectNextChangeText
} from "@/state/selectors";

// A receiver may not open an Activity, so the route is chosen when the button is drawn.
const getStartTarget = (state, command) =>
    selectIsDenied(state, "overlay") ? { command, route: "/permissions" } : { command };

const getToggleTarget = (state, startCommand) =>
    state.filter.enabled
        ? { command: ControlCommand.STOP }
        : getStartTarget(state, startCommand);

function getNotificationText(state) {
    const name = selectActiveName(state);
    const nextChange = selectNextChangeText(state);
    if (!nextChange) return name;
    return `${name} · ${nextChange[0].toLowerCase()}${nextChange.slice(1)}`;
}

/** Returns NotificationContent. */
export function selectNotificationContent(state) {
    const { enabled } = state.filter;
    const toggle = {
        id: "toggle",
        label: enabled ? "Turn off" : "Turn on",
        ...getToggleTarget(state, ControlCommand.START_FROM_NOTIFICATION)
    };
    const next = {
        id: "next",
        label: "Next profile",
        command: ControlCommand.ACTIVATE_NEXT
    };
    const custom = {
        id: "custom",
        label: "Custom",
        command: ControlCommand.ACTIVATE_CUSTOM
    };
    return {
        title: selectFilterTitle(state),
        text: getNotificationText(state),
        actions: state.profiles.length > 0 ? [toggle, next, custom] : [toggle, custom],
        isVisible: enabled || state.settings.notificationAlways
    };
}

/** Returns WidgetContent. */
export function selectWidgetContent(state) {
    const { enabled } = state.filter;
    return {
        isOn: enabled,
        toggle: {
            id: "toggle",
            label: enabled ? "On" : "Off",
            description: enabled ? "Filter on. Turn off" : "Filter off. Turn on",
            ...getToggleTarget(state, ControlCommand.START_FROM_WIDGET)
        },
        dim: {
            id: "dim",
            label: "Dim",
            description: "Dim the screen",
            ...getStartTarget(state, ControlCommand.START_DIM)
        }
    };
}
