// Every current zone changes its offset on a quarter-hour, so results are cached by one.
const BUCKET_MS = 15 * 60_000;
const formatsByZone = new Map();
const offsetsByKey = new Map();

function getFormat(timeZone) {
    if (!formatsByZone.has(timeZone)) {
        const options = { timeZone, timeZoneName: "longOffset" };
        formatsByZone.set(timeZone, new Intl.DateTimeFormat("en-US", options));
    }
    return formatsByZone.get(timeZone);
}

function computeOffset(zoneName, instant) {
    const match = /GMT([+-])(\d\d):(\d\d)/.exec(getFormat(zoneName).format(instant));
    if (!match) return 0;
    const [, sign, hours, minutes] = match;
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

/** Returns milliseconds east of UTC. Throws a RangeError for an unknown `zoneName`. */
export function getZoneOffset(zoneName, instant) {
    const key = `${zoneName} ${Math.floor(instant / BUCKET_MS)}`;
    if (!offsetsByKey.has(key)) offsetsByKey.set(key, computeOffset(zoneName, instant));
    return offsetsByKey.get(key);
}
