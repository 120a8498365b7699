import { SECONDS_PER_DAY, type Policy, type Role } from '@ebbkey/shared';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { generateId, generateToken, hashToken } from '../tokens';
import { defineBatchedRead } from './batched-read';
import { definePreparedQuery, runTransaction, type Database } from './database';
import { publishSessionRevocation } from './notifications';
import { organisations } from './schema/organisations';
import { sessions } from './schema/sessions';
import { users } from './schema/users';

export const SESSION_IDLE_TIMEOUT_MS = 30 * SECONDS_PER_DAY * 1000;

/** The caller of a request. `orgId`, `role` and `policy` are read anew for each one. */
export interface Session {
  id: string;
  userId: string;
  email: string | null;
  orgId: string | null;
  role: Role;
  policy: Policy | null;
  lastUsedAt: Date;
}

const getFindSessionQuery = definePreparedQuery((database) =>
  database
    .select({
      tokenHash: sessions.tokenHash,
      id: sessions.id,
      userId: users.id,
      email: users.email,
      orgId: users.orgId,
      role: users.role,
      policy: organisations.policy,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_session'),
);

const readSession = defineBatchedRead(async (database, tokenHashes: readonly Buffer[]) => {
  const rows = await getFindSessionQuery(database).execute({ tokenHashes });
  return tokenHashes.map((hash) => rows.find((row) => row.tokenHash.equals(hash)) ?? null);
});

export function findSession(database: Database, sessionToken: string): Promise<Session | null> {
  return readSession(database, hashToken(sessionToken));
}

/** Returns the new session's token, which is stored only as a hash. */
export async function insertSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const sessionToken = generateToken();
  await database
    .insert(sessions)
    .values({ id: generateId(), tokenHash: hashToken(sessionToken), userId, lastUsedAt: now });
  return sessionToken;
}

export async function updateLastUsedAt(database: Database, id: string, now: Date): Promise<void> {
  await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, id));
}

export async function deleteSession(database: Database, { id, userId }: Session): Promise<void> {
  await deleteSessions(database, userId, eq(sessions.id, id));
}

/** Returns the number of sessions deleted. */
export function deleteOtherSessions(database: Database, { id, userId }: Session): Promise<number> {
  return deleteSessions(database, userId, ne(sessions.id, id));
}

function deleteSessions(database: Database, userId: string, condition: SQL): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const deletedRows = await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), condition))
      .returning({ id: sessions.id });
    await publishSessionRevocation(transaction, userId);
    return deletedRows.length;
  });
}
