import { formatIso } from "@/utils/localTime";

import { sessionChanged } from "../slices/session";
import { slicesLoaded } from "../store";
import { mergeSlices } from "./merge";
import { recoverSlices } from "./recovery";

const FORMAT_VERSION = 1;
const KEY_PREFIX = "duskpane/";
const KEY_NAMES = [
    "profiles",
    "custom",
    "filter",
    "schedule",
    "sun",
    "settings",
    "version"
];

const selectValue = (state, name) => (name === "version" ? FORMAT_VERSION : state[name]);

/** `load` and `save` reject on failure. The caller retries, and runs one of each at a time. */
export function createPersistence({ storage, time }, { dispatch, getState }) {
    /** The in-memory values known to be on disk, by key name; null until a read succeeds. */
    let savedValues = null;
    /** The defaults that the app runs on after a failed read. */
    let fallbackSlices = null;

    async function readTexts() {
        try {
            const entries = await storage.multiGet(
                KEY_NAMES.map((name) => KEY_PREFIX + name)
            );
            return Object.fromEntries(
                entries.map(([key, text]) => [key.slice(KEY_PREFIX.length), text])
            );
        } catch (error) {
            if (!fallbackSlices) {
                fallbackSlices = recoverSlices({}, formatIso(time.getNow()));
                dispatch(slicesLoaded(fallbackSlices));
                dispatch(sessionChanged({ storageFailure: "read" }));
            }
            throw error;
        }
    }

    /** Calls `onLateLoad` synchronously when stored data replaces the fallback defaults. */
    async function load(onLateLoad) {
        if (savedValues) return;
        const texts = await readTexts();
        const stored = recoverSlices(texts, formatIso(time.getNow()));
        const slices = fallbackSlices
            ? mergeSlices({ defaults: fallbackSlices, edited: getState(), stored })
            : stored;
        savedValues = Object.fromEntries(
            KEY_NAMES.map((name) => [name, selectValue(slices, name)]).filter(
                ([name, value]) => JSON.stringify(value) === texts[name]
            )
        );
        dispatch(slicesLoaded(slices));
        if (fallbackSlices) {
            // A pending Undo refers to the defaults, so it is discarded with them.
            dispatch(sessionChanged({ storageFailure: null, snackbar: null }));
            await onLateLoad();
        }
    }

    const isSaved = (name) => savedValues?.[name] === selectValue(getState(), name);

    async function save() {
        if (!savedValues) return;
        const changes = KEY_NAMES.filter((name) => !isSaved(name)).map((name) => [
            name,
            selectValue(getState(), name)
        ]);
        if (changes.length === 0) return;
        try {
            await storage.multiSet(
                changes.map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)])
            );
        } catch (error) {
            dispatch(sessionChanged({ storageFailure: "write" }));
            throw error;
        }
        Object.assign(savedValues, Object.fromEntries(changes));
        if (getState().session.storageFailure)
            dispatch(sessionChanged({ storageFailure: null }));
    }

    return { load, save, isSaved };
}
