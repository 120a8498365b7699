import { formatCount, type Member } from '@ebbkey/shared';

export const ORGANISATION_EXPLANATION =
  'An organisation shares templates, labels and security keys, and sets limits for new secrets. Admins never see members’ secrets.';

export const MEMBERSHIP_EXPLANATION =
  'Its policy will apply to your new secrets. Its admins can’t see them, but leaving or being removed locks them.';

export const NEW_ORGANISATION_HINT = 'You become its first admin.';

export const INVITATION_EMAIL_HINT = 'They get a link that works once, for seven days.';

export const INVITATION_LINK_HINT = 'Paste the link from your invitation email.';

export function getMemberName({ email }: Pick<Member, 'email'>): string {
  return email ?? 'No email address';
}

export function describeRevokedSessions(revokedCount: number): string {
  return revokedCount === 0
    ? 'No other device was signed in'
    : `Signed out ${formatCount(revokedCount, 'other device')}`;
}
