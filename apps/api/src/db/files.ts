// Each function takes a pool connection for one statement, so a slow client never holds one.
import { and, eq, isNull, sql, sum } from 'drizzle-orm';
import pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';
import { generateId } from '../tokens';
import { definePreparedQuery, runWithConnection, type Database, type Queryable } from './database';
import { DatabaseUnavailableError } from './database-errors';
import { fileChunks, files } from './schema/files';

const { placeholder } = sql;

/** The size of every chunk of a file except the last. */
export const FILE_CHUNK_BYTES = 256 * 1024;

// Binary COPY output: a 19-byte header, the row's field count (2) and field length (4), the field,
// and a 2-byte trailer.
const COPY_PREFIX_BYTES = 25;
const COPY_TRAILER_BYTES = 2;

/** Starts an upload and returns the file's id. */
export async function insertFile(database: Queryable, ownerId: string, now: Date): Promise<string> {
  const id = generateId();
  await database.insert(files).values({ id, ownerId, createdAt: now });
  return id;
}

const getInsertChunkStatement = definePreparedQuery((database) => {
  const file = database.$with('file').as(
    database
      .update(files)
      .set({ sizeBytes: sql`${files.sizeBytes} + ${placeholder('sizeBytes')}` })
      .where(eq(files.id, placeholder('fileId')))
      // A chunk need not wait for the disk: the commit of `attachFile` flushes everything before it.
      .returning({ setting: sql`set_config('synchronous_commit', 'off', true)`.as('setting') }),
  );
  return database
    .with(file)
    .insert(fileChunks)
    .values({
      fileId: placeholder('fileId'),
      chunkIndex: placeholder('chunkIndex'),
      bytes: placeholder('bytes'),
    })
    .prepare('insert_file_chunk');
});

export async function insertFileChunk(
  database: Queryable,
  chunk: typeof fileChunks.$inferInsert,
): Promise<void> {
  await getInsertChunkStatement(database).execute({ ...chunk, sizeBytes: chunk.bytes.length });
}

/**
 * Completes an upload.
 * @throws DatabaseUnavailableError if chunks are missing, as after a database crash meanwhile.
 */
export async function attachFile(
  transaction: Queryable,
  file: { fileId: string; ciphertextId: string; sizeBytes: number },
): Promise<void> {
  const { rowCount } = await transaction
    .update(files)
    .set({ ciphertextId: file.ciphertextId })
    .where(and(eq(files.id, file.fileId), eq(files.sizeBytes, file.sizeBytes)));
  if (rowCount !== 1) {
    throw new DatabaseUnavailableError(new Error(`no stored file has sizeBytes ${file.sizeBytes}`));
  }
}

/** Deletes an upload unless it has been completed. */
export async function deleteUnattachedFile(database: Queryable, fileId: string): Promise<void> {
  await database.delete(files).where(and(eq(files.id, fileId), isNull(files.ciphertextId)));
}

/** Includes uploads in progress, so that simultaneous uploads cannot pass the quota together. */
export async function getStoredFileBytes(database: Queryable, ownerId: string): Promise<number> {
  const [total] = await database
    .select({ sizeBytes: sum(files.sizeBytes).mapWith(Number) })
    .from(files)
    .where(eq(files.ownerId, ownerId));
  return total?.sizeBytes ?? 0;
}

/**
 * Returns `null` if the file has been destroyed. Reads with binary COPY, because SELECT returns
 * `bytea` as hexadecimal text, which takes three times as long. COPY has no bind parameters.
 */
export async function readFileChunk(
  database: Database,
  ciphertextId: string,
  chunkIndex: number,
): Promise<Buffer | null> {
  const statement = `copy (
    select bytes from file_chunks
    where file_id = (select id from files where ciphertext_id = ${pg.escapeLiteral(ciphertextId)})
      and chunk_index = ${chunkIndex}
  ) to stdout (format binary)`;
  const output = await runWithConnection(database, async (client) => {
    try {
      return Buffer.concat((await client.query(copyTo(statement)).toArray()) as Buffer[]);
    } catch (error) {
      throw new DatabaseUnavailableError(error);
    }
  });
  if (output.length < COPY_PREFIX_BYTES) return null;
  return output.subarray(COPY_PREFIX_BYTES, -COPY_TRAILER_BYTES);
}
