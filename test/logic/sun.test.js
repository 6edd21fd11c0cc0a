import { setManualLocation, updateLocation } from "@/state/commands/location";

import { Fault } from "../../dev/phone/AppProcess";
import { DAY, LONDON, SECOND, TROMSO, createSunSchedule } from "../support/testData";
import { startPhone } from "../support/testPhone";

const PARIS = { lat: 48.86, lon: 2.35 };

async function isEnabledAt(phone, iso) {
    await phone.advanceTo(iso);
    return phone.look().stored.filter.enabled;
}

describe("sun events", () => {
    test("sunset is correct on both sides of a daylight-saving change", async () => {
        const phone = await startPhone({
            now: "2027-03-27T12:00Z",
            zone: "Europe/London",
            stored: createSunSchedule(LONDON)
        });
        expect(await isEnabledAt(phone, "2027-03-27T18:24Z")).toBe(false);
        expect(await isEnabledAt(phone, "2027-03-27T18:26Z")).toBe(true);
        expect(await isEnabledAt(phone, "2027-03-28T18:26Z")).toBe(false);
        expect(await isEnabledAt(phone, "2027-03-28T18:28Z")).toBe(true);
    });

    test("a sunset after midnight is unaffected by the 00:05 refresh", async () => {
        const phone = await startPhone({
            now: "2027-06-21T12:00Z",
            zone: "Atlantic/Reykjavik",
            stored: createSunSchedule({ lat: 64.15, lon: -21.94 })
        });
        expect(await isEnabledAt(phone, "2027-06-22T00:03Z")).toBe(false);
        expect(await isEnabledAt(phone, "2027-06-22T00:07Z")).toBe(true);
    });

    test("a non-waking alarm refreshes the cache at 00:05", async () => {
        const phone = await startPhone({ stored: createSunSchedule(LONDON) });
        const at = Date.parse("2027-01-08T00:05Z");
        expect(phone.look().alarms).toContainEqual({ at, wakes: false });
        await phone.advanceTo("2027-01-08T00:05Z");
        expect(phone.look().stored.sun).toMatchObject({
            computedForDate: "2027-01-08",
            sunriseAt: expect.stringMatching(/^2027-01-08T08:04/),
            sunsetAt: expect.stringMatching(/^2027-01-08T16:10/)
        });
    });

    test("today's times use the local date in a zone a day off its longitude", async () => {
        const phone = await startPhone({
            now: "2027-01-07T10:30Z",
            zone: "Pacific/Kiritimati",
            stored: createSunSchedule({ lat: 1.87, lon: -157.43 })
        });
        expect(phone.look().stored.sun).toMatchObject({
            computedForDate: "2027-01-08",
            sunsetAt: expect.stringMatching(/^2027-01-08T04:3/)
        });
    });

    test("polar day switches nothing until the first sunset", async () => {
        const phone = await startPhone({
            now: "2027-07-20T12:00Z",
            stored: createSunSchedule(TROMSO)
        });
        expect(await isEnabledAt(phone, "2027-07-22T22:50Z")).toBe(false);
        expect(await isEnabledAt(phone, "2027-07-27T22:50Z")).toBe(true);
    });

    test("a new schedule in polar night leaves the filter off", async () => {
        const phone = await startPhone({ stored: createSunSchedule(TROMSO) });
        expect(await isEnabledAt(phone, "2027-01-10T23:00Z")).toBe(false);
    });

    test.each([90, -90])(
        "an alarm is armed for the equinox at latitude %d",
        async (lat) => {
            const phone = await startPhone({
                stored: createSunSchedule({ lat, lon: 180 })
            });
            const { at } = phone.look().alarms.find((alarm) => alarm.wakes);
            expect(Math.abs(at - Date.parse("2027-03-20T20:00Z"))).toBeLessThan(3 * DAY);
        }
    );

    test.each([90, 89.91, -89.95, 89.4])(
        "a year at latitude %d switches on and off",
        async (lat) => {
            const phone = await startPhone({
                stored: {
                    ...createSunSchedule({ lat, lon: 0 }),
                    filter: { enabled: lat > 0 }
                }
            });
            await phone.setScreen(false);
            phone.clearCalls();
            await phone.advance(365 * DAY);
            const names = phone.listCalls("overlay").map(({ name }) => name);
            expect(names).toEqual(
                expect.arrayContaining(["overlay.show", "overlay.hide"])
            );
            expect(phone.warnings).toEqual([]);
        }
    );

    test("the last sunset before polar day counts for the date on which it falls", async () => {
        const phone = await startPhone({
            now: "2027-05-17T22:06Z",
            zone: "Europe/Oslo",
            stored: createSunSchedule(TROMSO)
        });
        expect(phone.look().stored.sun.sunsetAt).toMatch(/^2027-05-17T22:/);
    });

    test("without coordinates nothing switches", async () => {
        const phone = await startPhone({ stored: { schedule: { mode: "sun" } } });
        await phone.advance(2 * DAY);
        expect(phone.look()).toMatchObject({ alarms: [], calls: { overlay: 0 } });
    });
});

describe("location", () => {
    const startInLondon = (sunFields) =>
        startPhone({
            location: { lat: 48.8566, lon: 2.3522 },
            stored: createSunSchedule(LONDON, { locationZoneName: "UTC", ...sunFields })
        });

    test("a recent fix is not refreshed at launch", async () => {
        expect((await startInLondon()).listCalls("location")).toEqual([]);
    });

    test("a fix a day old is refreshed on opening, and rounded", async () => {
        const phone = await startInLondon();
        await phone.advance(DAY);
        expect(phone.listCalls("location")).toEqual([]);
        await phone.open();
        expect(phone.look().stored.sun).toMatchObject(PARIS);
    });

    test("a zone change refreshes the fix on opening", async () => {
        const phone = await startInLondon();
        await phone.setZone("Europe/Paris");
        await phone.open();
        expect(phone.look().stored.sun).toMatchObject(PARIS);
    });

    test("typed coordinates last until Update location", async () => {
        const phone = await startInLondon({ isManualLocation: true });
        await phone.advance(2 * DAY);
        await phone.open();
        expect(phone.look().stored.sun).toMatchObject(LONDON);
        await phone.dispatch(updateLocation());
        expect(phone.look().stored.sun).toMatchObject(PARIS);
    });

    test("a fix times out after 30 s and keeps the old coordinates", async () => {
        const phone = await startInLondon();
        phone.setFault(Fault.HANG, "location");
        await phone.dispatch(updateLocation());
        await phone.advance(30 * SECOND);
        expect(phone.getState()).toMatchObject({
            sun: LONDON,
            session: { locationFailure: "timeout", locationRequestId: null }
        });
    });

    test("a pending fix does not overwrite coordinates typed meanwhile", async () => {
        const phone = await startInLondon();
        await Promise.all([
            phone.dispatch(updateLocation()),
            phone.dispatch(setManualLocation(TROMSO))
        ]);
        expect(phone.look().stored.sun).toMatchObject(TROMSO);
    });
});
