// An event is {type: "on" | "off", instant}. Custom times add their `localTime`.
import moment from "moment";

import { DAY_MS, parseTimeOfDay, toInstant } from "./localTime";
import { getSunTimes, getSunTimesToday, hasCoordinates } from "./sun";

export const FADE_RANGE = { min: 0, max: 60, step: 1 };

function listCustomEvents({ onTime, offTime }, dayIndex, zone) {
    const createEvent = (type, timeOfDay) => {
        const localTime = moment.utc(dayIndex * DAY_MS + parseTimeOfDay(timeOfDay));
        return { type, localTime, instant: toInstant(localTime, zone) };
    };
    const events = [createEvent("on", onTime), createEvent("off", offTime)];
    return onTime < offTime ? events : events.reverse();
}

function listSunEvents(coordinates, dayIndex) {
    const { sunrise, sunset } = getSunTimes(coordinates, dayIndex);
    return [
        { type: "off", instant: sunrise },
        { type: "on", instant: sunset }
    ].filter((event) => event.instant !== null);
}

const hasBothTypes = (events) => events.some((event) => event.type !== events[0].type);

/** Widens a range of days around `now`. Every latitude has both events each year. */
function findSurroundingEvents(listEvents, now) {
    let firstDayIndex = Math.floor(now / DAY_MS);
    let lastDayIndex = firstDayIndex;
    const events = listEvents(firstDayIndex);
    const getPastEvents = () => events.filter((event) => event.instant <= now);
    const getFutureEvents = () => events.filter((event) => event.instant > now);

    while (!hasBothTypes(getPastEvents())) {
        firstDayIndex -= 1;
        events.unshift(...listEvents(firstDayIndex));
    }
    while (!hasBothTypes(getFutureEvents())) {
        lastDayIndex += 1;
        events.push(...listEvents(lastDayIndex));
    }
    return { pastEvents: getPastEvents(), futureEvents: getFutureEvents() };
}

/**
 * Returns {pastEvents, futureEvents, isPolar} with events in chronological order, or null
 * if the schedule has none (mode "off", or mode "sun" without coordinates). Mode "sun"
 * adds `sunToday`, the result of getSunTimesToday.
 */
export function getTimeline({ schedule, sun }, now, zone) {
    if (schedule.mode === "custom") {
        const listEvents = (dayIndex) => listCustomEvents(schedule, dayIndex, zone);
        return { ...findSurroundingEvents(listEvents, now), isPolar: false };
    }
    if (schedule.mode === "sun" && hasCoordinates(sun)) {
        const sunToday = getSunTimesToday(sun, now, zone);
        return {
            ...findSurroundingEvents((dayIndex) => listSunEvents(sun, dayIndex), now),
            isPolar: sunToday.sunrise === null && sunToday.sunset === null,
            sunToday
        };
    }
    return null;
}
