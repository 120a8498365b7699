import { SECONDS_PER_DAY, type Invitation, type Organisation } from '@ebbkey/shared';
import { requireAdminOrgId } from '../auth/permissions';
import { addSeconds } from '../clock';
import { runTransaction } from '../db/database';
import {
  deleteInvitation,
  findInvitation,
  upsertInvitation,
  type PendingInvitation,
} from '../db/invitations';
import { lockOrganisation } from '../db/organisations';
import type { Session } from '../db/sessions';
import type { ApiDependencies } from '../dependencies';
import { createInvitationMessage } from '../email/invitation-message';
import { HttpError } from '../http/http-error';
import { generateId, generateToken, hashToken } from '../tokens';
import { joinOrganisation, runWithOrganisationLock } from './membership';

const INVITATION_LIFETIME_DAYS = 7;

export async function sendInvitation(
  { config, database, clock, mailer }: ApiDependencies,
  session: Session,
  email: string,
): Promise<Invitation> {
  const id = generateId();
  const invitationToken = generateToken();
  const createdAt = clock.now();
  const expiresAt = addSeconds(createdAt, INVITATION_LIFETIME_DAYS * SECONDS_PER_DAY);
  const invitation = { id, email, tokenHash: hashToken(invitationToken), createdAt, expiresAt };

  const organisation = await runWithOrganisationLock(
    database,
    session,
    async (transaction, caller, lockedOrganisation) => {
      const orgId = requireAdminOrgId(caller);
      await upsertInvitation(transaction, { ...invitation, orgId, inviterId: caller.id });
      return lockedOrganisation;
    },
  );

  const message = createInvitationMessage({
    publicUrl: config.publicUrl,
    organisationName: organisation.name,
    inviterEmail: session.email,
    invitationToken,
    lifetimeDays: INVITATION_LIFETIME_DAYS,
  });
  try {
    await mailer.sendMail({ to: email, ...message });
  } catch (cause) {
    await deleteInvitation(database, { id, orgId: organisation.id });
    const userMessage = 'The invitation could not be sent. Check the address and try again.';
    throw new HttpError(503, 'mail_unavailable', userMessage, { cause });
  }
  return { id, email, expiresAt: expiresAt.toISOString() };
}

export async function requireInvitation(
  { database, clock }: ApiDependencies,
  invitationToken: string,
): Promise<PendingInvitation> {
  const invitation = await findInvitation(database, invitationToken, clock.now());
  if (invitation === null) throw createInvalidInvitationError();
  return invitation;
}

/**
 * The token alone proves that the invitation reached the caller. Their account's address need not
 * match, because Apple may hide or omit it.
 */
export async function acceptInvitation(
  dependencies: ApiDependencies,
  { userId }: Session,
  invitationToken: string,
): Promise<Organisation> {
  const invitation = await requireInvitation(dependencies, invitationToken);
  return runTransaction(dependencies.database, async (transaction) => {
    const organisation = await lockOrganisation(transaction, invitation.orgId);
    const wasPending = await deleteInvitation(transaction, invitation);
    if (organisation === null || !wasPending) throw createInvalidInvitationError();
    await joinOrganisation(transaction, userId, { orgId: organisation.id, role: 'member' });
    return organisation;
  });
}

function createInvalidInvitationError(): HttpError {
  const message = 'This invitation has expired or was already used. Ask for a new one.';
  return new HttpError(404, 'not_found', message);
}
