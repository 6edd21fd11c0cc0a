import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { test } from "../support/browserTest";
import { SCREEN_STATES, showScreenState } from "../support/screenStates";

for (const name of Object.keys(SCREEN_STATES)) {
    test(`${name} has no axe violations in either theme`, async ({ page, phone }) => {
        // The filter lowers contrast by design, so the screens are checked without it.
        await page.addStyleTag({ content: ".overlay { display: none }" });
        for (const colorScheme of ["light", "dark"]) {
            await page.emulateMedia({ colorScheme });
            await showScreenState(page, phone, name);
            const { violations } = await new AxeBuilder({ page }).analyze();
            const summaries = violations.map(
                ({ id, nodes }) => `${id}: ${nodes[0].html}`
            );
            expect(summaries, colorScheme).toEqual([]);
        }
    });
}
