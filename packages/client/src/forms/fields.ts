import { ipAllowSchema, splitIpList, type PolicyViolation } from '@ebbkey/shared';
import type * as z from 'zod';

/** A message per invalid field, fit to show beside it. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

/** Returns the first message, or `null` if every field is valid. */
export function getFirstError(errors: FieldErrors<string>): string | null {
  return Object.values(errors).find((message) => message !== undefined) ?? null;
}

export function validateField(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

export function toFieldErrors(
  violations: PolicyViolation[],
): FieldErrors<PolicyViolation['field']> {
  return Object.fromEntries(violations.map(({ field, message }) => [field, message]));
}

/** Returns `NaN`, which no range accepts, unless `text` is a whole number. */
export function parseWholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function validateIpAllowText(text: string): string | undefined {
  return validateField(ipAllowSchema, splitIpList(text));
}

/** Returns `ids` with `id` added or, if present, removed. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}
