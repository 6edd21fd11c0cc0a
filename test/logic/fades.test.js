import { activateProfile, adjustTint } from "@/state/commands/custom";
import { setFilterEnabled } from "@/state/commands/prompts";

import { Fault } from "../../dev/phone/AppProcess";
import {
    ALPHA,
    DAY,
    SECOND,
    createCustomSchedule,
    createValues
} from "../support/testData";
import { startPhone } from "../support/testPhone";

async function startHalfwayThroughLongFade() {
    const phone = await startPhone({
        stored: createCustomSchedule("22:00", "06:00", { fadeSeconds: 60 })
    });
    await phone.advanceTo("2027-01-07T22:00:30Z");
    return phone;
}

test("a manual start fades in linearly over half a second", async () => {
    const phone = await startPhone();
    await phone.dispatch(setFilterEnabled(true));
    for (const expectedAlpha of [0.1, 0.2, 0.3, 0.4]) {
        await phone.advance(125);
        expect(Math.abs(phone.getAlpha() - expectedAlpha)).toBeLessThan(0.014);
    }
});

test("a stop is stored at once and removes the window after the fade", async () => {
    const phone = await startPhone();
    await phone.toggleFilter();
    await phone.dispatch(setFilterEnabled(false));
    expect(phone.look().stored.filter.enabled).toBe(false);
    expect(phone.getAlpha()).toBeCloseTo(ALPHA.custom);
    await phone.advance(500);
    expect(phone.look().overlay).toBeNull();
});

test("a manual stop reverses a long fade from its current alpha", async () => {
    const phone = await startHalfwayThroughLongFade();
    await phone.dispatch(setFilterEnabled(false));
    expect(phone.getAlpha()).toBeCloseTo(0.2);
    await phone.advance(500);
    expect(phone.look().overlay).toBeNull();
});

test("a repeated start does not shorten a running fade", async () => {
    const phone = await startHalfwayThroughLongFade();
    await phone.dispatch(setFilterEnabled(true));
    await phone.advance(15 * SECOND);
    expect(phone.getAlpha()).toBeCloseTo(0.3);
});

test("a profile change retargets a fade without a jump", async () => {
    const phone = await startHalfwayThroughLongFade();
    await phone.dispatch(activateProfile(phone.getProfileId("Reading")));
    expect(phone.getAlpha()).toBeCloseTo(0.2);
    await phone.advance(30 * SECOND);
    expect(phone.getAlpha()).toBeCloseTo(ALPHA.reading, 6);
});

test("a clock change does not affect a fade", async () => {
    const phone = await startHalfwayThroughLongFade();
    await phone.setClock("2027-01-07T23:30:00Z");
    expect(phone.getAlpha()).toBeCloseTo(0.2);
});

test("turning the screen off finishes a fade", async () => {
    const phone = await startHalfwayThroughLongFade();
    await phone.setScreen(false);
    expect(phone.getAlpha()).toBeCloseTo(ALPHA.custom, 6);
});

test("a fade of 0 s is instant", async () => {
    const phone = await startPhone({
        stored: createCustomSchedule("22:00", "06:00", { fadeSeconds: 0 })
    });
    await phone.advanceTo("2027-01-07T22:00:00Z");
    expect(phone.getAlpha()).toBeCloseTo(ALPHA.custom, 6);
});

test("a fade draws each 8-bit level exactly once", async () => {
    const phone = await startPhone({
        stored: { ...createCustomSchedule(), custom: createValues(1000, 100, 100) }
    });
    await phone.advanceTo("2027-01-07T22:01:00Z");
    const levels = phone
        .listCalls("overlay")
        .map(({ args }) => Math.round(args[0] * 255));
    expect(levels).toEqual([...Array(205).keys()]);
});

test("intensity 0 with dim 0 is still on", async () => {
    const phone = await startPhone({ stored: { custom: createValues(3000, 0, 0, 30) } });
    await phone.toggleFilter();
    expect(phone.look()).toMatchObject({
        overlay: { alpha: 0 },
        brightness: { percent: 30 }
    });
});

test("the darkest values are capped on screen and stored as set", async () => {
    const phone = await startPhone({ stored: { custom: createValues(1000, 100, 99) } });
    await phone.toggleFilter();
    await phone.dispatch(adjustTint({ field: "dimPct", value: 100 }));
    expect(phone.look()).toMatchObject({
        overlay: { alpha: 0.8 },
        stored: { custom: { intensityPct: 100, dimPct: 100 } }
    });
});

test.each([Fault.REJECT, Fault.HANG])(
    "Off works when all other devices %s",
    async (fault) => {
        const phone = await startPhone({
            stored: { custom: createValues(3000, 50, 0, 20) }
        });
        await phone.toggleFilter();
        phone.simulation.injectFault = ({ name }) =>
            name.startsWith("overlay") ? null : fault;
        await phone.tapNotification("next");
        await phone.toggleFilter();
        expect(phone.look().overlay).toBeNull();
    }
);

test("Off works when the schedule cannot be evaluated", async () => {
    const phone = await startHalfwayThroughLongFade();
    phone.simulation.state.zone = "Invalid/Zone";
    await phone.toggleFilter();
    expect(phone.look().overlay).toBeNull();
});

test("a failed removal of the window is retried", async () => {
    const phone = await startPhone();
    await phone.toggleFilter();
    phone.setFault(Fault.REJECT, "overlay.hide");
    await phone.toggleFilter();
    phone.clearFault();
    await phone.advance(SECOND);
    expect(phone.look().overlay).toBeNull();
});

test.each([true, false])(
    "an idle day makes no device call (enabled: %s)",
    async (enabled) => {
        const phone = await startPhone({ stored: { filter: { enabled } } });
        await phone.advance(SECOND);
        phone.clearCalls();
        expect(phone.simulation.appProcess.sleeps.size).toBe(0);
        await phone.advance(DAY);
        expect(phone.listCalls("")).toEqual([]);
    }
);
