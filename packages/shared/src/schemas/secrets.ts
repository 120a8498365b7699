import * as z from 'zod';
import { MAX_TITLE_LENGTH, SECRET_TYPES } from '../core';
import {
  ciphertextBodySchema,
  ciphertextHeaderSchema,
  createTextSchema,
  emailSchema,
  expirySchema,
  idListSchema,
  idSchema,
  ipAllowSchema,
  maxOpensSchema,
  pageQuerySchema,
  timestampSchema,
  tokenSchema,
} from './fields';

export const SECRET_STATES = ['active', 'locked', 'exhausted', 'expired'] as const;
export type SecretState = (typeof SECRET_STATES)[number];

export const LOCK_REASONS = ['owner', 'pin_attempts', 'email_attempts', 'member_removed'] as const;
export type LockReason = (typeof LOCK_REASONS)[number];

export const ACCESS_RESULTS = [
  'opened',
  'denied_pin',
  'denied_email',
  'denied_key',
  'denied_ip',
  'denied_state',
  'denied_rate',
] as const;
export type AccessResult = (typeof ACCESS_RESULTS)[number];

export const secretTypeSchema = z.enum(SECRET_TYPES);
export const titleSchema = createTextSchema('The title', MAX_TITLE_LENGTH);

/** Everything in `POST /secrets` except `ciphertextBody`; for a file, the `settings` field. */
export const secretSettingsSchema = expirySchema.safeExtend({
  type: secretTypeSchema,
  accessToken: tokenSchema,
  ciphertextHeader: ciphertextHeaderSchema,
  maxOpens: maxOpensSchema,
  pinProof: tokenSchema.nullish(),
  emailCheck: emailSchema.nullish(),
  requireKeyIds: idListSchema.default([]),
  ipAllow: ipAllowSchema.default([]),
  labelIds: idListSchema.default([]),
  title: titleSchema.nullish(),
});
export type SecretSettings = z.infer<typeof secretSettingsSchema>;

/** The JSON body of `POST /secrets`. Files use multipart instead. */
export const createSecretRequestSchema = secretSettingsSchema.safeExtend({
  type: secretTypeSchema.exclude(['file']),
  ciphertextBody: ciphertextBodySchema,
});

export const secretSchema = z.object({
  id: idSchema,
  type: secretTypeSchema,
  title: z.string().nullable(),
  state: z.enum(SECRET_STATES),
  lockReason: z.enum(LOCK_REASONS).nullable(),
  openCount: z.int(),
  maxOpens: z.int(),
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
  lastOpenedAt: timestampSchema.nullable(),
  sizeBytes: z.int(),
  hasPin: z.boolean(),
  emailCheck: z.string().nullable(),
  requireKeyIds: z.array(idSchema),
  ipAllow: z.array(z.string()),
  labelIds: z.array(idSchema),
});
export type Secret = z.infer<typeof secretSchema>;

export const secretFilterSchema = z.object({
  state: z.enum(SECRET_STATES).optional(),
  labelId: idSchema.optional(),
  search: createTextSchema('The search', MAX_TITLE_LENGTH).optional(),
});
export type SecretFilter = z.infer<typeof secretFilterSchema>;
export const listSecretsQuerySchema = pageQuerySchema.extend(secretFilterSchema.shape);

export const updateSecretRequestSchema = z.object({ state: z.enum(['locked', 'active']) });
export type UpdateSecretRequest = z.infer<typeof updateSecretRequestSchema>;

export const lockAllResponseSchema = z.object({ lockedCount: z.int() });
export type LockAllResponse = z.infer<typeof lockAllResponseSchema>;

export const accessEventSchema = z.object({
  id: z.string(),
  at: timestampSchema,
  ip: z.string(),
  result: z.enum(ACCESS_RESULTS),
});
export type AccessEvent = z.infer<typeof accessEventSchema>;

/** An item of `GET /deleted-secrets`: a secret whose access log is kept for 30 days. */
export const deletedSecretSchema = z.object({ id: idSchema, deletedAt: timestampSchema });
export type DeletedSecret = z.infer<typeof deletedSecretSchema>;
