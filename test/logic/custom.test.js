import {
    activateProfile,
    adjustBrightness,
    adjustTint,
    swapPreviousCustom
} from "@/state/commands/custom";
import { saveProfile } from "@/state/commands/profiles";

import { Fault } from "../../dev/phone/AppProcess";
import { createProfiles, createValues } from "../support/testData";
import { startPhone } from "../support/testPhone";

const TUNED = createValues(2200, 70, 15, 35);
const WARM = createValues(1800, 60, 20, 10);
const profiles = createProfiles({ Warm: WARM, Cool: createValues(4500, 20, 30) });

const startWithSelection = (activeProfileId, custom = TUNED) =>
    startPhone({ stored: { profiles, custom, filter: { activeProfileId } } });

const setIntensity = (value, isContinuation) =>
    adjustTint({ field: "intensityPct", value, isContinuation });

test("the first launch selects Custom at its initial values", async () => {
    const { stored } = (await startPhone()).look();
    expect(stored.custom).toEqual({ ...createValues(3000, 50, 0), previous: null });
    expect(stored.filter).toMatchObject({ activeProfileId: "custom", enabled: false });
});

test("a slider on Custom changes only its field", async () => {
    const phone = await startWithSelection("custom");
    await phone.dispatch(setIntensity(40));
    expect(phone.look().stored.custom).toEqual({
        ...TUNED,
        intensityPct: 40,
        previous: null
    });
});

test("a slider never turns the filter on", async () => {
    const phone = await startWithSelection("id-0");
    await phone.dispatch(setIntensity(40));
    expect(phone.listCalls("overlay")).toEqual([]);
});

test("a slider step on Custom costs one overlay call and one write of one key", async () => {
    const phone = await startWithSelection("custom");
    await phone.toggleFilter();
    phone.clearCalls();
    await phone.dispatch(setIntensity(71));
    expect(phone.listCalls("")).toMatchObject([
        { name: "storage.multiSet", args: [[["duskpane/custom", expect.any(String)]]] },
        { name: "overlay.show", args: [expect.closeTo(0.6263, 4), expect.any(Array)] }
    ]);
});

test("the overlay follows a slider while a write is pending", async () => {
    const phone = await startPhone();
    await phone.toggleFilter();
    phone.setFault(Fault.HANG, "storage");
    await phone.dispatch(setIntensity(60));
    await phone.dispatch(setIntensity(75));
    expect(phone.getAlpha()).toBeCloseTo(0.6, 6);
});

test("a slider on a saved profile copies all five values to Custom in one write", async () => {
    const phone = await startWithSelection("id-0");
    phone.clearCalls();
    await phone.dispatch(setIntensity(61));
    expect(phone.listCalls("storage")).toHaveLength(1);
    expect(phone.look().stored).toMatchObject({
        custom: { ...WARM, intensityPct: 61 },
        filter: { activeProfileId: "custom" },
        profiles
    });
});

test("an unchanged slider value keeps the saved profile selected", async () => {
    const phone = await startWithSelection("id-0");
    await phone.dispatch(setIntensity(WARM.intensityPct));
    expect(phone.look().stored).toMatchObject({
        custom: TUNED,
        filter: { activeProfileId: "id-0" }
    });
});

test("Previous Custom swaps the replaced values back after a restart", async () => {
    const phone = await startWithSelection("id-0");
    await phone.dispatch(setIntensity(61));
    await phone.restartApp();
    await phone.dispatch(swapPreviousCustom());
    expect(phone.look().stored.custom).toEqual({
        ...TUNED,
        previous: { ...WARM, intensityPct: 61 }
    });
});

test("values equal to a saved profile do not displace Previous Custom", async () => {
    const phone = await startWithSelection("id-1", { ...WARM, previous: TUNED });
    await phone.dispatch(setIntensity(21));
    expect(phone.look().stored.custom.previous).toEqual(TUNED);
});

test("a drag continues on Custom when the selection changes under it", async () => {
    const phone = await startWithSelection("custom");
    await phone.dispatch(setIntensity(71));
    await phone.tapNotification("next");
    await phone.dispatch(setIntensity(72, true));
    expect(phone.look().stored).toMatchObject({
        custom: { ...TUNED, intensityPct: 72, previous: null },
        filter: { activeProfileId: "custom" }
    });
});

test("selecting Custom recalls its values", async () => {
    const phone = await startWithSelection("id-0");
    await phone.toggleFilter();
    await phone.dispatch(activateProfile("custom"));
    expect(phone.getAlpha()).toBeCloseTo(0.6194, 4);
    expect(phone.look().stored.custom).toMatchObject(TUNED);
});

test("saving a profile leaves Custom unchanged", async () => {
    const phone = await startWithSelection("id-0");
    await phone.dispatch(saveProfile("Copy", WARM));
    expect(phone.look().stored.custom).toEqual({ ...TUNED, previous: null });
});

test("brightness options edit a saved profile in place", async () => {
    const phone = await startWithSelection("id-0");
    await phone.dispatch(adjustBrightness("id-0", { targetBrightnessPct: 44 }));
    const { stored } = phone.look();
    expect(stored.profiles[0].targetBrightnessPct).toBe(44);
    expect(stored).toMatchObject({ custom: TUNED, filter: { activeProfileId: "id-0" } });
});

test("Custom and the selection survive a reboot", async () => {
    const phone = await startWithSelection("id-0");
    await phone.dispatch(setIntensity(61));
    await phone.reboot(0);
    expect(phone.getState()).toMatchObject({
        custom: { ...WARM, intensityPct: 61, previous: TUNED },
        filter: { activeProfileId: "custom" }
    });
});
