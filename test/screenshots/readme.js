import { test } from "../support/browserTest";
import { showScreenState } from "../support/screenStates";

const COLOR_SCHEME_BY_STATE = {
    "home-off": "light",
    profiles: "dark",
    "schedule-sun": "dark",
    settings: "light"
};

test.use({ deviceScaleFactor: 1.5 });

for (const [name, colorScheme] of Object.entries(COLOR_SCHEME_BY_STATE)) {
    test(name, async ({ page, phone }) => {
        await page.emulateMedia({ colorScheme });
        await showScreenState(page, phone, name);
        await page.screenshot({
            path: `screenshots/${name}.png`,
            style: ".drawer-only { visibility: hidden }"
        });
    });
}

test("simulator", async ({ page, phone }) => {
    await page.setViewportSize({ width: 1240, height: 900 });
    await page.emulateMedia({ colorScheme: "dark" });
    await showScreenState(page, phone, "home-on");
    await page.screenshot({ path: "screenshots/simulator.png" });
});
