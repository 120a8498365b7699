import type { EnvelopeState, RequestKind } from '@ebbkey/shared';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns';
import { users } from './users';

export const envelopes = pgTable(
  'envelopes',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    requestKind: text().$type<RequestKind>().notNull(),
    note: text().notNull(),
    deviceName: text().notNull(),
    accessTokenHash: bytea().notNull(),
    resultExpiryHours: integer().notNull(),
    resultMaxOpens: integer().notNull(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    /** Lags behind `expiresAt` until the expiry job runs; read it through `getCurrentState`. */
    state: text().$type<EnvelopeState>().notNull().default('open'),
    submittedAt: timestamptz(),
    /** Becomes the `accessTokenHash` of the secret that approval creates. */
    secretAccessTokenHash: bytea(),
  },
  (table) => [
    index('envelopes_list_index').on(table.ownerId, table.createdAt, table.id),
    index('envelopes_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.state} in ('open', 'submitted')`),
    uniqueIndex('envelopes_idempotency_index').on(table.accessTokenHash, table.ownerId),
  ],
);
