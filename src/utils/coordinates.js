import { normalizeNumericText } from "./typedText";

const EXAMPLE = "51.51, -0.13";
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;

// Groups: leading hemisphere, sign, degrees, minutes, seconds, trailing hemisphere.
const ANGLE_PATTERN = new RegExp(
    `^([NSEW])? ?([+-])? ?(${NUMBER})` +
        `(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?` +
        ` ?([NSEW])?$`
);
const SEPARATOR_PATTERN = / ?[,;/] ?| /g;

const roundAngle = (degrees) => Math.round(degrees * 100) / 100 || 0;

export const roundCoordinates = ({ lat, lon }) => ({
    lat: roundAngle(lat),
    lon: roundAngle(lon)
});

export const formatCoordinates = ({ lat, lon }) =>
    `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? "S" : "N"}, ` +
    `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? "W" : "E"}`;

const normalizeCoordinateText = (text) =>
    // NFKC would turn these look-alikes of the degree sign into other characters.
    normalizeNumericText(text.replace(/[º˚]/g, "°"))
        .toUpperCase()
        .replace(/[′‘’]/g, "'")
        .replace(/''|[“”]/g, '"')
        .replace(/"([^°"]+)"/g, "$1")
        .replace(/^LAT(?:ITUDE)?[:=]? ?(.+?)(?:LONGITUDE|LONG?|LNG)[:=]? ?/, "$1")
        .replace(/^GEO:|^[([] ?| ?[)\].,;]$/g, "");

const parseDecimal = (text = "0") => Number(text.replace(",", "."));

/** Returns {degrees, axis, error}, or null if `text` is not one angle. */
function parseAngle(text) {
    const match = ANGLE_PATTERN.exec(text);
    if (!match) return null;
    const [, prefix, sign, , , , suffix] = match;
    if (prefix && suffix) return null;

    const hemisphere = prefix ?? suffix;
    const [degrees, minutes, seconds] = match.slice(3, 6).map(parseDecimal);
    if (sign === "-" && hemisphere) {
        return { error: `Use a minus sign or the letter ${hemisphere}, not both` };
    }
    if (minutes >= 60 || seconds >= 60) {
        return { error: "Minutes and seconds must be below 60" };
    }
    const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
    return {
        degrees: (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
        axis: { N: "lat", S: "lat", E: "lon", W: "lon" }[hemisphere]
    };
}

/** A comma may be a decimal mark or a separator, so every split position is tried. */
const listAnglePairs = (text) =>
    [...text.matchAll(SEPARATOR_PATTERN)]
        .map((match) => [
            parseAngle(text.slice(0, match.index)),
            parseAngle(text.slice(match.index + match[0].length))
        ])
        .filter(([first, second]) => first && second);

function convertAnglePair([first, second]) {
    const error = first.error ?? second.error;
    if (error) return { error };
    if (first.axis && first.axis === second.axis) {
        return { error: "Give one latitude (N or S) and one longitude (E or W)" };
    }
    const isSwapped = first.axis === "lon" || second.axis === "lat";
    const lat = (isSwapped ? second : first).degrees;
    const lon = (isSwapped ? first : second).degrees;
    if (Math.abs(lat) > 90) return { error: "Latitude must be between -90 and 90" };
    if (Math.abs(lon) > 180) return { error: "Longitude must be between -180 and 180" };
    return { coordinates: roundCoordinates({ lat, lon }) };
}

/** Returns {coordinates: {lat, lon}}, or {error} with a user-facing message. */
export function parseCoordinates(input) {
    const text = normalizeCoordinateText(input);
    if (text === "" || parseAngle(text)) {
        return { error: `Enter both latitude and longitude, like ${EXAMPLE}` };
    }
    const pairs = listAnglePairs(text);
    if (pairs.length === 0) {
        return { error: `Enter just two numbers, latitude first, like ${EXAMPLE}` };
    }
    if (pairs.length > 1) {
        return { error: `That can be read in two ways. Write it like ${EXAMPLE}` };
    }
    return convertAnglePair(pairs[0]);
}
