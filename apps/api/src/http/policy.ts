import { findPolicyViolations, type Policy, type PolicySubject } from '@ebbkey/shared';
import { HttpError } from './http-error';

/** @throws HttpError 422 that names the first limit that `subject` breaks. */
export function assertPolicy(policy: Policy | null, subject: PolicySubject): void {
  const [violation] = findPolicyViolations(policy, subject);
  if (violation !== undefined) throw new HttpError(422, violation.code, violation.message);
}
