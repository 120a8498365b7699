import { INVITATION_PATH } from '@ebbkey/shared';

interface InvitationDetails {
  publicUrl: string;
  organisationName: string;
  inviterEmail: string | null;
  invitationToken: string;
  lifetimeDays: number;
}

/** The subject is fixed and the body is plain text, so an organisation's name stays text. */
export function createInvitationMessage(details: InvitationDetails): {
  subject: string;
  text: string;
} {
  const inviter = details.inviterEmail ?? 'An admin';
  const singleLineName = details.organisationName.replace(/\s+/g, ' ');
  const paragraphs = [
    `${inviter} invited you to join “${singleLineName}” on Ebbkey.`,
    'Open this link, or paste it into Settings in the Ebbkey app:',
    `${details.publicUrl}${INVITATION_PATH}#${details.invitationToken}`,
    `It works once, for ${details.lifetimeDays} days. If you didn’t expect it, ignore this email.`,
  ];
  return { subject: 'You are invited to an organisation on Ebbkey', text: paragraphs.join('\n\n') };
}
