import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../durations';
import { requestCode } from '../email-codes';
import { approveEnvelope, createEnvelope, submitResponse, type TestEnvelope } from '../envelopes';
import { createFileContent, releaseDownload, type Download } from '../files';
import { createSecret, deleteSecret, openSecret, setSecretState } from '../secrets';
import { countContentRows, NO_CONTENT_ROWS, useOnlyUser } from '../stored-data';
import { useTestApi } from '../test-api';

const api = useTestApi();
const owner = useOnlyUser(api);

function expireEverything(): Promise<void> {
  api.clock.advance(5 * MINUTE_MS);
  return api.runExpiryJob();
}

describe('a secret’s ciphertext, file, email codes and tokens', () => {
  const ONE_ROW_EACH = {
    ciphertexts: 1,
    files: 1,
    file_chunks: 1,
    email_codes: 1,
    recipient_tokens: 1,
  };

  async function createProtectedDownload(): Promise<Download> {
    const pin = '4821';
    const content = createFileContent();
    const secret = await createSecret(owner, {
      content,
      pin,
      emailCheck: owner.email,
      expiresInSeconds: 300,
    });
    const emailCode = await requestCode(api, secret, { pin });
    const { downloadToken } = (await openSecret(secret, { pin, emailCode })).body;
    return { ...secret, downloadToken };
  }

  it('are kept while it is locked', async () => {
    await setSecretState(await createProtectedDownload(), 'locked');

    await api.runExpiryJob();

    expect(await countContentRows(api)).toEqual(ONE_ROW_EACH);
  });

  it.each<[string, (download: Download) => Promise<unknown>]>([
    ['exhaustion', releaseDownload],
    ['expiry', expireEverything],
    [
      'expiry while locked',
      (download) => setSecretState(download, 'locked').then(expireEverything),
    ],
    ['deletion', deleteSecret],
    ['deletion of the account', () => owner.request('DELETE', '/account')],
  ])('are destroyed by %s', async (_description, destroySecret) => {
    await destroySecret(await createProtectedDownload());

    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });
});

describe('an envelope’s response', () => {
  function deleteEnvelope({ id }: TestEnvelope) {
    return owner.request('DELETE', `/envelopes/${id}`);
  }

  it.each<[string, (envelope: TestEnvelope) => Promise<unknown>]>([
    ['rejection', ({ id }) => owner.request('POST', `/envelopes/${id}/reject`)],
    ['expiry', expireEverything],
    ['deletion', deleteEnvelope],
    [
      'deletion after approval',
      (envelope) => approveEnvelope(envelope).then(() => deleteEnvelope(envelope)),
    ],
    ['deletion of the account', () => owner.request('DELETE', '/account')],
  ])('is destroyed by %s', async (_description, destroyResponse) => {
    const envelope = await createEnvelope(owner, { requestKind: 'file', expiresInSeconds: 300 });
    expect((await submitResponse(envelope, createFileContent())).status).toBe(204);

    await destroyResponse(envelope);

    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });
});
