import groupBy from "lodash/groupBy";
import { readFileSync } from "node:fs";
import path from "node:path";

import {
    DAY,
    MINUTE,
    createCustomSchedule,
    createSunSchedule
} from "../support/testData";
import { startPhone } from "../support/testPhone";

const SUN_EVENTS_PATH =
    process.env.SUN_EVENTS_CSV ?? path.join(__dirname, "../fixtures/sun-events.csv");

function readSunEvents() {
    const rows = readFileSync(SUN_EVENTS_PATH, "utf8").trim().split(/\r?\n/).slice(1);
    return rows.map((row) => {
        const [place, lat, lon, zone, event, utc] = row.split(",");
        const coordinates = { lat: Number(lat), lon: Number(lon) };
        return {
            place,
            coordinates,
            zone,
            isOn: event === "sunset",
            at: Date.parse(utc)
        };
    });
}

/** Runs with the screen off, and kills the process whenever the overlay is removed. */
async function runWithAppClosed({ startAt, endAt, zone, stored }) {
    const phone = await startPhone({
        now: new Date(startAt).toISOString(),
        zone,
        stored
    });
    await phone.setScreen(false);
    await phone.kill();
    await phone.advance(MINUTE);
    phone.clearCalls();

    const firedAlarms = [];
    for (;;) {
        const { alarms, now, overlay } = phone.look();
        const alarm = alarms.sort((first, second) => first.at - second.at)[0];
        if (alarm.at > endAt) break;
        if (!overlay) await phone.kill();
        await phone.advance(alarm.at - now);
        firedAlarms.push(alarm);
    }
    const switches = phone
        .listCalls("overlay")
        .map(({ name, at }) => ({ isOn: name === "overlay.show", at }));
    return { switches, firedAlarms, calls: phone.listCalls("") };
}

describe.each(Object.entries(groupBy(readSunEvents(), "place")))(
    "sun at %s",
    (_, events) => {
        let result;

        beforeAll(async () => {
            const [{ coordinates, zone, at, isOn }] = events;
            result = await runWithAppClosed({
                startAt: at - 5 * MINUTE,
                endAt: events.at(-1).at + 5 * MINUTE,
                zone,
                stored: { ...createSunSchedule(coordinates), filter: { enabled: !isOn } }
            });
        });

        test("switches within 60 s of each reference event and at no other time", () => {
            const { switches } = result;
            expect(switches.map(({ isOn }) => isOn)).toEqual(
                events.map(({ isOn }) => isOn)
            );
            const errors = switches.map(({ at }, index) =>
                Math.abs(at - events[index].at)
            );
            expect(Math.max(...errors)).toBeLessThanOrEqual(MINUTE);
        });

        test("wakes the phone once per event", () => {
            expect(result.firedAlarms.filter(({ wakes }) => wakes)).toHaveLength(
                events.length
            );
        });

        test("makes no device call between alarms", () => {
            const alarmInstants = new Set(result.firedAlarms.map(({ at }) => at));
            expect(result.calls.filter(({ at }) => !alarmInstants.has(at))).toEqual([]);
        });
    }
);

/** Scans the wall clock with Intl: an event fires when the clock first reaches its time. */
function scanExpectedSwitches({ startAt, endAt, zone, onTime, offTime }) {
    const format = new Intl.DateTimeFormat("sv-SE", {
        timeZone: zone,
        dateStyle: "short",
        timeStyle: "short"
    });
    const switches = [];
    let latestWallTime = format.format(startAt);
    for (let at = startAt; at <= endAt; at += 15 * MINUTE) {
        const wallTime = format.format(at);
        for (const time of [onTime, offTime]) {
            const eventTime = `${wallTime.slice(0, 10)} ${time}`;
            if (latestWallTime < eventTime && eventTime <= wallTime) {
                switches.push({ isOn: time === onTime, at });
            }
        }
        if (wallTime > latestWallTime) latestWallTime = wallTime;
    }
    return switches;
}

test.each([
    ["Europe/Berlin", "02:30", "07:00"],
    ["America/New_York", "22:00", "01:30"],
    ["America/Santiago", "23:30", "00:15"],
    ["Australia/Lord_Howe", "21:00", "02:15"],
    ["Asia/Kathmandu", "22:00", "06:00"],
    ["Pacific/Kiritimati", "00:00", "23:45"]
])("a year in %s from %s to %s matches Intl", async (zone, onTime, offTime) => {
    const startAt = Date.parse("2027-01-01T12:00Z");
    const range = { startAt, endAt: startAt + 365 * DAY, zone };
    const stored = createCustomSchedule(onTime, offTime);
    const { switches } = await runWithAppClosed({ ...range, stored });
    expect(switches).toHaveLength(730);
    expect(switches).toEqual(scanExpectedSwitches({ ...range, onTime, offTime }));
});
