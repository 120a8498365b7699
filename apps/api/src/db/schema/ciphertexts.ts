import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { bytea } from './columns';
import { envelopes } from './envelopes';
import { secrets } from './secrets';

/**
 * The content of a secret, or of an envelope's unapproved response. Deleting the row is the one
 * operation that destroys: the file, email codes and recipient tokens cascade from it.
 */
export const ciphertexts = pgTable(
  'ciphertexts',
  {
    id: text().primaryKey(),
    secretId: text().references(() => secrets.id, { onDelete: 'cascade' }),
    envelopeId: text().references(() => envelopes.id, { onDelete: 'cascade' }),
    /** As base64url. */
    header: text().notNull(),
    /** `null` for a file, whose body is in `file_chunks`. */
    body: bytea(),
    sizeBytes: integer().notNull(),
    pinSalt: bytea(),
    pinHash: bytea(),
    /** For an envelope's response: the link key, encrypted to the owner's device. */
    sealedLinkKey: text(),
    /** For an envelope's response. No route returns it; it lets an operator trace abuse. */
    submitterIp: text(),
  },
  (table) => [
    uniqueIndex('ciphertexts_secret_index').on(table.secretId),
    uniqueIndex('ciphertexts_envelope_index')
      .on(table.envelopeId)
      .where(sql`${table.envelopeId} is not null`),
    check(
      'ciphertexts_parent_check',
      sql`num_nonnulls(${table.secretId}, ${table.envelopeId}) = 1`,
    ),
  ],
);
