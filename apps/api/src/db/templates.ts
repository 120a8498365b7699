import type { Page, PageQuery, Template } from '@ebbkey/shared';
import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { labels } from './schema/labels';
import { templates } from './schema/templates';
import { findVisibleRows, listVisibleRows, type Ownership, type Viewer } from './shareables';

/** Omits labels that were deleted, or that belong to an organisation that the viewer has left. */
export async function listTemplates(
  database: Database,
  viewer: Viewer,
  pageQuery: PageQuery,
): Promise<Page<Template>> {
  const page = await listVisibleRows(database, templates, viewer, pageQuery);
  const storedLabelIds = page.items.flatMap((template) => template.labelIds);
  const visibleLabels = await findVisibleRows(database, labels, viewer, storedLabelIds);
  const visibleLabelIds = new Set(visibleLabels.map((label) => label.id));
  const items = page.items.map((template) => ({
    ...template,
    labelIds: template.labelIds.filter((id) => visibleLabelIds.has(id)),
  }));
  return { ...page, items };
}

export async function insertTemplate(
  database: Database,
  template: Template & Ownership,
  now: Date,
): Promise<void> {
  await database.insert(templates).values({ ...template, createdAt: now });
}

export async function updateTemplate(database: Database, template: Template): Promise<void> {
  const { id, name, expiryHours, maxOpens, protections, ipAllow, labelIds } = template;
  await database
    .update(templates)
    .set({ name, expiryHours, maxOpens, protections, ipAllow, labelIds })
    .where(eq(templates.id, id));
}

export async function deleteTemplate(database: Database, id: string): Promise<void> {
  await database.delete(templates).where(eq(templates.id, id));
}
