import { activateProfile, adjustTint, swapPreviousCustom } from "@/state/commands/custom";
import { dismissSnackbar } from "@/state/commands/messages";
import {
    deleteProfile,
    renameProfile,
    replaceProfileWithCustom,
    restoreDefaultProfiles,
    saveProfile
} from "@/state/commands/profiles";
import { updateSchedule } from "@/state/commands/schedule";
import { undoChanges } from "@/state/commands/undo";
import { profileMoved } from "@/state/slices/profiles";

import { createManyProfiles, createValues } from "../support/testData";
import { startPhone } from "../support/testPhone";

const VALUES = createValues(2200, 70, 15);
const DEFAULT_NAMES = ["Reading", "Evening", "Movie", "Dim"];

let phone;
const deleteByName = (name) => phone.dispatch(deleteProfile(phone.getProfileId(name)));
const activateByName = (name) =>
    phone.dispatch(activateProfile(phone.getProfileId(name)));
const getSnackbarText = () => phone.getState().session.snackbar.text;

beforeEach(async () => {
    phone = await startPhone({ stored: { custom: VALUES } });
});

describe("names", () => {
    test.each([
        ["", "Enter a name"],
        [" \u200b\u200d\t", "Enter a name"],
        ["\u3164\u2800\u034f", "Enter a name"],
        [`x${"\u0301".repeat(999)}`, "Use 30 characters or fewer"],
        ["x".repeat(31), "Use 30 characters or fewer"],
        [" cUSTOM ", "“Custom” is reserved for the unsaved filter"],
        ["reading\u00a0", "A profile named “Reading” already exists"],
        ["Ｍｏｖｉｅ", "A profile named “Movie” already exists"]
    ])("%j is rejected with its cause", async (name, expectedError) => {
        expect(await phone.dispatch(saveProfile(name, VALUES))).toBe(expectedError);
        expect(phone.getProfileNames()).toEqual(DEFAULT_NAMES);
    });

    test.each([
        ["  Late \n  night ", "Late night"],
        ["Cafe\u0301", "Café"],
        ["👨‍👩‍👧".repeat(30), "👨‍👩‍👧".repeat(30)],
        ["قراءة", "قراءة"],
        ["रात में पढ\u093cने के लिए हल्की रोशनी", "रात में पढ\u093cने के लिए हल्की रोशनी"],
        ["__proto__", "__proto__"]
    ])("%j is saved as %j", async (name, expectedName) => {
        await phone.dispatch(saveProfile(name, VALUES));
        await phone.restartApp();
        expect(phone.getProfileNames().at(-1)).toBe(expectedName);
    });

    test("a profile can be renamed to another case of its own name", async () => {
        await phone.dispatch(renameProfile(phone.getProfileId("Dim"), "DIM"));
        expect(phone.getProfileNames().at(-1)).toBe("DIM");
    });
});

test("the 101st profile is rejected", async () => {
    phone = await startPhone({ stored: { profiles: createManyProfiles(100) } });
    expect(await phone.dispatch(saveProfile("Extra", VALUES))).toMatch(
        "up to 100 profiles"
    );
});

test("a new order survives a restart", async () => {
    await phone.dispatch(profileMoved({ id: phone.getProfileId("Dim"), toIndex: 1 }));
    await phone.restartApp();
    expect(phone.getProfileNames()).toEqual(["Reading", "Dim", "Evening", "Movie"]);
});

test("Undo reverts a replacement with Custom's values", async () => {
    const { profiles } = phone.look().stored;
    await phone.dispatch(replaceProfileWithCustom(profiles[0].id));
    expect(phone.look().stored.profiles[0]).toMatchObject(VALUES);
    await phone.dispatch(undoChanges());
    expect(phone.look().stored.profiles).toEqual(profiles);
});

describe("deleting the active profile", () => {
    let storedBefore;

    beforeEach(async () => {
        await activateByName("Reading");
        await phone.dispatch(
            updateSchedule({ profileId: phone.getProfileId("Reading") })
        );
        await phone.toggleFilter();
        storedBefore = phone.look().stored;
        phone.clearCalls();
        await deleteByName("Reading");
    });

    test("moves its values to Custom without redrawing the overlay", () => {
        expect(phone.listCalls("overlay")).toEqual([]);
        expect(phone.look().stored).toMatchObject({
            custom: createValues(1800, 60, 20),
            filter: { activeProfileId: "custom" }
        });
    });

    test("unlinks the schedule", () => {
        expect(phone.look().stored.schedule.profileId).toBe("current");
    });

    test("keeps the replaced Custom as Previous Custom", async () => {
        await phone.dispatch(swapPreviousCustom());
        expect(phone.look().stored.custom).toMatchObject(VALUES);
    });

    test("is reverted completely by Undo", async () => {
        await phone.dispatch(undoChanges());
        expect(phone.look().stored).toEqual(storedBefore);
    });

    test("Undo keeps a later edit of Custom", async () => {
        await phone.dispatch(adjustTint({ field: "dimPct", value: 33 }));
        await phone.dispatch(undoChanges());
        expect(phone.look().stored).toMatchObject({
            custom: { dimPct: 33 },
            filter: { activeProfileId: "custom" }
        });
    });

    test("Undo keeps a later selection", async () => {
        await activateByName("Movie");
        await phone.dispatch(undoChanges());
        expect(phone.look().stored.filter.activeProfileId).toBe(
            phone.getProfileId("Movie")
        );
    });
});

describe("Undo", () => {
    test("restores several quick deletions to their positions", async () => {
        await deleteByName("Evening");
        await deleteByName("Reading");
        expect(getSnackbarText()).toBe("2 profiles deleted");
        await phone.dispatch(undoChanges());
        expect(phone.getProfileNames()).toEqual(DEFAULT_NAMES);
    });

    test("reverts a deletion and repeated replacements together", async () => {
        const { profiles } = phone.look().stored;
        await deleteByName("Movie");
        await phone.dispatch(replaceProfileWithCustom(profiles[0].id));
        await phone.dispatch(replaceProfileWithCustom(profiles[0].id));
        await phone.dispatch(undoChanges());
        expect(phone.look().stored.profiles).toEqual(profiles);
    });

    test("excludes a deletion whose snackbar has expired", async () => {
        await deleteByName("Evening");
        await phone.dispatch(dismissSnackbar(phone.getState().session.snackbar.id));
        await deleteByName("Reading");
        await phone.dispatch(undoChanges());
        expect(phone.getProfileNames()).toEqual(["Reading", "Movie", "Dim"]);
    });

    test("adds a suffix if the name has been reused", async () => {
        await deleteByName("Movie");
        await phone.dispatch(saveProfile("movie", VALUES));
        await phone.dispatch(undoChanges());
        expect(phone.getProfileNames()).toEqual([
            "Reading",
            "Evening",
            "Movie (2)",
            "Dim",
            "movie"
        ]);
    });
});

describe("Restore default profiles", () => {
    test("appends the missing seeds in seed order and reports the count", async () => {
        await deleteByName("Dim");
        await deleteByName("Reading");
        await phone.dispatch(restoreDefaultProfiles());
        expect(phone.getProfileNames()).toEqual(["Evening", "Movie", "Reading", "Dim"]);
        expect(getSnackbarText()).toBe("Restored 2 default profiles");
    });

    test("matches names case-insensitively", async () => {
        await phone.dispatch(renameProfile(phone.getProfileId("Dim"), "dim"));
        await phone.dispatch(restoreDefaultProfiles());
        expect(getSnackbarText()).toBe("No default profiles are missing");
    });

    test("stops at the profile limit", async () => {
        phone = await startPhone({ stored: { profiles: createManyProfiles(99) } });
        await phone.dispatch(restoreDefaultProfiles());
        expect(phone.getProfileNames()).toHaveLength(100);
        expect(getSnackbarText()).toMatch(
            "Restored 1 default profile. You can keep up to 100"
        );
    });
});
