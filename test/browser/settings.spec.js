import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";

import { getButton, getRadio, openTab, test } from "../support/browserTest";

const DARK_TAB_BAR = "rgb(38, 30, 24)";

test.beforeEach(async ({ page, phone }) => {
    await phone.reset();
    await openTab(page, "Settings");
});

test("the notification switch removes the notification while off", async ({
    page,
    phone
}) => {
    await page.getByRole("switch", { name: "Notification always shown" }).click();
    expect((await phone.look()).notification).toBeNull();
});

test("the System theme follows the phone", async ({ page }) => {
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(page.getByRole("navigation")).toHaveCSS(
        "background-color",
        DARK_TAB_BAR
    );
});

test("the Dark theme survives a restart", async ({ page, phone }) => {
    await getRadio(page, "Dark").click();
    await phone.kill();
    await phone.open();
    await expect(page.getByRole("navigation")).toHaveCSS(
        "background-color",
        DARK_TAB_BAR
    );
});

test("About shows the package's version", async ({ page }) => {
    const { version } = JSON.parse(readFileSync("package.json", "utf8"));
    await expect(page.getByText(`Version ${version}`)).toBeVisible();
});

test("the licence screen holds the whole LICENSE file", async ({ page }) => {
    await getButton(page, "Licence").click();
    await expect(page.getByRole("main")).toContainText(readFileSync("LICENSE", "utf8"), {
        useInnerText: true
    });
});
