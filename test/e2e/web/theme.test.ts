import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { expectHeading, getLink, getRadio, openApp } from './web-app';

const DARK_BACKGROUND = 'rgb(11, 18, 20)';
const LIGHT_BACKGROUND = 'rgb(244, 248, 247)';

async function expectBackground(page: Page, color: string): Promise<void> {
  await expect(page.locator('body')).toHaveCSS('background-color', color);
}

test('acceptance check 12: the dark theme applies to every page and survives a restart', async ({
  page,
  browser,
  owner,
}) => {
  await openApp(page, owner, '/settings');
  await expectBackground(page, LIGHT_BACKGROUND);
  await getRadio(page, 'Dark').check();
  await expectBackground(page, DARK_BACKGROUND);

  const storageState = await page.context().storageState();
  const restartedPage = await browser.newPage({ storageState });
  await restartedPage.goto('/app');

  for (const name of ['New secret', 'Secrets', 'Envelopes', 'Organisation', 'Settings']) {
    await getLink(restartedPage, name).click();
    await expectHeading(restartedPage, name);
    await expectBackground(restartedPage, DARK_BACKGROUND);
  }
  await expect(getRadio(restartedPage, 'Dark')).toBeChecked();
  await restartedPage.close();
});

test('the theme follows a dark system until Light is chosen', async ({ page, owner }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, owner, '/settings');
  await expectBackground(page, DARK_BACKGROUND);

  await getRadio(page, 'Light').check();

  await expectBackground(page, LIGHT_BACKGROUND);
});
