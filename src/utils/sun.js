import clamp from "lodash/clamp";
import { getTimes } from "suncalc";

import { DAY_MS, toInstant, toLocalTime } from "./localTime";

// Nearer a pole the season outweighs the daily cycle, and suncalc swaps rise and set.
const MAX_LATITUDE = 89.5;

export const hasCoordinates = ({ lat, lon }) => lat !== null && lon !== null;

const getMeanNoonOffset = (lon) => DAY_MS * (0.5 - lon / 360);

/** Returns the instants of the solar day `dayIndex` (since the epoch); null if absent. */
export function getSunTimes({ lat, lon }, dayIndex) {
    const meanNoon = new Date(dayIndex * DAY_MS + getMeanNoonOffset(lon));
    const { sunrise, sunset, alwaysDown } = getTimes(
        meanNoon,
        clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
        lon
    );
    return {
        sunrise: sunrise?.getTime() ?? null,
        sunset: sunset?.getTime() ?? null,
        isPolarNight: alwaysDown === true
    };
}

/** Returns getSunTimes for the solar day whose noon falls on the local date of `now`. */
export function getSunTimesToday(coordinates, now, zone) {
    const localNoon = toInstant(toLocalTime(now, zone).startOf("day").hour(12), zone);
    const dayIndex = Math.round(
        (localNoon - getMeanNoonOffset(coordinates.lon)) / DAY_MS
    );
    const times = getSunTimes(coordinates, dayIndex);
    if (times.sunset !== null) return times;

    // The last sunset before polar day can fall after midnight, and so be today's.
    const { sunset } = getSunTimes(coordinates, dayIndex - 1);
    const isToday =
        sunset !== null &&
        toLocalTime(sunset, zone).isSame(toLocalTime(now, zone), "day");
    return isToday ? { ...times, sunset } : times;
}
