import { formatCount } from '@ebbkey/shared/core';

export function formatRemainingOpens(remainingOpens: number): string {
  return remainingOpens === 0
    ? 'This secret is gone'
    : `${formatCount(remainingOpens, 'open')} left`;
}
