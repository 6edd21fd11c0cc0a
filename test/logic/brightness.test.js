import { WakeReason } from "@/device/interfaces";
import { ControlCommand } from "@/state/commands/controls";
import { adjustBrightness, adjustTint } from "@/state/commands/custom";

import { Fault } from "../../dev/phone/AppProcess";
import { MINUTE, SECOND, createProfiles, createValues } from "../support/testData";
import { startPhone } from "../support/testPhone";

const stored = {
    profiles: createProfiles({
        Low: createValues(3000, 50, 0, 20),
        Lower: createValues(3000, 50, 0, 10),
        Unchanged: createValues(3000, 50, 0)
    }),
    filter: { activeProfileId: "id-0" }
};

async function startLowered(brightness = { percent: 80, auto: false }) {
    const phone = await startPhone({ stored, brightness });
    await phone.toggleFilter();
    return phone;
}

test("the original returns after two lowering profiles", async () => {
    const phone = await startLowered({ percent: 80.123, auto: false });
    await phone.tapNotification("next");
    expect(phone.look().brightness.percent).toBe(10);
    await phone.tapWidget("toggle");
    expect(phone.look().brightness.percent).toBe(80.123);
});

test("a profile that does not lower restores while the filter stays on", async () => {
    const phone = await startLowered();
    await phone.tapNotification("next");
    await phone.tapNotification("next");
    expect(phone.look()).toMatchObject({
        brightness: { percent: 80 },
        widget: { on: true }
    });
});

test("the original survives a kill", async () => {
    const phone = await startLowered();
    await phone.kill();
    await phone.advance(10 * SECOND);
    await phone.toggleFilter();
    expect(phone.look().brightness).toEqual({ percent: 80, auto: false });
});

test("automatic mode survives a reboot", async () => {
    const phone = await startLowered({ percent: 60, auto: true });
    await phone.reboot(0);
    expect(phone.look().brightness).toEqual({ percent: 20, auto: false });
    await phone.toggleFilter();
    expect(phone.look().brightness).toEqual({ percent: 60, auto: true });
});

test("lowering never raises", async () => {
    const phone = await startLowered({ percent: 5, auto: false });
    expect(phone.look().brightness.percent).toBe(5);
});

test("the user's own level is kept through slider steps and a restart", async () => {
    const phone = await startLowered();
    await phone.setBrightness({ percent: 45 });
    await phone.dispatch(adjustTint({ field: "dimPct", value: 5 }));
    await phone.restartApp();
    expect(phone.look().brightness.percent).toBe(45);
});

test("nothing is lowered until the original is stored", async () => {
    const phone = await startPhone({ stored });
    phone.setFault(Fault.REJECT, "storage.multiSet");
    await phone.toggleFilter();
    expect(phone.look().brightness.percent).toBe(80);
    phone.clearFault();
    await phone.advance(10 * SECOND);
    expect(phone.look().brightness.percent).toBe(20);
});

test("a lowered level is not captured as the original while storage is unread", async () => {
    const phone = await startLowered();
    phone.setFault(Fault.REJECT, "storage.multiGet");
    await phone.restartApp();
    await phone.dispatch(adjustBrightness("custom", { lowerBrightness: true }));
    await phone.toggleFilter();
    phone.clearFault();
    await phone.toggleFilter();
    expect(phone.look().brightness.percent).toBe(80);
});

test("a start after an interrupted restore lowers again", async () => {
    const phone = await startLowered();
    phone.setFault(Fault.KILL_AFTER, "brightness.set");
    await phone.tapWidget("toggle");
    phone.clearFault();
    phone.simulation.wake({
        reason: WakeReason.ACTION,
        command: ControlCommand.START_FROM_WIDGET
    });
    await phone.advance(0);
    expect(phone.look().brightness.percent).toBe(20);
});

test("a restore that lacks the permission completes when it is granted", async () => {
    const phone = await startLowered();
    await phone.setPermission("settings", false);
    await phone.toggleFilter();
    await phone.restartApp();
    await phone.setPermission("settings", true);
    expect(phone.look().brightness.percent).toBe(80);
});

test("losing the overlay permission restores the brightness", async () => {
    const phone = await startLowered();
    await phone.setPermission("overlay", false);
    expect(phone.look().brightness.percent).toBe(80);
});

describe.each([Fault.KILL_BEFORE, Fault.KILL_AFTER, Fault.REJECT])(
    "fault %s",
    (fault) => {
        const original = { percent: 73, auto: true };

        async function runCycle(phone) {
            await phone.tapWidget("toggle");
            await phone.advance(2 * MINUTE);
            await phone.tapNotification("next");
            await phone.advance(2 * MINUTE);
            // A kill may discard a tap, which the user then repeats.
            while (phone.look().widget.on) {
                await phone.tapWidget("toggle");
                await phone.advance(2 * MINUTE);
            }
        }

        test("at any single device call still restores the original", async () => {
            const referencePhone = await startPhone({ stored, brightness: original });
            referencePhone.clearCalls();
            await runCycle(referencePhone);
            const callCount = referencePhone.listCalls("").length;
            expect(callCount).toBeGreaterThan(50);

            for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
                const phone = await startPhone({ stored, brightness: original });
                let callIndex = 0;
                phone.simulation.injectFault = () =>
                    callIndex++ === faultIndex ? fault : null;
                await runCycle(phone);
                expect({ faultIndex, ...phone.look().brightness }).toEqual({
                    faultIndex,
                    ...original
                });
            }
        });
    }
);
