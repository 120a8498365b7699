import * as z from 'zod';
import { ciphertextHeaderSchema, timestampSchema, tokenSchema } from './fields';
import { secretTypeSchema } from './secrets';
import { webAuthnJsonSchema } from './security-keys';

export const checkRequestSchema = z.object({ accessToken: tokenSchema });

export const checkResponseSchema = z.object({
  type: secretTypeSchema,
  sizeBytes: z.int(),
  remainingOpens: z.int(),
  expiresAt: timestampSchema,
});
export type CheckResponse = z.infer<typeof checkResponseSchema>;

export const openRequestSchema = checkRequestSchema.extend({
  pinProof: tokenSchema.optional(),
  emailCode: z
    .string()
    .regex(/^\d{6}$/, 'expected 6 digits')
    .optional(),
  resendEmailCode: z.boolean().optional(),
  assertion: webAuthnJsonSchema.optional(),
});
export type OpenRequest = z.infer<typeof openRequestSchema>;

const proofRequiredSchema = z.object({
  status: z.literal('proof_required'),
  proofType: z.enum(['pin', 'email', 'key']),
  maskedEmail: z.string().optional(),
  assertionOptions: webAuthnJsonSchema.optional(),
});
export type ProofRequired = z.infer<typeof proofRequiredSchema>;

export const releaseRequestSchema = z.object({ downloadToken: z.string() });

export const releaseResponseSchema = z.object({
  status: z.literal('released'),
  ciphertextHeader: ciphertextHeaderSchema,
  remainingOpens: z.int(),
});
export type ReleaseResponse = z.infer<typeof releaseResponseSchema>;

export const openResponseSchema = z.discriminatedUnion('status', [
  proofRequiredSchema,
  releaseResponseSchema.extend({ ciphertextBody: z.string() }),
  z.object({ status: z.literal('download_ready'), downloadToken: z.string(), sizeBytes: z.int() }),
]);
export type OpenResponse = z.infer<typeof openResponseSchema>;
