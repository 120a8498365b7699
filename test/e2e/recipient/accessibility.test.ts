import {
  expectNoAxeViolationsInBothSchemes,
  expectNoOverflowWithLargeText,
} from '../../support/accessibility';
import { readClipboard } from '../../support/page-output';
import { createSecret } from '../../support/secrets';
import { expect, test } from './fixtures';
import { PAGE_STATES } from './page-states';
import { CREDENTIALS, CREDENTIALS_CONTENT } from './secret-page';

for (const { name, expectedText, enterState } of PAGE_STATES) {
  test(`state "${name}" passes axe and fits 320 px with 200% text`, async ({
    page,
    owner,
    stallingProxy,
  }) => {
    await enterState(page, owner, stallingProxy);
    await expect(page.getByText(expectedText)).toBeVisible();

    await expectNoAxeViolationsInBothSchemes(page);
    await expectNoOverflowWithLargeText(page);
  });
}

test('a secret can be opened and copied by keyboard, with the focus on each new step', async ({
  page,
  owner,
}) => {
  const { link } = await createSecret(owner, { content: CREDENTIALS_CONTENT, pin: '4821' });
  await page.goto(link);

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('PIN')).toBeFocused();
  await expect(page.getByLabel('PIN')).toHaveAccessibleDescription(/^Enter the PIN/);
  await page.keyboard.type('4821\n');
  await expect(page.getByRole('heading', { name: 'Credentials' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect.poll(() => readClipboard(page)).toBe(CREDENTIALS.username);
});
