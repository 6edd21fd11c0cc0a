import * as fc from "fast-check";

import {
    DAY,
    LONDON,
    MINUTE,
    createSunSchedule,
    createValues
} from "../../support/testData";
import { startPhone } from "../../support/testPhone";
import { ModelRunner } from "./ModelRunner";
import { coordinates, customTimes, step, zoneName } from "./steps";

const STEP_COUNT = Number(process.env.MODEL_STEPS ?? 10_000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_PER_RUN = 50;
const RUN_OPTIONS = {
    seed: SEED,
    numRuns: Math.ceil(STEP_COUNT / STEPS_PER_RUN),
    includeErrorInReport: true
};
const TIMEOUT_MS = 20 * STEP_COUNT;

// The length is fixed so that STEP_COUNT is exact; a failing run shrinks steps to null.
const shrinkableStep = fc.option(step, { freq: 1_000_000_000 });
const steps = fc.array(shrinkableStep, {
    minLength: STEPS_PER_RUN,
    maxLength: STEPS_PER_RUN
});

test(
    "invariants hold through random commands, events and faults",
    () =>
        fc.assert(
            fc.asyncProperty(fc.boolean(), steps, async (auto, sequence) => {
                const runner = new ModelRunner(
                    await startPhone({
                        now: "2027-03-26T12:00:00Z",
                        location: LONDON,
                        brightness: { percent: 73.5, auto },
                        stored: { custom: createValues(2200, 70, 15, 20) }
                    })
                );
                for (const nextStep of [
                    ...sequence.filter(Boolean),
                    { name: "settle" }
                ]) {
                    await runner.runStep(nextStep);
                }
            }),
            RUN_OPTIONS
        ),
    TIMEOUT_MS
);

const downtimeCase = fc.record({
    startMinute: fc.nat((365 * DAY) / MINUTE),
    downMinutes: fc.nat((3 * DAY) / MINUTE),
    zone: zoneName,
    stored: fc.oneof(
        customTimes.map((times) => ({ schedule: { mode: "custom", ...times } })),
        coordinates.map((location) => createSunSchedule(location))
    ),
    profileId: fc.constantFrom("current", "custom", "default-1"),
    taps: fc.array(fc.constantFrom("toggle", "next", "custom"), { maxLength: 3 })
});

async function runDowntimeCase(
    { startMinute, downMinutes, zone, stored, profileId, taps },
    method
) {
    const phone = await startPhone({
        now: new Date(Date.parse("2027-01-01") + startMinute * MINUTE).toISOString(),
        zone,
        stored: { ...stored, schedule: { ...stored.schedule, profileId, fadeSeconds: 0 } }
    });
    for (const id of taps) await phone.tapNotification(id);
    await phone[method](downMinutes * MINUTE);
    const { enabled, activeProfileId } = phone.look().stored.filter;
    return enabled ? activeProfileId : "off";
}

test(
    "a phone that was shut down ends like one that stayed up",
    () =>
        fc.assert(
            fc.asyncProperty(downtimeCase, async (testCase) => {
                expect(await runDowntimeCase(testCase, "reboot")).toBe(
                    await runDowntimeCase(testCase, "advance")
                );
            }),
            RUN_OPTIONS
        ),
    TIMEOUT_MS
);
