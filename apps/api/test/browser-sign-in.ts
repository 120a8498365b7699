import { MOBILE_REDIRECT_URI } from '@ebbkey/shared';
import type { TestApi } from './test-api';

// The example pair from appendix B of RFC 7636.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';
export const CLIENT_STATE = 'client state & more';

export function requestSignInStart(api: TestApi, overrides: Record<string, string> = {}) {
  const query = {
    redirect_uri: MOBILE_REDIRECT_URI,
    state: CLIENT_STATE,
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    ...overrides,
  };
  return api.server.inject({ url: '/auth/start', query });
}

export function getRedirectUrl(api: TestApi, response: { headers: { location?: string } }): URL {
  if (response.headers.location === undefined) throw new Error('the response is not a redirect');
  return new URL(response.headers.location, api.origin);
}

/** Returns the address to which `/auth/start` sends the browser. */
export async function startSignIn(api: TestApi, overrides?: Record<string, string>): Promise<URL> {
  return getRedirectUrl(api, await requestSignInStart(api, overrides));
}

/** Returns to the callback as the provider at `authorizationUrl` would. */
export function requestCallback(
  api: TestApi,
  authorizationUrl: URL,
  parameters: Record<string, string>,
) {
  const state = authorizationUrl.searchParams.get('state') ?? '';
  return api.server.inject({ url: '/auth/callback', query: { state, ...parameters } });
}

export function exchangeCode(api: TestApi, clientUrl: URL, codeVerifier = CODE_VERIFIER) {
  const authorizationCode = clientUrl.searchParams.get('code');
  return api.request('POST', '/auth/session', {
    provider: 'instance',
    authorizationCode,
    codeVerifier,
  });
}
