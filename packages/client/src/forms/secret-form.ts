import {
  emailSchema,
  findPolicyViolations,
  getExpirySeconds,
  getMaxOpens,
  getRequiredProtection,
  INVALID_PIN_MESSAGE,
  parsePin,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  titleSchema,
  type Expiry,
  type Policy,
  type Protections,
  type SecretType,
  type Template,
} from '@ebbkey/shared';
import { capExpirySeconds } from './expiry-presets';
import {
  parseWholeNumber,
  toFieldErrors,
  validateField,
  validateIpAllowText,
  type FieldErrors,
} from './fields';
import { createContentValues, validateContent, type ContentValues } from '../open';

/** Offered when the one-time option is turned off. */
const SUGGESTED_MAX_OPENS = 3;

/** The values that a template sets. */
export interface TemplateValues {
  templateId: string | null;
  expiry: Expiry;
  isOneTime: boolean;
  /** Ignored while `isOneTime` is set. */
  maxOpensText: string;
  protections: Protections;
  ipAllowText: string;
  labelIds: string[];
}

/** `pin`, `email` and `keyIds` each apply only while their entry in `protections` is set. */
export interface SecretFormValues extends ContentValues, TemplateValues {
  pin: string;
  email: string;
  keyIds: string[];
  title: string;
}

export type SecretFormField =
  | 'content'
  | 'expiry'
  | 'maxOpens'
  | 'protections'
  | 'pin'
  | 'email'
  | 'keyIds'
  | 'ipAllow'
  | 'title';

export function createSecretFormValues(type: SecretType, policy: Policy | null): SecretFormValues {
  return {
    ...createContentValues(type),
    ...getTemplateValues(null, policy),
    pin: '',
    email: '',
    keyIds: [],
    title: '',
  };
}

/** Returns the settings of `template`, or one-time and one day for `null`, capped by `policy`. */
export function getTemplateValues(
  template: Template | null,
  policy: Policy | null,
): TemplateValues {
  const expirySeconds =
    template === null ? SECONDS_PER_DAY : template.expiryHours * SECONDS_PER_HOUR;
  const maxOpens = Math.min(template?.maxOpens ?? 1, getMaxOpens(policy));
  const isOneTime = maxOpens === 1;
  return {
    templateId: template?.id ?? null,
    expiry: { expiresInSeconds: capExpirySeconds(expirySeconds, policy) },
    isOneTime,
    maxOpensText: String(isOneTime ? Math.min(SUGGESTED_MAX_OPENS, getMaxOpens(policy)) : maxOpens),
    protections: addRequiredProtection(template?.protections, policy),
    ipAllowText: template?.ipAllow.join('\n') ?? '',
    labelIds: template?.labelIds ?? [],
  };
}

/**
 * Returns the settings of `nextTemplate` without dropping what the user entered: a protection that
 * is on and filled in, or an allow list that did not come from `previousTemplate`.
 */
export function mergeTemplateValues(
  values: SecretFormValues,
  previousTemplate: TemplateValues,
  nextTemplate: TemplateValues,
): TemplateValues {
  const { protections, pin, email, keyIds, ipAllowText } = values;
  const typedIpAllowText = ipAllowText === previousTemplate.ipAllowText ? '' : ipAllowText;
  return {
    ...nextTemplate,
    protections: {
      pin: nextTemplate.protections.pin || (protections.pin && pin !== ''),
      email: nextTemplate.protections.email || (protections.email && email !== ''),
      key: nextTemplate.protections.key || (protections.key && keyIds.length > 0),
    },
    ipAllowText: nextTemplate.ipAllowText || typedIpAllowText,
  };
}

export function addRequiredProtection(
  protections: Protections | undefined,
  policy: Policy | null,
): Protections {
  const requiredProtection = getRequiredProtection(policy);
  return {
    pin: false,
    email: false,
    key: false,
    ...protections,
    ...(requiredProtection && { [requiredProtection]: true }),
  };
}

export function parseMaxOpens({ isOneTime, maxOpensText }: TemplateValues): number {
  return isOneTime ? 1 : parseWholeNumber(maxOpensText);
}

export function validateSecretForm(
  values: SecretFormValues,
  policy: Policy | null,
  nowMs: number,
): FieldErrors<SecretFormField> {
  const { protections } = values;
  const violations = findPolicyViolations(policy, {
    expirySeconds: getExpirySeconds(values.expiry, nowMs),
    maxOpens: parseMaxOpens(values),
    protections,
  });
  return {
    content: validateContent(values),
    ...toFieldErrors(violations),
    pin: protections.pin && parsePin(values.pin) === null ? INVALID_PIN_MESSAGE : undefined,
    email: protections.email ? validateField(emailSchema, values.email) : undefined,
    keyIds: protections.key && values.keyIds.length === 0 ? 'Choose a security key' : undefined,
    ipAllow: validateIpAllowText(values.ipAllowText),
    title: validateField(titleSchema, values.title),
  };
}
