import { setTimeout as sleep } from 'node:timers/promises';
import { SECONDS_PER_MINUTE } from '@ebbkey/shared';
import type { FastifyPluginCallback } from 'fastify';
import { addSeconds } from '../clock';
import { purgeAccountRecords } from '../db/account-purge';
import type { Database } from '../db/database';
import { purgeDeletedSecrets } from '../db/deleted-secrets';
import {
  deleteAbandonedFiles,
  deleteExpiredProofs,
  expireEnvelopes,
  expireSecrets,
} from '../db/expiry';
import type { ApiDependencies } from '../dependencies';

const JOB_INTERVAL_MS = 30_000;
/** Twice the server's request timeout, so that no upload in progress is this old. */
const ABANDONED_UPLOAD_SECONDS = 30 * SECONDS_PER_MINUTE;

/** Destroys and purges everything that is due at `now`. Several processes may run it at once. */
export async function runExpiryJob(
  database: Database,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  for (const processBatch of [expireSecrets, expireEnvelopes, purgeDeletedSecrets]) {
    let isComplete = false;
    while (!isComplete && !signal?.aborted) isComplete = (await processBatch(database, now)) === 0;
  }
  await deleteAbandonedFiles(database, addSeconds(now, -ABANDONED_UPLOAD_SECONDS));
  await deleteExpiredProofs(database, now);
  await purgeAccountRecords(database, now);
}

/** Runs the job at start-up and then every 30 seconds, until the server closes. */
export const expiryJobPlugin: FastifyPluginCallback<ApiDependencies> = (
  server,
  { database, clock },
  done,
) => {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatJob(): Promise<void> {
    while (!signal.aborted) {
      await runExpiryJob(database, clock.now(), signal).catch((error: unknown) => {
        server.log.error({ err: error }, 'expiry job failed');
      });
      await sleep(JOB_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = repeatJob();
  server.addHook('onClose', async () => {
    abortController.abort();
    await loop;
  });
  done();
};
