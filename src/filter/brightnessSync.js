import {
    selectHasSavedBrightness,
    selectIsDenied,
    selectIsGranted,
    selectIsLoweringBrightness,
    selectIsStorageUnread,
    selectLoweredBrightness
} from "@/state/selectors";
import { filterChanged } from "@/state/slices/filter";

/** Returns a function that lowers or restores the system brightness to match the state. */
export function createBrightnessSync({ devices: { brightness }, store, persistence }) {
    const { dispatch, getState } = store;
    let isCaptureUnsaved = false;

    async function captureOriginal() {
        const level = await brightness.get();
        const isAuto =
            getState().filter.savedAutoBrightness ?? (await brightness.getAuto());
        isCaptureUnsaved = true;
        dispatch(
            filterChanged({ savedSystemBrightness: level, savedAutoBrightness: isAuto })
        );
    }

    async function lowerBrightness() {
        if (getState().filter.savedSystemBrightness === null) {
            await captureOriginal();
            return;
        }
        // A kill after lowering would lose an original that is only in memory.
        if (isCaptureUnsaved && !persistence.isSaved("filter")) return;
        isCaptureUnsaved = false;

        const level = selectLoweredBrightness(getState());
        if (level === getState().filter.appliedBrightness) return;
        // null marks the level as unknown, so an interrupted write is repeated.
        dispatch(filterChanged({ appliedBrightness: null }));
        if (await brightness.getAuto()) await brightness.setAuto(false);
        await brightness.set(level);
        dispatch(filterChanged({ appliedBrightness: level }));
    }

    async function restoreOriginal() {
        const { savedSystemBrightness, savedAutoBrightness } = getState().filter;
        dispatch(filterChanged({ appliedBrightness: null }));
        if (savedSystemBrightness !== null) await brightness.set(savedSystemBrightness);
        if (savedAutoBrightness !== null) await brightness.setAuto(savedAutoBrightness);
        dispatch(
            filterChanged({ savedSystemBrightness: null, savedAutoBrightness: null })
        );
    }

    return async function syncBrightness() {
        const state = getState();
        if (selectIsLoweringBrightness(state)) {
            // Unread storage may hold an original, making the current level a lowered one.
            if (selectIsGranted(state, "settings") && !selectIsStorageUnread(state)) {
                await lowerBrightness();
            }
        } else if (
            selectHasSavedBrightness(state) &&
            !selectIsDenied(state, "settings")
        ) {
            await restoreOriginal();
        }
    };
}
