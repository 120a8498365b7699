import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './core';

/** Returns "1 open" or "3 opens". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a configured duration in the largest unit that divides it: "5 min", "36 hours". */
export function formatDuration(seconds: number): string {
  if (seconds % SECONDS_PER_DAY === 0) return formatCount(seconds / SECONDS_PER_DAY, 'day');
  if (seconds % SECONDS_PER_HOUR === 0) return formatCount(seconds / SECONDS_PER_HOUR, 'hour');
  return `${Math.round(seconds / SECONDS_PER_MINUTE)} min`;
}
