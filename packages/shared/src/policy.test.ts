import { describe, expect, it } from 'vitest';
import { findPolicyViolations } from './policy';
import type { Policy } from './schemas/organisation';

const POLICY: Policy = { maxExpiryHours: 24, requiredProtection: 'pin', maxOpens: 3 };

describe('findPolicyViolations without a policy', () => {
  it.each([
    { expirySeconds: 300 },
    { expirySeconds: 31_536_000 },
    { maxOpens: 1 },
    { maxOpens: 100 },
  ])('accepts %j', (subject) => {
    expect(findPolicyViolations(null, subject)).toEqual([]);
  });

  it.each([
    { expirySeconds: 299 },
    { expirySeconds: 31_536_001 },
    { maxOpens: 0 },
    { maxOpens: 101 },
    { maxOpens: 1.5 },
  ])('reports %j as out_of_range', (subject) => {
    expect(findPolicyViolations(null, subject)).toMatchObject([{ code: 'out_of_range' }]);
  });

  it('reports an expiry that is not a number as out_of_range', () => {
    expect(findPolicyViolations(null, { expirySeconds: NaN })).toMatchObject([
      { code: 'out_of_range' },
    ]);
  });

  it('says that a negative expiry is in the past', () => {
    expect(findPolicyViolations(null, { expirySeconds: -1 })[0]?.message).toContain('in the past');
  });
});

describe('findPolicyViolations with a policy', () => {
  it('accepts settings at the limits', () => {
    const protections = { pin: true, email: false, key: false };

    expect(
      findPolicyViolations(POLICY, { expirySeconds: 86_400, maxOpens: 3, protections }),
    ).toEqual([]);
  });

  it.each([
    [{ expirySeconds: 86_401 }, 'Your organisation allows a maximum expiry of 24 hours'],
    [{ maxOpens: 4 }, 'Your organisation allows at most 3 opens'],
    [{ protections: { pin: false, email: true, key: true } }, 'Your organisation requires a PIN'],
  ])('names the limit that %j violates', (subject, message) => {
    expect(findPolicyViolations(POLICY, subject)).toMatchObject([
      { code: 'policy_violation', message },
    ]);
  });
});
