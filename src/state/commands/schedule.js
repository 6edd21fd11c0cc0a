import { WakeReason } from "@/device/interfaces";
import {
    SECOND_MS,
    findNextOccurrence,
    formatIso,
    formatUpcomingInstant,
    toLocalTime
} from "@/utils/localTime";
import { createScheduleRecord, decideSwitch } from "@/utils/scheduleDecision";
import { getTimeline } from "@/utils/scheduleEvents";

import { selectIsDenied } from "../selectors";
import { filterChanged } from "../slices/filter";
import { scheduleChanged } from "../slices/schedule";
import { MANUAL_FADE_MS, sessionChanged } from "../slices/session";
import { sunChanged } from "../slices/sun";
import { activateProfile } from "./custom";
import { postOverlayNotice, startFilter, stopFilter } from "./power";

const SUN_REFRESH_TIME = "00:05";
// A RETRY can directly precede a tap, whose Off must not inherit a long fade.
const MANUAL_FADE_REASONS = [WakeReason.ACTION, WakeReason.BOOT, WakeReason.RETRY];

const refreshSunCache =
    ({ sunrise, sunset, isPolarNight }, now) =>
    (dispatch, getState, { time }) => {
        const { sun, session } = getState();
        dispatch(sessionChanged({ isPolarNight }));
        dispatch(
            sunChanged({
                sunriseAt: sunrise === null ? null : formatIso(sunrise),
                sunsetAt: sunset === null ? null : formatIso(sunset),
                computedForDate: toLocalTime(now, time).format("YYYY-MM-DD"),
                locationZoneName: sun.locationZoneName ?? session.zoneName
            })
        );
    };

function describeUpcoming({ futureEvents }, { schedule, session }, now, zone) {
    const formatNextEvent = (type) => {
        const { instant } = futureEvents.find((event) => event.type === type);
        return formatUpcomingInstant(instant, { now, zone, is24Hour: session.is24Hour });
    };
    return {
        switchAt: futureEvents[0].instant,
        refreshAt:
            schedule.mode === "sun"
                ? findNextOccurrence(SUN_REFRESH_TIME, now, zone)
                : null,
        onLabel: formatNextEvent("on"),
        offLabel: formatNextEvent("off")
    };
}

const applyDecision = (decision, wakeReason) => (dispatch, getState) => {
    const { schedule } = getState();
    const fadeMs = MANUAL_FADE_REASONS.includes(wakeReason)
        ? MANUAL_FADE_MS
        : schedule.fadeSeconds * SECOND_MS;
    if (decision === "off") {
        // A window that ended while the screen was off must not show at screen-on.
        dispatch(stopFilter(wakeReason === WakeReason.SCREEN_ON ? 0 : fadeMs));
    } else if (selectIsDenied(getState(), "overlay")) {
        dispatch(postOverlayNotice());
    } else {
        dispatch(activateProfile(schedule.profileId));
        dispatch(
            startFilter(wakeReason === WakeReason.BOOT ? "boot" : "schedule", fadeMs)
        );
    }
};

const evaluateSchedule =
    (wakeReason) =>
    (dispatch, getState, { time }) => {
        const now = time.getNow();
        const state = getState();
        const timeline = getTimeline(state, now, time);
        if (!timeline) {
            dispatch(filterChanged({ scheduleRecord: null }));
            dispatch(sessionChanged({ upcoming: null }));
            return;
        }
        const decision = decideSwitch({
            timeline,
            filter: state.filter,
            now,
            zone: time
        });
        if (decision) dispatch(applyDecision(decision, wakeReason));
        dispatch(filterChanged({ scheduleRecord: createScheduleRecord(timeline) }));
        dispatch(
            sessionChanged({ upcoming: describeUpcoming(timeline, state, now, time) })
        );
        if (timeline.sunToday) dispatch(refreshSunCache(timeline.sunToday, now));
    };

/**
 * The only routine that switches the filter by schedule. `wakeReason` is optional.
 * It never throws, because it runs ahead of every Off command.
 */
export const applySchedule =
    (wakeReason) =>
    (dispatch, getState, { logger }) => {
        try {
            dispatch(evaluateSchedule(wakeReason));
        } catch (error) {
            logger.warn("Schedule evaluation failed", error);
            dispatch(sessionChanged({ upcoming: null }));
        }
    };

/** Dispatches an action that changes the timeline. */
export const changeTimeline = (action) => (dispatch) => {
    // An event whose alarm is late belongs to the old timeline, so it is applied first.
    dispatch(applySchedule());
    dispatch(action);
    dispatch(applySchedule());
};

export const updateSchedule = (changes) => changeTimeline(scheduleChanged(changes));
