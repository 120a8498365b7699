// Steps 1 to 4. Each returns `null` when it passes.
import { isIpInRanges } from '@ebbkey/shared';
import type { AccessWrite } from '../db/access-writes';
import type { RecordedResult } from '../db/schema/access';
import { getCurrentState } from '../db/states';
import { hashToken, isEqualHash } from '../tokens';
import { denyAccess, type AccessContext, type Denial } from './decision';

/** Both limits apply per network, secret and hour. */
const MAX_ATTEMPT_COUNT = 10;
const MAX_REPEATED_DENIAL_COUNT = 10;

const FAILED_ATTEMPTS: RecordedResult[] = ['denied_ip', 'denied_pin', 'denied_email', 'denied_key'];

/** Stores nothing, so that an id without its key can neither change a secret nor detect one. */
export const UNKNOWN_LINK_DENIAL: Denial = { denial: 'gone', write: null };

export function checkAccessToken({ secret }: AccessContext, accessToken: string): Denial | null {
  return isEqualHash(hashToken(accessToken), secret.accessTokenHash) ? null : UNKNOWN_LINK_DENIAL;
}

export function checkState(context: AccessContext): Denial | null {
  const state = getCurrentState(context.secret, context.now);
  if (state === 'active') return null;
  return {
    denial: state === 'locked' ? 'access_denied' : 'gone',
    write: recordRepeatedDenial(context, 'denied_state'),
  };
}

export function checkRateLimit(context: AccessContext): Denial | null {
  const { secret, resultCounts } = context;
  // A file's attempt is counted when its download starts, and not again when it is released.
  const successfulAttempt = secret.type === 'file' ? 'download_ready' : 'opened';
  const attempts: RecordedResult[] = [successfulAttempt, ...FAILED_ATTEMPTS];
  const attemptCount = attempts.reduce((total, result) => total + (resultCounts[result] ?? 0), 0);
  if (attemptCount < MAX_ATTEMPT_COUNT) return null;
  return { denial: 'access_denied', write: recordRepeatedDenial(context, 'denied_rate') };
}

export function checkIpAllowList({ secret, address }: AccessContext): Denial | null {
  const isAllowed = secret.ipAllow.length === 0 || isIpInRanges(address.ip, secret.ipAllow);
  return isAllowed ? null : denyAccess('denied_ip');
}

/** The rate limit does not bound these two denials, so only the first few are stored. */
function recordRepeatedDenial(
  { resultCounts }: AccessContext,
  result: 'denied_state' | 'denied_rate',
): AccessWrite | null {
  return (resultCounts[result] ?? 0) < MAX_REPEATED_DENIAL_COUNT ? { result } : null;
}
