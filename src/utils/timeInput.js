// Fields are the text of the time dialog: {hour, minute, period: "AM" | "PM"}.
import moment from "moment";
import { object, ref, string } from "yup";

import { parseTimeOfDay } from "./localTime";
import { normalizeNumericText } from "./typedText";

export const timeOfDaySchema = string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

export const customTimesSchema = object({
    onTime: timeOfDaySchema,
    offTime: timeOfDaySchema.notOneOf([ref("onTime")], "Start and end must differ")
});

function parseField(text = "") {
    const digits = normalizeNumericText(text);
    return /^\d{1,2}$/.test(digits) ? Number(digits) : NaN;
}

const createFieldSchema = (max, message) =>
    string().test("range", message, (text) => parseField(text) <= max);

// Hours 0 and 13–23 are unambiguous, so the 12-hour dialog accepts them too.
export const createTimeFieldsSchema = (is24Hour) =>
    object({
        hour: createFieldSchema(23, `Hour must be ${is24Hour ? "0 to 23" : "1 to 12"}`),
        minute: createFieldSchema(59, "Minute must be 0 to 59")
    });

export function splitTimeOfDay(timeOfDay, is24Hour) {
    const time = moment.utc(parseTimeOfDay(timeOfDay));
    return {
        hour: time.format(is24Hour ? "HH" : "h"),
        minute: time.format("mm"),
        period: time.format("A")
    };
}

/** Converts valid fields to "HH:mm". */
export function joinTimeFields({ hour, minute, period }, is24Hour) {
    let hours = parseField(hour);
    if (!is24Hour && hours >= 1 && hours <= 12) {
        hours = (hours % 12) + (period === "PM" ? 12 : 0);
    }
    return moment.utc(0).hour(hours).minute(parseField(minute)).format("HH:mm");
}
