import { encodeUtf8 } from '@ebbkey/crypto';
import type { Page } from '@playwright/test';
import { createEnvelope, createSecret, submitResponse, type TestUser } from '../../support/secrets';
import { chooseFile, openNewEnvelope, submitForm } from './envelope-page';
import {
  corruptCiphertext,
  createFileContent,
  CREDENTIALS_CONTENT,
  denyClipboard,
  getButton,
  openOverPlainHttp,
  registerSecurityKey,
  revealLink,
  revealNewSecret,
  submitDigits,
} from './secret-page';
import type { StallingProxy } from './stalling-proxy';

interface PageState {
  name: string;
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
  enterState: (page: Page, owner: TestUser, proxy: StallingProxy) => Promise<unknown>;
}

const UNKNOWN_ID = 'A'.repeat(22);
const UNKNOWN_KEY = 'A'.repeat(43);
const ENTRIES = [
  { key: 'DATABASE_URL', value: `postgres://deploy:${'x7Kq'.repeat(12)}@db.example.com/main` },
  { key: 'region', value: 'eu-west-1' },
  { key: 'feature_flags', value: '' },
];

async function startStalledDownload(page: Page, owner: TestUser, proxy: StallingProxy) {
  const { link } = await createSecret(owner, { content: createFileContent(60_000) });
  await revealLink(page, proxy.rewriteLink(link));
  await page.getByRole('progressbar').waitFor();
}

export const PAGE_STATES: PageState[] = [
  {
    name: 'reveal before check answers',
    expectedText: 'Reveal secret',
    enterState: async (page) => {
      await page.route('**/check', () => undefined);
      await page.goto(`/s/${UNKNOWN_ID}#${UNKNOWN_KEY}`);
    },
  },
  {
    name: 'reveal',
    expectedText: /^Once$/,
    enterState: async (page, owner) => page.goto((await createSecret(owner)).link),
  },
  {
    name: 'PIN with an error',
    expectedText: 'A PIN is 4 to 12 digits',
    enterState: async (page, owner) => {
      await revealNewSecret(page, owner, { pin: '4821' });
      await submitDigits(page, 'PIN', '482');
    },
  },
  {
    name: 'email code',
    expectedText: 'Check your email',
    enterState: (page, owner) => revealNewSecret(page, owner, { emailCheck: owner.email }),
  },
  {
    name: 'security key with an error',
    expectedText: 'No matching security key',
    enterState: async (page, owner) => {
      const { keyId, authenticator } = await registerSecurityKey(page, owner);
      await authenticator.clearCredentials();
      await revealNewSecret(page, owner, { requireKeyIds: [keyId] });
      await getButton(page, 'Use security key').click();
    },
  },
  {
    name: 'text after Copy',
    expectedText: 'Copied',
    enterState: async (page, owner) => {
      await revealNewSecret(page, owner, { maxOpens: 3 });
      await getButton(page, 'Copy').click();
    },
  },
  {
    name: 'credentials',
    expectedText: 'This secret is gone',
    enterState: (page, owner) => revealNewSecret(page, owner, { content: CREDENTIALS_CONTENT }),
  },
  {
    name: 'structured data after a refused Copy',
    expectedText: 'blocked the clipboard',
    enterState: async (page, owner) => {
      await denyClipboard(page);
      await revealNewSecret(page, owner, { content: { type: 'structured', entries: ENTRIES } });
      await getButton(page, 'Copy region').click();
    },
  },
  {
    name: 'QR code after Copy',
    expectedText: 'Copied',
    enterState: async (page, owner) => {
      const bytes = encodeUtf8('WIFI:T:WPA;S:Guest;P:t7#Lq0O-vexing;;');
      await revealNewSecret(page, owner, { content: { type: 'qr', bytes } });
      await getButton(page, 'Copy Contents').click();
    },
  },
  {
    name: 'file',
    expectedText: 'lease.pdf',
    enterState: (page, owner) =>
      revealNewSecret(page, owner, { content: createFileContent(14_400) }),
  },
  { name: 'download', expectedText: 'Getting your file', enterState: startStalledDownload },
  {
    name: 'interrupted download',
    expectedText: 'Retry',
    enterState: async (page, owner, proxy) => {
      await startStalledDownload(page, owner, proxy);
      proxy.dropConnections();
    },
  },
  {
    name: 'close dialog',
    expectedText: 'Close without saving?',
    enterState: async (page, owner) => {
      await revealNewSecret(page, owner);
      await getButton(page, 'Done').click();
    },
  },
  {
    name: 'closed secret',
    expectedText: 'You can close the tab',
    enterState: async (page, owner) => {
      await revealNewSecret(page, owner, { maxOpens: 2 });
      await getButton(page, 'Done').click();
    },
  },
  {
    name: 'access denied',
    expectedText: 'Access denied',
    enterState: async (page, owner) =>
      page.goto((await createSecret(owner, { ipAllow: ['10.0.0.0/8'] })).link),
  },
  {
    name: 'gone',
    expectedText: 'Expired or already opened',
    enterState: (page) => page.goto(`/s/${UNKNOWN_ID}#${UNKNOWN_KEY}`),
  },
  {
    name: 'undecryptable',
    expectedText: 'can’t be decrypted',
    enterState: async (page, owner) => {
      await corruptCiphertext(page);
      await revealNewSecret(page, owner);
    },
  },
  {
    name: 'incomplete link',
    expectedText: 'This link is incomplete',
    enterState: (page) => page.goto(`/s/${UNKNOWN_ID}`),
  },
  {
    name: 'altered link',
    expectedText: 'This link was altered',
    enterState: (page) => page.goto(`/s/${UNKNOWN_ID}%23${UNKNOWN_KEY}`),
  },
  {
    name: 'insecure context',
    expectedText: 'HTTPS is required',
    enterState: (page, { api }) => openOverPlainHttp(page, api, `/s/${UNKNOWN_ID}#${UNKNOWN_KEY}`),
  },
  {
    name: 'envelope before check answers',
    expectedText: 'Opening the envelope',
    enterState: async (page) => {
      await page.route('**/check', () => undefined);
      await page.goto(`/e/${UNKNOWN_ID}#${UNKNOWN_KEY}`);
    },
  },
  {
    name: 'closed envelope',
    expectedText: 'This envelope is closed',
    enterState: (page) => page.goto(`/e/${UNKNOWN_ID}#${UNKNOWN_KEY}`),
  },
  {
    name: 'password envelope',
    expectedText: 'Send a password',
    enterState: async (page, owner) => {
      await openNewEnvelope(page, owner);
      await page.getByLabel('Password').fill('t7#Lq0O-vexing');
    },
  },
  {
    name: 'credentials envelope with an error',
    expectedText: 'Fill in at least one field',
    enterState: async (page, owner) => {
      await openNewEnvelope(page, owner, { requestKind: 'credentials', note: '' });
      await submitForm(page);
    },
  },
  {
    name: 'file envelope',
    expectedText: 'Choose or drop a file',
    enterState: (page, owner) => openNewEnvelope(page, owner, { requestKind: 'file' }),
  },
  {
    name: 'envelope upload',
    expectedText: /\d%/,
    enterState: async (page, owner) => {
      await openNewEnvelope(page, owner, { requestKind: 'file' });
      const session = await page.context().newCDPSession(page);
      await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: 100_000,
      });
      await chooseFile(page, createFileContent(5_000_000));
      await submitForm(page);
    },
  },
  {
    name: 'envelope confirmation',
    expectedText: 'Sent securely',
    enterState: async (page, owner) => {
      await openNewEnvelope(page, owner);
      await page.getByLabel('Password').fill('t7#Lq0O-vexing');
      await submitForm(page);
    },
  },
  {
    name: 'submitted envelope',
    expectedText: 'already submitted',
    enterState: async (page, owner) => {
      const envelope = await createEnvelope(owner);
      await submitResponse(envelope);
      await page.goto(envelope.link);
    },
  },
];
