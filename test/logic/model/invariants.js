// Expected values are computed here without the app's own rules. A snapshot is look() plus
// `memory` (the store's state, or null if no process has loaded it) and `phoneState`.
import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import assert from "node:assert/strict";

import { DAY, HOUR } from "../../support/testData";
import { pickProfileId } from "./steps";

const SLICE_NAMES = ["profiles", "custom", "filter", "schedule", "sun", "settings"];
const USER_DATA_PATHS = ["profiles", "custom", "schedule", "settings.notificationAlways"];
const VALUE_NAMES = [
    "colorTempK",
    "intensityPct",
    "dimPct",
    "lowerBrightness",
    "targetBrightnessPct"
];
const MAX_ALPHA = 0.8;
// One 17 ms frame of the fastest fade, plus rounding to a level at both ends.
const MAX_ALPHA_STEP = (MAX_ALPHA * 17) / 500 + 2 / 255;

function assertEqual(actual, expected, subject) {
    if (isEqual(actual, expected)) return;
    assert.fail(
        `${subject}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`
    );
}

const pickValues = (source) => pick(source, VALUE_NAMES);
const getActiveProfile = ({ profiles, filter }) =>
    profiles.find(({ id }) => id === filter.activeProfileId);
const getActiveValues = (slices) => pickValues(getActiveProfile(slices) ?? slices.custom);
const hasDuplicates = (items) => new Set(items).size < items.length;

export function assertStoredDataIsValid({
    stored: { profiles, custom, filter, schedule, settings }
}) {
    const ids = ["custom", ...profiles.map(({ id }) => id)];
    const names = [
        "custom",
        "",
        ...profiles.map(({ name }) => name.trim().toLowerCase())
    ];
    assert(
        !hasDuplicates(ids) && !hasDuplicates(names),
        `duplicate id or name in ${names}`
    );
    assert(
        profiles.every(({ sortIndex }, index) => sortIndex === index),
        "sortIndex gap"
    );
    assert(ids.includes(filter.activeProfileId), "dangling activeProfileId");
    assert(
        [...ids, "current"].includes(schedule.profileId),
        "dangling schedule.profileId"
    );
    assertEqual(Object.keys(custom), [...VALUE_NAMES, "previous"], "fields of custom");
    assert(!settings.hasUnreportedDamage, "the app stored data that it cannot read back");
}

export function assertAcknowledgedChangesAreStored({ memory, stored }) {
    if (!memory || memory.session.storageFailure) return;
    assert(!memory.session.isDamageBannerVisible, "the app reported damage");
    assertEqual(pick(stored, SLICE_NAMES), pick(memory, SLICE_NAMES), "stored slices");
}

/** For a step that edits nothing, such as a kill, a reboot or an alarm. */
export function assertUserDataIsUnchanged(before, after) {
    if (before.memory?.session.storageFailure) return;
    assertEqual(
        pick(after.stored, USER_DATA_PATHS),
        pick(before.stored, USER_DATA_PATHS),
        "user data"
    );
}

function predictReplacement(custom, values, savedProfiles) {
    const outgoing = pickValues(custom);
    const isKept = [values, ...savedProfiles].some((other) =>
        isEqual(pickValues(other), outgoing)
    );
    return { ...pickValues(values), previous: isKept ? custom.previous : outgoing };
}

/** Returns every value of the custom slice that `step` may produce from `state`. */
function listAllowedCustoms(state, { name, args }) {
    const { custom, profiles } = state;
    const profile = getActiveProfile(state);
    if (name === "adjustTint") {
        const [{ field, value }, isContinuation] = args;
        if (!profile || isContinuation) return [{ ...custom, [field]: value }];
        if (profile[field] === value) return [custom];
        return [predictReplacement(custom, { ...profile, [field]: value }, profiles)];
    }
    if (name === "adjustBrightness" && !profile) return [{ ...custom, ...args[0] }];
    if (name === "swapCustom" && custom.previous) {
        return [{ ...custom.previous, previous: pickValues(custom) }];
    }
    if (name === "delete" && profile?.id === pickProfileId(state, args[0])) {
        return [predictReplacement(custom, profile, profiles)];
    }
    const entries = (name === "undo" && state.session.snackbar?.undoEntries) || [];
    const changes = entries.flatMap(({ customChange }) => customChange ?? []);
    const isRevertible = changes.some(({ after }) => isEqual(after, custom));
    return isRevertible ? changes.map(({ before }) => before) : [custom];
}

export function assertCustomChangeIsAllowed(before, after, step) {
    if (!before.memory || !after.memory || before.processId !== after.processId) return;
    const isUnread = ({ memory }) => memory.session.storageFailure === "read";
    if (isUnread(before) !== isUnread(after)) return;
    const { custom } = after.memory;
    assert(
        listAllowedCustoms(before.memory, step).some((allowed) =>
            isEqual(allowed, custom)
        ),
        `${step.name} changed Custom to ${JSON.stringify(custom)}`
    );
}

export const haveActiveValuesChanged = (before, after) =>
    before.memory &&
    after.memory &&
    !isEqual(getActiveValues(before.memory), getActiveValues(after.memory));

const listAlphas = (calls) =>
    calls
        .filter(({ name }) => name.startsWith("overlay"))
        .map(({ args }) => args[0] ?? 0);

export function assertAlphaIsCapped(calls) {
    for (const alpha of listAlphas(calls))
        assert(alpha >= 0 && alpha <= MAX_ALPHA, `alpha ${alpha}`);
}

export function assertFadeIsContinuous(before, after, calls) {
    const isInstantByDesign = ({ memory, phoneState }) =>
        !memory ||
        memory.session.storageFailure === "read" ||
        memory.schedule.fadeSeconds === 0 ||
        !phoneState.isScreenOn ||
        !phoneState.permissions.includes("overlay");
    if (before.processId !== after.processId || [before, after].some(isInstantByDesign))
        return;

    let previousAlpha = before.overlay?.alpha ?? 0;
    for (const alpha of listAlphas(calls)) {
        assert(
            Math.abs(alpha - previousAlpha) <= MAX_ALPHA_STEP,
            `alpha jumped from ${previousAlpha} to ${alpha}`
        );
        previousAlpha = alpha;
    }
}

/** Holds at every moment, so that no kill can leave the phone dark for good. */
export function assertOriginalBrightnessIsRecoverable(
    { brightness, stored: { filter } },
    original
) {
    if (isEqual(brightness, original)) return;
    const saved = {
        percent: filter.savedSystemBrightness,
        auto: filter.savedAutoBrightness
    };
    assertEqual(saved, original, "stored original brightness");
}

/** The app treats a level that it could not record as the user's own, and keeps it. */
export function assertBrightnessMatchesState(
    { memory, brightness, phoneState },
    original,
    isLoweredLevelUnknown
) {
    if (!phoneState.permissions.includes("settings")) return;
    const { lowerBrightness, targetBrightnessPct } = getActiveValues(memory);
    const isLowering = memory.filter.enabled && lowerBrightness;
    if (isLowering && isLoweredLevelUnknown) return;
    const lowered = {
        percent: Math.min(targetBrightnessPct, original.percent),
        auto: false
    };
    assertEqual(brightness, isLowering ? lowered : original, "brightness");
}

export function assertControlsMatchState({ memory, widget, notification, phoneState }) {
    const { enabled } = memory.filter;
    assertEqual(widget.on, enabled, "widget.on");
    if (!phoneState.permissions.includes("notifications")) return;
    if (enabled || memory.settings.notificationAlways) {
        assertEqual(
            notification?.title,
            enabled ? "Filter on" : "Filter off",
            "notification title"
        );
        assertEqual(
            notification.text.split(" · ")[0],
            getActiveProfile(memory)?.name ?? "Custom",
            "notification profile"
        );
    } else if (!phoneState.overlay) {
        assertEqual(notification, null, "notification");
    }
}

export function assertOverlayMatchesState({ memory, overlay }) {
    if (!memory.filter.enabled) return assertEqual(overlay, null, "overlay");
    const { intensityPct, dimPct } = getActiveValues(memory);
    const alpha = Math.min(
        MAX_ALPHA,
        1 - (1 - intensityPct * 0.008) * (1 - dimPct * 0.009)
    );
    assert(
        Math.abs(overlay?.alpha - alpha) < 1e-9,
        `alpha ${overlay?.alpha}, expected ${alpha}`
    );
}

export function assertNextAlarmIsArmed({ memory: { schedule, sun }, phoneState, now }) {
    const instant = phoneState.switchAlarm?.instant;
    const isDue =
        schedule.mode === "custom" || (schedule.mode === "sun" && sun.lat !== null);
    assertEqual(instant !== undefined, isDue, "switch alarm armed");
    // An inexact alarm may still be pending shortly after its instant.
    if (isDue) assert(instant > now - HOUR, "the switch alarm is in the past");
    if (schedule.mode === "custom")
        assert(instant < now + DAY + HOUR, "the switch alarm is too late");
}
