// PostgreSQL delivers a NOTIFY to every API process when, and only if, its transaction commits.
// Each `notify` function returns an expression, so that it can be part of the statement that writes.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from './database';

export const NOTIFICATION_CHANNEL = 'ebbkey_notifications';

export type ChannelMessage = { userId: string } & (
  | { type: 'secret'; id: string; envelopeId: string | null }
  | { type: 'envelope'; id: string }
  | { type: 'refresh' }
  | { type: 'sessions_revoked' }
);

export function notifySecretChange({
  id,
  ownerId,
  envelopeId,
}: Record<'id' | 'ownerId' | 'envelopeId', SQLWrapper>): SQL {
  return notifyUser(ownerId, sql`'type', 'secret', 'id', ${id}, 'envelopeId', ${envelopeId}`);
}

export function notifyEnvelopeChange({ id, ownerId }: Record<'id' | 'ownerId', SQLWrapper>): SQL {
  return notifyUser(ownerId, sql`'type', 'envelope', 'id', ${id}`);
}

/** For a write to many rows. PostgreSQL sends a transaction's identical messages only once. */
export function notifyRefresh(ownerId: SQLWrapper): SQL {
  return notifyUser(ownerId, sql`'type', 'refresh'`);
}

/** Makes each of the user's WebSockets authenticate again, which closes the revoked ones. */
export async function publishSessionRevocation(database: Queryable, userId: string): Promise<void> {
  const notification = notifyUser(sql`${userId}::text`, sql`'type', 'sessions_revoked'`);
  await database.execute(sql`select ${notification}`);
}

/** `fields` lists the other keys and values of a {@link ChannelMessage}. */
function notifyUser(userId: SQLWrapper, fields: SQL): SQL {
  const message = sql`json_build_object('userId', ${userId}, ${fields})`;
  return sql`pg_notify(${NOTIFICATION_CHANNEL}, ${message}::text)`;
}
