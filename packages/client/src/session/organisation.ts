import type { Invitation, InvitationPreview, Member, Policy, Role } from '@ebbkey/shared';
import type { SendRequest } from '../api/http';
import { listAllItems } from '../api/lists';
import { UserFacingError } from '../open';
import { createCompleteList, type PagedList } from '../stores/paged-list';
import type { SendAccountChange } from './account';

export interface OrganisationService {
  /** Both lists are for admins, hold every row, and reload after each change below. */
  members: PagedList<Member>;
  invitations: PagedList<Invitation>;
  createOrganisation: (name: string) => Promise<void>;
  leaveOrganisation: () => Promise<void>;
  updatePolicy: (policy: Policy) => Promise<void>;
  updateMemberRole: (memberId: string, role: Role) => Promise<void>;
  removeMember: (memberId: string) => Promise<void>;
  inviteMember: (email: string) => Promise<void>;
  revokeInvitation: (invitationId: string) => Promise<void>;
  /** `invitationText` is the invitation's link or its token, as pasted. */
  previewInvitation: (invitationText: string) => Promise<InvitationPreview>;
  acceptInvitation: (invitationText: string) => Promise<void>;
}

export function createOrganisationService(
  sendRequest: SendRequest,
  sendAccountChange: SendAccountChange,
  userId: string,
): OrganisationService {
  const members = createCompleteList(() =>
    listAllItems<Member>(sendRequest, '/organisation/members'),
  );
  const invitations = createCompleteList(() =>
    listAllItems<Invitation>(sendRequest, '/organisation/invitations'),
  );

  return {
    members,
    invitations,
    createOrganisation: (name) => sendAccountChange('POST', '/organisation', { body: { name } }),
    leaveOrganisation: () => sendAccountChange('DELETE', `/organisation/members/${userId}`),
    updatePolicy: (policy) => sendAccountChange('PUT', '/organisation/policy', { body: policy }),
    updateMemberRole: async (memberId, role) => {
      await sendAccountChange('PATCH', `/organisation/members/${memberId}`, { body: { role } });
      await members.refreshList();
    },
    removeMember: async (memberId) => {
      await sendAccountChange('DELETE', `/organisation/members/${memberId}`);
      await members.refreshList();
    },
    inviteMember: async (email) => {
      await sendRequest('POST', '/organisation/invitations', { body: { email } });
      await invitations.refreshList();
    },
    revokeInvitation: async (invitationId) => {
      await sendRequest('DELETE', `/organisation/invitations/${invitationId}`);
      await invitations.refreshList();
    },
    previewInvitation: async (invitationText) => {
      const invitationToken = parseInvitationToken(invitationText);
      return sendRequest('POST', '/invitations/preview', { body: { invitationToken } });
    },
    acceptInvitation: async (invitationText) => {
      const invitationToken = parseInvitationToken(invitationText);
      await sendAccountChange('POST', '/invitations/accept', { body: { invitationToken } });
    },
  };
}

function parseInvitationToken(invitationText: string): string {
  const [, invitationToken] = /(?:^|[#\s"'<])([\w-]{43})(?![\w-])/.exec(invitationText) ?? [];
  if (invitationToken === undefined) {
    throw new UserFacingError('Paste the whole link or code from your invitation email');
  }
  return invitationToken;
}
