import type { FieldErrors, SecretFormField } from '@ebbkey/client';

/** The screens behind the form's rows, in the rows' order. */
export const OPTION_NAMES = ['Protection', 'IpAllow', 'TitleAndLabels'] as const;
export type OptionName = (typeof OPTION_NAMES)[number];

const OPTION_FIELDS: Record<OptionName, SecretFormField[]> = {
  Protection: ['protections', 'pin', 'email', 'keyIds'],
  IpAllow: ['ipAllow'],
  TitleAndLabels: ['title'],
};

/** Returns the first error among the fields that the option's screen edits. */
export function findOptionError(
  errors: FieldErrors<SecretFormField>,
  optionName: OptionName,
): string | undefined {
  return OPTION_FIELDS[optionName].map((field) => errors[field]).find(Boolean);
}
