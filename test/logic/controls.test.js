import { activateProfile } from "@/state/commands/custom";
import { deleteProfile } from "@/state/commands/profiles";
import { setFilterEnabled } from "@/state/commands/prompts";

import {
    ALPHA,
    DAY,
    LONDON,
    SECOND,
    TROMSO,
    createCustomSchedule,
    createManyProfiles,
    createSunSchedule,
    createValues,
    listPermissionsExcept
} from "../support/testData";
import { startPhone } from "../support/testPhone";

const getActionLabels = (phone) =>
    phone.look().notification.actions.map(({ label }) => label);

describe("notification", () => {
    test.each([
        [{}, "Filter off", "Custom"],
        [createCustomSchedule(), "Filter off", "Custom · turns on at 22:00"],
        [createCustomSchedule("11:00"), "Filter on", "Custom · until 06:00"],
        [createSunSchedule(LONDON), "Filter off", "Custom · turns on at sunset, 16:09"],
        [createSunSchedule(TROMSO), "Filter off", "Custom · turns on at sunset, 15 Jan"]
    ])("says what comes next (%#)", async (stored, title, text) => {
        expect((await startPhone({ stored })).look().notification).toMatchObject({
            title,
            text
        });
    });

    test("uses the phone's 12-hour format", async () => {
        const phone = await startPhone({ stored: createCustomSchedule() });
        await phone.set24HourClock(false);
        expect(phone.look().notification.text).toBe("Custom · turns on at 10:00 PM");
    });

    test("turns the filter on with the process dead, without opening the app", async () => {
        const phone = await startPhone();
        await phone.kill();
        await phone.tapNotification("toggle");
        expect(phone.look().stored.filter).toMatchObject({
            enabled: true,
            startedBy: "notification"
        });
        expect(phone.simulation.appProcess.activity).toBeNull();
    });

    test("Next profile wraps through the saved profiles while off", async () => {
        const phone = await startPhone();
        for (const text of ["Reading", "Evening", "Movie", "Dim", "Reading"]) {
            await phone.tapNotification("next");
            expect(phone.look().notification).toMatchObject({
                title: "Filter off",
                text
            });
        }
    });

    test("hides Next profile when there are no saved profiles", async () => {
        expect(getActionLabels(await startPhone({ stored: { profiles: [] } }))).toEqual([
            "Turn on",
            "Custom"
        ]);
    });

    test("is shown only while on if notificationAlways is false", async () => {
        const phone = await startPhone({
            stored: { settings: { notificationAlways: false } }
        });
        await phone.toggleFilter();
        expect(getActionLabels(phone)).toEqual(["Turn off", "Next profile", "Custom"]);
        await phone.toggleFilter();
        expect(phone.look().notification).toBeNull();
    });

    test.each(["open", "reboot", "toggleFilter"])(
        "returns after a dismissal on %s",
        async (method) => {
            const phone = await startPhone();
            await phone.dismissNotification();
            await phone[method]();
            expect(phone.look().notification).not.toBeNull();
        }
    );
});

describe("with notifications denied", () => {
    const permissions = listPermissionsExcept("notifications");

    test("the filter turns on while the prompt is open", async () => {
        const phone = await startPhone({ permissions });
        await phone.dispatch(setFilterEnabled(true));
        await phone.advance(SECOND);
        expect(phone.simulation.appProcess.systemPage.name).toBe("notifications");
        expect(phone.getAlpha()).toBeCloseTo(ALPHA.custom, 6);
    });

    test("only the first start requests the permission", async () => {
        const phone = await startPhone({ permissions });
        await phone.dispatch(setFilterEnabled(true));
        await phone.dispatch(setFilterEnabled(false));
        await phone.restartApp();
        await phone.dispatch(setFilterEnabled(true));
        expect(phone.listCalls("permissions.request")).toHaveLength(1);
    });

    test("a grant shows the notification", async () => {
        const phone = await startPhone({ permissions });
        await phone.setPermission("notifications", true);
        expect(phone.look().notification.title).toBe("Filter off");
    });
});

describe("widget", () => {
    test("turns on with the last used profile", async () => {
        const phone = await startPhone();
        await phone.dispatch(activateProfile(phone.getProfileId("Movie")));
        await phone.kill();
        await phone.toggleFilter();
        expect(phone.getAlpha()).toBeCloseTo(ALPHA.movie, 6);
    });

    test("Dim restores its deleted profile and leaves Custom unchanged", async () => {
        const custom = createValues(2200, 70, 15);
        const phone = await startPhone({ stored: { custom } });
        await phone.dispatch(deleteProfile(phone.getProfileId("Dim")));
        await phone.kill();
        await phone.tapWidget("dim");
        await phone.advance(SECOND);
        expect(phone.look()).toMatchObject({
            overlay: { alpha: expect.closeTo(ALPHA.dim, 6), rgb: [0, 0, 0] },
            stored: { custom }
        });
    });

    test("Dim posts a notice if the full list has no Dim profile", async () => {
        const phone = await startPhone({ stored: { profiles: createManyProfiles(100) } });
        await phone.tapWidget("dim");
        expect(phone.simulation.state.notice.text).toMatch("up to 100 profiles");
    });
});

describe("without the overlay permission", () => {
    const permissions = listPermissionsExcept("overlay");

    test("the widget opens Permissions", async () => {
        const phone = await startPhone({ permissions });
        await phone.kill();
        await phone.tapWidget("toggle");
        expect(phone.simulation.appProcess.activity).toEqual({ route: "/permissions" });
    });

    test("a widget drawn before the revocation posts the notice and is redrawn", async () => {
        const phone = await startPhone();
        await phone.kill();
        await phone.setPermission("overlay", false);
        await phone.tapWidget("toggle");
        expect(phone.look().notices).toBe(1);
        expect(phone.simulation.state.widget.toggle.route).toBe("/permissions");
    });

    test("skipped scheduled starts post one notice, also across a reboot", async () => {
        const phone = await startPhone({ permissions, stored: createCustomSchedule() });
        await phone.advance(2 * DAY);
        await phone.reboot(0);
        await phone.advance(2 * DAY);
        expect(phone.look()).toMatchObject({ notices: 1, calls: { overlay: 0 } });
    });

    test("each loss while on turns the filter off and posts a notice", async () => {
        const phone = await startPhone();
        for (const notices of [1, 2]) {
            await phone.toggleFilter();
            await phone.setPermission("overlay", false);
            await phone.setPermission("overlay", true);
            expect(phone.look()).toMatchObject({
                notices,
                overlay: null,
                widget: { on: false }
            });
        }
    });
});
