import * as z from 'zod';
import { MAX_ENVELOPE_NOTE_LENGTH, MAX_NAME_LENGTH, REQUEST_KINDS } from '../core';
import {
  ciphertextBodySchema,
  ciphertextHeaderSchema,
  createBytesSchema,
  createNameSchema,
  createTextSchema,
  expiryHoursSchema,
  expirySchema,
  idSchema,
  maxOpensSchema,
  pageQuerySchema,
  timestampSchema,
  tokenSchema,
} from './fields';
import { SECRET_STATES } from './secrets';

export const ENVELOPE_STATES = ['open', 'submitted', 'approved', 'rejected', 'expired'] as const;
export type EnvelopeState = (typeof ENVELOPE_STATES)[number];

const requestKindSchema = z.enum(REQUEST_KINDS);
const resultSettingsSchema = z.object({ expiryHours: expiryHoursSchema, maxOpens: maxOpensSchema });
/** The HPKE encapsulated key (32 bytes), the encrypted link key (32) and the GCM tag (16). */
const sealedLinkKeySchema = createBytesSchema(80);
export const envelopeNoteSchema = createTextSchema('The note', MAX_ENVELOPE_NOTE_LENGTH);

export const createEnvelopeRequestSchema = expirySchema.safeExtend({
  requestKind: requestKindSchema,
  note: envelopeNoteSchema,
  accessToken: tokenSchema,
  deviceName: createNameSchema(MAX_NAME_LENGTH),
  resultSettings: resultSettingsSchema,
});
export type CreateEnvelopeRequest = z.infer<typeof createEnvelopeRequestSchema>;

export const envelopeSchema = z.object({
  id: idSchema,
  requestKind: requestKindSchema,
  note: z.string(),
  state: z.enum(ENVELOPE_STATES),
  /** The device that holds the private key. */
  deviceName: z.string(),
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
  resultSettings: resultSettingsSchema,
  /** The secret that approval created; `null` before approval and after its deletion. */
  secret: z
    .object({ id: idSchema, state: z.enum(SECRET_STATES), remainingOpens: z.int() })
    .nullable(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const envelopeFilterSchema = z.object({ state: z.enum(ENVELOPE_STATES).optional() });
export type EnvelopeFilter = z.infer<typeof envelopeFilterSchema>;
export const listEnvelopesQuerySchema = pageQuerySchema.extend(envelopeFilterSchema.shape);

export const approveEnvelopeResponseSchema = z.object({
  secretId: idSchema,
  sealedLinkKey: sealedLinkKeySchema,
});
export type ApproveEnvelopeResponse = z.infer<typeof approveEnvelopeResponseSchema>;

/** The response of `POST /submissions/:id/check`. */
export const submissionCheckResponseSchema = envelopeSchema.pick({
  requestKind: true,
  note: true,
  expiresAt: true,
});
export type SubmissionCheckResponse = z.infer<typeof submissionCheckResponseSchema>;

/** Everything in `POST /submissions/:id` except `ciphertextBody`; for a file, `settings`. */
export const submissionSettingsSchema = z.object({
  /** Derived from the public key in the envelope link. */
  accessToken: tokenSchema,
  /** Derived from the link key that `sealedLinkKey` holds. */
  secretAccessToken: tokenSchema,
  sealedLinkKey: sealedLinkKeySchema,
  ciphertextHeader: ciphertextHeaderSchema,
});
export type SubmissionSettings = z.infer<typeof submissionSettingsSchema>;

export const submissionRequestSchema = submissionSettingsSchema.extend({
  ciphertextBody: ciphertextBodySchema,
});
