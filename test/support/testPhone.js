import { SimulatedPhone } from "../../dev/phone/SimulatedPhone";
import { createPhoneApi } from "../../dev/phone/phoneApi";
import { createSnapshot } from "../../dev/phone/phoneState";
import { DEFAULT_RESET_OPTIONS, SECOND } from "./testData";

/** Returns window.phone's API for a freshly opened app, with helpers for tests. */
export async function startPhone(resetOptions = {}, injectFault = () => null) {
    const warnings = [];
    const simulation = new SimulatedPhone({
        flushMicrotasks: () => new Promise(setImmediate),
        onActivityStart: (runtime) => runtime.trackForeground(),
        logger: { warn: (message, error) => warnings.push({ message, error }) }
    });
    simulation.injectFault = injectFault;
    const api = createPhoneApi(simulation);
    await api.reset({ ...DEFAULT_RESET_OPTIONS, ...resetOptions });

    const look = () => createSnapshot(simulation.state);
    const getStore = () => simulation.appProcess.runtime.store;
    return {
        ...api,
        simulation,
        warnings,
        look,
        getState: () => getStore().getState(),
        getAlpha: () => look().overlay?.alpha ?? null,
        getProfileNames: () => look().stored.profiles.map((profile) => profile.name),
        getProfileId: (name) =>
            look().stored.profiles.find((profile) => profile.name === name).id,
        listCalls: (prefix) =>
            simulation.callLog.filter(({ name }) => name.startsWith(prefix)),
        clearCalls: () => simulation.callLog.splice(0),
        advanceTo: (iso) => api.advance(Date.parse(iso) - simulation.state.now),
        /** Dispatches as a screen would, and waits for the devices to follow. */
        async dispatch(command) {
            const result = getStore().dispatch(command);
            await api.advance(0);
            return result instanceof Promise ? undefined : result;
        },
        /** Taps the widget's toggle and waits for the fade to end. */
        async toggleFilter() {
            await api.tapWidget("toggle");
            await api.advance(SECOND);
        },
        async restartApp() {
            await api.kill();
            await api.open();
        },
        /** Applies `fault` to every call whose name starts with one of `prefixes`. */
        setFault(fault, ...prefixes) {
            simulation.injectFault = ({ name }) =>
                prefixes.some((prefix) => name.startsWith(prefix)) ? fault : null;
        },
        clearFault() {
            simulation.injectFault = () => null;
        }
    };
}
