import { index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { ciphertexts } from './ciphertexts';
import { bytea, timestamptz } from './columns';
import { users } from './users';

/** The body of a file's ciphertext. It counts against the quota of `ownerId`. */
export const files = pgTable(
  'files',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** `null` until the upload is complete. */
    ciphertextId: text().references(() => ciphertexts.id, { onDelete: 'cascade' }),
    /** Grows with each stored chunk. */
    sizeBytes: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index('files_owner_index').on(table.ownerId),
    uniqueIndex('files_ciphertext_index').on(table.ciphertextId),
  ],
);

export const fileChunks = pgTable(
  'file_chunks',
  {
    fileId: text()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.chunkIndex] })],
);
