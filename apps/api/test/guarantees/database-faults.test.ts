import { UNAUTHORIZED_CLOSE_CODE } from '@ebbkey/shared';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database';
import { startDatabaseProxy, type DatabaseProxy } from '../database-proxy';
import { MINUTE_MS } from '../durations';
import { createEnvelope } from '../envelopes';
import { createFileContent, downloadBody, releaseDownload, startDownload } from '../files';
import { subscribeUser } from '../notification-socket';
import { runInSequence } from '../repetition';
import { createSecret, DEFAULT_CONTENT, encryptSecret, openSecret } from '../secrets';
import { countContentRows, queryRows } from '../stored-data';
import { startTestApi, type TestApi, type TestUser } from '../test-api';
import { dropTestDatabase, generateTestDatabaseUrl } from '../test-database';
import { sendUpload } from '../uploads';

const databaseUrl = generateTestDatabaseUrl();
const fileContent = createFileContent();
let proxy: DatabaseProxy;
let api: TestApi;
let owner: TestUser;

beforeAll(async () => {
  proxy = await startDatabaseProxy(databaseUrl);
  api = await startTestApi({ env: { DATABASE_URL: proxy.url } });
});

beforeEach(async () => {
  await queryRows(databaseUrl, 'delete from users');
  owner = await api.signIn();
});

afterEach(restoreDatabase);

afterAll(async () => {
  await api.stop();
  await proxy.close();
  await dropTestDatabase(databaseUrl);
});

async function restoreDatabase(): Promise<void> {
  proxy.setAvailable(true);
  await expect.poll(async () => (await api.request('GET', '/health')).status).toBe(200);
}

type CutRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Repeats `scenario` with the cut one packet later each time, until its operation completes. */
async function cutAtEveryPacket(scenario: (runWithCut: CutRunner) => Promise<void>): Promise<void> {
  let isComplete = false;
  for (let packetCount = 0; !isComplete; packetCount += 1) {
    await scenario(async (operation) => {
      const { result, wasCut } = await proxy.runWithCut(packetCount, operation);
      isComplete = !wasCut;
      await restoreDatabase();
      return result;
    });
  }
}

describe('a connection cut at any packet', () => {
  it.each([DEFAULT_CONTENT, fileContent])(
    'of creating a $type secret leaves one complete secret after a retry',
    async (content) => {
      const statuses = new Set<number>();

      await cutAtEveryPacket(async (runWithCut) => {
        const upload = await encryptSecret({ content });
        const { status } = await runWithCut(() => sendUpload(owner, '/secrets', upload));
        statuses.add(status);

        const retry = await sendUpload(owner, '/secrets', upload);
        expect(status === 201 ? [200] : [200, 201]).toContain(retry.status);
        api.clock.advance(30 * MINUTE_MS);
        await api.runExpiryJob();
        const fileCount = upload.isFile ? 1 : 0;
        expect(await countContentRows(api)).toMatchObject({
          ciphertexts: 1,
          files: fileCount,
          file_chunks: fileCount,
        });
        await owner.request('DELETE', `/secrets/${retry.body.id}`);
      });

      expect(statuses).toEqual(new Set([503, 201]));
    },
  );

  it.each([DEFAULT_CONTENT, fileContent])(
    'of releasing a $type secret leaves no release uncounted',
    async (content) => {
      const outcomes = new Set<string>();

      await cutAtEveryPacket(async (runWithCut) => {
        const secret = await createSecret(owner, { content, maxOpens: 2 });
        const download = secret.isFile ? await startDownload(secret) : null;

        const { status } = await runWithCut(() =>
          download ? releaseDownload(download) : openSecret(secret),
        );

        // One statement reads both, because the interrupted write may still be committing.
        const statement = `
          select open_count, (
            select count(*) from access_events where secret_id = $1 and result <> 'download_ready'
          ) as event_count
          from secrets where id = $1`;
        const [counts] = await queryRows(databaseUrl, statement, [secret.id]);
        outcomes.add(`${status}, ${counts.open_count} counted, ${counts.event_count} logged`);
      });

      // A release whose commit was not acknowledged uses an open, as a response lost in transit does.
      outcomes.delete('503, 1 counted, 1 logged');
      expect(outcomes).toEqual(new Set(['503, 0 counted, 0 logged', '200, 1 counted, 1 logged']));
    },
  );

  it('of a download yields 503 or the whole body', async () => {
    const secret = await createSecret(owner, { content: fileContent });
    const download = await startDownload(secret);
    const outcomes = new Set<string | number>();

    await cutAtEveryPacket(async (runWithCut) => {
      const { status, bytes } = await runWithCut(() => downloadBody(download));
      outcomes.add(bytes.equals(secret.ciphertextBody) ? 'whole body' : status);
    });

    expect(outcomes).toEqual(new Set([503, 'whole body']));
  });
});

it('returns a connection to the pool when its BEGIN fails', async () => {
  const { $client: pool } = api.database;

  await runInSequence(2, async () => {
    await proxy.runWithCut(0, () =>
      runTransaction(api.database, (transaction) => transaction.execute(sql`select 1`)).catch(
        () => null,
      ),
    );
    await restoreDatabase();
  });

  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
});

describe('while the database is down', () => {
  it('answers 503, and never a denial or 401', async () => {
    const secret = await createSecret(owner);

    proxy.setAvailable(false);

    const responses = [
      await api.request('GET', '/health'),
      await owner.request('GET', '/secrets'),
      await openSecret(secret),
    ];
    expect(responses).toMatchObject(Array(3).fill({ status: 503, body: { code: 'unavailable' } }));
  });

  it('recovers without a restart', async () => {
    const secret = await createSecret(owner);
    proxy.setAvailable(false);
    await openSecret(secret);

    proxy.setAvailable(true);

    expect((await openSecret(secret)).body.status).toBe('released');
  });
});

describe('after the notification listener reconnects', () => {
  // Waits for a delivery, because the listener may still be recovering from an earlier test's cut.
  beforeEach(async () => {
    const { notifications } = await subscribeUser(owner);
    await expect
      .poll(async () => {
        await createEnvelope(owner);
        return notifications.map(({ type }) => type);
      })
      .toContain('envelope');
  });

  it('tells subscribers to refresh, and reports changes again', async () => {
    const { notifications } = await subscribeUser(owner);

    proxy.cutConnections();
    await restoreDatabase();
    await expect.poll(() => notifications.slice(1)).toContainEqual({ type: 'refresh' });
    const { id } = await createSecret(owner);

    await expect.poll(() => notifications).toContainEqual({ type: 'secret', id });
  });

  it('closes the socket of a session that was revoked meanwhile', async () => {
    const { closeCode } = await subscribeUser(owner);

    proxy.setAvailable(false);
    await queryRows(databaseUrl, 'delete from sessions');
    proxy.setAvailable(true);

    expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});
