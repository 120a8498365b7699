// Queries common to labels, templates and security keys, which a user or an organisation owns.
import type { Page, PageQuery } from '@ebbkey/shared';
import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './database';
import { createKeyset } from './paging';
import type { labels } from './schema/labels';
import type { securityKeys } from './schema/security-keys';
import type { templates } from './schema/templates';

export type ShareableTable = typeof labels | typeof templates | typeof securityKeys;

/** Exactly one of the two is set. */
export interface Ownership {
  ownerId: string | null;
  orgId: string | null;
}

export interface Viewer {
  userId: string;
  orgId: string | null;
}

function createVisibilityCondition(table: ShareableTable, { userId, orgId }: Viewer): SQL {
  // A null `orgId` matches no row in SQL.
  return sql`(${table.ownerId} = ${userId} or ${table.orgId} = ${orgId})`;
}

/** Lists the viewer's own rows together with their organisation's. */
export async function listVisibleRows<Table extends ShareableTable>(
  database: Queryable,
  table: Table,
  viewer: Viewer,
  pageQuery: PageQuery,
): Promise<Page<Table['$inferSelect'] & { isShared: boolean }>> {
  const keyset = createKeyset(table.createdAt, table.id, pageQuery);
  const rows: Table['$inferSelect'][] = await database
    .select()
    .from<ShareableTable>(table)
    .where(and(createVisibilityCondition(table, viewer), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  const items = rows.map((row) => ({ ...row, isShared: row.orgId !== null }));
  return keyset.toPage(items, (row) => [row.createdAt, row.id]);
}

/** Returns those of `ids` that the viewer or their organisation owns. */
export async function findVisibleRows(
  database: Queryable,
  table: ShareableTable,
  viewer: Viewer,
  ids: string[],
): Promise<{ id: string; isShared: boolean }[]> {
  if (ids.length === 0) return [];
  return database
    .select({ id: table.id, isShared: sql<boolean>`${table.orgId} is not null` })
    .from(table)
    .where(and(inArray(table.id, ids), createVisibilityCondition(table, viewer)));
}
