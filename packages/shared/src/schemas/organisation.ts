import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../core';
import {
  createNameSchema,
  emailSchema,
  expiryHoursSchema,
  idSchema,
  maxOpensSchema,
  timestampSchema,
  tokenSchema,
} from './fields';

export const ROLES = ['member', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const REQUIRED_PROTECTIONS = ['none', 'pin', 'email', 'key'] as const;

export const policySchema = z.object({
  maxExpiryHours: expiryHoursSchema,
  requiredProtection: z.enum(REQUIRED_PROTECTIONS).nullable(),
  maxOpens: maxOpensSchema,
});
export type Policy = z.infer<typeof policySchema>;

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  policy: policySchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const createOrganisationRequestSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
});

export const memberSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  role: roleSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const updateMemberRequestSchema = z.object({ role: roleSchema });

/** An invitation link is `<origin><INVITATION_PATH>#<invitationToken>`. */
export const INVITATION_PATH = '/app/invitation';

export const createInvitationRequestSchema = z.object({ email: emailSchema });

export const invitationSchema = z.object({
  id: idSchema,
  email: z.string(),
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** The body of `POST /invitations/preview` and `POST /invitations/accept`. */
export const invitationTokenRequestSchema = z.object({ invitationToken: tokenSchema });

export const invitationPreviewSchema = z.object({ organisationName: z.string() });
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
