// Field schemas of storage format version 1, by slice. Validation is strict: no casting.
import moment from "moment";
import { boolean, number, object, string } from "yup";

import { VALUE_RANGES } from "@/utils/filterValues";
import { getNameError } from "@/utils/profileNames";
import { CURRENT_PROFILE_ID, CUSTOM_ID } from "@/utils/profiles";
import { FADE_RANGE } from "@/utils/scheduleEvents";
import { timeOfDaySchema } from "@/utils/timeInput";

const createIntegerSchema = ({ min, max }) =>
    number().required().integer().min(min).max(max);
const createEnumSchema = (...values) => string().required().oneOf(values);

const flag = boolean().required();
const id = string().required();
const timestamp = string()
    .defined()
    .test({
        skipAbsent: true,
        test: (text) => moment.utc(text, moment.ISO_8601, true).isValid()
    });

const filterValueFields = {
    colorTempK: createIntegerSchema(VALUE_RANGES.colorTempK),
    intensityPct: createIntegerSchema(VALUE_RANGES.intensityPct),
    dimPct: createIntegerSchema(VALUE_RANGES.dimPct),
    lowerBrightness: flag,
    targetBrightnessPct: createIntegerSchema(VALUE_RANGES.targetBrightnessPct)
};

export const PROFILE_FIELDS = {
    id: id.notOneOf([CUSTOM_ID, CURRENT_PROFILE_ID]),
    name: string().test((name) => getNameError(name, []) === null),
    ...filterValueFields,
    isDefault: flag,
    sortIndex: number().required().integer(),
    createdAt: timestamp
};

export const FIELDS_BY_SLICE = {
    custom: {
        ...filterValueFields,
        previous: object(filterValueFields).noUnknown().nullable()
    },
    filter: {
        enabled: flag,
        activeProfileId: id,
        startedBy: createEnumSchema("user", "schedule", "widget", "notification", "boot"),
        lastChangeAt: timestamp.nullable(),
        savedSystemBrightness: number().min(0).lessThan(Infinity).nullable(),
        savedAutoBrightness: flag.nullable(),
        appliedBrightness: number().min(0).max(100).nullable(),
        scheduleRecord: object({
            isInside: flag,
            nextEventAt: timestamp,
            isLocalTime: flag
        }).nullable(),
        hasPostedOverlayNotice: flag
    },
    schedule: {
        mode: createEnumSchema("off", "custom", "sun"),
        onTime: timeOfDaySchema,
        offTime: timeOfDaySchema,
        profileId: id,
        fadeSeconds: createIntegerSchema(FADE_RANGE)
    },
    sun: {
        lat: number().min(-90).max(90).nullable(),
        lon: number().min(-180).max(180).nullable(),
        sunsetAt: timestamp.nullable(),
        sunriseAt: timestamp.nullable(),
        computedForDate: timestamp.nullable(),
        locationUpdatedAt: timestamp.nullable(),
        locationZoneName: string().nullable(),
        isManualLocation: flag
    },
    settings: {
        notificationAlways: flag,
        theme: createEnumSchema("system", "light", "dark"),
        defaultsRestoredAt: timestamp.nullable(),
        hasRequestedNotifications: flag,
        hasUnreportedDamage: flag
    }
};
