import {
  findPolicyViolations,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  splitIpList,
  templateRequestSchema,
  type Policy,
  type Protections,
  type Template,
  type TemplateRequest,
} from '@ebbkey/shared';
import { capExpirySeconds } from './expiry-presets';
import {
  parseWholeNumber,
  toFieldErrors,
  validateField,
  validateIpAllowText,
  type FieldErrors,
} from './fields';
import { addRequiredProtection } from './secret-form';

export interface TemplateFormValues {
  name: string;
  /** A whole number of hours. */
  expirySeconds: number;
  maxOpensText: string;
  protections: Protections;
  ipAllowText: string;
  labelIds: string[];
  isShared: boolean;
}

export type TemplateFormField = 'name' | 'expiry' | 'maxOpens' | 'protections' | 'ipAllow';

/** `template` is `null` for a new template. */
export function createTemplateFormValues(
  template: Template | null,
  policy: Policy | null,
): TemplateFormValues {
  return {
    name: template?.name ?? '',
    expirySeconds:
      template === null
        ? capExpirySeconds(SECONDS_PER_DAY, policy)
        : template.expiryHours * SECONDS_PER_HOUR,
    maxOpensText: String(template?.maxOpens ?? 1),
    protections: addRequiredProtection(template?.protections, policy),
    ipAllowText: template?.ipAllow.join('\n') ?? '',
    labelIds: template?.labelIds ?? [],
    isShared: template?.isShared ?? false,
  };
}

export function validateTemplateForm(
  values: TemplateFormValues,
  policy: Policy | null,
): FieldErrors<TemplateFormField> {
  const { expirySeconds, protections } = values;
  const maxOpens = parseWholeNumber(values.maxOpensText);
  return {
    name: validateField(templateRequestSchema.shape.name, values.name),
    ...toFieldErrors(findPolicyViolations(policy, { expirySeconds, maxOpens, protections })),
    ipAllow: validateIpAllowText(values.ipAllowText),
  };
}

export function toTemplateRequest({
  expirySeconds,
  maxOpensText,
  ipAllowText,
  ...otherValues
}: TemplateFormValues): TemplateRequest {
  return {
    ...otherValues,
    expiryHours: expirySeconds / SECONDS_PER_HOUR,
    maxOpens: parseWholeNumber(maxOpensText),
    ipAllow: splitIpList(ipAllowText),
  };
}
