// A transaction that notifies holds a server-wide lock until its commit reaches the disk, so such
// writes commit one at a time. Creates and opens are too frequent for that, and notify afterwards.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from './database';
import { NOTIFICATION_CHANNEL, type ChannelMessage } from './notifications';
import type { SecretRow } from './secrets';

/** The first change is sent at once. Those that follow within this time share one statement. */
const BATCH_INTERVAL_MS = 25;

/** A database has an entry while a batch is being sent. The entry collects the next batch. */
const queuedPayloads = new WeakMap<Database, string[]>();

const getNotifyStatement = definePreparedQuery((database) =>
  database
    .select({ notification: sql`pg_notify(${NOTIFICATION_CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`)
    .prepare('notify_batch'),
);

/** Reports a committed change in the background. */
export function queueSecretChange(
  database: Database,
  { id, ownerId, envelopeId }: Pick<SecretRow, 'id' | 'ownerId' | 'envelopeId'>,
): void {
  const message: ChannelMessage = { userId: ownerId, type: 'secret', id, envelopeId };
  const payloads = queuedPayloads.get(database);
  if (payloads === undefined) void sendUntilEmpty(database, [JSON.stringify(message)]);
  else payloads.push(JSON.stringify(message));
}

async function sendUntilEmpty(database: Database, payloads: string[]): Promise<void> {
  queuedPayloads.set(database, payloads);
  while (payloads.length > 0) {
    // A lost batch leaves a list stale until its next refresh, which follows a database outage.
    await getNotifyStatement(database)
      .execute({ payloads: payloads.splice(0) })
      .catch(() => undefined);
    await sleep(BATCH_INTERVAL_MS);
  }
  queuedPayloads.delete(database);
}
