// The phone's screens against the real API. Acceptance check 9 submits in Chromium.
import { generateRandomBytes, type SecretContent } from '@ebbkey/crypto';
import { parseLink } from '@ebbkey/shared';
import { getChromiumLaunchOptions } from '@ebbkey/test/support/chromium';
import { createEnvelope, getBody, submitResponse } from '@ebbkey/test/support/secrets';
import { screen, waitFor } from '@testing-library/react-native';
import { chromium, type Browser } from 'playwright-core';
import { setUpApiContext } from './support/api-context';
import {
  enterText,
  findHeading,
  getCopiedText,
  pressButton,
  pressRadio,
  renderSignedInApp,
  restartApp,
} from './support/app';

const NOTE = 'The router password, please';
const PASSWORD = 't7#Lq0O-vexing';

const context = setUpApiContext();
let browser: Browser;

beforeAll(async () => {
  browser = await chromium.launch(getChromiumLaunchOptions());
});
afterAll(() => browser.close());

beforeEach(async () => {
  await renderSignedInApp(context.device);
  await pressButton(/Envelopes/);
});

async function createEnvelopeLink({ kindName = 'Password', maxOpens = '3' } = {}) {
  await pressButton('New envelope');
  await enterText('Note', NOTE);
  await pressRadio(kindName);
  await enterText('Maximum opens', maxOpens);
  await pressButton('Create envelope');
  await pressButton('Copy');
  await pressButton('Done');
  await findHeading('Envelopes');
  return getCopiedText(context.device);
}

/** Each page has its own context, like a private window. */
async function submitInBrowser(link: string) {
  const page = await browser.newPage();
  await page.goto(link);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: /send/i }).click();
  await page.getByRole('heading', { name: 'Sent securely' }).waitFor();
  await page.close();
}

async function submitContent(
  link: string,
  content: SecretContent = { type: 'text', text: PASSWORD },
) {
  const parsedLink = parseLink('envelope', link);
  if (parsedLink.status !== 'valid') throw new Error(`link is ${parsedLink.status}: ${link}`);
  await submitResponse(
    { id: parsedLink.id, publicKey: parsedLink.key, owner: context.user },
    content,
  );
}

async function approveResponse() {
  await pressButton(/^Submitted/);
  await pressButton('Approve');
  await findHeading('Response');
}

async function fetchEnvelope() {
  return getBody(await context.user.request('GET', '/envelopes'), 200).items[0];
}

describe('a password submitted in Chromium', () => {
  beforeEach(async () => {
    await submitInBrowser(await createEnvelopeLink());
    await waitFor(() => expect(context.device.push.notifications).not.toEqual([]));
  });

  it('acceptance check 9: one notification arrives, with the id and a generic title', async () => {
    const { id } = await fetchEnvelope();

    expect(context.device.push.notifications).toEqual([
      { id, title: expect.not.stringContaining(NOTE) },
    ]);
  });

  it('acceptance check 9: approval shows the password', async () => {
    await approveResponse();

    expect(screen.getByText(PASSWORD)).toBeOnTheScreen();
  });

  it('acceptance check 9: after rejection the response is gone', async () => {
    await pressButton(/^Submitted/);
    await pressButton('Reject');
    await pressButton('Reject response');

    await waitFor(() => expect(screen.queryByText('Approve')).not.toBeOnTheScreen());
    const { id, state } = await fetchEnvelope();
    expect(state).toBe('rejected');
    expect((await context.user.request('POST', `/envelopes/${id}/approve`)).status).toBe(409);
  });
});

describe('a pending response', () => {
  beforeEach(async () => submitContent(await createEnvelopeLink()));

  it('opens the envelope when its notification is tapped', async () => {
    context.device.push.tapNotification((await fetchEnvelope()).id);

    expect(await screen.findByText('A response is waiting')).toBeOnTheScreen();
  });

  it('hides another screen’s confirmation when its notification is tapped', async () => {
    await pressButton(/Settings/);
    await pressButton(/^Account/);
    await pressButton(/^Delete account/);
    await findHeading('Delete your account?');

    context.device.push.tapNotification((await fetchEnvelope()).id);

    await screen.findByText('A response is waiting');
    expect(
      screen.queryByText('Delete your account?', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('can be viewed again after a restart', async () => {
    await approveResponse();
    restartApp(context.device);

    await pressButton(/Envelopes/);
    await pressButton(/^Submitted/);
    await pressButton('View again');

    expect(await screen.findByText(PASSWORD)).toBeOnTheScreen();
  });
});

describe('an approved response', () => {
  it('copies a masked credentials password', async () => {
    const credentials = { username: '', password: PASSWORD, url: '', note: '' };
    const link = await createEnvelopeLink({ kindName: 'Credentials' });
    await submitContent(link, { type: 'credentials', credentials });
    await approveResponse();

    await pressButton('Copy Password');

    expect(screen.queryByText(PASSWORD)).not.toBeOnTheScreen();
    expect(getCopiedText(context.device)).toBe(PASSWORD);
  });

  it('saves a file with its name and bytes', async () => {
    const bytes = generateRandomBytes(crypto, 1_000);
    const link = await createEnvelopeLink({ kindName: 'File' });
    await submitContent(link, { type: 'file', bytes, fileName: 'lease.pdf', mimeType: '' });
    await approveResponse();

    await pressButton('Save');

    expect(context.device.services.files.saveFile).toHaveBeenCalledWith('lease.pdf', bytes);
  });

  describe('after its last open', () => {
    beforeEach(async () => {
      await submitContent(await createEnvelopeLink({ maxOpens: '1' }));
      await approveResponse();
    });

    it('asks before leaving without a copy', async () => {
      await pressButton('Done');

      expect(await findHeading('Leave without the response?')).toBeOnTheScreen();
    });

    it('has no private key left on the device', () => {
      expect([...context.device.platform.secureStore.entries.keys()]).toEqual([
        'ebbkey.v1.session',
      ]);
    });
  });
});

describe('the private key', () => {
  it('is required before Approve, and the device that holds it is named', async () => {
    await submitResponse(await createEnvelope(context.user, { deviceName: 'Firefox' }));

    await pressButton(/^Submitted/);

    expect(await screen.findByText(/created the envelope \(Firefox\)/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('outlives a sign-out', async () => {
    await submitContent(await createEnvelopeLink());
    await pressButton(/Settings/);
    await pressButton(/^Account/);
    await pressButton('Sign out');
    await pressButton('Continue with Google');
    await pressButton(/Envelopes/);

    await approveResponse();

    expect(screen.getByText(PASSWORD)).toBeOnTheScreen();
  });
});

describe('the Envelopes tab', () => {
  it('shows a banner when notifications are refused', async () => {
    context.device.push.acceptsPrompt = false;

    await createEnvelopeLink();

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('filters by state', async () => {
    await createEnvelopeLink();

    await pressRadio('Pending');

    expect(await findHeading('No matching envelopes')).toBeOnTheScreen();
  });

  it('shares the link of an open envelope again', async () => {
    const link = await createEnvelopeLink();

    await pressButton(new RegExp(NOTE));
    await pressButton('Share link');

    expect(context.device.services.shareSheet.shareText).toHaveBeenCalledWith(link);
  });

  it('deletes an envelope after confirmation', async () => {
    await createEnvelopeLink();

    await pressButton(new RegExp(NOTE));
    await pressButton('Delete');
    await pressButton('Delete envelope');

    expect(await findHeading('No envelopes yet')).toBeOnTheScreen();
  });

  it('refuses a note of 501 characters', async () => {
    await pressButton('New envelope');

    await enterText('Note', 'a'.repeat(501));

    expect(await screen.findByText('The note can be up to 500 characters')).toBeOnTheScreen();
  });
});
