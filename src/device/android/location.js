// Applies to each of two providers in turn, so a fix ends within 30 s.
const PROVIDER_TIMEOUT_SECONDS = 14;
const MAX_CACHED_AGE_SECONDS = 600;

// Unlike the classic API, this one works without Play Services. No wake needs it.
const loadLocationApi = () => require("expo-location/next").Location;

export const promptForCoarseLocation = () =>
    loadLocationApi().requestForegroundPermissions({ accuracy: "reduced" });

/** @type {import("../interfaces").LocationSource} */
export const location = {
    async getCoarse() {
        const position = await loadLocationApi().getPosition({
            timeout: PROVIDER_TIMEOUT_SECONDS,
            maxCachedAge: MAX_CACHED_AGE_SECONDS
        });
        if (!position) throw new Error("No location provider returned a position");
        const { latitude, longitude } = position.coordinates;
        return { lat: latitude, lon: longitude };
    }
};
