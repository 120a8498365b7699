import { derivePinProof } from '@ebbkey/crypto';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { generateToken } from '../../src/tokens';
import { requestCode } from '../email-codes';
import { createFileContent, startDownload } from '../files';
import { createSecret, DEFAULT_CONTENT, encryptSecret, openSecret, webCrypto } from '../secrets';
import { dumpDatabase, useOnlyUser } from '../stored-data';
import { useTestApi } from '../test-api';
import { sendUpload } from '../uploads';

const api = useTestApi();
const owner = useOnlyUser(api);

/** Returns the encodings of `values` that occur in `text`. */
function findLeaks(text: string, values: (string | Uint8Array)[]): string[] {
  return values
    .flatMap((value) =>
      (['utf8', 'hex', 'base64', 'base64url'] as const).map((encoding) =>
        Buffer.from(value).toString(encoding),
      ),
    )
    .filter((encodedValue) => text.includes(encodedValue));
}

describe('the database', () => {
  it('acceptance check 8: holds ciphertext only, and no request or log holds the link key', async () => {
    const secret = await createSecret(owner, { maxOpens: 2 });
    await openSecret(secret);

    const dump = await dumpDatabase(api);
    const seenByServer = dump + api.getLogText() + JSON.stringify(secret.settings);

    expect(dump).toContain(secret.ciphertextBody.toString('hex'));
    expect(findLeaks(seenByServer, [secret.linkKey, DEFAULT_CONTENT.text])).toEqual([]);
  });

  it('holds no value that would pass an access check', async () => {
    const pin = '482193017755';
    const secret = await createSecret(owner, { pin, emailCheck: owner.email });
    const emailCode = await requestCode(api, secret, { pin });
    const pinProof = await derivePinProof(webCrypto, secret.linkKey, pin);
    const { downloadToken } = await startDownload(
      await createSecret(owner, { content: createFileContent() }),
    );
    const tokens = [secret.accessToken, pinProof, downloadToken, owner.sessionToken];

    const dump = await dumpDatabase(api);

    const tokenBytes = tokens.map((token) => Buffer.from(token, 'base64url'));
    expect(findLeaks(dump, [pin, ...tokens, ...tokenBytes])).toEqual([]);
    expect(dump).not.toMatch(new RegExp(`\\b${emailCode}\\b`));
  });

  it('holds no file name', async () => {
    await createSecret(owner, { content: createFileContent(10, 'redundancies.xlsx') });

    expect(findLeaks(await dumpDatabase(api), ['redundancies'])).toEqual([]);
  });
});

describe('the log', () => {
  it('describes a request by route pattern, status, duration and error code only', async () => {
    await openSecret(await createSecret(owner, { pin: '4821' }), { pin: '0000' });

    const lastLine = api.getLogText().trim().split('\n').at(-1);

    expect(JSON.parse(String(lastLine))).toEqual({
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      reqId: expect.any(String),
      msg: 'request completed',
      method: 'POST',
      route: '/access/:id/open',
      status: 403,
      durationMs: expect.any(Number),
      errorCode: 'access_denied',
    });
  });

  it.each(['/unknown/KEY', '/secrets?search=KEY', '/s/%zzKEY'])(
    'does not hold the URL %s',
    async (pattern) => {
      const key = generateToken();

      const response = await owner.request('GET', pattern.replace('KEY', key));

      expect(api.getLogText() + response.bytes).not.toContain(key);
    },
  );

  it('does not hold the URL of a refused WebSocket', async () => {
    const key = generateToken();

    await new Promise((resolve) =>
      new WebSocket(`${api.origin}/health?${key}`).on('close', resolve),
    );

    expect(api.getLogText()).not.toContain(key);
  });

  it('does not hold a body that fails to parse', async () => {
    const key = generateToken();

    await owner.request('POST', '/secrets', Buffer.from(key), {
      headers: { 'content-type': 'application/json' },
    });

    expect(api.getLogText()).not.toContain(key);
  });

  it('holds the SQLSTATE of a failed query, and not its parameters', async () => {
    await api.database.$client.query(`alter table secrets add check (title <> 'Refused title')`);

    const response = await sendUpload(
      owner,
      '/secrets',
      await encryptSecret({ title: 'Refused title' }),
    );

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(api.getLogText()).toContain('"code":"23514"');
    expect(api.getLogText() + response.bytes).not.toContain('Refused title');
  });
});
