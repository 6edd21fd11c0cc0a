import { test as baseTest, expect } from "@playwright/test";

import { DEFAULT_RESET_OPTIONS } from "./testData";

/** Returns a proxy for window.phone whose `reset` also waits for Home. */
export async function connectPhone(page) {
    await page.goto("/");
    const callPhone = (name, args) =>
        page.evaluate((call) => window.phone[call.name](...call.args), { name, args });
    async function reset(options) {
        await callPhone("reset", [{ ...DEFAULT_RESET_OPTIONS, ...options }]);
        await expect(getToggle(page)).toBeVisible();
    }
    const names = await page.evaluate(() => Object.keys(window.phone));
    const methods = names.map((name) => [name, (...args) => callPhone(name, args)]);
    return { ...Object.fromEntries(methods), reset };
}

/** Adds the `phone` fixture, which fails a test on any page or console error. */
export const test = baseTest.extend({
    async phone({ page }, provide) {
        const errors = [];
        page.on("pageerror", (error) => errors.push(error.stack));
        page.on("console", (message) => {
            if (message.type() === "error") errors.push(message.text());
        });
        await provide(await connectPhone(page));
        expect(errors).toEqual([]);
    }
});

export const getToggle = (page) =>
    page.getByRole("switch", { name: "Filter", exact: true });
export const getButton = (page, name) => page.getByRole("button", { name });
export const getRadio = (page, name) => page.getByRole("radio", { name });
export const getSlider = (page, name) => page.getByRole("slider", { name, exact: true });

export async function openTab(page, name) {
    const tab = page.getByRole("tab", { name });
    await tab.click();
    await expect(tab).toHaveAttribute("aria-selected", "true");
}

export async function submitText(page, label, text) {
    const textbox = page.getByRole("textbox", { name: label });
    await textbox.fill(text);
    await textbox.press("Enter");
}

export async function enterTime(page, fieldLabel, hour, minute) {
    await getButton(page, fieldLabel).click();
    await submitText(page, "Hour", hour);
    await submitText(page, "Minute", minute);
}

export async function chooseMenuItem(page, menuLabel, itemName) {
    await getButton(page, menuLabel).click();
    await page.getByRole("menuitem", { name: itemName }).click();
}

/** Returns the names on the Profiles screen from top to bottom, as they are drawn. */
export const listDisplayedProfileNames = (page) =>
    page
        .getByRole("radio")
        .evaluateAll((rows) =>
            rows
                .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
                .map((row) => row.innerText.split("\n")[0])
        );
