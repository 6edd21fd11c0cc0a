import { INITIAL_FILTER_VALUES, pickFilterValues } from "./filterValues";
import { CUSTOM_NAME } from "./profileNames";

export const CUSTOM_ID = "custom";
export const CUSTOM_ENTRY = { id: CUSTOM_ID, name: CUSTOM_NAME };
/** As the schedule's profileId: keep the selected profile. */
export const CURRENT_PROFILE_ID = "current";

export const MAX_PROFILE_COUNT = 100;
export const PROFILE_LIMIT_MESSAGE = `You can keep up to ${MAX_PROFILE_COUNT} profiles. Delete one to make room.`;

const createSeed = (name, colorTempK, intensityPct, dimPct) => ({
    name,
    values: { ...INITIAL_FILTER_VALUES, colorTempK, intensityPct, dimPct },
    isDefault: true
});

export const DIM_SEED = createSeed("Dim", 6500, 0, 60);

export const PROFILE_SEEDS = [
    createSeed("Reading", 1800, 60, 20),
    createSeed("Evening", 2700, 45, 10),
    createSeed("Movie", 4500, 20, 30),
    DIM_SEED
];

export const createProfile = ({
    id,
    name,
    values,
    isDefault = false,
    sortIndex = 0,
    createdAt
}) => ({ id, name, ...pickFilterValues(values), isDefault, sortIndex, createdAt });

/** The ids are fixed, so a selection made while storage is unreadable stays valid. */
export const createInitialProfiles = (createdAt) =>
    PROFILE_SEEDS.map((seed, sortIndex) =>
        createProfile({ ...seed, id: `default-${sortIndex}`, sortIndex, createdAt })
    );
