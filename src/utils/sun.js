import { getTimes } from "suncalc";

import { DAY_MS, toInstant, toLocalTime } from "./localTime";

export const hasCoordinates = ({ lat, lon }) => lat !== null && lon !== null;

const getMeanNoonOffset = (lon) => DAY_MS * (0.5 - lon / 360);

/** Returns the instants of the solar day `dayIndex` (since the epoch); null if absent. */
export function getSunTimes({ lat, lon }, dayIndex) {
    const meanNoon = new Date(dayIndex * DAY_MS + getMeanNoonOffset(lon));
    const { sunrise, sunset, alwaysDown } = getTimes(meanNoon, lat, lon);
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
    return getSunTimes(coordinates, dayIndex);
}
