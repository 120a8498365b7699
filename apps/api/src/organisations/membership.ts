import {
  MAX_EXPIRY_HOURS,
  MAX_OPENS,
  type Member,
  type Organisation,
  type Policy,
  type Role,
  type User,
} from '@ebbkey/shared';
import { requireAdminOrgId, requireOrgId } from '../auth/permissions';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { deleteInvitationsFrom } from '../db/invitations';
import { addMember, clearMembership, findOtherRoles, updateRole } from '../db/members';
import { deleteOrganisation, insertOrganisation, lockOrganisation } from '../db/organisations';
import { lockMemberSecrets } from '../db/secret-locks';
import type { Session } from '../db/sessions';
import { findUser } from '../db/users';
import type { ApiDependencies } from '../dependencies';
import { createNotFoundError, HttpError } from '../http/http-error';
import { generateId } from '../tokens';

const UNRESTRICTED_POLICY: Policy = {
  maxExpiryHours: MAX_EXPIRY_HOURS,
  requiredProtection: null,
  maxOpens: MAX_OPENS,
};

/**
 * Runs `change` while no other change to the caller's organisation runs, and passes it the caller
 * as of that moment. Two admins who demote each other at once therefore cannot both succeed.
 */
export function runWithOrganisationLock<Result>(
  database: Database,
  session: Session,
  change: (transaction: Queryable, caller: User, organisation: Organisation) => Promise<Result>,
): Promise<Result> {
  const orgId = requireOrgId(session);
  return runTransaction(database, async (transaction) => {
    const organisation = await lockOrganisation(transaction, orgId);
    const caller = await findUser(transaction, session.userId);
    if (organisation === null || caller?.orgId !== orgId) throw createNotFoundError('organisation');
    return change(transaction, caller, organisation);
  });
}

export async function createOrganisation(
  { database, clock }: ApiDependencies,
  { userId }: Session,
  name: string,
): Promise<Organisation> {
  const organisation = { id: generateId(), name, policy: UNRESTRICTED_POLICY };
  await runTransaction(database, async (transaction) => {
    await insertOrganisation(transaction, organisation, clock.now());
    await joinOrganisation(transaction, userId, { orgId: organisation.id, role: 'admin' });
  });
  return organisation;
}

export async function joinOrganisation(
  transaction: Queryable,
  userId: string,
  membership: { orgId: string; role: Role },
): Promise<void> {
  if (await addMember(transaction, userId, membership)) return;
  throw new HttpError(409, 'already_member', 'You are already in an organisation');
}

export function changeRole(
  { database }: ApiDependencies,
  session: Session,
  memberId: string,
  role: Role,
): Promise<Member> {
  return runWithOrganisationLock(database, session, async (transaction, caller) => {
    const orgId = requireAdminOrgId(caller);
    const member = await requireMember(transaction, orgId, memberId);
    if (role !== 'admin') assertAdminRemains(await findOtherRoles(transaction, orgId, memberId));
    await updateRole(transaction, memberId, role);
    return { ...member, role };
  });
}

/** An admin removes anyone; a member removes only themself. */
export function removeMember(
  { database, clock }: ApiDependencies,
  session: Session,
  memberId: string,
): Promise<void> {
  return runWithOrganisationLock(database, session, async (transaction, caller, { id: orgId }) => {
    if (memberId !== caller.id) requireAdminOrgId(caller);
    await requireMember(transaction, orgId, memberId);
    const otherRoles = await findOtherRoles(transaction, orgId, memberId);
    const isLastMember = otherRoles.length === 0;
    if (!isLastMember) assertAdminRemains(otherRoles);

    await clearMembership(transaction, memberId);
    await lockMemberSecrets(transaction, { ownerId: memberId, orgId }, clock.now());
    // Otherwise a removed admin could return with an invitation that they sent to themself.
    await deleteInvitationsFrom(transaction, memberId);
    if (isLastMember) await deleteOrganisation(transaction, orgId);
  });
}

async function requireMember(transaction: Queryable, orgId: string, id: string): Promise<User> {
  const user = await findUser(transaction, id);
  if (user?.orgId !== orgId) throw createNotFoundError('member');
  return user;
}

function assertAdminRemains(remainingRoles: Role[]): void {
  if (remainingRoles.includes('admin')) return;
  const message = 'Your organisation needs an admin. Make another member an admin first.';
  throw new HttpError(409, 'last_admin', message);
}
