// The real screens against the real API and PostgreSQL.
import { randomUUID } from 'node:crypto';
import { encodeUtf8 } from '@ebbkey/crypto';
import { SECONDS_PER_DAY } from '@ebbkey/shared';
import { dumpDatabase } from '@ebbkey/test/support/database';
import { createSecret, getBody } from '@ebbkey/test/support/secrets';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiContext } from './support/api-context';
import { enterText, pressButton, pressRadio, renderSignedInApp } from './support/app';
import { openLink } from './support/open-link';
import {
  chooseFile,
  createLink,
  fillTextForm,
  findSecretRow,
  openSecretForm,
  setPin,
} from './support/secret-steps';
import { recordSentText } from './support/sent-text';

const BYTES_PER_MB = 1_048_576;

const context = setUpApiContext();

async function listSecrets() {
  return getBody(await context.user.request('GET', '/secrets'), 200).items;
}

describe('a new account', () => {
  beforeEach(() => renderSignedInApp(context.device));

  it('acceptance check 1: a new text secret has a link, and is listed as 0/1 active', async () => {
    await pressButton('Create your first secret');
    await pressButton('Continue');
    await enterText('Secret text', 'hunter2');

    const link = await createLink(context.device);

    expect(link).toMatch(new RegExp(`^${context.api.origin}/s/[\\w-]{22}#[\\w-]{43}$`));
    expect(await findSecretRow(/^Text · /)).toHaveTextContent(/Active.*0\/1/);
  });

  it('acceptance check 2: the link opens once, and the app shows the secret as exhausted', async () => {
    await fillTextForm('hunter2');
    const link = await createLink(context.device);

    expect(await openLink(context.api, link)).toEqual({ type: 'text', text: 'hunter2' });
    await expect(openLink(context.api, link)).rejects.toThrow('Expired or already opened');

    const row = await findSecretRow(/^Text · /);
    await waitFor(() => expect(row).toHaveTextContent(/Exhausted.*1\/1/));
  });

  it('acceptance check 3: a 22 MB file shows the limit, and is neither read nor uploaded', async () => {
    await openSecretForm('File');
    const file = await chooseFile(context.device, new Uint8Array(22 * BYTES_PER_MB));
    expect(screen.getByRole('alert')).toHaveTextContent('Files up to 21 MB');

    await pressButton('Create link');

    expect(await listSecrets()).toEqual([]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('acceptance check 5: after 6 minutes, a 5-minute secret is denied and expired', async () => {
    await fillTextForm();
    await pressRadio('5 min');
    const link = await createLink(context.device);

    await context.api.advanceClock(6 * 60_000);

    await expect(openLink(context.api, link)).rejects.toThrow('Expired or already opened');
    await pressButton(/^Text · /);
    expect(await screen.findByRole('status', { name: 'Expired' })).toBeOnTheScreen();
  });

  it('acceptance check 7: a locked link is denied, and opens once it is unlocked', async () => {
    await fillTextForm('hunter2');
    const link = await createLink(context.device);
    await pressButton(/^Text · /);

    await pressButton('Lock');
    await screen.findByText('Locked by you');
    await expect(openLink(context.api, link)).rejects.toThrow('Access denied');

    await pressButton('Unlock');
    await screen.findByText('Unlocked');
    expect(await openLink(context.api, link)).toEqual({ type: 'text', text: 'hunter2' });
  });

  it('acceptance check 8: no request, log or stored record holds the text or the key', async () => {
    const text = `plaintext-${randomUUID()}`;
    await fillTextForm(text);

    const { result: link, sentText } = await recordSentText(() => createLink(context.device));

    const [, id, encodedKey] = /\/s\/(.+)#(.+)/.exec(link) ?? [];
    const databaseText = await dumpDatabase(context.api.databaseUrl);
    expect(sentText).toContain('ciphertextBody');
    expect(databaseText).toContain(id);
    const serverText = sentText + context.api.getLogText() + databaseText;
    expect(serverText).not.toContain(text);
    for (const bytes of [Buffer.from(text), Buffer.from(String(encodedKey), 'base64url')]) {
      expect(serverText).not.toContain(bytes.toString('base64url'));
      expect(serverText).not.toContain(bytes.toString('hex'));
    }
  });

  it('delivers text with identical code points', async () => {
    const text = '  a=b\n\tp🔑👩‍💻e\u0301 \n';
    await fillTextForm(text);
    expect(await openLink(context.api, await createLink(context.device))).toEqual({
      type: 'text',
      text,
    });
  });

  it('delivers credentials', async () => {
    const credentials = {
      username: 'deploy',
      password: ' p4ss ',
      url: 'https://db.example.test',
      note: 'a\nb',
    };
    await openSecretForm('Credentials');
    await enterText('Username', credentials.username);
    await enterText('Password', credentials.password);
    await enterText('URL', credentials.url);
    await enterText('Note', credentials.note);

    const content = await openLink(context.api, await createLink(context.device));

    expect(content).toEqual({ type: 'credentials', credentials });
  });

  it('delivers the key–value pairs that remain after one is removed', async () => {
    await openSecretForm('Key–value data');
    await enterText('Key 1', 'REMOVED');
    await pressButton('Add pair');
    await enterText('Key 2', 'TOKEN');
    await enterText('Value 2', 'abc');
    await pressButton('Remove pair 1');

    const content = await openLink(context.api, await createLink(context.device));

    expect(content).toEqual({ type: 'structured', entries: [{ key: 'TOKEN', value: 'abc' }] });
  });

  it('delivers an imported QR code', async () => {
    const bytes = encodeUtf8('WIFI:S:Guest;;');
    jest
      .mocked(context.device.services.qrCodes.importImage)
      .mockResolvedValue({ status: 'decoded', bytes });
    await openSecretForm('QR code');
    await pressButton('Import image');
    await screen.findByText('QR code added');

    expect(await openLink(context.api, await createLink(context.device))).toEqual({
      type: 'qr',
      bytes,
    });
  });

  it('delivers a file with its name', async () => {
    const bytes = Uint8Array.of(0, 1, 254, 255);
    await openSecretForm('File');
    const { fileName, mimeType } = await chooseFile(context.device, bytes);

    const content = await openLink(context.api, await createLink(context.device));

    expect(content).toEqual({ type: 'file', bytes, fileName, mimeType });
  });

  it('protects a secret with a PIN that was typed with a space', async () => {
    await fillTextForm('hunter2');
    await setPin('00 42');
    const link = await createLink(context.device);

    await expect(openLink(context.api, link, '4200')).rejects.toThrow('Access denied');
    expect(await openLink(context.api, link, '0042')).toEqual({ type: 'text', text: 'hunter2' });
  });
});

describe('an organisation with a maximum expiry of 24 hours', () => {
  beforeEach(async () => {
    const policy = { maxExpiryHours: 24, requiredProtection: null, maxOpens: 100 };
    getBody(await context.user.request('POST', '/organisation', { name: 'Example' }), 201);
    getBody(await context.user.request('PUT', '/organisation/policy', policy), 200);
  });

  it('acceptance check 10: the form blocks 7 days', async () => {
    await renderSignedInApp(context.device);
    await fillTextForm();
    await pressRadio('7 days');
    expect(await screen.findByRole('alert')).toHaveTextContent(/maximum expiry of 24 hours/);

    await pressButton('Create link');

    expect(screen.getByRole('button', { name: 'Create link' })).not.toBeBusy();
    expect(await listSecrets()).toEqual([]);
  });

  it('acceptance check 10: the API answers 422 for 7 days', async () => {
    const creation = createSecret(context.user, { expiresInSeconds: 7 * SECONDS_PER_DAY });

    await expect(creation).rejects.toThrow(/422.*maximum expiry of 24 hours/);
  });
});
