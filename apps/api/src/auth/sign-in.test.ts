import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getRedirectUrl, requestCallback, startSignIn } from '../../test/browser-sign-in';
import { useTestApi } from '../../test/test-api';
import { createVendorStub } from '../../test/vendor-stub';

const GOOGLE_CLAIMS = { iss: 'https://accounts.google.com', aud: 'google-web' };

const vendors = createVendorStub();
const api = useTestApi({
  env: { ALLOWED_EMAIL_DOMAINS: 'example.com,example.org' },
  identityProviders: vendors.identityProviders,
});

async function signIn(emailClaims: object) {
  const { nonce } = (await api.request('POST', '/auth/nonce')).body;
  const claims = { ...GOOGLE_CLAIMS, sub: randomUUID(), nonce, email_verified: true };
  const identityToken = await vendors.signToken({ ...claims, ...emailClaims });
  return api.request('POST', '/auth/session', { provider: 'google', identityToken, nonce });
}

describe('ALLOWED_EMAIL_DOMAINS', () => {
  it.each(['ana@example.com', 'Ana@EXAMPLE.ORG'])('admits %s', async (email) => {
    expect((await signIn({ email })).status).toBe(200);
  });

  it.each([
    { email: 'ana@example.net' },
    { email: 'ana@notexample.com' },
    { email: 'ana@sub.example.com' },
    { email: 'ana@example.com.example.net' },
    { email: 'ana@example.com', email_verified: false },
    { email: 'ana@example.com', email_verified: undefined },
    { email: undefined },
  ])('refuses %o', async (claims) => {
    expect(await signIn(claims)).toMatchObject({
      status: 401,
      body: { code: 'email_not_allowed' },
    });
  });

  it('applies to browser sign-in', async () => {
    const authorizationUrl = await startSignIn(api);
    const code = await vendors.issueCode({
      ...GOOGLE_CLAIMS,
      sub: randomUUID(),
      nonce: authorizationUrl.searchParams.get('nonce'),
      email: 'ana@example.net',
      email_verified: true,
    });
    const clientUrl = getRedirectUrl(api, await requestCallback(api, authorizationUrl, { code }));
    expect(clientUrl.searchParams.get('error')).toBe('email_not_allowed');
  });
});
