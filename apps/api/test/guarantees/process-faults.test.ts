import { expect, it, onTestFinished } from 'vitest';
import { signInTestUser, type TestUser } from '../api-client';
import { startApiProcess, type ApiProcess, type ApiProcessOptions } from '../api-process';
import { MINUTE_MS } from '../durations';
import { createFileContent, openUploadStream } from '../files';
import { subscribeUser } from '../notification-socket';
import { runConcurrently } from '../repetition';
import {
  createSecret,
  encryptSecret,
  getSecret,
  listResults,
  openSecret,
  type TestSecret,
} from '../secrets';
import { queryRows } from '../stored-data';
import { MULTIPART_SUFFIX } from '../uploads';

async function startProcess(options?: ApiProcessOptions): Promise<ApiProcess> {
  const api = await startApiProcess(options);
  onTestFinished(() => api.stop());
  return api;
}

/** Resolves once the server has stored part of a file whose request has not ended. */
async function startPartialUpload(api: ApiProcess, owner: TestUser) {
  const { settings, ciphertextBody } = await encryptSecret({ content: createFileContent(300_000) });
  const upload = openUploadStream(owner, settings);
  upload.request.write(ciphertextBody);
  await expect.poll(() => queryRows(api.databaseUrl, 'select from file_chunks')).toHaveLength(1);
  return upload;
}

it('loses no acknowledged secret and leaves no release uncounted when killed', async () => {
  const api = await startProcess();
  const owner = await signInTestUser(api, 'owner');
  const releaseCounts = new Map<TestSecret, number>();
  async function createAndOpenUntilKilled(): Promise<never> {
    for (;;) {
      const secret = await createSecret(owner, { maxOpens: 2 });
      releaseCounts.set(secret, 0);
      for (const releaseCount of [1, 2]) {
        if ((await openSecret(secret)).status === 200) releaseCounts.set(secret, releaseCount);
      }
    }
  }
  const clients = runConcurrently(16, () => createAndOpenUntilKilled().catch(() => null));
  await expect.poll(() => releaseCounts.size).toBeGreaterThan(40);

  await api.kill('SIGKILL');
  await clients;

  const restartedOwner = await signInTestUser(
    await startProcess({ databaseUrl: api.databaseUrl }),
    'owner',
  );
  for (const [acknowledgedSecret, releaseCount] of releaseCounts) {
    const secret = { ...acknowledgedSecret, owner: restartedOwner };
    const { openCount } = await getSecret(secret);
    // The request in flight at the kill may have committed without its response.
    expect([releaseCount, releaseCount + 1]).toContain(openCount);
    expect(await listResults(secret)).toHaveLength(openCount);
    const expectedBody = openCount < 2 ? secret.ciphertextBody.toString('base64url') : undefined;
    expect((await openSecret(secret)).body.ciphertextBody).toBe(expectedBody);
  }
});

it('leaves nothing of an upload that a kill interrupted, once the job has run', async () => {
  const api = await startProcess();
  await startPartialUpload(api, await signInTestUser(api));

  await api.kill('SIGKILL');
  const restartedApi = await startProcess({ databaseUrl: api.databaseUrl });
  await restartedApi.advanceClock(30 * MINUTE_MS);
  await restartedApi.runExpiryJob();

  const statement =
    'select from secrets union all select from files union all select from file_chunks';
  expect(await queryRows(api.databaseUrl, statement)).toEqual([]);
});

it('on SIGTERM closes WebSockets, finishes an upload in progress, and exits with 0', async () => {
  const api = await startProcess();
  const owner = await signInTestUser(api);
  const { closeCode } = await subscribeUser(owner);
  const { request, response } = await startPartialUpload(api, owner);

  const exitCode = api.kill('SIGTERM');
  await closeCode;
  request.end(MULTIPART_SUFFIX);

  expect((await response)?.status).toBe(201);
  expect(await exitCode).toBe(0);
});
