import { createSlice } from "@reduxjs/toolkit";

const findIndexById = (profiles, id) =>
    profiles.findIndex((profile) => profile.id === id);

function updateSortIndexes(profiles) {
    profiles.forEach((profile, index) => {
        profile.sortIndex = index;
    });
}

export const profilesSlice = createSlice({
    name: "profiles",
    initialState: [],
    reducers: {
        profileInserted(profiles, { payload: { profile, index = profiles.length } }) {
            profiles.splice(index, 0, { ...profile });
            updateSortIndexes(profiles);
        },
        profileRemoved(profiles, { payload: id }) {
            profiles.splice(findIndexById(profiles, id), 1);
            updateSortIndexes(profiles);
        },
        profileMoved(profiles, { payload: { id, toIndex } }) {
            const fromIndex = findIndexById(profiles, id);
            if (fromIndex === -1) return;
            profiles.splice(toIndex, 0, ...profiles.splice(fromIndex, 1));
            updateSortIndexes(profiles);
        },
        profileChanged(profiles, { payload: { id, changes } }) {
            const profile = profiles[findIndexById(profiles, id)];
            if (profile) Object.assign(profile, changes);
        }
    }
});

export const { profileInserted, profileRemoved, profileMoved, profileChanged } =
    profilesSlice.actions;
