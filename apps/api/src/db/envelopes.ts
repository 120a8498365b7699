import type { Envelope, EnvelopeFilter, Page, PageQuery } from '@ebbkey/shared';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from './database';
import { deleteSecret } from './deleted-secrets';
import { notifyEnvelopeChange } from './notifications';
import { createKeyset } from './paging';
import { envelopes } from './schema/envelopes';
import { secrets } from './schema/secrets';
import { users } from './schema/users';
import type { OwnedId, SecretRow } from './secrets';
import { getCurrentState, hasCurrentState } from './states';

export type EnvelopeRow = typeof envelopes.$inferSelect;
export type EnvelopeWithOwnerEmail = EnvelopeRow & { ownerEmail: string | null };

export function isOwnedEnvelope({ id, ownerId }: OwnedId): SQL | undefined {
  return and(eq(envelopes.id, id), eq(envelopes.ownerId, ownerId));
}

/** Returns `null` if the owner already has an envelope with this access token. */
export async function insertEnvelope(
  database: Queryable,
  values: typeof envelopes.$inferInsert,
): Promise<Envelope | null> {
  const [row] = await database
    .insert(envelopes)
    .values(values)
    .onConflictDoNothing()
    .returning({
      ...getTableColumns(envelopes),
      notification: notifyEnvelopeChange(envelopes),
    });
  return row === undefined ? null : toEnvelope(row, null, values.createdAt);
}

export function findEnvelope(
  database: Queryable,
  ownedId: OwnedId,
  now: Date,
): Promise<Envelope | null> {
  return findEnvelopeWhere(database, isOwnedEnvelope(ownedId), now);
}

export function findEnvelopeByAccessToken(
  database: Queryable,
  { ownerId, accessTokenHash }: Pick<EnvelopeRow, 'ownerId' | 'accessTokenHash'>,
  now: Date,
): Promise<Envelope | null> {
  const condition = and(
    eq(envelopes.accessTokenHash, accessTokenHash),
    eq(envelopes.ownerId, ownerId),
  );
  return findEnvelopeWhere(database, condition, now);
}

export async function findEnvelopeWithOwnerEmail(
  database: Queryable,
  { id, accessTokenHash }: Pick<EnvelopeRow, 'id' | 'accessTokenHash'>,
): Promise<EnvelopeWithOwnerEmail | null> {
  const [row] = await database
    .select({ ...getTableColumns(envelopes), ownerEmail: users.email })
    .from(envelopes)
    .innerJoin(users, eq(users.id, envelopes.ownerId))
    .where(and(eq(envelopes.id, id), eq(envelopes.accessTokenHash, accessTokenHash)));
  return row ?? null;
}

export async function listEnvelopes(
  database: Queryable,
  ownerId: string,
  { state, ...pageQuery }: EnvelopeFilter & PageQuery,
  now: Date,
): Promise<Page<Envelope>> {
  const keyset = createKeyset(envelopes.createdAt, envelopes.id, pageQuery);
  const rows = await database
    .select({ envelope: envelopes, secret: secrets })
    .from(envelopes)
    .leftJoin(secrets, eq(secrets.envelopeId, envelopes.id))
    .where(
      and(
        eq(envelopes.ownerId, ownerId),
        state ? hasCurrentState(envelopes, [state], now) : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  const page = keyset.toPage(rows, ({ envelope }) => [envelope.createdAt, envelope.id]);
  return { ...page, items: page.items.map((row) => toEnvelope(row.envelope, row.secret, now)) };
}

/**
 * Deletes the envelope with its response, or with the secret that approval created, which nobody
 * could decrypt afterwards. Returns whether the envelope existed.
 */
export function deleteEnvelope(database: Database, ownedId: OwnedId, now: Date): Promise<boolean> {
  return runTransaction(database, async (transaction) => {
    // The row lock keeps a simultaneous approval from creating a secret after the lookup below.
    const lockedRows = await transaction
      .select()
      .from(envelopes)
      .where(isOwnedEnvelope(ownedId))
      .for('update');
    if (lockedRows.length === 0) return false;

    const [secret] = await transaction
      .select()
      .from(secrets)
      .where(eq(secrets.envelopeId, ownedId.id));
    if (secret !== undefined) await deleteSecret(transaction, secret, now);
    await transaction
      .delete(envelopes)
      .where(isOwnedEnvelope(ownedId))
      .returning({ notification: notifyEnvelopeChange(envelopes) });
    return true;
  });
}

async function findEnvelopeWhere(
  database: Queryable,
  condition: SQL | undefined,
  now: Date,
): Promise<Envelope | null> {
  const [row] = await database
    .select({ envelope: envelopes, secret: secrets })
    .from(envelopes)
    .leftJoin(secrets, eq(secrets.envelopeId, envelopes.id))
    .where(condition);
  return row === undefined ? null : toEnvelope(row.envelope, row.secret, now);
}

function toEnvelope(row: EnvelopeRow, secret: SecretRow | null, now: Date): Envelope {
  return {
    id: row.id,
    requestKind: row.requestKind,
    note: row.note,
    state: getCurrentState(row, now),
    deviceName: row.deviceName,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt?.toISOString() ?? null,
    resultSettings: { expiryHours: row.resultExpiryHours, maxOpens: row.resultMaxOpens },
    secret: secret && {
      id: secret.id,
      state: getCurrentState(secret, now),
      remainingOpens: secret.maxOpens - secret.openCount,
    },
  };
}
