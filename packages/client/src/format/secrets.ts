import {
  formatTimeSpan,
  SECRET_TYPE_NAMES,
  type AccessResult,
  type ColorName,
  type LockReason,
  type Secret,
  type SecretState,
  type SecretType,
} from '@ebbkey/shared';
import { getSecretState, isDestroyed } from '../secret-state';
import { formatMaxOpens, listProtectionNames } from './settings';
import { formatCountdown, formatDateTime, formatTimeAgo } from './time';

const SHORT_ID_LENGTH = 4;

export interface StatusText {
  name: string;
  color: ColorName;
}

export interface Explanation {
  title: string;
  detail: string;
}

export const SECRET_STATE_TEXTS: Record<SecretState, StatusText> = {
  active: { name: 'Active', color: 'accentText' },
  locked: { name: 'Locked', color: 'warning' },
  exhausted: { name: 'Exhausted', color: 'textMuted' },
  expired: { name: 'Expired', color: 'textMuted' },
};

export const ACCESS_RESULT_TEXTS: Record<AccessResult, StatusText> = {
  opened: { name: 'Opened', color: 'accentText' },
  denied_pin: { name: 'Wrong PIN', color: 'danger' },
  denied_email: { name: 'Wrong email code', color: 'danger' },
  denied_key: { name: 'Security key refused', color: 'danger' },
  denied_ip: { name: 'Address not allowed', color: 'danger' },
  denied_state: { name: 'Blocked: locked or gone', color: 'danger' },
  denied_rate: { name: 'Too many attempts', color: 'danger' },
};

export const EMPTY_ACCESS_LOG_MESSAGE = 'Nobody has tried to open it.';

/** The choices on the screen that asks what to share. */
export const SECRET_TYPE_CHOICES: Record<SecretType, Explanation> = {
  text: { title: 'Text or password', detail: 'A password, token or message' },
  credentials: { title: 'Credentials', detail: 'Username, password, URL and note' },
  file: { title: 'File', detail: 'Any file up to 21 MB' },
  qr: { title: 'QR code', detail: 'A Wi-Fi or two-factor set-up code' },
  structured: { title: 'Key–value data', detail: 'Settings or environment variables' },
};

const LOCK_EXPLANATIONS: Record<LockReason, Explanation> = {
  owner: { title: 'Locked by you', detail: 'Nobody can open it until you unlock it.' },
  pin_attempts: {
    title: 'Locked after 5 wrong PINs',
    detail: 'Someone with the link may be guessing. Unlocking allows five more tries.',
  },
  email_attempts: {
    title: 'Locked after 15 wrong email codes',
    detail: 'Someone with the link may be guessing. Unlocking allows more tries.',
  },
  member_removed: {
    title: 'Locked by your former organisation',
    detail: 'You are no longer a member, so it can’t be unlocked.',
  },
};

export function formatShortId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

/** Returns the title or, without one, the type and the start of the id: "Text · q3Jx". */
export function getSecretTitle({ title, type, id }: Secret): string {
  return title ?? `${SECRET_TYPE_NAMES[type]} · ${formatShortId(id)}`;
}

/** The text beside a row's state: "Expires in 54 min", "Opened 2 hours ago" or "Never opened". */
export function describeSecretTiming(secret: Secret, nowMs: number): string {
  if (!isDestroyed(getSecretState(secret, nowMs))) return formatCountdown(secret.expiresAt, nowMs);
  return secret.lastOpenedAt === null
    ? 'Never opened'
    : `Opened ${formatTimeAgo(secret.lastOpenedAt, nowMs)}`;
}

/** Returns "13 Jan, 18:00 · in 6 days", without the countdown once the content is destroyed. */
export function describeSecretExpiry(secret: Secret, nowMs: number): string {
  const dateTime = formatDateTime(secret.expiresAt, nowMs);
  if (isDestroyed(getSecretState(secret, nowMs))) return dateTime;
  return `${dateTime} · in ${formatTimeSpan(Date.parse(secret.expiresAt) - nowMs)}`;
}

/** Returns "PIN, Email check" or "None". */
export function describeSecretProtections(secret: Secret): string {
  return listSecretProtectionNames(secret).join(', ') || 'None';
}

/** Returns "One-time · 1 day · PIN". */
export function summarizeSecret(secret: Secret): string {
  const lifetime = formatTimeSpan(Date.parse(secret.expiresAt) - Date.parse(secret.createdAt));
  return [formatMaxOpens(secret.maxOpens), lifetime, ...listSecretProtectionNames(secret)].join(
    ' · ',
  );
}

/** Says why a secret is locked, or when its content was destroyed; `null` while it is active. */
export function explainSecretState(secret: Secret, nowMs: number): Explanation | null {
  const formatDestruction = (timestamp: string): string =>
    `The content was destroyed on ${formatDateTime(timestamp, nowMs)}.`;
  switch (getSecretState(secret, nowMs)) {
    case 'active':
      return null;
    case 'locked':
      return LOCK_EXPLANATIONS[secret.lockReason ?? 'owner'];
    case 'exhausted':
      return {
        title: 'Exhausted',
        detail: formatDestruction(secret.lastOpenedAt ?? secret.expiresAt),
      };
    case 'expired':
      return { title: 'Expired', detail: formatDestruction(secret.expiresAt) };
  }
}

/** Confirms a lock, and says whether anyone had already opened the secret. */
export function explainLockResult(secret: Secret, nowMs: number): Explanation {
  return { title: 'Locked', detail: describeOpens(secret, nowMs) };
}

/** For a lock request that reached the server after the secret was exhausted or had expired. */
export function describeLateLock(secret: Secret, nowMs: number): string {
  const cause = secret.state === 'expired' ? 'It has already expired.' : 'Too late to lock.';
  return `${cause} ${describeOpens(secret, nowMs)}`;
}

function describeOpens({ openCount, lastOpenedAt }: Secret, nowMs: number): string {
  if (lastOpenedAt === null) return 'Nobody has opened it.';
  const dateTime = formatDateTime(lastOpenedAt, nowMs);
  return openCount === 1
    ? `It was already opened on ${dateTime}.`
    : `It was already opened ${openCount} times, last on ${dateTime}.`;
}

function listSecretProtectionNames({ hasPin, emailCheck, requireKeyIds }: Secret): string[] {
  return listProtectionNames({
    pin: hasPin,
    email: emailCheck !== null,
    key: requireKeyIds.length > 0,
  });
}
