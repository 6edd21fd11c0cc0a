import isEqual from "lodash/isEqual";

/** A reducer that copies the payload's fields. Equal values keep their reference. */
export function assignChanges(slice, { payload: changes }) {
    for (const [name, value] of Object.entries(changes)) {
        if (!isEqual(slice[name], value)) slice[name] = value;
    }
}
