import { policySchema, type Policy } from '@ebbkey/shared';
import { parseWholeNumber, validateField, type FieldErrors } from './fields';

export interface PolicyFormValues {
  maxExpiryHoursText: string;
  requiredProtection: NonNullable<Policy['requiredProtection']>;
  maxOpensText: string;
}

export type PolicyFormField = 'maxExpiryHours' | 'maxOpens';

export function createPolicyFormValues(policy: Policy): PolicyFormValues {
  return {
    maxExpiryHoursText: String(policy.maxExpiryHours),
    requiredProtection: policy.requiredProtection ?? 'none',
    maxOpensText: String(policy.maxOpens),
  };
}

export function toPolicy(values: PolicyFormValues): Policy {
  return {
    maxExpiryHours: parseWholeNumber(values.maxExpiryHoursText),
    requiredProtection: values.requiredProtection,
    maxOpens: parseWholeNumber(values.maxOpensText),
  };
}

export function validatePolicyForm(values: PolicyFormValues): FieldErrors<PolicyFormField> {
  const { maxExpiryHours, maxOpens } = toPolicy(values);
  return {
    maxExpiryHours: validateField(policySchema.shape.maxExpiryHours, maxExpiryHours),
    maxOpens: validateField(policySchema.shape.maxOpens, maxOpens),
  };
}
