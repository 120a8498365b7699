import type { Label, Page, PageQuery } from '@ebbkey/shared';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from './database';
import { labels } from './schema/labels';
import { removeLabelFromSecrets } from './secrets';
import { listVisibleRows, type Ownership, type Viewer } from './shareables';

export function listLabels(
  database: Database,
  viewer: Viewer,
  pageQuery: PageQuery,
): Promise<Page<Label>> {
  return listVisibleRows(database, labels, viewer, pageQuery);
}

export async function insertLabel(
  database: Database,
  label: Label & Ownership,
  now: Date,
): Promise<void> {
  await database.insert(labels).values({ ...label, createdAt: now });
}

export async function updateLabel(database: Database, { id, name, color }: Label): Promise<void> {
  await database.update(labels).set({ name, color }).where(eq(labels.id, id));
}

export function deleteLabel(database: Database, id: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.delete(labels).where(eq(labels.id, id));
    await removeLabelFromSecrets(transaction, id);
  });
}
