import assert from "node:assert/strict";

import { Fault } from "../../../dev/phone/AppProcess";
import { SECOND } from "../../support/testData";
import * as invariants from "./invariants";
import { STEP_DEFINITIONS } from "./steps";

const MANUAL_FADE_MS = 500;
const LONGEST_FADE_MS = 60 * SECOND;
const EXPECTED_ERRORS = /^Injected failure|^Permission "\w+" is denied/;

/** Runs steps on a phone, and checks every applicable invariant after each. */
export class ModelRunner {
    #phone;
    #originalBrightness;
    /** Name of the device call that currently always fails, or hangs for location. */
    #outage = null;
    /** True from a fault until the next "settle" step: devices may lag behind the state. */
    #isRecovering = false;
    /** True from a kill that discarded an unsaved level until the next restore. */
    #isLoweredLevelUnknown = false;
    /** When the values last changed: they apply at once, or steepen a running fade. */
    #retargetTime = -Infinity;

    constructor(phone) {
        this.#phone = phone;
        this.#originalBrightness = phone.look().brightness;
    }

    async runStep(step) {
        if (step.name === "setOutage") {
            [this.#outage] = step.args;
        } else if (step.name === "settle") {
            await this.#settle();
        } else {
            if (STEP_DEFINITIONS[step.name].isFromScreen) await this.#showApp();
            await this.#runCheckedStep(step);
        }
    }

    async #showApp() {
        const { state, appProcess } = this.#phone.simulation;
        if (!state.isScreenOn)
            await this.#runCheckedStep({ name: "setScreen", args: [true] });
        if (!appProcess?.activity) await this.#runCheckedStep({ name: "open", args: [] });
    }

    async #settle() {
        this.#outage = null;
        await this.#showApp();
        await this.#runCheckedStep({ name: "open", args: [] });
        let lastChangeAt;
        do {
            ({ lastChangeAt } = this.#phone.getState().filter);
            await this.#runCheckedStep({ name: "advance", args: [LONGEST_FADE_MS] });
        } while (lastChangeAt !== this.#phone.getState().filter.lastChangeAt);

        this.#isRecovering = false;
        const snapshot = this.#takeSnapshot();
        this.#assertDevicesMatchState(snapshot);
        invariants.assertOverlayMatchesState(snapshot);
    }

    async #runCheckedStep(step) {
        const phone = this.#phone;
        const definition = STEP_DEFINITIONS[step.name];
        const before = this.#takeSnapshot();
        phone.clearCalls();
        this.#injectFaults(step.fault);
        await definition.run(phone, ...step.args);
        this.#injectFaults(null);
        if (step.name === "dropAlarms") this.#isRecovering = true;

        const after = this.#takeSnapshot();
        const calls = phone.listCalls("");
        this.#trackLoweredLevel(before, after);
        if (invariants.haveActiveValuesChanged(before, after)) {
            this.#retargetTime = after.phoneState.monotonicTime;
        }
        for (const { error } of phone.warnings.splice(0))
            assert.match(error.message, EXPECTED_ERRORS);
        invariants.assertStoredDataIsValid(after);
        invariants.assertAcknowledgedChangesAreStored(after);
        invariants.assertCustomChangeIsAllowed(before, after, step);
        invariants.assertAlphaIsCapped(calls);
        invariants.assertOriginalBrightnessIsRecoverable(after, this.#originalBrightness);
        if (!definition.isFromScreen && step.args[0] !== "dim") {
            invariants.assertUserDataIsUnchanged(before, after);
        }
        if (!this.#isRecovering && after.memory) {
            if (before.phoneState.monotonicTime > this.#retargetTime + MANUAL_FADE_MS) {
                invariants.assertFadeIsContinuous(before, after, calls);
            }
            // Android does not tell a closed app about most permission changes.
            if (step.name === "setPermission" && calls.length === 0)
                this.#isRecovering = true;
            else this.#assertDevicesMatchState(after);
        }
        if (this.#isStopCommand(step, before)) await this.#assertOverlayIsRemoved();
    }

    #trackLoweredLevel(before, after) {
        const wasKilledWithUnsavedState =
            after.processId !== before.processId &&
            (before.memory?.session.storageFailure === "write" ||
                this.#outage === "storage.multiSet");
        if (wasKilledWithUnsavedState) this.#isLoweredLevelUnknown = true;
        if (after.stored.filter.savedSystemBrightness === null) {
            this.#isLoweredLevelUnknown = false;
        }
    }

    #isStopCommand({ name, args, fault }, { memory, widget }) {
        const isStopTap = name === "tapWidget" && args[0] === "toggle" && widget.on;
        return !fault && memory?.filter.enabled && (name === "stop" || isStopTap);
    }

    async #assertOverlayIsRemoved() {
        const phone = this.#phone;
        const { enabled, lastChangeAt } = phone.getState().filter;
        assert(!enabled, "the filter is still enabled after Off");
        await phone.advance(MANUAL_FADE_MS);
        const hasScheduleFired = phone.getState().filter.lastChangeAt !== lastChangeAt;
        assert(
            hasScheduleFired || !phone.simulation.state.overlay,
            "the overlay remains 500 ms after Off"
        );
    }

    #assertDevicesMatchState(snapshot) {
        invariants.assertControlsMatchState(snapshot);
        invariants.assertBrightnessMatchesState(
            snapshot,
            this.#originalBrightness,
            this.#isLoweredLevelUnknown
        );
        invariants.assertNextAlarmIsArmed(snapshot);
    }

    #injectFaults(fault) {
        let callCount = 0;
        const chooseFault = (name) => {
            callCount += 1;
            if (fault?.callIndex === callCount - 1) return fault.type;
            if (name !== this.#outage) return null;
            return name.startsWith("location") ? Fault.HANG : Fault.REJECT;
        };
        this.#phone.simulation.injectFault = ({ name }) => {
            const type = chooseFault(name);
            if (type) this.#isRecovering = true;
            return type;
        };
    }

    #takeSnapshot() {
        const { appProcess, state } = this.#phone.simulation;
        return {
            ...this.#phone.look(),
            processId: appProcess?.id,
            memory: appProcess ? this.#phone.getState() : null,
            phoneState: { ...state }
        };
    }
}
