// The band runs from noon to noon, so that a night is drawn in one piece.
import { DAY_MS, parseTimeOfDay } from "./localTime";

/** Returns the position of "HH:mm" on the band, from 0 to 1. */
export const getBandPosition = (timeOfDay) =>
    (parseTimeOfDay(timeOfDay) / DAY_MS + 0.5) % 1;

/** Returns the window as [start, end] positions: two segments if it crosses noon. */
export function getBandSegments(startTime, endTime) {
    const start = getBandPosition(startTime);
    const end = getBandPosition(endTime);
    return start <= end
        ? [[start, end]]
        : [
              [0, end],
              [start, 1]
          ];
}
