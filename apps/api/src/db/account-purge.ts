import { lte } from 'drizzle-orm';
import type { Database } from './database';
import { invitations } from './schema/invitations';
import { keyRegistrations } from './schema/security-keys';
import {
  authorizationCodes,
  authorizationRequests,
  sessions,
  signInNonces,
} from './schema/sessions';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

const EXPIRING_TABLES = [
  signInNonces,
  authorizationRequests,
  authorizationCodes,
  keyRegistrations,
  invitations,
];

/** Frees storage only: every read checks expiry itself. */
export async function purgeAccountRecords(database: Database, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.delete(table).where(lte(table.expiresAt, now));
  }
  const idleSince = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  await database.delete(sessions).where(lte(sessions.lastUsedAt, idleSince));
}
