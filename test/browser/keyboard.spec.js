import { expect } from "@playwright/test";

import { getButton, getRadio, getSlider, getToggle, test } from "../support/browserTest";

const MAX_TAB_PRESSES = 60;

async function tabToAndPress(page, locator, key) {
    for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
        if (await locator.evaluate((element) => element === document.activeElement))
            break;
        await page.keyboard.press("Tab");
    }
    await expect(locator).toBeFocused();
    await page.keyboard.press(key);
}

async function typeIntoFocusedField(page, label, text) {
    await expect(page.getByRole("textbox", { name: label })).toBeFocused();
    await page.keyboard.press("ControlOrMeta+A");
    await page.keyboard.insertText(text);
    await page.keyboard.press("Enter");
}

test.beforeEach(({ phone }) => phone.reset());

test("the keyboard turns the filter on", async ({ page }) => {
    await tabToAndPress(page, getToggle(page), "Space");
    await expect(getToggle(page)).toBeChecked();
});

test("the keyboard moves a slider", async ({ page }) => {
    const slider = getSlider(page, "Colour");
    const expectedValueByKey = { ArrowRight: "3100", PageDown: "2100", End: "10000" };
    for (const [key, expectedValue] of Object.entries(expectedValueByKey)) {
        await tabToAndPress(page, slider, key);
        await expect(slider).toHaveAttribute("aria-valuenow", expectedValue);
    }
});

test("the keyboard saves a profile", async ({ page }) => {
    await tabToAndPress(page, getButton(page, "Save as profile"), "Enter");
    await typeIntoFocusedField(page, "Profile name", "Night");
    await expect(getRadio(page, "Night")).toBeChecked();
    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the keyboard renames a profile through its menu", async ({ page }) => {
    await tabToAndPress(page, page.getByRole("tab", { name: "Profiles" }), "Enter");
    await tabToAndPress(page, getButton(page, "Options for Dim"), "Enter");
    await tabToAndPress(page, page.getByRole("menuitem", { name: "Rename" }), "Enter");
    await typeIntoFocusedField(page, "Profile name", "Dark");
    await expect(getRadio(page, "Dark")).toBeVisible();
});

test("the keyboard sets a schedule", async ({ page }) => {
    await tabToAndPress(page, page.getByRole("tab", { name: "Schedule" }), "Enter");
    await tabToAndPress(page, getRadio(page, "Custom times"), "Space");
    await tabToAndPress(page, getButton(page, "Turns on"), "Enter");
    await typeIntoFocusedField(page, "Hour", "21");
    await typeIntoFocusedField(page, "Minute", "30");
    await expect(getButton(page, "Turns on 21:30")).toBeVisible();
});

test("Tab never reaches a hidden screen", async ({ page }) => {
    await tabToAndPress(page, page.getByRole("tab", { name: "Settings" }), "Enter");
    await expect(getRadio(page, "Light")).toBeVisible();
    for (let pressCount = 0; pressCount < 20; pressCount += 1) {
        await page.keyboard.press("Tab");
        await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
    }
});

test("Escape closes a dialog", async ({ page }) => {
    await tabToAndPress(page, getButton(page, "Save as profile"), "Enter");
    await expect(page.getByRole("dialog")).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
});
