import { describe, expect, it } from 'vitest';
import { NOW_MS } from '../../test/fixtures';
import { formatEventTime } from './time';

describe('formatEventTime', () => {
  it.each([
    ['2027-07-01T07:00:05Z', 'just now'],
    ['2027-07-01T06:58:00Z', '2 min ago'],
    ['2027-06-30T22:30:00Z', 'Today, 00:30'],
    ['2027-06-30T14:12:00Z', 'Yesterday, 16:12'],
    ['2027-01-13T17:00:00Z', '13 Jan, 18:00'],
    ['2026-12-31T17:00:00Z', '31 Dec 2026, 18:00'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatEventTime(timestamp, NOW_MS)).toBe(expectedText);
  });
});
