import type { Role } from '@ebbkey/shared';
import type { Queryable } from '../db/database';
import { labels } from '../db/schema/labels';
import { securityKeys } from '../db/schema/security-keys';
import { templates } from '../db/schema/templates';
import { findVisibleRows, type Ownership, type Viewer } from '../db/shareables';
import { createNotFoundError, HttpError } from '../http/http-error';

const SHAREABLE_TABLES = { label: labels, template: templates, 'security key': securityKeys };
type ShareableKind = keyof typeof SHAREABLE_TABLES;

interface Membership {
  orgId: string | null;
  role: Role;
}

/** @throws {HttpError} 404 without an organisation. */
export function requireOrgId({ orgId }: Membership): string {
  if (orgId === null) throw new HttpError(404, 'not_found', 'You are not in an organisation');
  return orgId;
}

/** @throws {HttpError} 404 without an organisation, and 403 for a member who is not an admin. */
export function requireAdminOrgId(membership: Membership): string {
  const orgId = requireOrgId(membership);
  if (membership.role !== 'admin') {
    throw new HttpError(403, 'admin_required', 'Only an admin of your organisation can do this');
  }
  return orgId;
}

/** Decides who owns a new label, template or security key. Only an admin creates shared ones. */
export function getOwnership(caller: Viewer & Membership, isShared: boolean): Ownership {
  return isShared
    ? { ownerId: null, orgId: requireAdminOrgId(caller) }
    : { ownerId: caller.userId, orgId: null };
}

/** @throws {HttpError} 404 unless the caller can see the item, and 403 if it is read-only to them. */
export async function requireEditableItem(
  database: Queryable,
  caller: Viewer & Membership,
  kind: ShareableKind,
  id: string,
): Promise<{ id: string; isShared: boolean }> {
  const [item] = await findVisibleRows(database, SHAREABLE_TABLES[kind], caller, [id]);
  if (item === undefined) throw createNotFoundError(kind);
  if (item.isShared) requireAdminOrgId(caller);
  return item;
}

/** @throws {HttpError} 422 unless the viewer or their organisation owns every id. */
export async function assertOwnedIds(
  database: Queryable,
  viewer: Viewer,
  { labelIds, requireKeyIds }: { labelIds: string[]; requireKeyIds: string[] },
): Promise<void> {
  await requireOwnedItems(database, viewer, 'label', labelIds);
  await requireOwnedItems(database, viewer, 'security key', requireKeyIds);
}

/** `ids` must hold no duplicate. */
export async function requireOwnedItems(
  database: Queryable,
  viewer: Viewer,
  kind: ShareableKind,
  ids: string[],
): Promise<{ isShared: boolean }[]> {
  const items = await findVisibleRows(database, SHAREABLE_TABLES[kind], viewer, ids);
  if (items.length < ids.length) {
    throw new HttpError(422, 'unknown_reference', `A ${kind} that you chose no longer exists`);
  }
  return items;
}
