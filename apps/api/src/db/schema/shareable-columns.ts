import { sql } from 'drizzle-orm';
import {
  check,
  index,
  text,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns';
import { organisations } from './organisations';
import { users } from './users';

/** Columns of a row that either one user (`ownerId`) or an organisation (`orgId`) owns. */
export const shareableColumns = {
  id: text().primaryKey(),
  ownerId: text().references(() => users.id, { onDelete: 'cascade' }),
  orgId: text().references(() => organisations.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  createdAt: timestamptz().notNull(),
};

export function createShareableConstraints(
  table: Record<'ownerId' | 'orgId', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    index().on(table.ownerId),
    index().on(table.orgId),
    check('exactly_one_owner', sql`num_nonnulls(${table.ownerId}, ${table.orgId}) = 1`),
  ];
}
