import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../core';
import { createNameSchema, idSchema, timestampSchema, tokenSchema } from './fields';

/** WebAuthn options or a credential in the standard JSON form. The WebAuthn library validates it. */
export const webAuthnJsonSchema = z.record(z.string(), z.unknown());
export type WebAuthnJson = z.infer<typeof webAuthnJsonSchema>;

export const securityKeySchema = z.object({
  id: idSchema,
  name: z.string(),
  isShared: z.boolean(),
  createdAt: timestampSchema,
});
export type SecurityKey = z.infer<typeof securityKeySchema>;

/** A browser without a session registers a key at `<origin><path>#<registrationToken>`. */
export const KEY_REGISTRATION_PATH = '/app/register-key';

/** The body of `POST /security-keys/registrations`, which needs a session. */
export const startKeyRegistrationRequestSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  isShared: z.boolean().default(false),
});
export type StartKeyRegistrationRequest = z.infer<typeof startKeyRegistrationRequestSchema>;

/** The response to the request above, and the body of `POST /key-registration/options`. */
export const keyRegistrationSchema = z.object({ registrationToken: tokenSchema });
export type KeyRegistration = z.infer<typeof keyRegistrationSchema>;

/** The body of `POST /key-registration/complete`. */
export const completeKeyRegistrationRequestSchema = keyRegistrationSchema.extend({
  credential: webAuthnJsonSchema,
});
