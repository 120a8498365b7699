import { afterAll, beforeAll, expect, it } from 'vitest';
import { MAX_BATCH_ROWS } from '../../src/db/expiry';
import { signInTestUser, type TestUser } from '../api-client';
import { startApiProcess, type ApiProcess } from '../api-process';
import { MINUTE_MS } from '../durations';
import { createEnvelope, submitResponse } from '../envelopes';
import { createFileContent, releaseDownload, startDownload } from '../files';
import { subscribeUser } from '../notification-socket';
import { countStatuses, countValues, runConcurrently, runInSequence } from '../repetition';
import {
  createSecret,
  getSecret,
  openSecret,
  setSecretState,
  type Proofs,
  type TestSecret,
} from '../secrets';
import { queryRows } from '../stored-data';

const env = { TRUSTED_PROXIES: '127.0.0.1' };
let firstApi: ApiProcess;
let secondApi: ApiProcess;
let owner: TestUser;

beforeAll(async () => {
  firstApi = await startApiProcess({ env });
  secondApi = await startApiProcess({ env, databaseUrl: firstApi.databaseUrl });
  owner = await signInTestUser(firstApi);
});

afterAll(async () => {
  await secondApi.stop();
  await firstApi.stop();
});

/** Directs a recipient's requests to the first process for an even `index`, else to the second. */
function selectProcess<Target extends { owner: TestUser }>(target: Target, index: number): Target {
  return { ...target, owner: { ...target.owner, api: index % 2 === 0 ? firstApi : secondApi } };
}

/** Each `index` has its own address, so that the rate limit plays no part. */
function openAsRecipient(secret: TestSecret, index: number, proofs: Proofs = {}) {
  const headers = { 'x-forwarded-for': `2001:db8:${index.toString(16)}::1` };
  return openSecret(selectProcess(secret, index), proofs, { headers });
}

/** In commit order, which does not depend on the two processes' clocks. */
async function listCommittedResults({ id }: TestSecret): Promise<string[]> {
  const statement = 'select result from access_events where secret_id = $1 order by secret_version';
  return (await queryRows(firstApi.databaseUrl, statement, [id])).map((row) => row.result);
}

it.each([1, 3])('releases exactly %i of 50 simultaneous opens', async (maxOpens) => {
  const secret = await createSecret(owner, { maxOpens });

  const responses = await runConcurrently(50, (index) => openAsRecipient(secret, index));

  expect(countStatuses(responses)).toEqual({ 200: maxOpens, 410: 50 - maxOpens });
  expect(await getSecret(secret)).toMatchObject({ state: 'exhausted', openCount: maxOpens });
});

it('releases exactly 100 of 101 simultaneous opens at the highest maxOpens', async () => {
  const secret = await createSecret(owner, { maxOpens: 100 });

  const responses = await runConcurrently(101, (index) => openAsRecipient(secret, index));

  expect(countStatuses(responses)).toEqual({ 200: 100, 410: 1 });
});

it('releases exactly 3 of 10 downloaded copies of a file', async () => {
  const secret = await createSecret(owner, { maxOpens: 3, content: createFileContent() });
  const downloads = await runInSequence(10, (index) => startDownload(selectProcess(secret, index)));

  const responses = await Promise.all(downloads.map((download) => releaseDownload(download)));

  expect(countStatuses(responses)).toEqual({ 200: 3, 410: 7 });
});

it('commits no release after a lock has returned', async () => {
  const secret = await createSecret(owner, { maxOpens: 100 });
  const pendingResponses = Array.from({ length: 99 }, (_, index) => openAsRecipient(secret, index));
  await Promise.race(pendingResponses);

  const { openCount } = await setSecretState(secret, 'locked');

  expect(countStatuses(await Promise.all(pendingResponses))[200]).toBe(openCount);
});

it('records exactly 5 of 50 simultaneous wrong PINs', async () => {
  const secret = await createSecret(owner, { pin: '4821' });

  await runConcurrently(50, (index) => openAsRecipient(secret, index, { pin: '0000' }));

  expect(countValues(await listCommittedResults(secret))).toEqual({
    denied_pin: 5,
    denied_state: 45,
  });
});

it('lets no correct PIN succeed after the 5th wrong one', async () => {
  const secret = await createSecret(owner, { pin: '4821', maxOpens: 100 });

  const responses = await runConcurrently(60, (index) =>
    openAsRecipient(secret, index, { pin: index % 3 === 0 ? '4821' : '0000' }),
  );

  const results = await listCommittedResults(secret);
  expect(results.slice(results.lastIndexOf('denied_pin'))).not.toContain('opened');
  expect(countStatuses(responses)[200]).toBe(countValues(results).opened);
});

it('allows one address 10 attempts across both processes', async () => {
  const secret = await createSecret(owner, { maxOpens: 100 });

  const responses = await runConcurrently(30, (index) => openSecret(selectProcess(secret, index)));

  expect(countStatuses(responses)).toEqual({ 200: 10, 403: 20 });
});

it('sends one email code for simultaneous requests', async () => {
  const secret = await createSecret(owner, { emailCheck: 'recipient@example.test' });

  await runConcurrently(10, (index) => openAsRecipient(secret, index, { resendEmailCode: true }));

  const messages = [...(await firstApi.getMail()), ...(await secondApi.getMail())];
  expect(messages.filter(({ to }) => to === 'recipient@example.test')).toHaveLength(1);
});

it('accepts one of 10 simultaneous submissions', async () => {
  const envelope = await createEnvelope(owner);

  const responses = await runConcurrently(10, (index) =>
    submitResponse(selectProcess(envelope, index)),
  );

  expect(countStatuses(responses)).toEqual({ 204: 1, 409: 9 });
});

it('notifies an owner of an open that the other process handled', async () => {
  const user = await signInTestUser(firstApi);
  const { notifications } = await subscribeUser(user, secondApi.origin);
  const secret = await createSecret(user);
  await expect.poll(() => notifications).toHaveLength(2);

  await openSecret(secret);

  const change = { type: 'secret', id: secret.id };
  await expect.poll(() => notifications).toEqual([{ type: 'refresh' }, change, change]);
});

it('expires every due secret when both jobs run at once', async () => {
  const user = await signInTestUser(firstApi);
  const clientCount = 10;
  const secretCount = 2 * MAX_BATCH_ROWS + clientCount;
  await runConcurrently(clientCount, () =>
    runInSequence(secretCount / clientCount, () => createSecret(user, { expiresInSeconds: 300 })),
  );
  await Promise.all([firstApi, secondApi].map((api) => api.advanceClock(5 * MINUTE_MS)));

  await Promise.all([firstApi, secondApi].map((api) => api.runExpiryJob()));

  const statement = `
    select state, version, count(*)::int as "secretCount", count(ciphertexts.id)::int as "ciphertextCount"
    from secrets left join ciphertexts on secret_id = secrets.id
    where owner_id = $1 group by state, version`;
  // Polls, because a scheduled run of the job may still hold a batch that the two above skipped.
  await expect
    .poll(() => queryRows(firstApi.databaseUrl, statement, [user.id]))
    .toEqual([{ state: 'expired', version: 1, secretCount, ciphertextCount: 0 }]);
});
