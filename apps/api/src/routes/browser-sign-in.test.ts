import { EXTENSION_REDIRECT_URI, MOBILE_REDIRECT_URI, WEB_REDIRECT_PATH } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import {
  CLIENT_STATE,
  exchangeCode,
  getRedirectUrl,
  requestCallback,
  requestSignInStart,
  startSignIn,
} from '../../test/browser-sign-in';
import { MINUTE_MS } from '../../test/durations';
import { countStatuses, runConcurrently } from '../../test/repetition';
import { useTestApi } from '../../test/test-api';

const api = useTestApi();

/** Returns the address at which the browser reaches the client. */
async function completeAuthorization(overrides?: Record<string, string>): Promise<URL> {
  const authorizationUrl = await startSignIn(api, overrides);
  return getRedirectUrl(api, await requestCallback(api, authorizationUrl, { code: 'ana' }));
}

describe('GET /auth/start', () => {
  it.each([MOBILE_REDIRECT_URI, EXTENSION_REDIRECT_URI, WEB_REDIRECT_PATH])(
    'accepts the redirect_uri %s',
    async (uri) => {
      const redirectUri = new URL(uri, api.origin).href;
      const clientUrl = await completeAuthorization({ redirect_uri: redirectUri });
      expect(clientUrl.href.split('?')[0]).toBe(redirectUri);
    },
  );

  it.each([
    `https://other.example${WEB_REDIRECT_PATH}`,
    `https://${'a'.repeat(32)}.chromiumapp.org/`,
    `${WEB_REDIRECT_PATH}?next=/`,
    `${MOBILE_REDIRECT_URI}/other`,
  ])('returns 400 for the redirect_uri %s', async (uri) => {
    const response = await requestSignInStart(api, { redirect_uri: new URL(uri, api.origin).href });
    expect(response.statusCode).toBe(400);
  });

  it('returns 400 for the plain code_challenge_method', async () => {
    const response = await requestSignInStart(api, { code_challenge_method: 'plain' });
    expect(response.statusCode).toBe(400);
  });

  it('ignores other OAuth parameters', async () => {
    const response = await requestSignInStart(api, { client_id: 'phone', response_type: 'code' });
    expect(response.statusCode).toBe(303);
  });
});

describe('GET /auth/callback', () => {
  it('redirects with a code, the client state and the issuer', async () => {
    expect(Object.fromEntries((await completeAuthorization()).searchParams)).toEqual({
      code: expect.stringMatching(/^[\w-]{43}$/),
      state: CLIENT_STATE,
      iss: api.origin,
    });
  });

  it.each(['access_denied', 'user_cancelled_authorize'])(
    'redirects with access_denied for the provider error %s',
    async (error) => {
      const response = await requestCallback(api, await startSignIn(api), { error });
      expect(getRedirectUrl(api, response).searchParams.get('error')).toBe('access_denied');
    },
  );

  it('shows the expired page when a state is used twice', async () => {
    const authorizationUrl = await startSignIn(api);
    await requestCallback(api, authorizationUrl, { code: 'ana' });
    const response = await requestCallback(api, authorizationUrl, { code: 'ana' });
    expect(response.body).toContain('This sign-in has expired');
  });

  it.each([
    [303, 15 * MINUTE_MS - 1],
    [400, 15 * MINUTE_MS],
  ])('returns %i at %i ms after the start', async (expectedStatus, elapsedMs) => {
    const authorizationUrl = await startSignIn(api);
    api.clock.advance(elapsedMs);
    const response = await requestCallback(api, authorizationUrl, { code: 'ana' });
    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe('POST /auth/session with an authorization code', () => {
  it('returns a session for the user who signed in', async () => {
    expect((await exchangeCode(api, await completeAuthorization())).body.user.email).toBe(
      'ana@example.test',
    );
  });

  it('returns 401 for a wrong codeVerifier', async () => {
    expect((await exchangeCode(api, await completeAuthorization(), 'wrong')).status).toBe(401);
  });

  it('accepts one of three simultaneous exchanges', async () => {
    const clientUrl = await completeAuthorization();
    const responses = await runConcurrently(3, () => exchangeCode(api, clientUrl));
    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 2 });
  });

  it.each([
    [200, 2 * MINUTE_MS - 1],
    [401, 2 * MINUTE_MS],
  ])('returns %i at %i ms after the redirect', async (expectedStatus, elapsedMs) => {
    const clientUrl = await completeAuthorization();
    api.clock.advance(elapsedMs);
    expect((await exchangeCode(api, clientUrl)).status).toBe(expectedStatus);
  });
});
