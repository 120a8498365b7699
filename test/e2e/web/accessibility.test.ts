import { expectNoAxeViolationsInBothSchemes } from '../../support/accessibility';
import { expect, test } from './fixtures';
import { SCENARIOS } from './page-states';

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no violation in either theme: ${name}`, async ({ page, api, owner }) => {
    async function checkState(expectedText: string) {
      await expect(page.getByText(expectedText).first()).toBeVisible();
      await expectNoAxeViolationsInBothSchemes(page);
    }

    await runScenario({ page, api, owner, checkState });
  });
}
