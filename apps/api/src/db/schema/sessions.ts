import type { SignInProvider } from '@ebbkey/shared';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    tokenHash: bytea().notNull().unique(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** Nonces issued for native sign-in and not yet used. */
export const signInNonces = pgTable('sign_in_nonces', {
  nonceHash: bytea().primaryKey(),
  expiresAt: timestamptz().notNull(),
});

/** Browser sign-ins that wait for the identity provider's callback. */
export const authorizationRequests = pgTable('authorization_requests', {
  stateHash: bytea().primaryKey(),
  provider: text().$type<SignInProvider>().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  clientRedirectUri: text().notNull(),
  clientState: text().notNull(),
  clientCodeChallenge: text().notNull(),
  expiresAt: timestamptz().notNull(),
});

/** Codes that a client has not yet exchanged for a session. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: bytea().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeChallenge: text().notNull(),
  expiresAt: timestamptz().notNull(),
});
