import isEqual from "lodash/isEqual";

import { selectIsStorageUnread } from "@/state/selectors";
import { MINUTE_MS } from "@/utils/localTime";

import { selectNotificationContent, selectWidgetContent } from "./controlContent";

const READ_RETRY_ALARM_MS = 5 * MINUTE_MS;

const selectWakeCount = (state) => state.session.wakeCount;
const selectResendCount = (state) => state.session.resendCount;

/**
 * Returns a function that calls `send` with the result of `selectValue` if that or the
 * result of `selectRevision` changed. A value of undefined leaves the device untouched.
 */
function createOutputSync(store, { selectValue, selectRevision = () => 0, send }) {
    let sent = null;
    return async function syncOutput() {
        const state = store.getState();
        const output = { value: selectValue(state), revision: selectRevision(state) };
        if (output.value === undefined || isEqual(output, sent)) return;
        sent = null;
        await send(output.value);
        sent = output;
    };
}

/** Returns the sync functions, by name, of the devices that take one value. */
export const createOutputSyncs = ({ alarms, notification, widgets, time }, store) => ({
    // While storage is unreadable the schedule is unknown: the armed switch alarm is kept,
    // and the refresh alarm retries the read in case the process is killed.
    switchAlarm: createOutputSync(store, {
        selectValue: (state) =>
            selectIsStorageUnread(state)
                ? undefined
                : (state.session.upcoming?.switchAt ?? null),
        selectRevision: selectWakeCount,
        send: (instant) => alarms.setSwitchAlarm(instant)
    }),
    refreshAlarm: createOutputSync(store, {
        selectValue: (state) => ({
            isRetry: selectIsStorageUnread(state),
            instant: state.session.upcoming?.refreshAt ?? null
        }),
        selectRevision: selectWakeCount,
        send: ({ isRetry, instant }) =>
            alarms.setRefreshAlarm(
                isRetry ? time.getNow() + READ_RETRY_ALARM_MS : instant
            )
    }),
    notification: createOutputSync(store, {
        selectValue: selectNotificationContent,
        selectRevision: selectResendCount,
        send: (content) => notification.update(content)
    }),
    widgets: createOutputSync(store, {
        selectValue: selectWidgetContent,
        selectRevision: selectResendCount,
        send: (content) => widgets.update(content)
    }),
    notice: createOutputSync(store, {
        selectValue: (state) => state.session.notice ?? undefined,
        send: ({ title, text }) => notification.postNotice({ title, text })
    })
});
