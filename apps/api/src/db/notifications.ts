// PostgreSQL delivers a NOTIFY to every API process when, and only if, its transaction commits.
import type { Notification } from '@ebbkey/shared';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from './database';

export const NOTIFICATION_CHANNEL = 'ebbkey_notifications';

export interface ChannelMessage {
  userId: string;
  notification: Notification | { type: 'sessions_revoked' };
}

/** An expression for a `RETURNING` list, so that a write and its notification are one statement. */
export function notifyChange(
  type: 'secret' | 'envelope',
  table: Record<'id' | 'ownerId', SQLWrapper>,
): SQL {
  return notifyUser(
    table.ownerId,
    sql`json_build_object('type', ${type}::text, 'id', ${table.id})`,
  );
}

/** For a write to many rows. PostgreSQL sends a transaction's identical messages only once. */
export function notifyRefresh(ownerId: SQLWrapper): SQL {
  return notifyUser(ownerId, sql`json_build_object('type', 'refresh')`);
}

/** Makes each of the user's WebSockets authenticate again, which closes the revoked ones. */
export async function publishSessionRevocation(database: Queryable, userId: string): Promise<void> {
  const notification = sql`json_build_object('type', 'sessions_revoked')`;
  await database.execute(sql`select ${notifyUser(sql`${userId}::text`, notification)}`);
}

function notifyUser(userId: SQLWrapper, notification: SQL): SQL {
  const message = sql`json_build_object('userId', ${userId}, 'notification', ${notification})`;
  return sql`pg_notify(${NOTIFICATION_CHANNEL}, ${message}::text)`;
}
