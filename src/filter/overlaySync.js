import isEqual from "lodash/isEqual";

import { refreshOverlayPermission } from "@/state/commands/power";
import { selectTint } from "@/state/selectors";
import {
    INITIAL_FADE,
    getAlphaLevel,
    getFadeAlpha,
    getNextStepDelay,
    retargetFade
} from "@/utils/fade";

/**
 * Returns a function that draws the overlay for the current state and time. Its phase
 * (Off, FadingIn, On, FadingOut) is `filter.enabled` and whether `fade` has ended.
 * During a fade it calls `requestRun` when the next level is due.
 */
export function createOverlaySync({ devices, store, requestRun, onAlphaChange }) {
    const { overlay, time } = devices;
    let fade = INITIAL_FADE;
    let wasEnabled = false;
    /** The {alpha, rgb} on screen, or null without a window. */
    let drawn = null;
    let latestStepId = 0;

    function updateFade(state, now) {
        const { enabled } = state.filter;
        const toAlpha = enabled ? selectTint(state).alpha : 0;
        let endTime = enabled === wasEnabled ? fade.endTime : now + state.session.fadeMs;
        // TimeSource.sleep stalls in deep sleep.
        if (!state.session.isScreenOn) endTime = now;
        if (toAlpha !== fade.toAlpha || endTime !== fade.endTime) {
            fade = retargetFade(fade, { toAlpha, now, endTime });
        }
        wasEnabled = enabled;
    }

    /** Changes at most once per 8-bit level during a fade, and ends on the exact target. */
    function getAlphaToDraw(now) {
        const alpha = getFadeAlpha(fade, now);
        const level = getAlphaLevel(alpha);
        if (level === getAlphaLevel(fade.toAlpha)) return fade.toAlpha;
        return drawn && level === getAlphaLevel(drawn.alpha) ? drawn.alpha : alpha;
    }

    function getFrame(state, now) {
        const alpha = getAlphaToDraw(now);
        if (state.filter.enabled) return { alpha, rgb: selectTint(state).rgb };
        return drawn && now < fade.endTime ? { alpha, rgb: drawn.rgb } : null;
    }

    async function drawFrame(frame) {
        if (isEqual(frame, drawn)) return;
        if (!frame) await overlay.hide();
        else if (isEqual(frame.rgb, drawn?.rgb)) await overlay.setAlpha(frame.alpha);
        else await overlay.show(frame.alpha, frame.rgb);
        drawn = frame;
        onAlphaChange(frame?.alpha ?? 0);
    }

    async function scheduleStep(delayMs) {
        latestStepId += 1;
        const stepId = latestStepId;
        await time.sleep(delayMs);
        if (stepId === latestStepId) requestRun();
    }

    return async function syncOverlay() {
        const state = store.getState();
        const now = time.getMonotonicTime();
        updateFade(state, now);
        if (now < fade.endTime) scheduleStep(getNextStepDelay(fade, now));
        try {
            await drawFrame(getFrame(state, now));
        } catch (error) {
            store.dispatch(refreshOverlayPermission());
            throw error;
        }
    };
}
