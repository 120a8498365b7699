import type { Page } from '@playwright/test';
import { createOrganisation } from '../../support/records';
import { getSecret, type TestUser } from '../../support/secrets';
import { expect, test } from './fixtures';
import {
  createLink,
  expandSection,
  getButton,
  getCheckbox,
  getDetail,
  getField,
  getRadio,
  startTextSecret,
} from './web-app';

const MS_PER_MINUTE = 60_000;

async function submitSecret(page: Page, owner: TestUser) {
  return getSecret({ id: (await createLink(page)).id, owner });
}

test('the 5-minute preset lives 5 minutes on a clock that is 10 minutes slow', async ({
  page,
  owner,
}) => {
  await page.clock.setSystemTime(Date.now() - 10 * MS_PER_MINUTE);
  await startTextSecret(page, owner);
  await getRadio(page, '5 min').check();

  const { createdAt, expiresAt } = await submitSecret(page, owner);

  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(5 * MS_PER_MINUTE);
});

test.describe('the date picker in Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });
  test.beforeEach(async ({ page, owner }) => {
    await startTextSecret(page, owner);
    await getRadio(page, 'Date…').check();
  });

  test('stores 09:00 in summer as 07:00Z, and shows it as 09:00', async ({ page, owner }) => {
    // The first of a summer month that is between a month and a year away, whenever this runs.
    const now = new Date();
    const monthIndex = now.getUTCMonth();
    const year = now.getUTCFullYear() + (monthIndex < 5 ? 0 : 1);
    const date = `${year}-${monthIndex < 5 ? '07' : '05'}-01`;
    await page.getByLabel('Expiry date and time').fill(`${date}T09:00`);

    const { id, expiresAt } = await submitSecret(page, owner);
    await getButton(page, 'Show QR').click();
    await page.goto(`/app/secrets/${id}`);

    expect(expiresAt).toBe(`${date}T07:00:00.000Z`);
    await expect(getDetail(page, 'Expires')).toContainText('09:00');
  });

  test('refuses a date in the past', async ({ page }) => {
    await page.getByLabel('Expiry date and time').fill('2020-07-01T09:00');

    await expect(page.getByRole('alert')).toContainText('That date is in the past');
  });

  test('does not submit an incomplete date', async ({ page }) => {
    await page.getByLabel('Expiry date and time').press('Backspace');

    await getButton(page, 'Create link').click();

    await expect(page.getByLabel('Expiry date and time')).toBeFocused();
  });
});

test.describe('with text entered', () => {
  test.beforeEach(({ page, owner }) => startTextSecret(page, owner));

  test('an invalid allow-list entry is named, and its closed section reopens', async ({ page }) => {
    await expandSection(page, 'Allowed IP addresses');
    await getField(page, 'Allowed IP addresses').fill('10.0.0.0/8, 10.0.0.300');
    await page.locator('[open] summary').click();

    await getButton(page, 'Create link').click();

    await expect(page.getByRole('alert')).toHaveText('“10.0.0.300” is not an IP address or range');
    await expect(getField(page, 'Allowed IP addresses')).toBeFocused();
  });

  test('an email address is trimmed and lower-cased', async ({ page, owner }) => {
    await expandSection(page, 'Protection');
    await getCheckbox(page, 'Email check').check();
    await getField(page, 'Recipient’s email').fill(' Ana@Example.COM ');

    expect(await submitSecret(page, owner)).toMatchObject({ emailCheck: 'ana@example.com' });
  });

  test('opens accept 100 and refuse 101', async ({ page, owner }) => {
    await getCheckbox(page, 'One-time').uncheck();
    await getField(page, 'Maximum opens').fill('101');
    await expect(page.getByRole('alert')).toContainText('from 1 to 100');

    await getField(page, 'Maximum opens').fill('100');

    expect(await submitSecret(page, owner)).toMatchObject({ maxOpens: 100 });
  });
});

test('a protection that the policy requires starts on and cannot be dropped', async ({
  page,
  owner,
}) => {
  await createOrganisation(owner, { requiredProtection: 'pin' });
  await startTextSecret(page, owner);
  await expect(getField(page, 'PIN digits')).toBeVisible();

  await getCheckbox(page, 'PIN').uncheck();

  await expect(page.getByRole('alert')).toHaveText('Your organisation requires a PIN');
});
