// A "local time" is a moment.utc whose fields show the wall clock. Local Date and local
// moment are unusable, because Hermes keeps the zone in which the process started.
// `zone` is any object with getUtcOffset(instant), such as the TimeSource.
import moment from "moment";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const toLocalTime = (instant, zone) =>
    moment.utc(instant + zone.getUtcOffset(instant));

/** A repeated local time gives its first occurrence; a skipped one, the end of the gap. */
export function toInstant(localTime, zone) {
    const localMs = localTime.valueOf();
    const candidates = [localMs - DAY_MS, localMs + DAY_MS]
        .map((nearbyInstant) => localMs - zone.getUtcOffset(nearbyInstant))
        .sort((first, second) => first - second);
    const match = candidates.find(
        (instant) => instant + zone.getUtcOffset(instant) === localMs
    );
    return match ?? findOffsetChange(candidates[0], candidates[1], zone);
}

function findOffsetChange(startInstant, endInstant, zone) {
    const startOffset = zone.getUtcOffset(startInstant);
    let low = startInstant;
    let high = endInstant;
    while (high - low > 1) {
        const middle = Math.floor((low + high) / 2);
        if (zone.getUtcOffset(middle) === startOffset) low = middle;
        else high = middle;
    }
    return high;
}

/** Converts "HH:mm" to milliseconds since midnight. */
export const parseTimeOfDay = (timeOfDay) => moment.duration(timeOfDay).asMilliseconds();

/** Returns the first instant after `now` at which the wall clock shows `timeOfDay`. */
export function findNextOccurrence(timeOfDay, now, zone) {
    const localTime = toLocalTime(now, zone)
        .startOf("day")
        .add(parseTimeOfDay(timeOfDay));
    const instant = toInstant(localTime, zone);
    return instant > now ? instant : toInstant(localTime.add(1, "day"), zone);
}

export const formatIso = (instant) => new Date(instant).toISOString();

/** Returns the local "HH:mm" nearest to `instant`. */
export const getTimeOfDay = (instant, zone) =>
    toLocalTime(instant + MINUTE_MS / 2, zone).format("HH:mm");

export const formatTimeOfDay = (timeOfDay, is24Hour) =>
    moment.utc(parseTimeOfDay(timeOfDay)).format(is24Hour ? "HH:mm" : "h:mm A");

/** Formats `instant` as a time up to the end of tomorrow, and as a date after that. */
export function formatUpcomingInstant(instant, { now, zone, is24Hour }) {
    const localTime = toLocalTime(instant, zone);
    return localTime.isAfter(toLocalTime(now, zone).add(1, "day"), "day")
        ? localTime.format("D MMM")
        : formatTimeOfDay(getTimeOfDay(instant, zone), is24Hour);
}

export const formatAge = (instant, now) =>
    now - instant < MINUTE_MS ? "just now" : moment.utc(instant).from(moment.utc(now));
