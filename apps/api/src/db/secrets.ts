import type { Page, PageQuery, Secret, SecretFilter } from '@ebbkey/shared';
import { and, arrayContains, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './database';
import { notifyRefresh } from './notifications';
import { createKeyset } from './paging';
import { secrets } from './schema/secrets';
import { getCurrentState, hasCurrentState } from './states';

export type SecretRow = typeof secrets.$inferSelect;

/** Identifies a secret or envelope together with the user who must own it. */
export interface OwnedId {
  id: string;
  ownerId: string;
}

export function isOwnedSecret({ id, ownerId }: OwnedId): SQL | undefined {
  return and(eq(secrets.id, id), eq(secrets.ownerId, ownerId));
}

export function toSecret(row: Pick<SecretRow, keyof Secret>, now: Date): Secret {
  const state = getCurrentState(row, now);
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    state,
    lockReason: state === 'locked' ? row.lockReason : null,
    openCount: row.openCount,
    maxOpens: row.maxOpens,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    lastOpenedAt: row.lastOpenedAt?.toISOString() ?? null,
    sizeBytes: row.sizeBytes,
    hasPin: row.hasPin,
    emailCheck: row.emailCheck,
    requireKeyIds: row.requireKeyIds,
    ipAllow: row.ipAllow,
    labelIds: row.labelIds,
  };
}

export async function findSecret(
  database: Queryable,
  ownedId: OwnedId,
  now: Date,
): Promise<Secret | null> {
  const [row] = await database.select().from(secrets).where(isOwnedSecret(ownedId));
  return row === undefined ? null : toSecret(row, now);
}

export async function findSecretByAccessToken(
  database: Queryable,
  { ownerId, accessTokenHash }: Pick<SecretRow, 'ownerId' | 'accessTokenHash'>,
  now: Date,
): Promise<Secret | null> {
  const [row] = await database
    .select()
    .from(secrets)
    .where(
      and(
        eq(secrets.accessTokenHash, accessTokenHash),
        eq(secrets.ownerId, ownerId),
        isNull(secrets.envelopeId),
      ),
    );
  return row === undefined ? null : toSecret(row, now);
}

export async function listSecrets(
  database: Queryable,
  ownerId: string,
  { state, labelId, search, ...pageQuery }: SecretFilter & PageQuery,
  now: Date,
): Promise<Page<Secret>> {
  const keyset = createKeyset(secrets.createdAt, secrets.id, pageQuery);
  const rows = await database
    .select()
    .from(secrets)
    .where(
      and(
        eq(secrets.ownerId, ownerId),
        state ? hasCurrentState(secrets, [state], now) : undefined,
        labelId ? arrayContains(secrets.labelIds, [labelId]) : undefined,
        search ? sql`strpos(lower(${secrets.title}), lower(${search})) > 0` : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  const { items, nextCursor } = keyset.toPage(rows, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => toSecret(row, now)), nextCursor };
}

export async function removeLabelFromSecrets(database: Queryable, labelId: string): Promise<void> {
  // The condition of `secrets_label_index`, which PostgreSQL cannot derive from the containment.
  const hasLabels = sql`cardinality(${secrets.labelIds}) > 0`;
  await database
    .update(secrets)
    .set({ labelIds: sql`array_remove(${secrets.labelIds}, ${labelId})` })
    .where(and(hasLabels, arrayContains(secrets.labelIds, [labelId])))
    .returning({ notification: notifyRefresh(secrets.ownerId) });
}
