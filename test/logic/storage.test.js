import { adjustTint } from "@/state/commands/custom";
import { deleteProfile, saveProfile } from "@/state/commands/profiles";
import { undoChanges } from "@/state/commands/undo";

import { Fault } from "../../dev/phone/AppProcess";
import version1Snapshot from "../fixtures/storage-v1.json";
import {
    MINUTE,
    SECOND,
    createCustomSchedule,
    createProfiles,
    createValues
} from "../support/testData";
import { startPhone } from "../support/testPhone";

const custom = createValues(2200, 70, 15);
const profiles = createProfiles({ Night: createValues(1200, 55, 55), Nap: custom });

const isDamageReported = (phone) => phone.getState().session.isDamageBannerVisible;
const setDim = (value) => adjustTint({ field: "dimPct", value });

test("a version 1 snapshot loads whole", async () => {
    const { version, ...slices } = version1Snapshot;
    const phone = await startPhone({
        now: "2027-01-07T23:00:00Z",
        zone: "Europe/London",
        stored: version1Snapshot
    });
    expect(phone.getState()).toMatchObject(slices);
    expect(isDamageReported(phone)).toBe(false);
});

test("the first launch writes every key in one call", async () => {
    const phone = await startPhone();
    expect(phone.listCalls("storage.multiSet")).toHaveLength(1);
    expect(Object.keys(phone.look().stored)).toEqual(Object.keys(version1Snapshot));
});

test("a later launch writes nothing", async () => {
    const phone = await startPhone({ stored: createCustomSchedule() });
    phone.clearCalls();
    await phone.restartApp();
    expect(phone.listCalls("storage.multiSet")).toEqual([]);
});

test("no device is changed before the read completes", async () => {
    const phone = await startPhone({}, ({ name }) =>
        name === "storage.multiGet" ? Fault.HANG : null
    );
    expect(phone.listCalls("")).toMatchObject([{ name: "storage.multiGet" }]);
});

describe("recovery", () => {
    const sliceNames = ["profiles", "filter", "schedule", "sun", "settings"];
    const corruptTexts = ['{"mode":"cus', "", "null", "42", '"text"'];

    test.each(sliceNames.flatMap((name) => corruptTexts.map((text) => [name, text])))(
        "%s stored as %j is reported and does not affect Custom",
        async (name, text) => {
            const phone = await startPhone({ stored: { custom, [name]: text } });
            expect(phone.look().stored.custom).toMatchObject(custom);
            expect(isDamageReported(phone)).toBe(true);
        }
    );

    test.each(["warm", "2200", null, 999, 10001, 2200.5, [[]], {}])(
        "colorTempK stored as %j resets only that field",
        async (colorTempK) => {
            const phone = await startPhone({
                stored: { custom: { ...custom, colorTempK } }
            });
            expect(phone.look().stored.custom).toMatchObject({
                ...custom,
                colorTempK: 3000
            });
        }
    );

    test("missing keys and fields are not damage", async () => {
        expect(
            isDamageReported(await startPhone({ stored: { custom: { dimPct: 5 } } }))
        ).toBe(false);
    });

    test("damage is reported once", async () => {
        const phone = await startPhone({ stored: { schedule: "{" } });
        await phone.restartApp();
        expect(isDamageReported(phone)).toBe(false);
    });

    test("damage repaired with the app closed is reported at the next launch", async () => {
        const phone = await startPhone();
        phone.simulation.state.storage["duskpane/schedule"] = "{";
        await phone.reboot(0);
        await phone.restartApp();
        expect(isDamageReported(phone)).toBe(true);
    });

    test("damaged and duplicated profiles keep their values", async () => {
        const damaged = [
            profiles[0],
            null,
            { ...profiles[1], name: 7 },
            { ...profiles[0], sortIndex: 9 }
        ];
        const phone = await startPhone({ stored: { profiles: damaged } });
        expect(phone.look().stored.profiles).toMatchObject([
            profiles[0],
            { ...profiles[1], name: "Recovered profile" },
            {
                name: "Night (2)",
                dimPct: 55,
                sortIndex: 2,
                id: expect.not.stringMatching(/^id-0$/)
            }
        ]);
    });

    test("dangling profile ids are reset", async () => {
        const phone = await startPhone({
            stored: {
                filter: { activeProfileId: "deleted" },
                schedule: { profileId: "deleted" }
            }
        });
        expect(phone.look().stored).toMatchObject({
            filter: { activeProfileId: "custom" },
            schedule: { profileId: "current" }
        });
    });

    test("an empty profile list is not reseeded", async () => {
        const phone = await startPhone({ stored: { profiles: [] } });
        await phone.restartApp();
        expect(phone.getProfileNames()).toEqual([]);
    });
});

describe("after a failed read", () => {
    let phone;

    beforeEach(async () => {
        phone = await startPhone({
            stored: { custom, profiles, ...createCustomSchedule() }
        });
        phone.setFault(Fault.REJECT, "storage.multiGet");
        await phone.restartApp();
        phone.clearCalls();
    });

    async function recoverStorage() {
        phone.clearFault();
        await phone.advance(5 * MINUTE);
    }

    test("the filter works on defaults and nothing is written", async () => {
        await phone.dispatch(setDim(10));
        await phone.toggleFilter();
        expect(phone.getAlpha()).toBeCloseTo(0.454, 6);
        expect(phone.listCalls("storage.multiSet")).toEqual([]);
    });

    test("a retry loads the stored state", async () => {
        await recoverStorage();
        expect(phone.getState()).toMatchObject({
            custom,
            profiles,
            session: { storageFailure: null }
        });
    });

    test("a Custom edited meanwhile keeps the stored one as Previous Custom", async () => {
        await phone.dispatch(setDim(10));
        await recoverStorage();
        expect(phone.look().stored.custom).toEqual({
            ...createValues(3000, 50, 10),
            previous: custom
        });
    });

    test("a profile saved meanwhile joins the stored ones", async () => {
        await phone.dispatch(saveProfile("night", custom));
        await recoverStorage();
        expect(phone.getProfileNames()).toEqual(["Night", "Nap", "night (2)"]);
    });

    test("an Undo offered meanwhile does not apply to the stored profiles", async () => {
        await phone.dispatch(deleteProfile("default-0"));
        await recoverStorage();
        await phone.dispatch(undoChanges());
        expect(phone.getProfileNames()).toEqual(["Night", "Nap"]);
    });

    test("an Off tap that also loads a missed off-event ends in 0.5 s", async () => {
        await phone.advanceTo("2027-01-08T07:00Z");
        await phone.toggleFilter();
        phone.clearFault();
        await phone.tapWidget("toggle");
        await phone.advance(500);
        expect(phone.look().overlay).toBeNull();
    });

    test("the schedule resumes with the process dead", async () => {
        await phone.reboot(0);
        await phone.kill();
        phone.clearFault();
        await phone.advanceTo("2027-01-07T22:00Z");
        expect(phone.look().widget.on).toBe(true);
    });
});

test("a failed write is reported, and retried with the newest state", async () => {
    const phone = await startPhone();
    phone.setFault(Fault.REJECT, "storage.multiSet");
    await phone.dispatch(setDim(10));
    await phone.dispatch(setDim(11));
    expect(phone.getState().session.storageFailure).toBe("write");
    phone.clearFault();
    await phone.advance(SECOND);
    expect(phone.look().stored.custom.dimPct).toBe(11);
    expect(phone.getState().session.storageFailure).toBeNull();
});

test("only one write is in flight", async () => {
    const phone = await startPhone();
    phone.clearCalls();
    phone.setFault(Fault.HANG, "storage.multiSet");
    await phone.dispatch(setDim(10));
    await phone.dispatch(setDim(11));
    expect(phone.listCalls("storage.multiSet")).toHaveLength(1);
});
