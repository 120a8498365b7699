import * as z from 'zod';
import { idSchema } from './fields';
import { organisationSchema, roleSchema } from './organisation';

export const SIGN_IN_PROVIDERS = ['google', 'apple', 'oidc'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

/** The `redirect_uri` of the phone app for `GET /auth/start`. */
export const MOBILE_REDIRECT_URI = 'app.ebbkey:/auth/callback';
/** The path of the web app's `redirect_uri` on the instance's own origin. */
export const WEB_REDIRECT_PATH = '/app/auth/callback';
/** Derived from the public key in the extension's manifest, which keeps it stable. */
export const EXTENSION_ID = 'mfapdlfdmlcfppdhmacleeilpagokipp';
export const EXTENSION_REDIRECT_URI = `https://${EXTENSION_ID}.chromiumapp.org/`;

export const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  orgId: idSchema.nullable(),
  role: roleSchema,
});
export type User = z.infer<typeof userSchema>;

/** The response of `GET /auth/providers`: the providers that `GET /auth/start` accepts. */
export const providersResponseSchema = z.object({ providers: z.array(z.enum(SIGN_IN_PROVIDERS)) });

export const nonceResponseSchema = z.object({ nonce: z.string() });
export type NonceResponse = z.infer<typeof nonceResponseSchema>;

export const createSessionRequestSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.enum(['google', 'apple']),
    identityToken: z.string(),
    nonce: z.string().optional(),
    /** Apple only: exchanged for the refresh token that account deletion revokes. */
    authorizationCode: z.string().optional(),
  }),
  z.object({
    provider: z.literal('instance'),
    authorizationCode: z.string(),
    codeVerifier: z.string(),
  }),
]);
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const createSessionResponseSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type CreateSessionResponse = z.infer<typeof createSessionResponseSchema>;

/** The response of `DELETE /auth/other-sessions`. */
export const revokeSessionsResponseSchema = z.object({ revokedCount: z.int() });
export type RevokeSessionsResponse = z.infer<typeof revokeSessionsResponseSchema>;

/** The response of `GET /account`. */
export const accountSchema = z.object({
  user: userSchema,
  organisation: organisationSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
