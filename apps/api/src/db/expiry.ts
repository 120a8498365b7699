// Each batch skips rows that another transaction has locked, so processes never wait for each other.
import { MAX_CONTENT_BYTES } from '@ebbkey/shared';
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

// Deleting a file takes time in proportion to its size. A batch that outlasted the statement
// timeout would fail on every run, so each is bounded in bytes as well as in rows.
export const MAX_BATCH_ROWS = 200;
const MAX_BATCH_FILES = 10;
const MAX_BATCH_BYTES = MAX_BATCH_FILES * MAX_CONTENT_BYTES.file;

/** Expires and destroys one batch of secrets, and returns their number. */
export async function expireSecrets(database: Queryable, now: Date): Promise<number> {
  const { rows } = await database.execute(sql`
    with due as (
      select id, size_bytes from secrets where ${hasLiveSecretState} and expires_at <= ${now}
      order by expires_at limit ${MAX_BATCH_ROWS} for update skip locked
    ), running_totals as (
      select id, sum(size_bytes) over (order by id) as total_bytes from due
    ), expired as (
      update secrets set state = 'expired', lock_reason = null, version = ${nextVersion}
      where id = any(array(select id from running_totals where total_bytes <= ${MAX_BATCH_BYTES}))
      returning id, ${notifyRefresh(secrets.ownerId)}
    ), destruction as (${deleteCiphertexts('secretId', sql`(select id from expired)`)})
    select from expired`);
  return rows.length;
}

/** Expires one batch of envelopes, destroys their responses, and returns their number. */
export async function expireEnvelopes(database: Queryable, now: Date): Promise<number> {
  const { rows } = await database.execute(sql`
    with expired as (
      update envelopes set state = 'expired'
      where id = any(array(
        select id from envelopes where ${hasLiveEnvelopeState} and expires_at <= ${now}
        order by expires_at limit ${MAX_BATCH_FILES} for update skip locked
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
