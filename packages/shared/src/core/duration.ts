import { SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './limits';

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

/** Formats a measured time span in its nearest unit: "40 s", "54 min", "5 hours", "6 days". */
export function formatTimeSpan(durationMs: number): string {
  const seconds = Math.ceil(Math.max(durationMs, 0) / 1000);
  if (seconds < SECONDS_PER_MINUTE) return `${seconds} s`;
  const minutes = Math.round(seconds / SECONDS_PER_MINUTE);
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.round(seconds / SECONDS_PER_HOUR);
  if (hours < 24) return formatCount(hours, 'hour');
  return formatCount(Math.round(seconds / SECONDS_PER_DAY), 'day');
}
