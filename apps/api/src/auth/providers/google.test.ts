import { afterEach, expect, it } from 'vitest';
import {
  exchangeCode,
  getRedirectUrl,
  requestCallback,
  startSignIn,
} from '../../../test/browser-sign-in';
import { useTestApi } from '../../../test/test-api';
import { createVendorStub } from '../../../test/vendor-stub';

const vendors = createVendorStub();
const api = useTestApi({ identityProviders: vendors.identityProviders });

afterEach(() => vendors.unavailableUrls.clear());

/** Returns the address at which the browser reaches the client. */
async function completeAuthorization(claims = {}): Promise<URL> {
  const authorizationUrl = await startSignIn(api, { provider: 'google' });
  const code = await vendors.issueCode({
    iss: 'https://accounts.google.com',
    aud: 'google-web',
    sub: '1001',
    email: 'ana@example.com',
    nonce: authorizationUrl.searchParams.get('nonce'),
    ...claims,
  });
  return getRedirectUrl(api, await requestCallback(api, authorizationUrl, { code }));
}

it('lists only the configured providers', async () => {
  const { body } = await api.request('GET', '/auth/providers');
  expect(body).toEqual({ providers: ['google', 'apple'] });
});

it('defaults to Google without a company provider', async () => {
  expect((await startSignIn(api)).origin).toBe('https://accounts.google.com');
});

it('returns provider_disabled to the client for a provider that is not configured', async () => {
  const clientUrl = await startSignIn(api, { provider: 'oidc' });
  expect(clientUrl.searchParams.get('error')).toBe('provider_disabled');
});

it('signs in through the browser', async () => {
  const { body } = await exchangeCode(api, await completeAuthorization());
  expect(body.user.email).toBe('ana@example.com');
});

it.each(['iss', 'aud', 'nonce'])('issues no code when the %s claim is wrong', async (claim) => {
  const clientUrl = await completeAuthorization({ [claim]: 'https://wrong.example' });
  expect([...clientUrl.searchParams.keys()]).toEqual([
    'error',
    'error_description',
    'state',
    'iss',
  ]);
});

it('returns provider_unavailable to the client when the token endpoint fails', async () => {
  vendors.unavailableUrls.add('https://oauth2.googleapis.com/token');
  expect((await completeAuthorization()).searchParams.get('error')).toBe('provider_unavailable');
});
