// A fade is {fromAlpha, toAlpha, startTime, endTime}, in monotonic milliseconds.

const MAX_LEVEL = 255;
const FRAME_MS = 17;

export const INITIAL_FADE = { fromAlpha: 0, toAlpha: 0, startTime: 0, endTime: 0 };

/** Returns the 8-bit level at which a display draws `alpha`. */
export const getAlphaLevel = (alpha) => Math.round(alpha * MAX_LEVEL);

export function getFadeAlpha({ fromAlpha, toAlpha, startTime, endTime }, now) {
    if (now >= endTime) return toAlpha;
    return (
        fromAlpha + ((toAlpha - fromAlpha) * (now - startTime)) / (endTime - startTime)
    );
}

/** Returns a fade that continues from the alpha of `fade` at `now`. */
export const retargetFade = (fade, { toAlpha, now, endTime }) => ({
    fromAlpha: getFadeAlpha(fade, now),
    toAlpha,
    startTime: now,
    endTime
});

/** Returns the delay until the next 8-bit level (at least a frame) or the fade's end. */
export function getNextStepDelay(fade, now) {
    const remainingMs = fade.endTime - now;
    const alpha = getFadeAlpha(fade, now);
    const remainingAlpha = fade.toAlpha - alpha;
    if (remainingAlpha === 0) return remainingMs;

    const boundary = (getAlphaLevel(alpha) + Math.sign(remainingAlpha) / 2) / MAX_LEVEL;
    const delayMs = Math.floor(((boundary - alpha) / remainingAlpha) * remainingMs) + 1;
    return Math.min(Math.max(delayMs, FRAME_MS), remainingMs);
}
