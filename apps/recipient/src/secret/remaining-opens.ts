import { formatCount } from '../format';

export function formatRemainingOpens(remainingOpens: number): string {
  return remainingOpens === 0
    ? 'This secret is gone'
    : `${formatCount(remainingOpens, 'open')} left`;
}
