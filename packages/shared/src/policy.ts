import {
  formatCount,
  MAX_EXPIRY_SECONDS,
  MAX_OPENS,
  MIN_EXPIRY_SECONDS,
  SECONDS_PER_HOUR,
} from './core';
import { OPENS_RANGE_MESSAGE } from './schemas/fields';
import type { Policy } from './schemas/organisation';
import type { Protections } from './schemas/templates';

/** The settings of a secret, template or envelope. An omitted setting is not checked. */
export interface PolicySubject {
  expirySeconds?: number;
  maxOpens?: number;
  protections?: Protections;
}

export interface PolicyViolation {
  field: 'expiry' | 'maxOpens' | 'protections';
  code: 'out_of_range' | 'policy_violation';
  /** Names the limit; fit to show to a user. */
  message: string;
}

const PROTECTION_PHRASES: Record<keyof Protections, string> = {
  pin: 'a PIN',
  email: 'an email check',
  key: 'a security key',
};

/**
 * Checks `subject` against the product's limits and then the organisation's `policy`, if any.
 * Returns at most one violation per field. Forms and the server both call this function.
 */
export function findPolicyViolations(
  policy: Policy | null,
  { expirySeconds, maxOpens, protections }: PolicySubject,
): PolicyViolation[] {
  return [
    expirySeconds === undefined ? null : checkExpiry(policy, expirySeconds),
    maxOpens === undefined ? null : checkMaxOpens(policy, maxOpens),
    protections === undefined ? null : checkProtections(policy, protections),
  ].filter((violation) => violation !== null);
}

export function getMaxExpirySeconds(policy: Policy | null): number {
  return policy === null ? MAX_EXPIRY_SECONDS : policy.maxExpiryHours * SECONDS_PER_HOUR;
}

export function getMaxOpens(policy: Policy | null): number {
  return policy?.maxOpens ?? MAX_OPENS;
}

export function getRequiredProtection(policy: Policy | null): keyof Protections | null {
  const requiredProtection = policy?.requiredProtection ?? 'none';
  return requiredProtection === 'none' ? null : requiredProtection;
}

function checkExpiry(policy: Policy | null, expirySeconds: number): PolicyViolation | null {
  const field = 'expiry';
  const isInRange = expirySeconds >= MIN_EXPIRY_SECONDS && expirySeconds <= MAX_EXPIRY_SECONDS;
  if (!isInRange) {
    const prefix = expirySeconds < 0 ? 'That date is in the past. ' : '';
    const message = `${prefix}Expiry must be between 5 minutes and 365 days from now`;
    return { field, code: 'out_of_range', message };
  }
  if (policy !== null && expirySeconds > getMaxExpirySeconds(policy)) {
    const limit = formatCount(policy.maxExpiryHours, 'hour');
    const message = `Your organisation allows a maximum expiry of ${limit}`;
    return { field, code: 'policy_violation', message };
  }
  return null;
}

function checkMaxOpens(policy: Policy | null, maxOpens: number): PolicyViolation | null {
  const field = 'maxOpens';
  if (!Number.isInteger(maxOpens) || maxOpens < 1 || maxOpens > MAX_OPENS) {
    return { field, code: 'out_of_range', message: OPENS_RANGE_MESSAGE };
  }
  if (policy !== null && maxOpens > policy.maxOpens) {
    const message = `Your organisation allows at most ${formatCount(policy.maxOpens, 'open')}`;
    return { field, code: 'policy_violation', message };
  }
  return null;
}

function checkProtections(policy: Policy | null, protections: Protections): PolicyViolation | null {
  const requiredProtection = getRequiredProtection(policy);
  if (requiredProtection === null || protections[requiredProtection]) return null;
  const message = `Your organisation requires ${PROTECTION_PHRASES[requiredProtection]}`;
  return { field: 'protections', code: 'policy_violation', message };
}
