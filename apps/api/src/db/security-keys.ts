import type { Page, PageQuery, SecurityKey } from '@ebbkey/shared';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Database } from './database';
import { securityKeys } from './schema/security-keys';
import { listVisibleRows, type Viewer } from './shareables';

type SecurityKeyRow = typeof securityKeys.$inferSelect;

export async function listSecurityKeys(
  database: Database,
  viewer: Viewer,
  pageQuery: PageQuery,
): Promise<Page<SecurityKey>> {
  const page = await listVisibleRows(database, securityKeys, viewer, pageQuery);
  const items = page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { ...page, items };
}

export function findSecurityKeys(database: Database, ids: string[]): Promise<SecurityKeyRow[]> {
  return database.select().from(securityKeys).where(inArray(securityKeys.id, ids));
}

export async function insertSecurityKey(database: Database, row: SecurityKeyRow): Promise<void> {
  await database.insert(securityKeys).values(row);
}

/** Never lowers the count, whatever the order of concurrent assertions. */
export async function updateSignatureCount(
  database: Database,
  id: string,
  signatureCount: number,
): Promise<void> {
  await database
    .update(securityKeys)
    .set({ signatureCount })
    .where(and(eq(securityKeys.id, id), lt(securityKeys.signatureCount, signatureCount)));
}

/** Secrets keep the id in `requireKeyIds`, so removing a key never removes the requirement. */
export async function deleteSecurityKey(database: Database, id: string): Promise<void> {
  await database.delete(securityKeys).where(eq(securityKeys.id, id));
}
