import { activateProfile } from "@/state/commands/custom";
import { setFilterEnabled, setScheduleMode } from "@/state/commands/prompts";
import { updateSchedule } from "@/state/commands/schedule";

import {
    ALPHA,
    DAY,
    HOUR,
    MINUTE,
    SECOND,
    createCustomSchedule,
    listPermissionsExcept
} from "../support/testData";
import { startPhone } from "../support/testPhone";

const INSIDE_WINDOW = "2027-01-07T23:00:00Z";

const startNightly = (options) =>
    startPhone({ stored: createCustomSchedule(), ...options });
const isEnabled = (phone) => phone.look().stored.filter.enabled;

async function startNightlyWithEvening() {
    const phone = await startNightly();
    await phone.dispatch(updateSchedule({ profileId: phone.getProfileId("Evening") }));
    return phone;
}

async function expectSwitchAt(phone, iso, expectedEnabled) {
    await phone.advance(Date.parse(iso) - 1 - phone.look().now);
    expect(isEnabled(phone)).toBe(!expectedEnabled);
    await phone.advance(1);
    expect(isEnabled(phone)).toBe(expectedEnabled);
}

test.each([
    ["across midnight", "22:00", "06:00", "2027-01-07T22:00Z", "2027-01-08T06:00Z"],
    ["after midnight", "01:30", "09:00", "2027-01-08T01:30Z", "2027-01-08T09:00Z"],
    ["in daytime", "13:00", "13:01", "2027-01-07T13:00Z", "2027-01-07T13:01Z"]
])(
    "a window %s switches on time with the app closed",
    async (_, on, off, onAt, offAt) => {
        const phone = await startPhone({ stored: createCustomSchedule(on, off) });
        await phone.kill();
        await expectSwitchAt(phone, onAt, true);
        await expectSwitchAt(phone, offAt, false);
    }
);

test("a scheduled fade is halfway after half its duration", async () => {
    const phone = await startNightly();
    await phone.advanceTo("2027-01-07T22:00:05Z");
    expect(phone.getAlpha()).toBeCloseTo(0.2);
});

test("a window continues into the new year", async () => {
    const phone = await startNightly({ now: "2027-12-31T12:00Z" });
    await expectSwitchAt(phone, "2028-01-01T06:00Z", false);
});

describe("zones", () => {
    const startInBerlin = (now) =>
        startPhone({
            now,
            zone: "Europe/Berlin",
            stored: createCustomSchedule("02:30", "07:00")
        });

    test("a skipped time fires when the gap ends", async () => {
        await expectSwitchAt(
            await startInBerlin("2027-03-27T12:00Z"),
            "2027-03-28T01:00Z",
            true
        );
    });

    test("a repeated time fires only at its first occurrence", async () => {
        const phone = await startInBerlin("2027-10-30T12:00Z");
        await expectSwitchAt(phone, "2027-10-31T00:30Z", true);
        await phone.toggleFilter();
        await phone.advanceTo("2027-10-31T01:15Z");
        await phone.open();
        await phone.advanceTo("2027-10-31T01:45Z");
        expect(isEnabled(phone)).toBe(false);
    });

    test("times follow a flight west", async () => {
        const phone = await startNightly({ zone: "Europe/Berlin" });
        await phone.setZone("Europe/London");
        await expectSwitchAt(phone, "2027-01-07T22:00Z", true);
    });

    test("a flight east past the off time turns off", async () => {
        const phone = await startNightly({ now: INSIDE_WINDOW });
        await phone.setZone("Asia/Tokyo");
        expect(isEnabled(phone)).toBe(false);
    });
});

describe("manual commands", () => {
    test("Off lasts through a zone change and a reboot until the next on-event", async () => {
        const phone = await startNightly({ now: INSIDE_WINDOW, zone: "Europe/Vienna" });
        await phone.toggleFilter();
        await phone.setZone("Europe/Rome");
        await phone.reboot(0);
        expect(isEnabled(phone)).toBe(false);
        await expectSwitchAt(phone, "2027-01-08T21:00Z", true);
    });

    test("On outside the window lasts until the next off-event", async () => {
        const phone = await startNightly();
        await phone.toggleFilter();
        await phone.open();
        expect(isEnabled(phone)).toBe(true);
        await expectSwitchAt(phone, "2027-01-08T06:00Z", false);
    });

    test("an on-event while on keeps the user's profile", async () => {
        const phone = await startNightlyWithEvening();
        await phone.toggleFilter();
        await phone.advanceTo(INSIDE_WINDOW);
        expect(phone.getAlpha()).toBeCloseTo(ALPHA.custom, 6);
    });

    test("a late off alarm does not undo a later manual On", async () => {
        const phone = await startNightly({
            now: INSIDE_WINDOW,
            permissions: listPermissionsExcept("alarms")
        });
        await phone.toggleFilter();
        await phone.advanceTo("2027-01-08T06:02Z");
        await phone.dispatch(setFilterEnabled(true));
        await phone.advance(HOUR);
        expect(isEnabled(phone)).toBe(true);
    });

    test("a tap on On after a lost alarm turns on, as its label says", async () => {
        const phone = await startNightly();
        await phone.dropAlarms();
        await phone.advanceTo(INSIDE_WINDOW);
        await phone.toggleFilter();
        expect(phone.getAlpha()).toBeCloseTo(ALPHA.custom, 6);
    });
});

describe("missed events", () => {
    test("boot catches up an on-event with the schedule's profile", async () => {
        const phone = await startNightlyWithEvening();
        await phone.reboot(11 * HOUR);
        await phone.advance(500);
        expect(phone.getAlpha()).toBeCloseTo(ALPHA.evening, 6);
        expect(phone.look().stored.filter.startedBy).toBe("boot");
    });

    test("boot after the off time never draws the overlay", async () => {
        const phone = await startNightly({ now: INSIDE_WINDOW });
        phone.clearCalls();
        await phone.reboot(10 * HOUR);
        await phone.advance(MINUTE);
        expect(phone.listCalls("overlay")).toEqual([]);
    });

    test("a missed off followed by an on applies the schedule's profile", async () => {
        const phone = await startNightlyWithEvening();
        await phone.advanceTo(INSIDE_WINDOW);
        await phone.dispatch(activateProfile("custom"));
        await phone.reboot(DAY);
        await phone.advance(SECOND);
        expect(phone.getAlpha()).toBeCloseTo(ALPHA.evening, 6);
    });

    test("a lost off alarm leaves the filter off as the screen turns on", async () => {
        const phone = await startNightly({ now: INSIDE_WINDOW });
        await phone.setScreen(false);
        await phone.dropAlarms();
        await phone.advanceTo("2027-01-08T07:30Z");
        await phone.setScreen(true);
        expect(phone.look().overlay).toBeNull();
    });

    test("a lost alarm is armed again at the next wake", async () => {
        const phone = await startNightly();
        await phone.dropAlarms();
        await phone.open();
        await expectSwitchAt(phone, "2027-01-07T22:00Z", true);
    });
});

describe("edits", () => {
    test("a new schedule that includes now turns on", async () => {
        const phone = await startPhone({ now: INSIDE_WINDOW });
        await phone.dispatch(setScheduleMode("custom"));
        expect(isEnabled(phone)).toBe(true);
    });

    test("moving the window away stops what the schedule started", async () => {
        const phone = await startNightly({ now: INSIDE_WINDOW });
        await phone.dispatch(updateSchedule({ onTime: "23:30" }));
        expect(isEnabled(phone)).toBe(false);
    });

    test("moving the window away keeps what the user started", async () => {
        const phone = await startNightly();
        await phone.toggleFilter();
        await phone.advanceTo(INSIDE_WINDOW);
        await phone.dispatch(updateSchedule({ onTime: "23:30" }));
        expect(isEnabled(phone)).toBe(true);
    });

    test("mode Off cancels the alarm and leaves the filter on", async () => {
        const phone = await startNightly({ now: INSIDE_WINDOW });
        await phone.dispatch(setScheduleMode("off"));
        expect(phone.look()).toMatchObject({ alarms: [], widget: { on: true } });
    });
});

describe("without exact alarms", () => {
    const permissions = listPermissionsExcept("alarms");

    test("choosing a schedule requests them", async () => {
        const phone = await startPhone({ permissions });
        await phone.dispatch(setScheduleMode("custom"));
        expect(phone.listCalls("permissions.request")).toMatchObject([
            { args: ["alarms"] }
        ]);
    });

    test("the schedule runs within ten minutes", async () => {
        const phone = await startNightly({ permissions });
        await phone.advanceTo("2027-01-07T22:10Z");
        expect(isEnabled(phone)).toBe(true);
    });

    test("a grant with the app closed makes the alarm exact", async () => {
        const phone = await startNightly({ permissions });
        await phone.kill();
        await phone.setPermission("alarms", true);
        await expectSwitchAt(phone, "2027-01-07T22:00Z", true);
    });
});
