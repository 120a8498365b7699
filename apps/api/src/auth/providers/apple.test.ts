import { createHash, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { afterEach, expect, it } from 'vitest';
import { exchangeCode, getRedirectUrl, startSignIn } from '../../../test/browser-sign-in';
import { useTestApi } from '../../../test/test-api';
import { createVendorStub } from '../../../test/vendor-stub';

const ISSUER = 'https://appleid.apple.com';
const REVOCATION_URL = `${ISSUER}/auth/revoke`;

const vendors = createVendorStub();
const api = useTestApi({ identityProviders: vendors.identityProviders });

afterEach(() => vendors.unavailableUrls.clear());

async function signInNatively(codeClaims = {}) {
  const { nonce } = (await api.request('POST', '/auth/nonce')).body;
  const claims = { iss: ISSUER, aud: 'app.ebbkey', sub: randomUUID() };
  const hashedNonce = createHash('sha256').update(nonce).digest('hex');
  const identityToken = await vendors.signToken({ ...claims, nonce: hashedNonce });
  const code = await vendors.issueCode({ ...claims, ...codeClaims });
  const request = { provider: 'apple', nonce, identityToken, authorizationCode: code };
  return { code, ...(await api.request('POST', '/auth/session', request)) };
}

async function signInWithBrowser() {
  const { searchParams } = await startSignIn(api, { provider: 'apple' });
  const claims = { iss: ISSUER, aud: 'app.ebbkey.web', sub: randomUUID() };
  const code = await vendors.issueCode({ ...claims, nonce: searchParams.get('nonce') });
  const callback = await api.server.inject({
    method: 'POST',
    url: '/auth/callback',
    headers: { 'content-type': 'application/x-www-form-urlencoded', origin: ISSUER },
    payload: `state=${searchParams.get('state')}&code=${code}&user=%7B%7D`,
  });
  return { code, ...(await exchangeCode(api, getRedirectUrl(api, callback))) };
}

function deleteAccount(sessionToken: string) {
  const headers = { authorization: `Bearer ${sessionToken}` };
  return api.request('DELETE', '/account', undefined, { headers });
}

it('asks Apple to return the browser with a form POST', async () => {
  const { searchParams } = await startSignIn(api, { provider: 'apple' });
  expect(searchParams.get('response_mode')).toBe('form_post');
});

it('signs in a user without an address through a form POST without cookies', async () => {
  expect(await signInWithBrowser()).toMatchObject({ status: 200, body: { user: { email: null } } });
});

it('authenticates to Apple with a client secret signed by the configured key', async () => {
  await signInNatively();
  const clientSecret = vendors.requests.at(-1)?.form.client_secret ?? '';
  expect(await jwtVerify(clientSecret, vendors.appleClientPublicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: 'app.ebbkey', aud: ISSUER },
  });
});

it('returns 401 when the authorization code belongs to another subject', async () => {
  expect((await signInNatively({ sub: 'another-subject' })).status).toBe(401);
});

it.each([
  ['app.ebbkey', signInNatively],
  ['app.ebbkey.web', signInWithBrowser],
])('revokes the refresh token of client %s at account deletion', async (clientId, signIn) => {
  const { code, body } = await signIn();
  await deleteAccount(body.sessionToken);
  expect(vendors.requests.at(-1)).toMatchObject({
    url: REVOCATION_URL,
    form: { client_id: clientId, token: `refresh:${code}`, token_type_hint: 'refresh_token' },
  });
});

it('deletes the account while Apple is unavailable', async () => {
  const { body } = await signInNatively();
  vendors.unavailableUrls.add(REVOCATION_URL);
  expect((await deleteAccount(body.sessionToken)).status).toBe(204);
});
