import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs every axe rule on the page as it is now, and fails with each rule and element named. */
async function expectNoAxeViolations(page: Page): Promise<void> {
  // Legacy mode analyses in the page itself instead of opening a second one. No page has a frame.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Every rule still runs, but axe does not describe the elements that pass.
    .options({ resultTypes: ['violations'] })
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary ?? ''}`),
  );
  expect(summaries).toEqual([]);
}

/** For a page that follows the system colour scheme. It leaves the light scheme in effect. */
export async function expectNoAxeViolationsInBothSchemes(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
  }
}

/** Shrinks the page to 320 px with text at 200%, and fails if it then scrolls sideways. */
export async function expectNoOverflowWithLargeText(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 568 });
  const scrollWidth = await page.evaluate(() => {
    document.documentElement.style.fontSize = '200%';
    return document.documentElement.scrollWidth;
  });
  expect(scrollWidth).toBeLessThanOrEqual(320);
}
