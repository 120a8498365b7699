// The browser sign-in of the web app and the extension. On the phone, AppAuth does this part.
import { encodeBase64Url, encodeUtf8, generateRandomBytes, type WebCrypto } from '@ebbkey/crypto';
import type { SignInProvider } from '@ebbkey/shared';
import { UserFacingError } from '../open';
import type { AuthorizationResult } from '../platform';

const RANDOM_VALUE_BYTES = 32;

export interface AuthorizationOptions {
  instanceUrl: string;
  redirectUri: string;
  /** When omitted, the instance chooses. */
  provider?: SignInProvider;
}

/** Plain JSON, so that a page can keep it in `sessionStorage` across the redirect. */
export interface AuthorizationRequest {
  authorizationUrl: string;
  instanceUrl: string;
  state: string;
  codeVerifier: string;
}

export async function createAuthorizationRequest(
  webCrypto: WebCrypto,
  { instanceUrl, redirectUri, provider }: AuthorizationOptions,
): Promise<AuthorizationRequest> {
  const state = encodeBase64Url(generateRandomBytes(webCrypto, RANDOM_VALUE_BYTES));
  const codeVerifier = encodeBase64Url(generateRandomBytes(webCrypto, RANDOM_VALUE_BYTES));
  const digest = await webCrypto.subtle.digest('SHA-256', encodeUtf8(codeVerifier));
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    state,
    code_challenge: encodeBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
    ...(provider && { provider }),
  });
  const authorizationUrl = `${instanceUrl}/auth/start?${query.toString()}`;
  return { authorizationUrl, instanceUrl, state, codeVerifier };
}

/** @throws UserFacingError if `redirectUrl` answers another request or reports an error. */
export function parseAuthorizationRedirect(
  request: AuthorizationRequest,
  redirectUrl: string,
): AuthorizationResult {
  const query = new URL(redirectUrl).searchParams;
  if (query.get('state') !== request.state) {
    throw new UserFacingError('This sign-in wasn’t started here. Try again.');
  }
  const authorizationCode = query.get('code');
  if (authorizationCode === null) {
    throw new UserFacingError(
      query.get('error_description') ?? 'Sign-in was cancelled or refused.',
    );
  }
  return { authorizationCode, codeVerifier: request.codeVerifier, issuer: query.get('iss') };
}
