import { expect } from "@playwright/test";

import {
    enterTime,
    getButton,
    getRadio,
    openTab,
    submitText,
    test
} from "../support/browserTest";
import {
    LONDON,
    TROMSO,
    createCustomSchedule,
    createSunSchedule,
    listPermissionsExcept
} from "../support/testData";

async function openSchedule(page, phone, resetOptions) {
    await phone.reset(resetOptions);
    await openTab(page, "Schedule");
}

const getStoredSchedule = async (phone) => (await phone.look()).stored.schedule;

test.describe("custom times", () => {
    test.beforeEach(({ page, phone }) =>
        openSchedule(page, phone, { stored: createCustomSchedule() })
    );

    test("equal times stay an unsaved draft until they differ", async ({
        page,
        phone
    }) => {
        await enterTime(page, "Turns on", "6", "00");
        await expect(page.getByRole("alert")).toHaveText("Start and end must differ");
        expect(await getStoredSchedule(phone)).toMatchObject({ onTime: "22:00" });
        await enterTime(page, "Turns off", "7", "15");
        await expect
            .poll(() => getStoredSchedule(phone))
            .toMatchObject({ onTime: "06:00", offTime: "07:15" });
        await expect(page.getByRole("alert")).toHaveCount(0);
    });

    test("a typed 12 AM is midnight", async ({ page, phone }) => {
        await phone.set24HourClock(false);
        await enterTime(page, "Turns off", "12", "00");
        await expect(getButton(page, "Turns off 12:00 AM")).toBeVisible();
        await expect
            .poll(() => getStoredSchedule(phone))
            .toMatchObject({ offTime: "00:00" });
    });

    test("Cancel discards the typed time", async ({ page }) => {
        await getButton(page, "Turns on").click();
        await page.getByRole("textbox", { name: "Hour" }).fill("19");
        await getButton(page, "Cancel").click();
        await getButton(page, "Turns on").click();
        await expect(page.getByRole("textbox", { name: "Hour" })).toHaveValue("22");
    });

    test("the schedule's profile can be Custom", async ({ page, phone }) => {
        await getButton(page, "Current profile").click();
        await getRadio(page.getByRole("dialog"), "Custom").click();
        expect(await getStoredSchedule(phone)).toMatchObject({ profileId: "custom" });
    });
});

test.describe("sun", () => {
    test("choosing Sun gets a fix and shows today's times", async ({ page, phone }) => {
        await openSchedule(page, phone, { location: LONDON });
        await getRadio(page, "Sun").click();
        await expect(page.getByRole("main")).toContainText(/Sunset16:09.*Sunrise08:05/);
        await expect(page.getByText("Updated just now")).toBeVisible();
    });

    test("pasted coordinates replace a failed fix", async ({ page, phone }) => {
        await openSchedule(page, phone, { stored: { schedule: { mode: "sun" } } });
        await expect(page.getByRole("alert")).toContainText(
            "Could not get your location"
        );
        await getButton(page, "Enter coordinates").click();
        await submitText(page, "Coordinates", "51,51 −0,13");
        await expect(page.getByText("51.51° N, 0.13° W")).toBeVisible();
        await expect(page.getByRole("alert")).toHaveCount(0);
    });

    test("a zone change without the permission prompts for an update", async ({
        page,
        phone
    }) => {
        await phone.reset({
            location: TROMSO,
            permissions: listPermissionsExcept("location"),
            stored: createSunSchedule(LONDON)
        });
        await phone.setZone("Europe/Oslo");
        await getButton(page, "Review").click();
        await expect(page.getByRole("alert")).toContainText("Your time zone changed");
        await getButton(page, "Update location").click();
        await getButton(page, "Allow").click();
        await expect(page.getByText("69.65° N, 18.96° E")).toBeVisible();
    });

    for (const [now, description] of [
        ["2027-06-21T12:00Z", "Polar day"],
        ["2027-12-21T12:00Z", "Polar night"]
    ]) {
        test(`${description} shows No sunset today`, async ({ page, phone }) => {
            await openSchedule(page, phone, { now, stored: createSunSchedule(TROMSO) });
            await expect(page.getByText("No sunset today")).toBeVisible();
            await expect(page.getByText(description)).toBeVisible();
        });
    }
});
