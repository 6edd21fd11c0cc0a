import { expect } from "@playwright/test";

import {
    chooseMenuItem,
    getButton,
    getRadio,
    listDisplayedProfileNames,
    openTab,
    submitText,
    test
} from "../support/browserTest";
import { createPointer, dragPointer, getCenter, movePointer } from "../support/gestures";
import { createManyProfiles } from "../support/testData";

const listStoredNames = async (phone) =>
    (await phone.look()).stored.profiles.map(({ name }) => name);

test.use({ hasTouch: true });

test.beforeEach(async ({ page, phone }) => {
    await phone.reset();
    await openTab(page, "Profiles");
});

for (const pointerType of ["mouse", "touch"]) {
    test(`dragging a handle by ${pointerType} reorders the list`, async ({
        page,
        phone
    }) => {
        const start = await getCenter(page.getByTestId("drag-handle-Reading"));
        const end = await getCenter(page.getByTestId("drag-handle-Movie"));
        await dragPointer(page, pointerType, start, end);
        await expect
            .poll(() => listStoredNames(phone))
            .toEqual(["Evening", "Movie", "Reading", "Dim"]);
    });

    test(`a short swipe by ${pointerType} neither deletes nor selects`, async ({
        page,
        phone
    }) => {
        const { stored } = await phone.look();
        const start = await getCenter(getRadio(page, "Movie"));
        await dragPointer(page, pointerType, start, { ...start, x: start.x + 40 });
        await expect.poll(() => getCenter(getRadio(page, "Movie"))).toEqual(start);
        expect((await phone.look()).stored).toEqual(stored);
    });
}

test("a vertical swipe on a row scrolls the list", async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    const row = getRadio(page, "Evening");
    const start = await getCenter(row);
    await dragPointer(page, "touch", start, { ...start, y: start.y - 150 });
    expect((await row.boundingBox()).y).toBeLessThan(start.y - 150);
});

test("holding a dragged row at the edge scrolls a long list", async ({ page, phone }) => {
    const profiles = createManyProfiles(30);
    await phone.reset({ stored: { profiles } });
    await openTab(page, "Profiles");
    // Waits for the rows that render in the background.
    await getRadio(page, profiles.at(-1).name).click({ trial: true });
    const start = await getCenter(page.getByTestId(`drag-handle-${profiles[0].name}`));
    const pointer = await createPointer(page, "touch");
    await pointer.down(start);
    await movePointer(pointer, start, { ...start, y: 755 });
    await expect(getRadio(page, profiles.at(-1).name)).toBeInViewport({
        timeout: 20_000
    });
    await pointer.up();
    await expect
        .poll(async () => (await listStoredNames(phone)).indexOf(profiles[0].name))
        .toBeGreaterThan(10);
});

test("the idle list requests no animation frames", async ({ page }) => {
    const countFrameRequests = () =>
        page.evaluate(async () => {
            const requestFrame = window.requestAnimationFrame;
            let requestCount = 0;
            window.requestAnimationFrame = (callback) => {
                requestCount += 1;
                return requestFrame(callback);
            };
            await new Promise((resolve) => setTimeout(resolve, 500));
            window.requestAnimationFrame = requestFrame;
            return requestCount;
        });
    await expect.poll(countFrameRequests).toBe(0);
});

test("Undo expires after 5 s", async ({ page }) => {
    await chooseMenuItem(page, "Options for Movie", "Delete");
    const shownAt = Date.now();
    await expect(getButton(page, "Undo")).toBeVisible();
    await expect(getButton(page, "Undo")).toHaveCount(0, { timeout: 10_000 });
    expect(Date.now() - shownAt).toBeGreaterThan(4000);
});

test("the menu moves a profile up", async ({ page }) => {
    await chooseMenuItem(page, "Options for Movie", "Move up");
    await expect
        .poll(() => listDisplayedProfileNames(page))
        .toEqual(["Custom", "Reading", "Movie", "Evening", "Dim"]);
});

test("the menu renames a profile", async ({ page }) => {
    await chooseMenuItem(page, "Options for Movie", "Rename");
    await submitText(page, "Profile name", "<b>Film</b>");
    await expect(getRadio(page, "<b>Film</b>")).toContainText("4500 K");
});

test("the menu replaces a profile's values with Custom's", async ({ page }) => {
    await chooseMenuItem(page, "Options for Movie", "Replace with Custom");
    await expect(getRadio(page, "Movie")).toContainText("3000 K");
});

test("deleting every profile shows the empty state under Custom", async ({ page }) => {
    for (const name of ["Reading", "Evening", "Movie", "Dim"]) {
        await chooseMenuItem(page, `Options for ${name}`, "Delete");
    }
    await expect(
        page.getByText("No saved profiles. Adjust the sliders on Home and save.")
    ).toBeVisible();
    expect(await listDisplayedProfileNames(page)).toEqual(["Custom"]);
});

test("the Custom row shows a change made on Home", async ({ page }) => {
    await openTab(page, "Home");
    await getButton(page, "Increase colour").click();
    await openTab(page, "Profiles");
    await expect(getRadio(page, "Custom")).toContainText("3100 K");
});
