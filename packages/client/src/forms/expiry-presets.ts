import {
  formatDuration,
  getMaxExpirySeconds,
  MIN_EXPIRY_SECONDS,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  type Policy,
} from '@ebbkey/shared';

export const SECRET_EXPIRY_PRESETS = [
  MIN_EXPIRY_SECONDS,
  SECONDS_PER_HOUR,
  SECONDS_PER_DAY,
  7 * SECONDS_PER_DAY,
];

/** For envelopes and templates, whose durations are whole hours. */
export const HOURLY_EXPIRY_PRESETS = [
  SECONDS_PER_HOUR,
  SECONDS_PER_DAY,
  7 * SECONDS_PER_DAY,
  30 * SECONDS_PER_DAY,
];

export interface ExpiryOption {
  seconds: number;
  name: string;
}

/** Returns `presets` plus `selectedSeconds`, which a template or a policy may have set. */
export function listExpiryOptions(
  presets: readonly number[],
  selectedSeconds?: number,
): ExpiryOption[] {
  const durations = new Set(
    selectedSeconds === undefined ? presets : [...presets, selectedSeconds],
  );
  return [...durations]
    .sort((left, right) => left - right)
    .map((seconds) => ({ seconds, name: formatDuration(seconds) }));
}

export function capExpirySeconds(seconds: number, policy: Policy | null): number {
  return Math.min(seconds, getMaxExpirySeconds(policy));
}
