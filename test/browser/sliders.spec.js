import { expect } from "@playwright/test";

import { getButton, getRadio, getSlider, test } from "../support/browserTest";
import {
    createPointer,
    dragPointer,
    getCenter,
    getTrackPoint,
    movePointer
} from "../support/gestures";
import { createValues } from "../support/testData";

const getValue = async (slider) => Number(await slider.getAttribute("aria-valuenow"));

test.use({ hasTouch: true });

test.beforeEach(({ phone }) =>
    phone.reset({ stored: { filter: { activeProfileId: "default-0" } } })
);

test("touching the thumb without moving it changes nothing", async ({ page, phone }) => {
    const { stored } = await phone.look();
    const { x, y } = await getTrackPoint(getSlider(page, "Intensity"), 0.64);
    await page.touchscreen.tap(x, y);
    await phone.advance(0);
    expect((await phone.look()).stored).toEqual(stored);
});

test("a tap on the track moves the thumb there", async ({ page }) => {
    const { x, y } = await getTrackPoint(getSlider(page, "Colour"), 0.5);
    await page.touchscreen.tap(x, y);
    await expect(getSlider(page, "Colour")).toHaveAttribute("aria-valuetext", "5500 K");
});

test("scrolling across a slider scrolls the page and changes nothing", async ({
    page,
    phone
}) => {
    await page.setViewportSize({ width: 390, height: 640 });
    const { stored } = await phone.look();
    const slider = getSlider(page, "Intensity");
    const start = await getTrackPoint(slider, 0.2);
    await dragPointer(page, "touch", start, { x: start.x + 20, y: start.y - 150 });
    expect((await slider.boundingBox()).y).toBeLessThan(start.y - 100);
    expect((await phone.look()).stored).toEqual(stored);
});

test("a drag wins over a selection change from the notification", async ({
    page,
    phone
}) => {
    const slider = getSlider(page, "Intensity");
    const start = await getTrackPoint(slider, 0.6);
    const middle = await getTrackPoint(slider, 0.7);
    const end = await getTrackPoint(slider, 0.8);
    const pointer = await createPointer(page, "touch");
    await pointer.down(start);
    await movePointer(pointer, start, middle);
    await phone.tapNotification("next");
    await phone.tapNotification("next");
    await movePointer(pointer, middle, end);
    await pointer.up();
    await expect(getRadio(page, "Custom")).toBeChecked();
    expect((await phone.look()).stored.custom).toMatchObject(createValues(1800, 80, 20));
});

test("a held + button repeats until it is released", async ({ page }) => {
    const slider = getSlider(page, "Dim");
    const pointer = await createPointer(page, "mouse");
    await pointer.down(await getCenter(getButton(page, "Increase dim")));
    await expect.poll(() => getValue(slider)).toBeGreaterThan(23);
    await pointer.up();
    await page.waitForTimeout(200);
    const releasedValue = await getValue(slider);
    await page.waitForTimeout(300);
    expect(await getValue(slider)).toBe(releasedValue);
});

test("Previous Custom brings back the replaced values", async ({ page }) => {
    await getButton(page, "Decrease colour").click();
    await expect(getSlider(page, "Colour")).toHaveAttribute("aria-valuenow", "1700");
    await getButton(page, "Previous Custom").click();
    await expect(getSlider(page, "Colour")).toHaveAttribute("aria-valuenow", "3000");
});
