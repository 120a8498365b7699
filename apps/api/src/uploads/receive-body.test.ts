import { finished } from 'node:stream/promises';
import { describe, expect, it } from 'vitest';
import { createAdmin, createMember } from '../../test/accounts';
import { createHttpClient } from '../../test/api-client';
import { createFileContent, openUploadStream } from '../../test/files';
import { createSecret, encryptSecret } from '../../test/secrets';
import { countContentRows, NO_CONTENT_ROWS, useOnlyUser } from '../../test/stored-data';
import { useTestApi, type TestUser } from '../../test/test-api';
import {
  encodeMultipartPrefix,
  MULTIPART_HEADERS,
  MULTIPART_SUFFIX,
  sendUpload,
} from '../../test/uploads';
import { FILE_CHUNK_BYTES } from '../db/files';
import { secrets } from '../db/schema/secrets';

const MAX_BODY_BYTES = 22_020_096 + 4_096;

const api = useTestApi();
const owner = useOnlyUser(api);

function encryptFile() {
  return encryptSecret({ content: createFileContent() });
}

/** Resolves once the server has stored the first chunk of an upload that has not ended. */
async function startPartialUpload(user: TestUser = owner) {
  const upload = openUploadStream(user, (await encryptFile()).settings);
  upload.request.write(Buffer.alloc(FILE_CHUNK_BYTES * 1.5));
  await expect.poll(() => countContentRows(api)).toMatchObject({ file_chunks: 1 });
  return upload;
}

describe('the size limit', () => {
  it.each([
    [MAX_BODY_BYTES, 201, 85],
    [MAX_BODY_BYTES + 1, 413, 0],
  ])(
    'answers %i bytes with %i and keeps %i chunks',
    async (sizeBytes, expectedStatus, chunkCount) => {
      const upload = { ...(await encryptFile()), ciphertextBody: Buffer.alloc(sizeBytes) };

      expect((await sendUpload(owner, '/secrets', upload)).status).toBe(expectedStatus);
      expect((await countContentRows(api)).file_chunks).toBe(chunkCount);
    },
  );

  it('returns 413 before the upload ends, and lets the client finish sending', async () => {
    const { request, response } = openUploadStream(owner, (await encryptFile()).settings);

    request.write(Buffer.alloc(MAX_BODY_BYTES + 1024));

    expect(await response).toMatchObject({ status: 413, body: { message: 'Files up to 21 MB' } });
    await expect(finished(request.end(Buffer.alloc(MAX_BODY_BYTES)))).resolves.toBeUndefined();
  });

  it('delivers 413 to a client that asked to close the connection', async () => {
    const { settings } = await encryptFile();
    const { request, response } = openUploadStream(owner, settings, { connection: 'close' });

    await finished(request.end(Buffer.alloc(2 * MAX_BODY_BYTES)));

    expect((await response)?.status).toBe(413);
  });

  it('keeps the connection open after 413 for an oversized JSON body', async () => {
    const response = await createHttpClient(api.origin).request(
      'POST',
      '/secrets',
      { ciphertextBody: 'A'.repeat(MAX_BODY_BYTES) },
      { headers: { authorization: `Bearer ${owner.sessionToken}` } },
    );

    expect(response).toMatchObject({ status: 413, headers: { connection: 'keep-alive' } });
  });
});

describe('an incomplete upload', () => {
  it('is not listed as a secret', async () => {
    const { request, response } = await startPartialUpload();

    const { body } = await owner.request('GET', '/secrets');
    request.end(MULTIPART_SUFFIX);
    await response;

    expect(body.items).toEqual([]);
  });

  it('leaves nothing when the client disconnects', async () => {
    const { request } = await startPartialUpload();

    request.destroy();

    await expect.poll(() => countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });

  it('returns 400 and leaves nothing when the closing boundary is missing', async () => {
    const { request, response } = await startPartialUpload();

    request.end();

    expect((await response)?.status).toBe(400);
    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });

  it('returns 503 and leaves nothing when a database crash has lost a chunk', async () => {
    const { request, response } = await startPartialUpload();

    await api.database.$client.query('delete from file_chunks; update files set size_bytes = 0');
    request.end(MULTIPART_SUFFIX);

    expect((await response)?.status).toBe(503);
    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });

  it('returns 409 and leaves nothing when the account is deleted meanwhile', async () => {
    const { request, response } = await startPartialUpload();

    await owner.request('DELETE', '/account');
    request.end(MULTIPART_SUFFIX);

    expect((await response)?.status).toBe(409);
    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });

  it('does not become a secret of an organisation that its owner has left meanwhile', async () => {
    const admin = await createAdmin(api);
    const member = await createMember(api, admin);
    const { request, response } = await startPartialUpload(member);

    await admin.request('DELETE', `/organisation/members/${member.id}`);
    request.end(MULTIPART_SUFFIX);
    await response;

    expect(await api.database.select().from(secrets)).toMatchObject([{ orgId: null }]);
  });
});

describe('the encoding', () => {
  it('keeps one copy of a file that is sent twice', async () => {
    const secret = await createSecret(owner, { content: createFileContent() });

    const response = await sendUpload(owner, '/secrets', secret);

    expect(response).toMatchObject({ status: 200, body: { id: secret.id } });
    expect(await countContentRows(api)).toMatchObject({ files: 1, file_chunks: 1 });
  });

  it('returns 400 for a file sent as JSON', async () => {
    const upload = { ...(await encryptFile()), isFile: false };

    expect((await sendUpload(owner, '/secrets', upload)).status).toBe(400);
  });

  it('returns 400 for text sent as multipart', async () => {
    const upload = { ...(await encryptSecret()), isFile: true };

    expect((await sendUpload(owner, '/secrets', upload)).status).toBe(400);
  });

  const fileText = 'x'.repeat(100);

  it.each<[string, (prefix: string) => string]>([
    ['no boundary', () => fileText],
    ['an empty body', () => ''],
    ['an empty file', (prefix) => prefix + MULTIPART_SUFFIX],
    [
      'settings that are not JSON',
      (prefix) => prefix.replace('{', '') + fileText + MULTIPART_SUFFIX,
    ],
    [
      'a misnamed field',
      (prefix) => prefix.replace('settings', 'options') + fileText + MULTIPART_SUFFIX,
    ],
    [
      'a misnamed file',
      (prefix) => prefix.replace('"ciphertextBody"', '"file"') + fileText + MULTIPART_SUFFIX,
    ],
    [
      'parts after the file',
      (prefix) => `${prefix}${fileText}\r\n${prefix}${fileText}${MULTIPART_SUFFIX}`,
    ],
  ])('returns 400 and leaves nothing for multipart with %s', async (_description, encodeBody) => {
    const prefix = encodeMultipartPrefix((await encryptFile()).settings).toString();
    const body = Buffer.from(encodeBody(prefix));

    const response = await owner.request('POST', '/secrets', body, { headers: MULTIPART_HEADERS });

    expect(response.status).toBe(400);
    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });
});
