import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../test/durations';
import { createFileContent, startDownload } from '../../test/files';
import { runConcurrently } from '../../test/repetition';
import { createSecret, openSecret } from '../../test/secrets';
import { countContentRows, NO_CONTENT_ROWS, useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';
import { runTransaction } from '../db/database';
import { expireSecrets, MAX_BATCH_ROWS } from '../db/expiry';
import { insertFile } from '../db/files';
import { secrets } from '../db/schema/secrets';
import { lockSecret } from '../db/secret-locks';
import { expiryJobPlugin } from './expiry-job';

const api = useTestApi();
const owner = useOnlyUser(api);

it.each([
  [DAY_MS - 1, 1],
  [DAY_MS, 0],
])('after %i ms keeps %i ciphertexts of a one-day secret', async (elapsedMs, expectedCount) => {
  await createSecret(owner);
  api.clock.advance(elapsedMs);

  await api.runExpiryJob();

  expect((await countContentRows(api)).ciphertexts).toBe(expectedCount);
});

it('continues past a full batch', async () => {
  await runConcurrently(MAX_BATCH_ROWS + 1, () => createSecret(owner));
  api.clock.advance(DAY_MS);

  await api.runExpiryJob();

  expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
});

it('destroys at most 10 of the largest files in one statement', async () => {
  await runConcurrently(11, () => createSecret(owner));
  await api.database.update(secrets).set({ sizeBytes: MAX_CONTENT_BYTES.file });
  api.clock.advance(DAY_MS);

  expect(await expireSecrets(api.database, api.clock.now())).toBe(10);
});

it('does not wait for a row that another transaction holds', async () => {
  const [heldSecret] = await Promise.all([createSecret(owner), createSecret(owner)]);

  await runTransaction(api.database, async (transaction) => {
    await lockSecret(transaction, { id: heldSecret.id, ownerId: owner.id }, api.clock.now());
    api.clock.advance(DAY_MS);
    await api.runExpiryJob();
  });

  expect((await countContentRows(api)).ciphertexts).toBe(1);
});

it.each([
  [30 * MINUTE_MS - 1, 2],
  [30 * MINUTE_MS, 1],
])(
  'after %i ms keeps %i of a complete and an abandoned upload',
  async (elapsedMs, expectedCount) => {
    await createSecret(owner, { content: createFileContent() });
    await insertFile(api.database, owner.id, api.clock.now());
    api.clock.advance(elapsedMs);

    await api.runExpiryJob();

    expect(await countContentRows(api)).toMatchObject({ files: expectedCount, file_chunks: 1 });
  },
);

it.each([
  [HOUR_MS - 1, 1],
  [HOUR_MS, 0],
])('after %i ms keeps %i email codes and download tokens', async (elapsedMs, expectedCount) => {
  await openSecret(await createSecret(owner, { emailCheck: owner.email }));
  await startDownload(await createSecret(owner, { content: createFileContent() }));
  api.clock.advance(elapsedMs);

  await api.runExpiryJob();

  expect(await countContentRows(api)).toMatchObject({
    email_codes: expectedCount,
    recipient_tokens: expectedCount,
  });
});

it('runs at start-up', async () => {
  await createSecret(owner);
  api.clock.advance(DAY_MS);
  const server = Fastify();
  onTestFinished(() => server.close());

  await server.register(expiryJobPlugin, api.dependencies);

  await expect.poll(() => countContentRows(api)).toEqual(NO_CONTENT_ROWS);
});
