import { formatCount, type Secret } from '@ebbkey/shared';

/** Shown with a new secret's link. */
export function getLinkAdvice({ hasPin }: Secret): string {
  const advice = 'The key is only in this link. Copy it now: it can’t be shown again.';
  return hasPin ? `${advice} Send the PIN another way.` : advice;
}

/** The result of Lock all. */
export function describeLockedCount(lockedCount: number): string {
  return lockedCount === 0
    ? 'No active secrets to lock'
    : `Locked ${formatCount(lockedCount, 'secret')}`;
}
