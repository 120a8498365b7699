// Each batch skips rows that another transaction has locked, so processes never wait for each other.
import { and, isNull, lte, sql } from 'drizzle-orm';
import { addSeconds } from '../clock';
import { RATE_WINDOW_SECONDS } from './access-snapshot';
import { deleteCiphertexts } from './ciphertexts';
import type { Queryable } from './database';
import { notifyRefresh } from './notifications';
import { emailCodes, recipientTokens } from './schema/access';
import { envelopes } from './schema/envelopes';
import { files } from './schema/files';
import { secrets } from './schema/secrets';
import { nextVersion } from './secret-locks';
import { hasLiveEnvelopeState, hasLiveSecretState } from './states';

/** Expires and destroys up to `batchSize` secrets, and returns their number. */
export async function expireSecrets(
  database: Queryable,
  now: Date,
  batchSize: number,
): Promise<number> {
  const { rows } = await database.execute(sql`
    with expired as (
      update secrets set state = 'expired', lock_reason = null, version = ${nextVersion}
      where id = any(array(
        select id from secrets where ${hasLiveSecretState} and expires_at <= ${now}
        order by expires_at limit ${batchSize} for update skip locked
      ))
      returning id, ${notifyRefresh(secrets.ownerId)}
    ), destruction as (${deleteCiphertexts('secretId', sql`(select id from expired)`)})
    select from expired`);
  return rows.length;
}

/** Expires up to `batchSize` envelopes, destroys their responses, and returns their number. */
export async function expireEnvelopes(
  database: Queryable,
  now: Date,
  batchSize: number,
): Promise<number> {
  const { rows } = await database.execute(sql`
    with expired as (
      update envelopes set state = 'expired'
      where id = any(array(
        select id from envelopes where ${hasLiveEnvelopeState} and expires_at <= ${now}
        order by expires_at limit ${batchSize} for update skip locked
      ))
      returning id, ${notifyRefresh(envelopes.ownerId)}
    ), destruction as (${deleteCiphertexts('envelopeId', sql`(select id from expired)`)})
    select from expired`);
  return rows.length;
}

/** Removes the incomplete uploads of a process that was killed or lost its connection. */
export async function deleteAbandonedFiles(database: Queryable, startedBy: Date): Promise<void> {
  await database
    .delete(files)
    .where(and(isNull(files.ciphertextId), lte(files.createdAt, startedBy)));
}

/** Removes the tokens and email codes that no access check reads any longer. */
export async function deleteExpiredProofs(database: Queryable, now: Date): Promise<void> {
  const windowStart = addSeconds(now, -RATE_WINDOW_SECONDS);
  await database.delete(recipientTokens).where(lte(recipientTokens.expiresAt, now));
  await database.delete(emailCodes).where(lte(emailCodes.sentAt, windowStart));
}
