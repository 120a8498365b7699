import {
  formatCount,
  formatDuration,
  SECONDS_PER_HOUR,
  type Protections,
  type Role,
  type Template,
} from '@ebbkey/shared';

export const PROTECTIONS = ['pin', 'email', 'key'] as const;

export const PROTECTION_NAMES: Record<keyof Protections | 'none', string> = {
  none: 'None',
  pin: 'PIN',
  email: 'Email check',
  key: 'Security key',
};

export const PROTECTION_HINTS: Record<keyof Protections, string> = {
  pin: 'Send it separately. Five wrong tries lock the link.',
  email: 'The recipient enters a code sent to their address.',
  key: 'The recipient must hold one of the chosen keys.',
};

export const TITLE_HINT = 'Only you see the title. It isn’t encrypted, so keep secrets out of it.';

export const ONE_TIME_HINT = 'Destroyed after the first view';

export const LABELS_EXPLANATION =
  'Group your secrets and filter the list. Recipients never see labels.';

export const ROLE_NAMES: Record<Role, string> = { member: 'Member', admin: 'Admin' };

export function listProtectionNames(protections: Protections): string[] {
  return PROTECTIONS.filter((protection) => protections[protection]).map(
    (protection) => PROTECTION_NAMES[protection],
  );
}

/** Returns "One-time" or "3 opens". */
export function formatMaxOpens(maxOpens: number): string {
  return maxOpens === 1 ? 'One-time' : formatCount(maxOpens, 'open');
}

/** Returns "3 opens · 7 days · PIN". */
export function summarizeTemplate({ maxOpens, expiryHours, protections }: Template): string {
  const lifetime = formatDuration(expiryHours * SECONDS_PER_HOUR);
  return [formatMaxOpens(maxOpens), lifetime, ...listProtectionNames(protections)].join(' · ');
}
