import type { Policy } from '@ebbkey/shared';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns';

export const organisations = pgTable('organisations', {
  id: text().primaryKey(),
  name: text().notNull(),
  policy: jsonb().$type<Policy>().notNull(),
  createdAt: timestamptz().notNull(),
});
