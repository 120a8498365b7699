import type { Page } from '@playwright/test';
import { dumpDatabase } from '../../support/database';
import { createSecret } from '../../support/secrets';
import { recordRequests } from '../../support/traffic';
import { getValues, revealLink, submitDigits } from '../recipient/secret-page';
import { finishEnvelope, startEnvelope } from './envelope-actions';
import { expect, test } from './fixtures';
import {
  chooseFile,
  createLink,
  expectHeading,
  getButton,
  getField,
  getLink,
  getRadio,
  getRows,
  getSection,
  openApp,
  readBrowserState,
  setPin,
  signIn,
  startTextSecret,
} from './web-app';

const PLAINTEXT = 'correct-horse-battery-staple';
const FILE_NAME = 'resignation-letter.txt';
const PIN = '482193756021';

function listEncodings(bytes: Buffer): string[] {
  return (['latin1', 'hex', 'base64', 'base64url'] as const).map((name) => bytes.toString(name));
}

/** Records request bodies inside the page, because Chromium does not report a multipart file. */
async function recordUploadsAndFrames(page: Page): Promise<string[]> {
  const payloads: string[] = [];
  page.on('websocket', (socket) => {
    payloads.push(socket.url());
    socket.on('framesent', ({ payload }) => payloads.push(String(payload)));
  });
  await page.exposeFunction('recordPayload', (payload: string) => payloads.push(payload));
  await page.addInitScript(`XMLHttpRequest.prototype.send = new Proxy(XMLHttpRequest.prototype.send, {
    apply(send, request, [body]) {
      if (body instanceof FormData) new Response(body).text().then(recordPayload);
      return send.call(request, body);
    },
  })`);
  return payloads;
}

test('acceptance check 8: no request, log or record holds a key or plaintext, and no request leaves the origin', async ({
  page,
  context,
  api,
  owner,
}) => {
  const requests = recordRequests(context);
  const payloads = await recordUploadsAndFrames(page);
  await page.goto('/app/secrets/new');
  await signIn(page, owner);

  await getField(page, 'Text or password').fill(PLAINTEXT);
  await setPin(page, PIN);
  const textSecret = await createLink(page);
  await getButton(page, 'Show QR').click();
  await getLink(page, 'New secret').click();
  await getRadio(page, 'File').check();
  await chooseFile(page, FILE_NAME, Buffer.from(PLAINTEXT));
  const fileSecret = await createLink(page);
  await getButton(page, 'Show QR').click();
  await getLink(page, 'Done').click();
  await page.getByRole('searchbox').fill(textSecret.link);
  await expect(getRows(page)).toHaveText([/^Text/]);

  await startEnvelope(page, owner);
  const { sendResponse } = await finishEnvelope(page, owner);
  const [, privateKey = ''] =
    /privateKey[\\":]+([\w-]{43})/.exec(await readBrowserState(page)) ?? [];
  await sendResponse({ type: 'text', text: PLAINTEXT });
  await getButton(page, 'Approve').click();
  await expect(getSection(page, 'Response')).toContainText(PLAINTEXT);
  await revealLink(page, textSecret.link);
  await submitDigits(page, 'PIN', PIN);
  await expect(getValues(page)).toHaveText(PLAINTEXT);

  const databaseDump = await dumpDatabase(api.databaseUrl);
  const serverInput = [
    JSON.stringify(requests),
    ...payloads,
    api.getLogText(),
    databaseDump,
  ].join();
  const sensitiveValues = [
    ...[PLAINTEXT, FILE_NAME, PIN].map((text) => Buffer.from(text)),
    ...[textSecret.key, fileSecret.key, privateKey].map((key) => Buffer.from(key, 'base64url')),
  ].flatMap(listEncodings);
  expect(payloads.join()).toContain('name="ciphertextBody"');
  expect(databaseDump).toContain(fileSecret.id);
  expect(
    sensitiveValues.filter((value) => serverInput.toLowerCase().includes(value.toLowerCase())),
  ).toEqual([]);

  const urls = [
    ...requests.map(({ url }) => url),
    ...payloads.filter((text) => /^wss?:/.test(text)),
  ];
  expect(new Set(urls.map((url) => new URL(url).host))).toEqual(
    new Set([new URL(api.origin).host]),
  );
});

test('the link key is in no storage, history entry or URL', async ({ page, owner }) => {
  await startTextSecret(page, owner, PLAINTEXT);
  const { link, id, key } = await createLink(page);
  const stateAtLink = await readBrowserState(page);
  await getButton(page, 'Show QR').click();
  await getLink(page, 'Secrets').click();

  const lookup = page.waitForResponse(`/secrets/${id}`);
  await page.getByRole('searchbox').fill(link);
  await lookup;

  const browserState = stateAtLink + (await readBrowserState(page));
  expect(browserState).toContain(id);
  expect(browserState).not.toContain(key);
  expect(browserState).not.toContain(PLAINTEXT);
});

test('Back does not show the link again', async ({ page, owner }) => {
  await startTextSecret(page, owner);
  await createLink(page);
  await getButton(page, 'Show QR').click();
  await getLink(page, 'Settings').click();
  await expectHeading(page, 'Settings');

  await page.goBack();

  await expect(getField(page, 'Text or password')).toBeEmpty();
});

test('the link leaves the document before the back/forward cache stores it', async ({
  page,
  owner,
}) => {
  await startTextSecret(page, owner);
  const { key } = await createLink(page);

  const html = await page.evaluate(() => {
    dispatchEvent(new PageTransitionEvent('pagehide', { persisted: true }));
    return document.body.innerHTML;
  });

  expect(html).not.toContain(key);
});

test('markup in a title stays text', async ({ page, owner }) => {
  const title = '<img src=x onerror=alert(1)>';
  const { id } = await createSecret(owner, { title });

  await openApp(page, owner, `/secrets/${id}`);

  await expectHeading(page, title);
});

test('the document title, which the history keeps, omits a secret’s title', async ({
  page,
  owner,
}) => {
  const { id } = await createSecret(owner, { title: 'Payroll' });

  await openApp(page, owner, `/secrets/${id}`);

  await expectHeading(page, 'Payroll');
  await expect(page).toHaveTitle('Secrets · Ebbkey');
});
