import { createLabel, createTemplate } from '../../support/records';
import { getBody, getSecret } from '../../support/secrets';
import { addVirtualAuthenticator } from '../../support/virtual-authenticator';
import { getValues, revealLink } from '../recipient/secret-page';
import { expect, test } from './fixtures';
import {
  answerDialog,
  createLink,
  expandSection,
  expectHeading,
  getButton,
  getCheckbox,
  getField,
  getLink,
  getRadio,
  openApp,
  startTextSecret,
} from './web-app';

test('a new template applies its settings in one click', async ({ page, owner }) => {
  const label = await createLabel(owner, { name: 'Work' });
  await openApp(page, owner, '/settings/templates');
  await getLink(page, 'New template').click();
  await getField(page, 'Name').fill('Contractor');
  await getField(page, 'Maximum opens').fill('5');
  await getCheckbox(page, 'PIN').check();
  await getCheckbox(page, 'Work').check();
  await getButton(page, 'Save template').click();
  await expect(page.getByRole('listitem')).toContainText('5 opens · 1 day · PIN');

  await getLink(page, 'New secret').click();
  await getField(page, 'Text or password').fill('hunter2');
  await getRadio(page, 'Contractor').check();
  await getField(page, 'PIN digits').fill('4821');
  const { id } = await createLink(page);

  const expectedSettings = { maxOpens: 5, hasPin: true, labelIds: [label.id] };
  expect(await getSecret({ id, owner })).toMatchObject(expectedSettings);
});

test('a template is edited at its own URL', async ({ page, owner }) => {
  const { id } = await createTemplate(owner);
  await openApp(page, owner, `/settings/templates/${id}`);

  await getRadio(page, '30 days').check();
  await getButton(page, 'Save template').click();

  await expect(page.getByRole('listitem')).toHaveText([/30 days/]);
});

test('a template is deleted after confirmation', async ({ page, owner }) => {
  await createTemplate(owner, { name: 'Contractor' });
  await openApp(page, owner, '/settings/templates');

  await getButton(page, 'Delete Contractor').click();
  await answerDialog(page, 'Delete template');

  await expectHeading(page, 'No templates yet');
});

test('a label name accepts 24 characters and refuses 25', async ({ page, owner }) => {
  await openApp(page, owner, '/settings/labels/new');
  await getField(page, 'Name').fill('a'.repeat(25));
  await getButton(page, 'Save label').click();
  await expect(page.getByRole('alert')).toHaveText('The name can be up to 24 characters');

  await getField(page, 'Name').fill('a'.repeat(24));
  await getButton(page, 'Save label').click();

  await expect(page.getByRole('listitem')).toHaveText(['a'.repeat(24)]);
});

test('a label is deleted after confirmation', async ({ page, owner }) => {
  await createLabel(owner, { name: 'Work' });
  await openApp(page, owner, '/settings/labels');

  await getButton(page, 'Delete Work').click();
  await answerDialog(page, 'Delete label');

  await expectHeading(page, 'No labels yet');
});

test('a chosen label that another device deletes does not block Retry', async ({ page, owner }) => {
  const label = await createLabel(owner, { name: 'Work' });
  await page.routeWebSocket('/notifications', () => undefined);
  await startTextSecret(page, owner);
  await expandSection(page, 'Title and labels');
  await getCheckbox(page, 'Work').check();
  await owner.request('DELETE', `/labels/${label.id}`);

  await getButton(page, 'Create link').click();
  await expect(getCheckbox(page, 'Work')).toBeHidden();
  const { id } = await createLink(page, 'Retry');

  expect(await getSecret({ id, owner })).toMatchObject({ labelIds: [] });
});

test('a security key that is added here opens a secret that requires it', async ({
  page,
  owner,
}) => {
  await addVirtualAuthenticator(page);
  await openApp(page, owner, '/settings/security-keys/new');
  await getField(page, 'Name').fill('Desk key');
  await getButton(page, 'Add key').click();
  await expect(page.getByRole('listitem')).toContainText('Desk key');
  await getLink(page, 'New secret').click();
  await getField(page, 'Text or password').fill('hunter2');
  await expandSection(page, 'Protection');
  await getCheckbox(page, 'Security key').check();
  await getCheckbox(page, 'Desk key').check();
  const { link } = await createLink(page);
  await getButton(page, 'Show QR').click();

  await revealLink(page, link);
  await getButton(page, 'Use security key').click();

  await expect(getValues(page)).toHaveText('hunter2');
});

test('the registration page adds the phone’s key without a session', async ({ page, owner }) => {
  await addVirtualAuthenticator(page);
  const response = await owner.request('POST', '/security-keys/registrations', { name: 'Spare' });
  await page.goto(`/app/register-key#${getBody(response, 201).registrationToken}`);

  await getButton(page, 'Add key').click();

  await expectHeading(page, 'Security key added');
  const { items } = getBody(await owner.request('GET', '/security-keys'), 200);
  expect(items).toMatchObject([{ name: 'Spare' }]);
});

test('a page whose code fails to load offers Reload', async ({ page, owner }) => {
  await openApp(page, owner, '/settings');
  await page.route('**/lazy-pages-*.js', (route) => route.abort());
  await getLink(page, 'Templates').click();
  await expectHeading(page, 'This page couldn’t be shown');

  await page.unrouteAll();
  await getButton(page, 'Reload').click();

  await expectHeading(page, 'No templates yet');
});
