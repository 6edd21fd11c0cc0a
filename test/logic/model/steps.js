// A step is {name, args, fault}. `fault` applies to the step's device call at `callIndex`.
import * as fc from "fast-check";

import {
    activateProfile,
    adjustBrightness,
    adjustTint,
    swapPreviousCustom
} from "@/state/commands/custom";
import { setManualLocation } from "@/state/commands/location";
import {
    deleteProfile,
    renameProfile,
    replaceProfileWithCustom,
    restoreDefaultProfiles,
    saveProfile
} from "@/state/commands/profiles";
import {
    requestLocationUpdate,
    setFilterEnabled,
    setScheduleMode
} from "@/state/commands/prompts";
import { updateSchedule } from "@/state/commands/schedule";
import { undoChanges } from "@/state/commands/undo";
import { profileMoved } from "@/state/slices/profiles";
import { settingsChanged } from "@/state/slices/settings";

import { Fault } from "../../../dev/phone/AppProcess";
import {
    ALL_PERMISSIONS,
    DAY,
    HOUR,
    LONDON,
    MINUTE,
    SECOND,
    TROMSO
} from "../../support/testData";

const index = fc.nat(7);
const percent = fc.nat(100);
const profileName = fc.constantFrom(
    "Night",
    " night",
    "Dim",
    "Movie",
    "Custom",
    "",
    "🌙"
);
const tintChange = fc.oneof(
    fc.record({ field: fc.constantFrom("intensityPct", "dimPct"), value: percent }),
    fc.record({
        field: fc.constant("colorTempK"),
        value: fc.constantFrom(1000, 1800, 10000)
    })
);

export const zoneName = fc.constantFrom(
    "UTC",
    "Europe/Berlin",
    "America/Santiago",
    "Asia/Kathmandu",
    "Pacific/Kiritimati"
);
export const coordinates = fc.constantFrom(LONDON, TROMSO, { lat: -33.87, lon: 151.21 });
export const customTimes = fc
    .shuffledSubarray(["00:00", "02:30", "06:00", "12:10", "22:00"], {
        minLength: 2,
        maxLength: 2
    })
    .map(([onTime, offTime]) => ({ onTime, offTime }));

/** Maps any `profileIndex` to the id of a saved profile or of Custom. */
export const pickProfileId = ({ profiles }, profileIndex) =>
    profiles[profileIndex % (profiles.length + 1)]?.id ?? "custom";

/** `createCommand(state, ...args)` returns what an open screen dispatches. */
const defineScreenStep = (weight, args, createCommand) => ({
    weight,
    args,
    isFromScreen: true,
    run: (phone, ...values) => phone.dispatch(createCommand(phone.getState(), ...values))
});

const definePhoneStep = (weight, args, method) => ({
    weight,
    args,
    run: (phone, ...values) => phone[method](...values)
});

export const STEP_DEFINITIONS = {
    start: defineScreenStep(6, [], () => setFilterEnabled(true)),
    stop: defineScreenStep(3, [], () => setFilterEnabled(false)),
    adjustTint: defineScreenStep(
        4,
        [tintChange, fc.boolean()],
        (_, change, isContinuation) => adjustTint({ ...change, isContinuation })
    ),
    adjustBrightness: defineScreenStep(
        4,
        [
            fc.record({
                lowerBrightness: fc.constantFrom(true, true, false),
                targetBrightnessPct: percent
            })
        ],
        (state, changes) => adjustBrightness(state.filter.activeProfileId, changes)
    ),
    swapCustom: defineScreenStep(1, [], swapPreviousCustom),
    activate: defineScreenStep(3, [index], (state, at) =>
        activateProfile(pickProfileId(state, at))
    ),
    save: defineScreenStep(2, [profileName], (state, name) =>
        saveProfile(name, state.custom)
    ),
    rename: defineScreenStep(1, [index, profileName], (state, at, name) =>
        renameProfile(pickProfileId(state, at), name)
    ),
    replace: defineScreenStep(1, [index], (state, at) =>
        replaceProfileWithCustom(pickProfileId(state, at))
    ),
    move: defineScreenStep(1, [index, index], (state, at, toIndex) =>
        profileMoved({ id: pickProfileId(state, at), toIndex })
    ),
    delete: defineScreenStep(2, [index], (state, at) =>
        deleteProfile(pickProfileId(state, at))
    ),
    undo: defineScreenStep(2, [], undoChanges),
    restoreDefaults: defineScreenStep(1, [], restoreDefaultProfiles),
    setMode: defineScreenStep(3, [fc.constantFrom("custom", "sun", "off")], (_, mode) =>
        setScheduleMode(mode)
    ),
    setTimes: defineScreenStep(1, [customTimes], (_, times) => updateSchedule(times)),
    setFade: defineScreenStep(1, [fc.constantFrom(0, 1, 60)], (_, fadeSeconds) =>
        updateSchedule({ fadeSeconds })
    ),
    setScheduleProfile: defineScreenStep(1, [index], (state, at) =>
        updateSchedule({ profileId: pickProfileId(state, at) })
    ),
    typeLocation: defineScreenStep(1, [coordinates], (_, location) =>
        setManualLocation(location)
    ),
    updateLocation: defineScreenStep(1, [], requestLocationUpdate),
    setNotificationAlways: defineScreenStep(1, [fc.boolean()], (_, notificationAlways) =>
        settingsChanged({ notificationAlways })
    ),

    tapWidget: definePhoneStep(
        4,
        [fc.constantFrom("toggle", "toggle", "dim")],
        "tapWidget"
    ),
    tapNotification: definePhoneStep(
        4,
        [fc.constantFrom("toggle", "next", "custom")],
        "tapNotification"
    ),
    advance: definePhoneStep(
        12,
        [
            fc.constantFrom(
                100,
                SECOND,
                6 * SECOND,
                10 * MINUTE + 5 * SECOND,
                5 * HOUR,
                DAY
            )
        ],
        "advance"
    ),
    setZone: definePhoneStep(1, [zoneName], "setZone"),
    setScreen: definePhoneStep(3, [fc.constantFrom(true, true, false)], "setScreen"),
    setPermission: definePhoneStep(
        4,
        [fc.constantFrom(...ALL_PERMISSIONS), fc.constantFrom(true, true, false)],
        "setPermission"
    ),
    dropAlarms: definePhoneStep(1, [], "dropAlarms"),
    kill: definePhoneStep(3, [], "kill"),
    open: definePhoneStep(1, [], "open"),
    reboot: definePhoneStep(2, [fc.constantFrom(0, 9 * HOUR, 3 * DAY)], "reboot"),
    jumpClock: {
        weight: 2,
        args: [fc.integer({ min: -30, max: 30 })],
        run: (phone, hours) =>
            phone.setClock(new Date(phone.look().now + hours * HOUR).toISOString())
    },
    repeatAlarm: {
        weight: 1,
        args: [],
        run(phone) {
            phone.simulation.wake({ reason: "alarm" });
            return phone.advance(0);
        }
    }
};

const fault = fc.oneof(
    { weight: 7, arbitrary: fc.constant(null) },
    {
        weight: 1,
        arbitrary: fc.record({
            type: fc.constantFrom(Fault.KILL_BEFORE, Fault.KILL_AFTER, Fault.REJECT),
            callIndex: fc.nat(20)
        })
    }
);

// These two steps are handled by the runner, because they change how it injects faults.
const outage = fc.constantFrom(
    "storage.multiGet",
    "storage.multiSet",
    "location.getCoarse",
    null
);
const RUNNER_STEPS = {
    setOutage: { weight: 3, args: [outage] },
    settle: { weight: 3, args: [] }
};

export const step = fc.oneof(
    ...Object.entries({ ...STEP_DEFINITIONS, ...RUNNER_STEPS }).map(
        ([name, { weight, args }]) => ({
            weight,
            arbitrary: fc.record({
                name: fc.constant(name),
                args: fc.tuple(...args),
                fault
            })
        })
    )
);
