import { SECONDS_PER_HOUR } from '@ebbkey/shared';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { addSeconds } from '../clock';
import { hashToken } from '../tokens';
import { defineBatchedRead } from './batched-read';
import { definePreparedQuery, type Queryable } from './database';
import { emailCodes, recipientTokens, type RecordedResult } from './schema/access';
import { ciphertexts } from './schema/ciphertexts';
import { secrets } from './schema/secrets';
import type { SecretRow } from './secrets';

const { placeholder } = sql;

/** The period over which attempts and sent email codes are counted. */
export const RATE_WINDOW_SECONDS = SECONDS_PER_HOUR;

export type EmailCodeRow = typeof emailCodes.$inferSelect;
export type RecipientTokenRow = typeof recipientTokens.$inferSelect;
export type CiphertextRow = typeof ciphertexts.$inferSelect;
export type ResultCounts = Partial<Record<RecordedResult, number>>;

/** What the access checks know about a secret at one `version`. */
export interface AccessSnapshot {
  secret: SecretRow;
  /** `null` once the secret is destroyed. */
  ciphertext: CiphertextRow | null;
  /** The results of the client's network for this secret within the rate window. */
  resultCounts: ResultCounts;
}

interface SnapshotKey {
  secretId: string;
  tokenHash: Buffer;
  network: string;
  windowStart: string;
}

/** One row per {@link SnapshotKey} of a batch. */
const requests = sql`unnest(
  ${placeholder('secretIds')}::text[], ${placeholder('tokenHashes')}::bytea[],
  ${placeholder('networks')}::text[], ${placeholder('windowStarts')}::timestamptz[]
) with ordinality as request (secret_id, token_hash, network, window_start)`;

/** The joins imply this. Stating it keeps every plan from reading a whole table. */
const anyRequestedId = sql`any(${placeholder('secretIds')})`;

const isKnownToken = sql`(
  ${secrets.accessTokenHash} = request.token_hash
  or request.token_hash in (
    select token_hash from recipient_tokens where ciphertext_id = ${ciphertexts.id}
  )
)`;

const getSnapshotStatement = definePreparedQuery((database) =>
  database
    .select({
      requestIndex: sql<number>`request.ordinality::int - 1`,
      secret: secrets,
      ciphertext: ciphertexts,
      resultCounts: sql<ResultCounts>`(
        select coalesce(json_object_agg(result, event_count), '{}') from (
          select result, count(*) as event_count from access_events
          where secret_id = ${secrets.id} and network = request.network
            and at > request.window_start
          group by result
        ) as results
      )`,
    })
    .from(requests)
    .innerJoin(secrets, eq(secrets.id, sql`request.secret_id`))
    .leftJoin(
      ciphertexts,
      and(eq(ciphertexts.secretId, secrets.id), eq(ciphertexts.secretId, anyRequestedId)),
    )
    .where(and(eq(secrets.id, anyRequestedId), isKnownToken))
    .prepare('read_access_snapshot'),
);

const readSnapshot = defineBatchedRead(async (database, keys: readonly SnapshotKey[]) => {
  const rows = await getSnapshotStatement(database).execute({
    secretIds: keys.map((key) => key.secretId),
    tokenHashes: keys.map((key) => key.tokenHash),
    networks: keys.map((key) => key.network),
    windowStarts: keys.map((key) => key.windowStart),
  });
  return keys.map((_key, index) => rows.find((row) => row.requestIndex === index) ?? null);
});

/**
 * Returns `null` for an unknown `token` as for an unknown `secretId`. The time taken to read the
 * ciphertext would otherwise show a caller who has only the id that the secret exists.
 */
export function readAccessSnapshot(
  database: Queryable,
  { secretId, token, network }: { secretId: string; token: string; network: string },
  now: Date,
): Promise<AccessSnapshot | null> {
  const windowStart = addSeconds(now, -RATE_WINDOW_SECONDS).toISOString();
  return readSnapshot(database, { secretId, tokenHash: hashToken(token), network, windowStart });
}

// The two reads below follow the snapshot. Every change to their rows increments the secret's
// `version`, so a decision that saw a newer state than the snapshot fails to commit.

/** Returns the codes sent within the rate window, newest first. */
export function listRecentEmailCodes(
  database: Queryable,
  ciphertextId: string,
  now: Date,
): Promise<EmailCodeRow[]> {
  const windowStart = addSeconds(now, -RATE_WINDOW_SECONDS);
  return database
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.ciphertextId, ciphertextId), gt(emailCodes.sentAt, windowStart)))
    .orderBy(desc(emailCodes.sentAt));
}

export async function isRecipientTokenValid(
  database: Queryable,
  { ciphertextId, tokenHash, purpose }: Omit<RecipientTokenRow, 'expiresAt'>,
  now: Date,
): Promise<boolean> {
  const condition = and(
    eq(recipientTokens.ciphertextId, ciphertextId),
    eq(recipientTokens.tokenHash, tokenHash),
    eq(recipientTokens.purpose, purpose),
    gt(recipientTokens.expiresAt, now),
  );
  return (await database.$count(recipientTokens, condition)) > 0;
}
