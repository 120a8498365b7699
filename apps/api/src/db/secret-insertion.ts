import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { generateId } from '../tokens';
import type { ReceivedBody } from './ciphertexts';
import { definePreparedQuery, runTransaction, type Database, type Queryable } from './database';
import { attachFile } from './files';
import { queueSecretChange } from './notification-queue';
import { secrets } from './schema/secrets';
import type { SecretRow } from './secrets';

const { placeholder } = sql;

const secretValues = {
  id: placeholder('id'),
  ownerId: placeholder('ownerId'),
  type: placeholder('type'),
  title: placeholder('title'),
  sizeBytes: placeholder('sizeBytes'),
  accessTokenHash: placeholder('accessTokenHash'),
  hasPin: placeholder('hasPin'),
  emailCheck: placeholder('emailCheck'),
  requireKeyIds: placeholder('requireKeyIds'),
  ipAllow: placeholder('ipAllow'),
  labelIds: placeholder('labelIds'),
  maxOpens: placeholder('maxOpens'),
  createdAt: placeholder('createdAt'),
  expiresAt: placeholder('expiresAt'),
};

export type NewSecret = Pick<SecretRow, keyof typeof secretValues> &
  ReceivedBody & { header: string; pinSalt: Buffer | null; pinHash: Buffer | null };

/**
 * The owner's organisation at the moment of insertion, which after an upload may differ from the
 * session's. The row lock orders the insertion before or after a simultaneous removal.
 */
export function selectOwnerOrgId(ownerId: string | Placeholder): SQL {
  return sql`(select org_id from users where id = ${ownerId} for share)`;
}

const getInsertStatement = definePreparedQuery((database) => {
  const secret = database.$with('secret').as(
    database
      .insert(secrets)
      .values({ ...secretValues, orgId: selectOwnerOrgId(secretValues.ownerId) })
      .onConflictDoNothing()
      .returning(),
  );
  const ciphertext = database.$with('ciphertext', {}).as(sql`
    insert into ciphertexts (id, secret_id, header, body, size_bytes, pin_salt, pin_hash)
    select ${placeholder('ciphertextId')}, id, ${placeholder('header')}, ${placeholder('body')},
      size_bytes, ${placeholder('pinSalt')}, ${placeholder('pinHash')}
    from secret`);
  return database.with(secret, ciphertext).select().from(secret).prepare('insert_secret');
});

/** Stores a secret and its ciphertext atomically, or returns `null` if its token is in use. */
export async function insertSecret(
  database: Database,
  newSecret: NewSecret,
): Promise<SecretRow | null> {
  const values = { ...newSecret, ciphertextId: generateId() };

  async function executeInsert(queryable: Queryable): Promise<SecretRow | null> {
    const [row = null] = await getInsertStatement(queryable).execute(values);
    if (row !== null && values.fileId !== null) await attachFile(queryable, values);
    return row;
  }

  const isSingleStatement = values.fileId === null;
  const row = await (isSingleStatement
    ? executeInsert(database)
    : runTransaction(database, executeInsert));
  if (row !== null) queueSecretChange(database, row);
  return row;
}
