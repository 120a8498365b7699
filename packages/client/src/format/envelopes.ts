import {
  formatCount,
  formatTimeSpan,
  type Envelope,
  type EnvelopeState,
  type RequestKind,
} from '@ebbkey/shared';
import { getEnvelopeState } from '../envelope-state';
import { SECRET_STATE_TEXTS, type StatusText } from './secrets';
import { formatCountdown, formatTimeAgo } from './time';

export const ENVELOPE_STATE_TEXTS: Record<EnvelopeState, StatusText> = {
  submitted: { name: 'Pending', color: 'warning' },
  open: { name: 'Open', color: 'accentText' },
  approved: { name: 'Approved', color: 'accentText' },
  rejected: { name: 'Rejected', color: 'textMuted' },
  expired: { name: 'Expired', color: 'textMuted' },
};

export const REQUEST_KIND_NAMES: Record<RequestKind, string> = {
  password: 'Password',
  credentials: 'Credentials',
  file: 'File',
};

export const ENVELOPE_NOTE_HINT =
  'Say what you need. The note isn’t encrypted, so keep secrets out of it.';

export const RESPONSE_NOTIFICATION_TITLE = 'An envelope has a new response';

/** Returns the note or, without one, "Password request". */
export function getEnvelopeTitle({ note, requestKind }: Envelope): string {
  return note || `${REQUEST_KIND_NAMES[requestKind]} request`;
}

/** The text beside a row's state: "Submitted 2 min ago", "Expires in 6 days" or "No response". */
export function describeEnvelopeTiming(envelope: Envelope, nowMs: number): string {
  if (envelope.submittedAt !== null)
    return `Submitted ${formatTimeAgo(envelope.submittedAt, nowMs)}`;
  return getEnvelopeState(envelope, nowMs) === 'open'
    ? formatCountdown(envelope.expiresAt, nowMs)
    : 'No response';
}

export function describeMissingKey({ deviceName }: Envelope): string {
  return `Only the device that created the envelope (${deviceName}) can open its response.`;
}

/** For an approved envelope: "2 opens left", or why the response cannot be viewed. */
export function describeApprovedResponse({ secret }: Envelope): string {
  if (secret === null) return 'Deleted';
  if (secret.state !== 'active') return SECRET_STATE_TEXTS[secret.state].name;
  return `${formatCount(secret.remainingOpens, 'open')} left`;
}

/** Returns "Password · 7 days". */
export function summarizeEnvelope({ requestKind, expiresAt, createdAt }: Envelope): string {
  const lifetime = formatTimeSpan(Date.parse(expiresAt) - Date.parse(createdAt));
  return `${REQUEST_KIND_NAMES[requestKind]} · ${lifetime}`;
}
