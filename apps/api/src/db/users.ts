import type { User } from '@ebbkey/shared';
import { eq } from 'drizzle-orm';
import type { AppleGrant, Identity } from '../auth/identity';
import { generateId } from '../tokens';
import { runTransaction, type Database, type Queryable } from './database';
import { publishSessionRevocation } from './notifications';
import { secrets } from './schema/secrets';
import { users } from './schema/users';

export const userColumns = {
  id: users.id,
  email: users.email,
  orgId: users.orgId,
  role: users.role,
};

/** Finds or creates the user by `issuer` and `subject`. An equal address never merges accounts. */
export async function upsertUser(
  database: Queryable,
  { issuer, subject, email, appleGrant }: Identity,
  now: Date,
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values({ id: generateId(), issuer, subject, email, appleGrant, createdAt: now })
    .onConflictDoUpdate({
      target: [users.issuer, users.subject],
      // Apple may omit the address after the first sign-in.
      set: { email: email ?? users.email, appleGrant },
    })
    .returning(userColumns);
  if (user === undefined) throw new Error('the upsert into users returned no row');
  return user;
}

export async function findUser(database: Queryable, id: string): Promise<User | null> {
  const [user] = await database.select(userColumns).from(users).where(eq(users.id, id));
  return user ?? null;
}

/** Everything that the user owns is deleted too. Returns the Apple grant to revoke, if any. */
export function deleteUser(database: Database, id: string): Promise<AppleGrant | null> {
  return runTransaction(database, async (transaction) => {
    // An open locks its secret and then, for its event's foreign key, the user. The cascade would
    // lock them in the opposite order, and the two could deadlock.
    await transaction.delete(secrets).where(eq(secrets.ownerId, id));
    const [user] = await transaction
      .delete(users)
      .where(eq(users.id, id))
      .returning({ appleGrant: users.appleGrant });
    await publishSessionRevocation(transaction, id);
    return user?.appleGrant ?? null;
  });
}
