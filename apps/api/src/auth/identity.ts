import type { SignInProvider } from '@ebbkey/shared';

/** What Apple needs to revoke a user's authorization when the account is deleted. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

/** A user as an identity provider describes them. `issuer` and `subject` identify the account. */
export interface Identity {
  issuer: string;
  subject: string;
  email: string | null;
  isEmailVerified: boolean;
  appleGrant?: AppleGrant;
}

/** The result of the phone's native Google or Apple sign-in. */
export interface NativeCredential {
  identityToken: string;
  nonce?: string;
  authorizationCode?: string;
}

export interface NativeProvider {
  /** @throws {IdentityRejectedError} when the credential is not valid. */
  verifyCredential(credential: NativeCredential): Promise<Identity>;
}

/** Random values that tie a provider's callback to the request that this instance sent. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface BrowserProvider {
  /** With `requiresInteraction`, an existing session at the provider is not enough. */
  createAuthorizationUrl(
    checks: AuthorizationChecks,
    options: { requiresInteraction: boolean },
  ): Promise<string>;
  verifyCallback(parameters: URLSearchParams, checks: AuthorizationChecks): Promise<Identity>;
}

/** The providers that this instance offers. One that is not configured is absent. */
export interface IdentityProviders {
  native: Partial<Record<'google' | 'apple', NativeProvider>>;
  browser: Partial<Record<SignInProvider, BrowserProvider>>;
  revokeAppleGrant?: (grant: AppleGrant) => Promise<void>;
}

/** The path on this instance to which every identity provider returns the browser. */
export const CALLBACK_PATH = '/auth/callback';

/** The credential is invalid. Any other error from a provider means that it is unavailable. */
export class IdentityRejectedError extends Error {
  override name = 'IdentityRejectedError';
}
