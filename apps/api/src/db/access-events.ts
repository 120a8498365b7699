import type { AccessEvent, AccessResult, Page, PageQuery } from '@ebbkey/shared';
import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from './database';
import { createKeyset } from './paging';
import { accessEvents } from './schema/access';
import type { OwnedId } from './secrets';

export async function listAccessEvents(
  database: Queryable,
  { id, ownerId }: OwnedId,
  pageQuery: PageQuery,
): Promise<Page<AccessEvent>> {
  const keyset = createKeyset(accessEvents.at, accessEvents.secretVersion, pageQuery);
  const rows = await database
    .select()
    .from(accessEvents)
    .where(
      and(
        eq(accessEvents.ownerId, ownerId),
        eq(accessEvents.secretId, id),
        ne(accessEvents.result, 'download_ready'),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  const { items, nextCursor } = keyset.toPage(rows, (row) => [row.at, row.secretVersion]);
  return {
    items: items.map((row) => ({
      id: `${row.secretId}.${row.secretVersion}`,
      at: row.at.toISOString(),
      ip: row.ip,
      result: row.result as AccessResult,
    })),
    nextCursor,
  };
}
