// Every page and state of the web app, in scenarios that each start with a new account.
import type { Page } from '@playwright/test';
import type { ApiProcess } from '../../support/api-process';
import {
  createInvitationLink,
  createLabel,
  createMember,
  createOrganisation,
  createTemplate,
} from '../../support/records';
import {
  createEnvelope,
  createSecret,
  getBody,
  openSecret,
  signInTestUser,
  submitResponse,
  type TestUser,
} from '../../support/secrets';
import { addVirtualAuthenticator } from '../../support/virtual-authenticator';
import { CREDENTIALS_CONTENT } from '../recipient/secret-page';
import { finishEnvelope, startEnvelope } from './envelope-actions';
import { createQrPng } from './test-files';
import {
  answerDialog,
  chooseFile,
  expandSection,
  getButton,
  getCheckbox,
  getField,
  getLink,
  getRadio,
  getRows,
  openApp,
} from './web-app';

interface ScenarioContext {
  page: Page;
  api: ApiProcess;
  owner: TestUser;
  /** Called in each state, with a text that is visible once the state has been reached. */
  checkState: (expectedText: string) => Promise<void>;
}

export const SCENARIOS: Record<string, (context: ScenarioContext) => Promise<void>> = {
  'signed-out pages': async ({ page, owner, checkState }) => {
    await page.goto('/app/auth/callback');
    await checkState('Continue with Google');
    await getButton(page, 'Company instance').click();
    await getButton(page, 'Continue').click();
    await checkState('Enter an address');

    await addVirtualAuthenticator(page);
    const response = await owner.request('POST', '/security-keys/registrations', {
      name: 'Desk key',
    });
    await page.goto(`/app/register-key#${getBody(response, 201).registrationToken}`);
    await checkState('Add key');
    await getButton(page, 'Add key').click();
    await checkState('Security key added');
  },

  'empty pages': async ({ page, owner, checkState }) => {
    await openApp(page, owner, '/unknown');
    await checkState('nothing at this address');
    await getLink(page, 'Go to Secrets').click();
    await checkState('No secrets yet');
    await getLink(page, 'Envelopes').click();
    await checkState('No envelopes yet');
    await getLink(page, 'Organisation').click();
    await checkState('You become its first admin');
    await page.goto('/app/settings/templates');
    await checkState('No templates yet');
  },

  secrets: async ({ page, owner, checkState }) => {
    await createSampleSecrets(owner);
    await openApp(page, owner);
    await getRows(page).first().hover();
    await checkState('Staging database');
    await getRows(page).filter({ hasText: 'Signed lease' }).click();
    await page.route('/secrets/*', (route) => route.fulfill({ status: 503 }));
    await getButton(page, 'Lock').click();
    await checkState('Not locked');
    await page.unrouteAll();
    await getButton(page, 'Lock').click();
    await checkState('Locked by you');
    await page.context().setOffline(true);
    await checkState('Offline');
    await page.context().setOffline(false);
    await getButton(page, 'Delete').click();
    await checkState('Delete this secret?');
    await answerDialog(page, 'Delete secret');
    await checkState('Secret deleted');
    await page.goto('/app/deleted-secrets');
    await getRows(page, 'Deleted secrets').click();
    await checkState('Wrong PIN');
  },

  'content forms': async ({ page, owner, checkState }) => {
    await createTemplate(owner);
    await openApp(page, owner, '/secrets/new');
    await getButton(page, 'Generate password').click();
    await checkState('Text or password');
    await getRadio(page, 'Credentials').check();
    await checkState('Username');
    await getRadio(page, 'Key–value data').check();
    await getButton(page, 'Add row').click();
    await checkState('Keys and values');
    await getRadio(page, 'QR code').check();
    await chooseFile(page, 'wifi.png', createQrPng('WIFI:S:Guest;P:hunter2;;'));
    await checkState('QR code found');
    await getRadio(page, 'File').check();
    await checkState('Up to 21 MB');
    await chooseFile(page, 'lease.pdf', Buffer.alloc(50_000));
    await page.route('/secrets', () => undefined);
    await getButton(page, 'Create link').click();
    await checkState('Encrypting and uploading');
  },

  'protections and the new link': async ({ page, owner, checkState }) => {
    await createLabel(owner);
    await openApp(page, owner, '/secrets/new');
    await getRadio(page, 'Date…').check();
    await getCheckbox(page, 'One-time').uncheck();
    for (const title of ['Protection', 'Allowed IP', 'Title']) await expandSection(page, title);
    await getCheckbox(page, 'PIN').check();
    await getButton(page, 'Create link').click();
    await checkState('A PIN is 4 to 12 digits');
    await getField(page, 'Text or password').fill('hunter2');
    await getField(page, 'PIN digits').fill('4821');
    await page.route('/secrets', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await getButton(page, 'Create link').click();
    await checkState('No link yet');
    await getButton(page, 'Retry').click();
    await getButton(page, 'Show QR').click();
    await checkState('Your link is ready');
  },

  envelopes: async ({ page, owner, checkState }) => {
    const phoneEnvelope = await createEnvelope(owner);
    await submitResponse(phoneEnvelope);
    await startEnvelope(page, owner, 'Credentials');
    await getField(page, 'Note').fill('The login for the hosting account, please');
    await checkState('The private key stays in this browser');
    const { sendResponse } = await finishEnvelope(page, owner);
    await checkState('Credentials request');
    await sendResponse(CREDENTIALS_CONTENT);
    await checkState('A response is waiting');
    await getButton(page, 'Approve').click();
    await checkState('Rotate after first use');
    await page.goto(`/app/envelopes/${phoneEnvelope.id}`);
    await checkState('The key is on another device');
    await page.goto('/app/envelopes/new');
    await getButton(page, 'Create envelope').click();
    await checkState('Your envelope is ready');
  },

  settings: async ({ page, owner, checkState }) => {
    await createOrganisation(owner);
    await createLabel(owner, { isShared: true });
    await createTemplate(owner, { isShared: true });
    await createTemplate(owner, { name: 'Quick share', expiryHours: 1, maxOpens: 1 });
    await addVirtualAuthenticator(page);
    await openApp(page, owner, '/settings');
    await checkState('Sign out other devices');
    await getLink(page, 'Templates').click();
    await checkState('Quick share');
    await getLink(page, 'New template').click();
    await checkState('Save template');
    await page.goto('/app/settings/labels');
    await checkState('New label');
    await getLink(page, 'Edit Work').click();
    await checkState('Save label');
    await page.goto('/app/settings/security-keys/new');
    await getField(page, 'Name').fill('Desk key');
    await checkState('Have the key ready');
    await getButton(page, 'Add key').click();
    await checkState('Added');
  },

  organisation: async ({ page, api, owner, checkState }) => {
    await createOrganisation(owner, { maxExpiryHours: 24 });
    await createMember(api, owner);
    const invitee = await signInTestUser(api);
    const { hash } = new URL(await createInvitationLink(api, owner, invitee.email));
    await openApp(page, owner, '/organisation');
    await checkState('Revoke');
    await openApp(page, invitee, `/invitation${hash}`);
    await checkState('Join Acme?');
    await getButton(page, 'Accept invitation').click();
    await checkState('Your role: Member');
  },
};

async function createSampleSecrets(owner: TestUser): Promise<void> {
  const workLabel = await createLabel(owner);
  const legalLabel = await createLabel(owner, { name: 'Legal', color: '#C9A2FF' });
  await openSecret(await createSecret(owner));
  await createSecret(owner, {
    title: 'Guest Wi-Fi for the second-floor meeting rooms and the workshop',
    content: { type: 'qr', bytes: new Uint8Array(8) },
    maxOpens: 100,
  });
  const lease = await createSecret(owner, {
    title: 'Signed lease',
    pin: '4821',
    maxOpens: 3,
    labelIds: [workLabel.id, legalLabel.id],
  });
  await openSecret(lease, { pin: '4821' });
  await openSecret(lease, { pin: '0000' });
  await createSecret(owner, {
    title: 'Staging database',
    content: CREDENTIALS_CONTENT,
    expiresInSeconds: 3_240,
    labelIds: [workLabel.id],
  });
}
