// Field schemas that several resources share. An issue with the code `too_small`, `too_big` or
// `custom` is a value out of range (HTTP 422) and carries a message for users; any other issue is
// a malformed request (HTTP 400).
import * as z from 'zod';
import { parseCidr } from '../cidr';
import { MAX_EXPIRY_HOURS, MAX_LIST_LENGTH, MAX_OPENS } from '../core';

const MAX_EMAIL_LENGTH = 254;
const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const OPENS_RANGE_MESSAGE = `Opens must be a whole number from 1 to ${MAX_OPENS}`;
const EXPIRY_HOURS_RANGE_MESSAGE = 'Expiry must be between 1 hour and 365 days';

/** Unpadded base64url that encodes exactly `sizeBytes` bytes. */
export function createBytesSchema(sizeBytes: number): z.ZodString {
  const pattern = new RegExp(`^[A-Za-z0-9_-]{${Math.ceil((sizeBytes * 4) / 3)}}$`);
  return z.string().regex(pattern, `expected ${sizeBytes} bytes as unpadded base64url`);
}

/** Trimmed text of at most `maxLength` code points, without NUL, which PostgreSQL rejects. */
export function createTextSchema(displayName: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => Array.from(text).length <= maxLength, {
      error: `${displayName} can be up to ${maxLength} characters`,
    })
    .refine((text) => !text.includes('\0'), `${displayName} can’t contain a null character`)
    .meta({ maxLength });
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema('The name', maxLength).min(1, 'Enter a name');
}

export const idSchema = createBytesSchema(16);
export const tokenSchema = createBytesSchema(32);
export const timestampSchema = z.iso.datetime({ offset: true });
export const ciphertextHeaderSchema = createBytesSchema(45);
export const ciphertextBodySchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]+$/, 'expected unpadded base64url');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((email) => email.length <= MAX_EMAIL_LENGTH && z.regexes.html5Email.test(email), {
    error: 'Enter an email address such as name@example.com',
  })
  .meta({ format: 'email' });

export const maxOpensSchema = z
  .int(OPENS_RANGE_MESSAGE)
  .min(1, OPENS_RANGE_MESSAGE)
  .max(MAX_OPENS, OPENS_RANGE_MESSAGE);

export const expiryHoursSchema = z
  .int('Enter a whole number of hours')
  .min(1, EXPIRY_HOURS_RANGE_MESSAGE)
  .max(MAX_EXPIRY_HOURS, EXPIRY_HOURS_RANGE_MESSAGE);

const cidrSchema = z
  .string()
  .overwrite((entry) => parseCidr(entry) ?? entry)
  .refine((entry) => parseCidr(entry) !== null, {
    error: ({ input }) => `“${String(input).slice(0, 60)}” is not an IP address or range`,
  });

/** Parses to canonical CIDR notation. */
export const ipAllowSchema = z
  .array(cidrSchema)
  .max(MAX_LIST_LENGTH, `Allow up to ${MAX_LIST_LENGTH} addresses or ranges`);

export const idListSchema = z
  .array(idSchema)
  .max(MAX_LIST_LENGTH, `Choose up to ${MAX_LIST_LENGTH} labels or security keys`)
  .overwrite((ids) => [...new Set(ids)]);

/** A duration for presets, which a wrong device clock cannot shift, or a time for a picked date. */
export const expirySchema = z
  .object({ expiresInSeconds: z.int().optional(), expiresAt: timestampSchema.optional() })
  .superRefine(({ expiresInSeconds, expiresAt }, context) => {
    if ((expiresInSeconds === undefined) !== (expiresAt === undefined)) return;
    const message = 'expected exactly one of expiresInSeconds and expiresAt';
    context.addIssue({ code: 'invalid_format', format: 'expiry', message });
  });
export type Expiry = z.infer<typeof expirySchema>;

export const idParamsSchema = z.object({ id: idSchema });

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

const PAGE_SIZE_RANGE_MESSAGE = `limit must be between 1 and ${MAX_PAGE_SIZE}`;
export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1, PAGE_SIZE_RANGE_MESSAGE)
    .max(MAX_PAGE_SIZE, PAGE_SIZE_RANGE_MESSAGE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** One page of a list, newest first. `nextCursor` is `null` on the last page. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
