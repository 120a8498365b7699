import type { Expiry } from './schemas/fields';

/** Returns the seconds from `nowMs` until `expiry`; negative for a time in the past. */
export function getExpirySeconds({ expiresInSeconds, expiresAt }: Expiry, nowMs: number): number {
  if (expiresInSeconds !== undefined) return expiresInSeconds;
  if (expiresAt !== undefined) return (Date.parse(expiresAt) - nowMs) / 1000;
  throw new TypeError('expiry must have expiresInSeconds or expiresAt, got neither');
}
