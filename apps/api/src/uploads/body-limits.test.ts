import { expect, it } from 'vitest';
import { createEnvelope, getEnvelope, submitResponse } from '../../test/envelopes';
import { createFileContent } from '../../test/files';
import { runConcurrently } from '../../test/repetition';
import { createSecret, deleteSecret, encryptSecret } from '../../test/secrets';
import { countContentRows, useOnlyUser } from '../../test/stored-data';
import { useTestApi, type TestUser } from '../../test/test-api';
import { sendUpload } from '../../test/uploads';

const QUOTA_BYTES = 1024 * 1024;

const api = useTestApi({ env: { FILE_QUOTA_MIB: '1' } });
const owner = useOnlyUser(api);

async function uploadFile(sizeBytes: number, user: TestUser = owner) {
  const upload = await encryptSecret({ content: createFileContent() });
  return sendUpload(user, '/secrets', { ...upload, ciphertextBody: Buffer.alloc(sizeBytes) });
}

it.each([
  [100, 201],
  [101, 422],
])('with 100 bytes of quota left answers %i bytes with %i', async (sizeBytes, expectedStatus) => {
  await uploadFile(QUOTA_BYTES - 100);

  expect((await uploadFile(sizeBytes)).status).toBe(expectedStatus);
});

it('names the quota in its refusal', async () => {
  expect((await uploadFile(QUOTA_BYTES + 1)).body).toEqual({
    code: 'quota_exceeded',
    message: expect.stringContaining('your 1 MB file quota'),
  });
});

it('counts each user separately', async () => {
  await uploadFile(QUOTA_BYTES);

  expect((await uploadFile(QUOTA_BYTES, await api.signIn())).status).toBe(201);
});

it('frees the quota of a deleted file', async () => {
  const { body } = await uploadFile(QUOTA_BYTES);

  await deleteSecret({ id: body.id, owner });

  expect((await uploadFile(QUOTA_BYTES)).status).toBe(201);
});

it('does not let simultaneous uploads pass the quota together', async () => {
  await runConcurrently(8, () => uploadFile(QUOTA_BYTES / 2));

  expect((await countContentRows(api)).files).toBeLessThanOrEqual(2);
});

it('answers the retry of the upload that filled the quota with its secret', async () => {
  const secret = await createSecret(owner, { content: createFileContent(1_000_000) });

  const response = await sendUpload(owner, '/secrets', secret);

  expect(response).toMatchObject({ status: 200, body: { id: secret.id } });
});

it('counts a submitted file against the envelope’s owner, and leaves the envelope open', async () => {
  await uploadFile(QUOTA_BYTES);
  const envelope = await createEnvelope(owner, { requestKind: 'file' });

  const response = await submitResponse(envelope, createFileContent());

  expect(response).toMatchObject({ status: 422, body: { code: 'quota_exceeded' } });
  expect((await getEnvelope(envelope)).state).toBe('open');
});
