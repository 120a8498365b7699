import type { Secret, SecretState } from '@ebbkey/shared';

export function isDestroyed(state: SecretState): boolean {
  return state === 'exhausted' || state === 'expired';
}

/** A secret past `expiresAt` is expired, even if its record was fetched or cached earlier. */
export function getSecretState({ state, expiresAt }: Secret, nowMs: number): SecretState {
  return !isDestroyed(state) && Date.parse(expiresAt) <= nowMs ? 'expired' : state;
}

/** The transition that the owner may request. A removed member cannot unlock. */
export function getLockAction(secret: Secret, nowMs: number): 'lock' | 'unlock' | null {
  const state = getSecretState(secret, nowMs);
  if (state === 'active') return 'lock';
  return state === 'locked' && secret.lockReason !== 'member_removed' ? 'unlock' : null;
}
