import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { decodeBase64Url, decryptContent, type FileContent } from '@ebbkey/crypto';
import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../test/durations';
import {
  createFileContent,
  downloadBody,
  openBodyStream,
  releaseDownload,
  startDownload,
} from '../../test/files';
import { countStatuses, runConcurrently } from '../../test/repetition';
import {
  createSecret,
  deleteSecret,
  getSecret,
  listResults,
  openSecret,
  setSecretState,
  webCrypto,
  type SecretOptions,
} from '../../test/secrets';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';

const api = useTestApi();
const owner = useOnlyUser(api);

async function createDownload(options: SecretOptions = {}) {
  const secret = await createSecret(owner, { content: createFileContent(), ...options });
  return { ...secret, ...(await startDownload(secret)) };
}

describe('the two-step release of a file', () => {
  it.each([0, MAX_CONTENT_BYTES.file])(
    'round-trips %i bytes with a 255-character name',
    async (sizeBytes) => {
      const content = createFileContent(sizeBytes, '文'.repeat(255));
      const download = await createDownload({ content });

      const body = new Uint8Array((await downloadBody(download)).bytes);
      const header = decodeBase64Url((await releaseDownload(download)).body.ciphertextHeader);

      const file = (await decryptContent(webCrypto, download.linkKey, {
        header,
        body,
      })) as FileContent;
      expect(file.fileName).toBe(content.fileName);
      expect(Buffer.compare(file.bytes, content.bytes)).toBe(0);
    },
  );

  it('withholds the header from open', async () => {
    const secret = await createSecret(owner, { content: createFileContent() });

    expect((await openSecret(secret)).body).toEqual({
      status: 'download_ready',
      downloadToken: expect.any(String),
      sizeBytes: secret.ciphertextBody.length,
    });
  });

  it('neither counts nor logs a download before its release', async () => {
    const download = await createDownload();

    await downloadBody(download);

    expect((await getSecret(download)).openCount).toBe(0);
    expect(await listResults(download)).toEqual([]);
  });

  it('releases once per download token', async () => {
    const download = await createDownload({ maxOpens: 5 });

    const responses = await runConcurrently(5, () => releaseDownload(download));

    expect(countStatuses(responses)).toEqual({ 200: 1, 410: 4 });
  });

  it('releases a one-time file to the first of two downloads', async () => {
    const download = await createDownload();
    const secondDownload = await startDownload(download);

    await releaseDownload(download);

    expect((await releaseDownload(secondDownload)).status).toBe(410);
  });
});

describe.each([
  ['body', downloadBody],
  ['release', releaseDownload],
])('%s', (_name, sendRequest) => {
  it.each([
    [HOUR_MS - 1, 200],
    [HOUR_MS, 410],
  ])('answers a token after %i ms with %i', async (elapsedMs, expectedStatus) => {
    const download = await createDownload();

    api.clock.advance(elapsedMs);

    expect((await sendRequest(download)).status).toBe(expectedStatus);
  });

  it('returns 410 for the token of another secret', async () => {
    const [download, { downloadToken }] = [await createDownload(), await createDownload()];

    expect((await sendRequest({ ...download, downloadToken })).status).toBe(410);
  });

  it('returns 410 for an empty token', async () => {
    expect((await sendRequest({ ...(await createDownload()), downloadToken: '' })).status).toBe(
      410,
    );
  });

  it('returns 410 once the secret has expired', async () => {
    const download = await createDownload({ expiresInSeconds: 300 });

    api.clock.advance(5 * MINUTE_MS);

    expect((await sendRequest(download)).status).toBe(410);
  });

  it('returns 403 and logs denied_state once the secret is locked', async () => {
    const download = await createDownload();

    await setSecretState(download, 'locked');

    expect((await sendRequest(download)).status).toBe(403);
    expect(await listResults(download)).toEqual(['denied_state']);
  });

  it('returns 403 and logs denied_ip outside the allow list', async () => {
    const download = await createDownload({ ipAllow: ['127.0.0.1'] });

    expect((await sendRequest(download, { remoteAddress: '192.0.2.1' })).status).toBe(403);
    expect(await listResults(download)).toEqual(['denied_ip']);
  });
});

describe('a download in progress', () => {
  // Larger than the sockets' buffers, so the server cannot finish before the client reads.
  const content = createFileContent(MAX_CONTENT_BYTES.file);

  it('resumes after a dropped connection without using the open', async () => {
    const download = await createDownload({ content });
    const stream = await openBodyStream(download);
    const [firstBytes] = await once(stream, 'data');
    stream.destroy();

    const rest = await downloadBody(download, {
      headers: { range: `bytes=${firstBytes.length}-` },
    });

    expect(Buffer.concat([firstBytes, rest.bytes]).equals(download.ciphertextBody)).toBe(true);
    expect((await getSecret(download)).openCount).toBe(0);
  });

  it('is aborted when the secret is deleted', async () => {
    const download = await createDownload({ content });
    const stream = await openBodyStream(download);

    await deleteSecret(download);

    await expect(buffer(stream)).rejects.toThrow('aborted');
  });

  it('holds no pool connection while its client is stalled', async () => {
    const download = await createDownload({ content });
    const { databasePoolSize } = api.dependencies.config;

    const streams = await runConcurrently(databasePoolSize + 1, () => openBodyStream(download));
    const secret = await setSecretState(download, 'locked');
    for (const stream of streams) stream.destroy();

    expect(secret.state).toBe('locked');
  });
});
