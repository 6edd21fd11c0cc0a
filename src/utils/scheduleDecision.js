// A record is what the previous decision stored: {isInside, nextEventAt, isLocalTime}.
// Custom times are recorded as local times, so that they follow a zone change.
import moment from "moment";

import { formatIso, toInstant } from "./localTime";

const LOCAL_TIME_FORMAT = "YYYY-MM-DDTHH:mm";
const SCHEDULE_SOURCES = ["schedule", "boot"];

const isInsideWindow = (timeline) => timeline.pastEvents.at(-1).type === "on";

export function createScheduleRecord(timeline) {
    const { localTime, instant } = timeline.futureEvents[0];
    return {
        isInside: isInsideWindow(timeline),
        nextEventAt: localTime ? localTime.format(LOCAL_TIME_FORMAT) : formatIso(instant),
        isLocalTime: localTime !== undefined
    };
}

function getRecordedInstant({ nextEventAt, isLocalTime }, zone) {
    const recordedTime = moment.utc(nextEventAt);
    return isLocalTime ? toInstant(recordedTime, zone) : recordedTime.valueOf();
}

/**
 * Returns "on" to start the filter with the schedule's profile, "off" to stop it, or null
 * to leave it unchanged. Idempotent once the new record is stored.
 */
export function decideSwitch({ timeline, filter, now, zone }) {
    const { enabled, startedBy, scheduleRecord: record } = filter;
    const isInside = isInsideWindow(timeline);
    const recordedInstant = record ? getRecordedInstant(record, zone) : Infinity;

    if (recordedInstant <= now) {
        if (!isInside) return "off";
        const hasMissedOffEvent =
            record.isInside ||
            timeline.pastEvents.some(
                (event) => event.type === "off" && event.instant >= recordedInstant
            );
        return !enabled || hasMissedOffEvent ? "on" : null;
    }

    if (timeline.isPolar || isInside === record?.isInside) return null;
    if (isInside) return enabled ? null : "on";
    return SCHEDULE_SOURCES.includes(startedBy) ? "off" : null;
}
