import type { LockReason, SecretState, SecretType } from '@ebbkey/shared';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns';
import { envelopes } from './envelopes';
import { users } from './users';

/** A secret's metadata, which outlives its ciphertext until the owner deletes it. */
export const secrets = pgTable(
  'secrets',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The owner's organisation at creation. Not a foreign key: the organisation may be deleted. */
    orgId: text(),
    /** Set when approving an envelope created the secret. */
    envelopeId: text().references(() => envelopes.id, { onDelete: 'cascade' }),
    type: text().$type<SecretType>().notNull(),
    title: text(),
    sizeBytes: integer().notNull(),
    accessTokenHash: bytea().notNull(),
    hasPin: boolean().notNull().default(false),
    emailCheck: text(),
    requireKeyIds: text().array().notNull().default([]),
    ipAllow: text().array().notNull().default([]),
    labelIds: text().array().notNull().default([]),
    maxOpens: integer().notNull(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    /** Lags behind `expiresAt` until the expiry job runs; read it through `getCurrentState`. */
    state: text().$type<SecretState>().notNull().default('active'),
    lockReason: text().$type<LockReason>(),
    openCount: integer().notNull().default(0),
    lastOpenedAt: timestamptz(),
    failedPinCount: integer().notNull().default(0),
    failedEmailCodeCount: integer().notNull().default(0),
    /** Incremented by every write that an access check depends on. */
    version: integer().notNull().default(0),
  },
  (table) => [
    index('secrets_list_index').on(table.ownerId, table.createdAt, table.id),
    // Most of an owner's secrets are destroyed. A filter by a live state would read them all.
    index('secrets_live_list_index')
      .on(table.ownerId, table.state, table.createdAt, table.id)
      .where(sql`${table.state} in ('active', 'locked')`),
    index('secrets_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.state} in ('active', 'locked')`),
    index('secrets_label_index')
      .using('gin', table.labelIds)
      .where(sql`cardinality(${table.labelIds}) > 0`),
    // An envelope's submitter chooses its secret's token, so that token need not be unique.
    uniqueIndex('secrets_idempotency_index')
      .on(table.accessTokenHash, table.ownerId)
      .where(sql`${table.envelopeId} is null`),
    uniqueIndex('secrets_envelope_index')
      .on(table.envelopeId)
      .where(sql`${table.envelopeId} is not null`),
    check('secrets_open_count_check', sql`${table.openCount} <= ${table.maxOpens}`),
  ],
);

/** Deleted secrets whose access log has not been purged yet. */
export const deletedSecrets = pgTable(
  'deleted_secrets',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deletedAt: timestamptz().notNull(),
  },
  (table) => [
    index('deleted_secrets_list_index').on(table.ownerId, table.deletedAt, table.id),
    index('deleted_secrets_purge_index').on(table.deletedAt),
  ],
);
