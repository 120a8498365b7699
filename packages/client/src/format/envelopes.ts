import type { Envelope, EnvelopeState, RequestKind } from '@ebbkey/shared';
import { getEnvelopeState } from '../envelope-state';
import type { StatusText } from './secrets';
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
  return `This device doesn’t have the key. Only the device that created the envelope (${deviceName}) can open its response.`;
}
