import { formatTimeSpan } from '@ebbkey/shared';
import moment from 'moment';

/** Returns "Expires in 54 min". */
export function formatCountdown(expiresAt: string, nowMs: number): string {
  return `Expires in ${formatTimeSpan(moment(expiresAt).diff(nowMs))}`;
}

/** Returns "just now" or "2 hours ago". */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
  const now = moment(nowMs);
  return now.diff(timestamp, 'minutes') < 1
    ? 'just now'
    : `${formatTimeSpan(now.diff(timestamp))} ago`;
}

/** Returns "13 Jan, 18:00" in the viewer's time zone, with the year unless it is the current one. */
export function formatDateTime(timestamp: string, nowMs: number): string {
  const time = moment(timestamp);
  return time.format(time.isSame(nowMs, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}

/** Returns "2 min ago", "Today, 09:30", "Yesterday, 16:12" or "13 Jan, 18:00". */
export function formatEventTime(timestamp: string, nowMs: number): string {
  const time = moment(timestamp);
  if (moment(nowMs).diff(time, 'hours') < 1) return formatTimeAgo(timestamp, nowMs);
  if (time.isSame(nowMs, 'day')) return time.format('[Today], HH:mm');
  if (time.isSame(moment(nowMs).subtract(1, 'day'), 'day'))
    return time.format('[Yesterday], HH:mm');
  return formatDateTime(timestamp, nowMs);
}
