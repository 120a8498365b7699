import { bigint, boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns';
import { sessions } from './sessions';
import { createShareableConstraints, shareableColumns } from './shareable-columns';

export const securityKeys = pgTable(
  'security_keys',
  {
    ...shareableColumns,
    credentialId: text().notNull(),
    /** The COSE key as base64url. */
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    transports: text().array().notNull(),
  },
  createShareableConstraints,
);

/** Registrations that a session has started. Revoking the session cancels them. */
export const keyRegistrations = pgTable('key_registrations', {
  tokenHash: bytea().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  isShared: boolean().notNull(),
  challenge: text().notNull(),
  expiresAt: timestamptz().notNull(),
});
