import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { notifySecretChange, notifyRefresh } from './notifications';
import { secrets } from './schema/secrets';
import { isOwnedSecret, type OwnedId } from './secrets';
import { hasCurrentState } from './states';

/** Makes the write of every access request that read the previous version fail and start again. */
export const nextVersion = sql`${secrets.version} + 1`;

/** Does nothing unless the secret is active. */
export async function lockSecret(database: Queryable, ownedId: OwnedId, now: Date): Promise<void> {
  await database
    .update(secrets)
    .set({ state: 'locked', lockReason: 'owner', version: nextVersion })
    .where(and(isOwnedSecret(ownedId), hasCurrentState(secrets, ['active'], now)))
    .returning({ notification: notifySecretChange(secrets) });
}

/** Does nothing unless the secret is locked for a reason that its owner may overrule. */
export async function unlockSecret(
  database: Queryable,
  ownedId: OwnedId,
  now: Date,
): Promise<void> {
  await database
    .update(secrets)
    .set({
      state: 'active',
      lockReason: null,
      failedPinCount: 0,
      failedEmailCodeCount: 0,
      version: nextVersion,
    })
    .where(
      and(
        isOwnedSecret(ownedId),
        hasCurrentState(secrets, ['locked'], now),
        ne(secrets.lockReason, 'member_removed'),
      ),
    )
    .returning({ notification: notifySecretChange(secrets) });
}

/** Returns the number of secrets that were active and are now locked. */
export async function lockAllSecrets(
  database: Queryable,
  ownerId: string,
  now: Date,
): Promise<number> {
  const rows = await database
    .update(secrets)
    .set({ state: 'locked', lockReason: 'owner', version: nextVersion })
    .where(and(eq(secrets.ownerId, ownerId), hasCurrentState(secrets, ['active'], now)))
    .returning({ notification: notifyRefresh(secrets.ownerId) });
  return rows.length;
}

/** Permanently locks the live secrets that `ownerId` created as a member of `orgId`. */
export async function lockMemberSecrets(
  database: Queryable,
  { ownerId, orgId }: { ownerId: string; orgId: string },
  now: Date,
): Promise<void> {
  await database
    .update(secrets)
    .set({ state: 'locked', lockReason: 'member_removed', version: nextVersion })
    .where(
      and(
        eq(secrets.ownerId, ownerId),
        eq(secrets.orgId, orgId),
        hasCurrentState(secrets, ['active', 'locked'], now),
      ),
    )
    .returning({ notification: notifyRefresh(secrets.ownerId) });
}
