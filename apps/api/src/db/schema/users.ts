import type { Role } from '@ebbkey/shared';
import { index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns';
import type { AppleGrant } from '../../auth/identity';
import { organisations } from './organisations';

export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    issuer: text().notNull(),
    subject: text().notNull(),
    email: text(),
    orgId: text().references(() => organisations.id),
    role: text().$type<Role>().notNull().default('member'),
    appleGrant: jsonb().$type<AppleGrant>(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [unique().on(table.issuer, table.subject), index().on(table.orgId)],
);
