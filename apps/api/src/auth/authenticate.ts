import { SECONDS_PER_HOUR } from '@ebbkey/shared';
import type { Database } from '../db/database';
import {
  findSession,
  SESSION_IDLE_TIMEOUT_MS,
  updateLastUsedAt,
  type Session,
} from '../db/sessions';

/** Writing `lastUsedAt` on every request would add a commit to each read. */
const LAST_USED_RESOLUTION_MS = SECONDS_PER_HOUR * 1000;

/** Returns `null` for a token that is unknown, revoked or unused for 30 days. */
export async function authenticate(
  database: Database,
  sessionToken: string,
  now: Date,
): Promise<Session | null> {
  const session = await findSession(database, sessionToken);
  if (session === null) return null;

  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) await updateLastUsedAt(database, session.id, now);
  return session;
}
