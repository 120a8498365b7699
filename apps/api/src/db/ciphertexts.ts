import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { ciphertexts } from './schema/ciphertexts';

/** A received `ciphertextBody`: in memory, or already stored as the chunks of a file. */
export type ReceivedBody =
  | { sizeBytes: number; body: Buffer; fileId: null }
  | { sizeBytes: number; body: null; fileId: string };

/**
 * The statement that destroys the content of the secrets or envelopes in `parentIds`. It takes
 * the header, body, PIN hash, file, email codes and recipient tokens. Deleting the parent row has
 * the same effect through its foreign key.
 */
export function deleteCiphertexts(
  parentColumn: 'secretId' | 'envelopeId',
  parentIds: string[] | SQLWrapper,
): SQL {
  return sql`delete from ${ciphertexts} where ${ciphertexts[parentColumn]} in ${parentIds}`;
}
