import type { Secret } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { createTestSecret, NOW_MS } from '../../test/fixtures';
import {
  describeSecretTiming,
  explainLockResult,
  explainSecretState,
  getSecretTitle,
  summarizeSecret,
} from './secrets';

describe('describeSecretTiming', () => {
  it.each<[Partial<Secret>, string]>([
    [{ expiresAt: '2027-07-01T07:00:40Z' }, 'Expires in 40 s'],
    [{ expiresAt: '2027-07-01T07:54:00Z' }, 'Expires in 54 min'],
    [{ expiresAt: '2027-07-01T07:59:58Z' }, 'Expires in 1 hour'],
    [{ expiresAt: '2027-07-07T07:00:00Z' }, 'Expires in 6 days'],
    [{ expiresAt: '2027-07-01T07:00:00Z' }, 'Never opened'],
    [{ state: 'exhausted', lastOpenedAt: '2027-07-01T05:00:00Z' }, 'Opened 2 hours ago'],
  ])('describes %j as "%s"', (fields, expectedText) => {
    expect(describeSecretTiming(createTestSecret(fields), NOW_MS)).toBe(expectedText);
  });
});

describe('explainSecretState', () => {
  it('names the lock reason', () => {
    const secret = createTestSecret({ state: 'locked', lockReason: 'pin_attempts' });

    expect(explainSecretState(secret, NOW_MS)?.title).toBe('Locked after 5 wrong PINs');
  });

  it('gives the local time of destruction for a locked secret past expiresAt', () => {
    const secret = createTestSecret({ state: 'locked', expiresAt: '2027-07-01T07:00:00Z' });

    expect(explainSecretState(secret, NOW_MS)?.detail).toBe(
      'The content was destroyed on 1 Jul, 09:00.',
    );
  });
});

describe('explainLockResult', () => {
  it('says when the secret was opened before the lock', () => {
    const secret = createTestSecret({ openCount: 2, lastOpenedAt: '2027-07-01T06:30:00Z' });

    expect(explainLockResult(secret, NOW_MS).detail).toBe(
      'It was already opened 2 times, last on 1 Jul, 08:30.',
    );
  });
});

describe('getSecretTitle', () => {
  it('falls back to the type and the start of the id', () => {
    expect(getSecretTitle(createTestSecret())).toBe('Text · q3Jx');
  });
});

describe('summarizeSecret', () => {
  it('lists opens, lifetime and protections', () => {
    expect(summarizeSecret(createTestSecret({ hasPin: true }))).toBe('One-time · 1 day · PIN');
  });
});
