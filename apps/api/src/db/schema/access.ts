import type { AccessResult } from '@ebbkey/shared';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ciphertexts } from './ciphertexts';
import { bytea, timestamptz } from './columns';
import { users } from './users';

/** `download_ready` counts towards the rate limit, but is not part of the owner's access log. */
export type RecordedResult = AccessResult | 'download_ready';

export const accessEvents = pgTable(
  'access_events',
  {
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: events outlive a deleted secret by 30 days. */
    secretId: text().notNull(),
    at: timestamptz().notNull(),
    /** The secret's `version` after this event, which orders events within a millisecond. */
    secretVersion: integer().notNull(),
    ip: text().notNull(),
    /** What the rate limit counts by: the IPv4 address, or the IPv6 /64. */
    network: text().notNull(),
    result: text().$type<RecordedResult>().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'access_events_pkey',
      columns: [table.ownerId, table.secretId, table.at, table.secretVersion],
    }),
    index('access_events_rate_index').on(table.secretId, table.network, table.at),
  ],
);

/** Only a secret's newest code is accepted. Older rows remain for the hourly sending limit. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: text().primaryKey(),
    ciphertextId: text()
      .notNull()
      .references(() => ciphertexts.id, { onDelete: 'cascade' }),
    codeHash: bytea().notNull(),
    sentAt: timestamptz().notNull(),
    failedTryCount: integer().notNull(),
    isConsumed: boolean().notNull(),
  },
  (table) => [index('email_codes_ciphertext_index').on(table.ciphertextId)],
);

export type TokenPurpose = 'download' | 'key_challenge';

/** Single-use values issued to a recipient: download tokens and WebAuthn challenges. */
export const recipientTokens = pgTable(
  'recipient_tokens',
  {
    ciphertextId: text()
      .notNull()
      .references(() => ciphertexts.id, { onDelete: 'cascade' }),
    tokenHash: bytea().notNull(),
    purpose: text().$type<TokenPurpose>().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ciphertextId, table.tokenHash] })],
);
