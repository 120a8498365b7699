import {
  envelopeNoteSchema,
  findPolicyViolations,
  getMaxOpens,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  type CreateEnvelopeRequest,
  type Policy,
  type RequestKind,
} from '@ebbkey/shared';
import { capExpirySeconds } from './expiry-presets';
import { parseWholeNumber, toFieldErrors, validateField, type FieldErrors } from './fields';

const DEFAULT_EXPIRY_SECONDS = 7 * SECONDS_PER_DAY;
const DEFAULT_RESULT_MAX_OPENS = 3;

export interface EnvelopeFormValues {
  requestKind: RequestKind;
  note: string;
  expirySeconds: number;
  /** How long the response lives after approval; a whole number of hours. */
  resultExpirySeconds: number;
  resultMaxOpensText: string;
}

export type EnvelopeFormField = 'note' | 'expiry' | 'resultExpiry' | 'resultMaxOpens';

export function createEnvelopeFormValues(policy: Policy | null): EnvelopeFormValues {
  const expirySeconds = capExpirySeconds(DEFAULT_EXPIRY_SECONDS, policy);
  return {
    requestKind: 'password',
    note: '',
    expirySeconds,
    resultExpirySeconds: expirySeconds,
    resultMaxOpensText: String(Math.min(DEFAULT_RESULT_MAX_OPENS, getMaxOpens(policy))),
  };
}

export function validateEnvelopeForm(
  values: EnvelopeFormValues,
  policy: Policy | null,
): FieldErrors<EnvelopeFormField> {
  const resultErrors = toFieldErrors(
    findPolicyViolations(policy, {
      expirySeconds: values.resultExpirySeconds,
      maxOpens: parseWholeNumber(values.resultMaxOpensText),
    }),
  );
  return {
    note: validateField(envelopeNoteSchema, values.note),
    expiry: toFieldErrors(findPolicyViolations(policy, { expirySeconds: values.expirySeconds }))
      .expiry,
    resultExpiry: resultErrors.expiry,
    resultMaxOpens: resultErrors.maxOpens,
  };
}

export function toEnvelopeSettings(
  values: EnvelopeFormValues,
): Omit<CreateEnvelopeRequest, 'accessToken' | 'deviceName'> {
  return {
    requestKind: values.requestKind,
    note: values.note,
    expiresInSeconds: values.expirySeconds,
    resultSettings: {
      expiryHours: values.resultExpirySeconds / SECONDS_PER_HOUR,
      maxOpens: parseWholeNumber(values.resultMaxOpensText),
    },
  };
}
