import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { getBody, signInTestUser, type TestUser } from '../api-client';
import { startApiProcess, type ApiProcess } from '../api-process';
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

const WAIT_TIMEOUT_MS = MINUTE_MS;

/** Resolves once the server has stored part of a file whose request has not ended. */
async function startPartialUpload(api: ApiProcess, owner: TestUser) {
  const { settings, ciphertextBody } = await encryptSecret({ content: createFileContent(300_000) });
  const upload = openUploadStream(owner, settings);
  upload.request.write(ciphertextBody);
  await vi.waitUntil(
    async () => (await queryRows(api.databaseUrl, 'select from file_chunks')).length > 0,
    WAIT_TIMEOUT_MS,
  );
  return upload;
}

describe('after SIGKILL during creates, opens and an upload', () => {
  /** Each acknowledged secret, with the number of releases that its recipient received. */
  const releaseCounts = new Map<TestSecret, number>();
  let killedApi: ApiProcess;
  let api: ApiProcess;
  let owner: TestUser;

  async function createAndOpenUntilKilled(user: TestUser): Promise<never> {
    for (;;) {
      const secret = await createSecret(user, { maxOpens: 3 });
      releaseCounts.set(secret, 0);
      for (const releaseCount of [1, 2]) {
        getBody(await openSecret(secret), 200);
        releaseCounts.set(secret, releaseCount);
      }
    }
  }

  beforeAll(async () => {
    killedApi = await startApiProcess();
    const user = await signInTestUser(killedApi, 'owner');
    await startPartialUpload(killedApi, user);
    const clients = runConcurrently(16, () => createAndOpenUntilKilled(user).catch(() => null));
    await vi.waitUntil(() => releaseCounts.size > 40, WAIT_TIMEOUT_MS);

    await killedApi.kill('SIGKILL');
    await clients;

    api = await startApiProcess({ databaseUrl: killedApi.databaseUrl });
    owner = await signInTestUser(api, 'owner');
  });

  afterAll(async () => {
    await killedApi.stop();
    await api.stop();
  });

  it('has counted and logged every release', async () => {
    for (const [{ id }, releaseCount] of releaseCounts) {
      const { openCount } = await getSecret({ id, owner });

      // The request in flight at the kill may have committed without its response.
      expect([releaseCount, releaseCount + 1]).toContain(openCount);
      expect(await listResults({ id, owner })).toHaveLength(openCount);
    }
  });

  it('holds the ciphertext of every acknowledged secret', async () => {
    const rows = await queryRows(api.databaseUrl, 'select secret_id as id, body from ciphertexts');

    const expectedRows = [...releaseCounts.keys()].map(({ id, ciphertextBody }) => ({
      id,
      body: ciphertextBody,
    }));
    expect(rows).toEqual(expect.arrayContaining(expectedRows));
  });

  it('holds nothing of the upload once the job has run', async () => {
    await api.advanceClock(30 * MINUTE_MS);
    await api.runExpiryJob();

    const statement = `select from secrets where type = 'file' union all select from file_chunks`;
    expect(await queryRows(api.databaseUrl, statement)).toEqual([]);
  });
});

it('on SIGTERM closes WebSockets, finishes an upload in progress, and exits with 0', async () => {
  const api = await startApiProcess();
  onTestFinished(api.stop);
  const owner = await signInTestUser(api);
  const { closeCode } = await subscribeUser(owner);
  const { request, response } = await startPartialUpload(api, owner);

  const exitCode = api.kill('SIGTERM');
  await closeCode;
  request.end(MULTIPART_SUFFIX);

  expect((await response)?.status).toBe(201);
  expect(await exitCode).toBe(0);
});
