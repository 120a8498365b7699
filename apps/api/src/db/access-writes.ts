import { and, eq, sql } from 'drizzle-orm';
import type { ClientAddress } from '../http/client-address';
import type { EmailCodeRow, RecipientTokenRow } from './access-snapshot';
import { deleteCiphertexts } from './ciphertexts';
import { definePreparedQuery, runTransaction, type Database, type Queryable } from './database';
import { queueSecretChange } from './notification-queue';
import { emailCodes, recipientTokens, type RecordedResult } from './schema/access';
import { secrets } from './schema/secrets';
import { nextVersion } from './secret-locks';
import type { SecretRow } from './secrets';

const { placeholder } = sql;

const secretChanges = {
  state: sql`${placeholder('state')}`,
  lockReason: sql`${placeholder('lockReason')}`,
  openCount: sql`${placeholder('openCount')}`,
  lastOpenedAt: sql`${placeholder('lastOpenedAt')}`,
  failedPinCount: sql`${placeholder('failedPinCount')}`,
  failedEmailCodeCount: sql`${placeholder('failedEmailCodeCount')}`,
};

export type ProofChange =
  | { type: 'save_email_code'; emailCode: EmailCodeRow }
  | { type: 'issue_token'; token: RecipientTokenRow }
  | { type: 'consume_token'; token: Pick<RecipientTokenRow, 'ciphertextId' | 'tokenHash'> };

/** What one access request stores. An empty write only increments the secret's `version`. */
export interface AccessWrite {
  result?: RecordedResult;
  secretChanges?: Partial<Pick<SecretRow, keyof typeof secretChanges>>;
  proofChanges?: ProofChange[];
}

const getWriteStatement = definePreparedQuery((database) => {
  const secret = database.$with('secret').as(
    database
      .update(secrets)
      .set({ ...secretChanges, version: nextVersion })
      .where(and(eq(secrets.id, placeholder('id')), eq(secrets.version, placeholder('version'))))
      .returning({
        id: secrets.id,
        ownerId: secrets.ownerId,
        state: secrets.state,
        version: secrets.version,
      }),
  );
  const event = database.$with('event', {}).as(sql`
    insert into access_events (owner_id, secret_id, secret_version, at, ip, network, result)
    select owner_id, id, version, ${placeholder('now')}, ${placeholder('ip')},
      ${placeholder('network')}, ${placeholder('result')}
    from secret where ${placeholder('result')}::text is not null`);
  const destruction = database
    .$with('destruction', {})
    .as(deleteCiphertexts('secretId', sql`(select id from secret where state = 'exhausted')`));
  return database
    .with(secret, event, destruction)
    .select({ id: secret.id })
    .from(secret)
    .prepare('write_access');
});

/**
 * Atomically updates the secret, records the event and, on the last open, destroys the ciphertext.
 * Stores nothing and returns `false` if the secret has changed since `secret` was read.
 */
export async function commitAccessWrite(
  database: Database,
  { secret, address, now }: { secret: SecretRow; address: ClientAddress; now: Date },
  write: AccessWrite,
): Promise<boolean> {
  const values = {
    ...secret,
    ...write.secretChanges,
    ...address,
    now,
    result: write.result ?? null,
  };
  // Destruction takes every email code and token with it, which leaves none to change.
  const proofChanges = values.state === 'exhausted' ? [] : (write.proofChanges ?? []);

  async function executeWrite(queryable: Queryable): Promise<boolean> {
    const updatedRows = await getWriteStatement(queryable).execute(values);
    if (updatedRows.length === 0) return false;
    for (const change of proofChanges) await applyProofChange(queryable, change);
    return true;
  }

  const isSingleStatement = proofChanges.length === 0;
  const isCommitted = await (isSingleStatement
    ? executeWrite(database)
    : runTransaction(database, executeWrite));
  if (isCommitted && write.result !== undefined) queueSecretChange(database, secret);
  return isCommitted;
}

/** Removes a code that could not be sent, so that it is neither accepted nor counted as sent. */
export function discardEmailCode(
  database: Database,
  secretId: string,
  emailCodeId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.update(secrets).set({ version: nextVersion }).where(eq(secrets.id, secretId));
    await transaction.delete(emailCodes).where(eq(emailCodes.id, emailCodeId));
  });
}

function applyProofChange(transaction: Queryable, change: ProofChange): Promise<unknown> {
  switch (change.type) {
    case 'save_email_code':
      return transaction
        .insert(emailCodes)
        .values(change.emailCode)
        .onConflictDoUpdate({ target: emailCodes.id, set: change.emailCode });
    case 'issue_token':
      return transaction.insert(recipientTokens).values(change.token);
    case 'consume_token':
      return transaction
        .delete(recipientTokens)
        .where(
          and(
            eq(recipientTokens.ciphertextId, change.token.ciphertextId),
            eq(recipientTokens.tokenHash, change.token.tokenHash),
          ),
        );
  }
}
