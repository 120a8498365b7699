import { beforeAll, expect, it } from 'vitest';
import { createFileContent, downloadBody, startDownload, type Download } from '../../test/files';
import { createSecret } from '../../test/secrets';
import { useTestApi } from '../../test/test-api';

/** The padded ciphertext of a 600,000-byte file: two full chunks and a partial one. */
const SIZE_BYTES = 600_336;

const api = useTestApi();
let download: Download;
let ciphertextBody: Buffer;

beforeAll(async () => {
  const secret = await createSecret(await api.signIn(), { content: createFileContent(600_000) });
  download = await startDownload(secret);
  ciphertextBody = secret.ciphertextBody;
});

it('sends the body as uncached, opaque bytes of a known length', async () => {
  expect((await downloadBody(download)).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-length': String(SIZE_BYTES),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['bytes=0-0', 0, 0],
  ['bytes=262143-262144', 262_143, 262_144],
  ['bytes=262144-524287', 262_144, 524_287],
  ['bytes=300000-', 300_000, SIZE_BYTES - 1],
  ['bytes=-10', SIZE_BYTES - 10, SIZE_BYTES - 1],
  ['bytes=1-99999999', 1, SIZE_BYTES - 1],
])('answers Range %s with bytes %i to %i', async (range, start, end) => {
  const response = await downloadBody(download, { headers: { range } });

  expect(response.status).toBe(206);
  expect(response.headers['content-range']).toBe(`bytes ${start}-${end}/${SIZE_BYTES}`);
  expect(response.bytes.equals(ciphertextBody.subarray(start, end + 1))).toBe(true);
});

it('returns 416 for a range that starts at the end of the body', async () => {
  const response = await downloadBody(download, { headers: { range: `bytes=${SIZE_BYTES}-` } });

  expect(response.status).toBe(416);
  expect(response.headers['content-range']).toBe(`bytes */${SIZE_BYTES}`);
});

it.each(['nonsense', 'items=0-1', 'bytes=0-1,5-6'])('ignores Range %s', async (range) => {
  const response = await downloadBody(download, { headers: { range } });

  expect([response.status, response.bytes.length]).toEqual([200, SIZE_BYTES]);
});

it('returns 410 if the file is destroyed before its first chunk is read', async () => {
  const secret = await createSecret(await api.signIn(), { content: createFileContent() });
  const destroyedDownload = await startDownload(secret);
  await api.database.$client.query('delete from files where owner_id = $1', [secret.owner.id]);

  expect(await downloadBody(destroyedDownload)).toMatchObject({
    status: 410,
    body: { code: 'gone' },
  });
});
