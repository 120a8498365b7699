import type { Invitation, Page, PageQuery } from '@ebbkey/shared';
import { and, eq, gt } from 'drizzle-orm';
import { hashToken } from '../tokens';
import type { Queryable } from './database';
import { createKeyset } from './paging';
import { invitations } from './schema/invitations';
import { organisations } from './schema/organisations';

export interface PendingInvitation {
  id: string;
  orgId: string;
  organisationName: string;
}

/** Replaces the organisation's earlier invitation to the same address, whose token stops working. */
export async function upsertInvitation(
  database: Queryable,
  invitation: typeof invitations.$inferInsert,
): Promise<void> {
  await database
    .insert(invitations)
    .values(invitation)
    .onConflictDoUpdate({ target: [invitations.orgId, invitations.email], set: invitation });
}

export async function listInvitations(
  database: Queryable,
  orgId: string,
  pageQuery: PageQuery,
  now: Date,
): Promise<Page<Invitation>> {
  const keyset = createKeyset(invitations.createdAt, invitations.id, pageQuery);
  const rows = await database
    .select()
    .from(invitations)
    .where(and(eq(invitations.orgId, orgId), gt(invitations.expiresAt, now), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  const items = rows.map((row) => ({ ...row, expiresAt: row.expiresAt.toISOString() }));
  return keyset.toPage(items, (row) => [row.createdAt, row.id]);
}

export async function findInvitation(
  database: Queryable,
  invitationToken: string,
  now: Date,
): Promise<PendingInvitation | null> {
  const { id, orgId, tokenHash, expiresAt } = invitations;
  const [invitation] = await database
    .select({ id, orgId, organisationName: organisations.name })
    .from(invitations)
    .innerJoin(organisations, eq(organisations.id, orgId))
    .where(and(eq(tokenHash, hashToken(invitationToken)), gt(expiresAt, now)));
  return invitation ?? null;
}

/** Returns whether the organisation had that invitation. */
export async function deleteInvitation(
  database: Queryable,
  { id, orgId }: { id: string; orgId: string },
): Promise<boolean> {
  const { rowCount } = await database
    .delete(invitations)
    .where(and(eq(invitations.id, id), eq(invitations.orgId, orgId)));
  return rowCount === 1;
}

export async function deleteInvitationsFrom(database: Queryable, inviterId: string): Promise<void> {
  await database.delete(invitations).where(eq(invitations.inviterId, inviterId));
}
