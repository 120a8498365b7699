import type { Envelope, EnvelopeState } from '@ebbkey/shared';
import { isDestroyed } from './secret-state';

/** Only open and submitted envelopes expire. */
export function getEnvelopeState({ state, expiresAt }: Envelope, nowMs: number): EnvelopeState {
  const canExpire = state === 'open' || state === 'submitted';
  return canExpire && Date.parse(expiresAt) <= nowMs ? 'expired' : state;
}

export function canViewResponseAgain({ secret }: Envelope): boolean {
  return secret?.state === 'active';
}

/** Uses the state that the server reported, never the device's clock: deleting a key is final. */
export function needsPrivateKey({ state, secret }: Envelope): boolean {
  if (state === 'approved') return secret !== null && !isDestroyed(secret.state);
  return state === 'open' || state === 'submitted';
}
