import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from './columns';
import { organisations } from './organisations';
import { users } from './users';

export const invitations = pgTable(
  'invitations',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organisations.id, { onDelete: 'cascade' }),
    inviterId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    tokenHash: bytea().notNull().unique(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [unique().on(table.orgId, table.email), index().on(table.inviterId)],
);
