import { nanoid } from "@reduxjs/toolkit";

import { sessionChanged } from "../slices/session";
import { settingsChanged } from "../slices/settings";

export const showSnackbar = (text, undoEntries = []) =>
    sessionChanged({ snackbar: { id: nanoid(), text, undoEntries } });

/** Has no effect if a newer snackbar has replaced the one with `id`. */
export const dismissSnackbar = (id) => (dispatch, getState) => {
    if (getState().session.snackbar?.id === id)
        dispatch(sessionChanged({ snackbar: null }));
};

export const postNotice = ({ title, text }) =>
    sessionChanged({ notice: { id: nanoid(), title, text } });

/** The flag is stored, because recovery may have run while the app was closed. */
export const reportStorageDamage = () => (dispatch, getState) => {
    if (!getState().settings.hasUnreportedDamage) return;
    dispatch(sessionChanged({ isDamageBannerVisible: true }));
    dispatch(settingsChanged({ hasUnreportedDamage: false }));
};
