import { createHash, randomUUID, type KeyObject } from 'node:crypto';
import { UnsecuredJWT, decodeJwt, type JWTPayload } from 'jose';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../test/durations';
import { countStatuses, runConcurrently } from '../../../test/repetition';
import { useTestApi } from '../../../test/test-api';
import { createVendorStub, generateSigningKey } from '../../../test/vendor-stub';
import { IdentityRejectedError } from '../identity';

type Provider = 'google' | 'apple';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;
const VALID_CLAIMS = {
  google: { iss: 'https://accounts.google.com', aud: 'google-web' },
  apple: { iss: 'https://appleid.apple.com', aud: 'app.ebbkey' },
};

const vendors = createVendorStub();
const api = useTestApi({ identityProviders: vendors.identityProviders });

async function createRequest(provider: Provider, claims: JWTPayload = {}, privateKey?: KeyObject) {
  const { nonce } = (await api.request('POST', '/auth/nonce')).body;
  const payload = {
    ...VALID_CLAIMS[provider],
    sub: randomUUID(),
    email: 'Ana@Example.com',
    email_verified: true,
    nonce: provider === 'apple' ? createHash('sha256').update(nonce).digest('hex') : nonce,
    ...claims,
  };
  return { provider, nonce, identityToken: await vendors.signToken(payload, privateKey) };
}

function postSession(request: object) {
  return api.request('POST', '/auth/session', request);
}

async function signIn(provider: Provider, claims?: JWTPayload) {
  return postSession(await createRequest(provider, claims));
}

describe.each(['google', 'apple'] as const)('native sign-in with %s', (provider) => {
  it('returns a session for a valid token', async () => {
    expect(await signIn(provider)).toMatchObject({
      status: 200,
      body: { sessionToken: expect.any(String), user: { email: 'ana@example.com' } },
    });
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['an expiry in the past', { exp: 1_000_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('returns 401 for a token with %s', async (_description, claims) => {
    expect((await signIn(provider, claims)).status).toBe(401);
  });

  it('returns 401 for a token signed with another key', async () => {
    const request = await createRequest(provider, {}, generateSigningKey().privateKey);
    expect((await postSession(request)).status).toBe(401);
  });

  it('returns 401 for an unsigned token', async () => {
    const request = await createRequest(provider);
    const identityToken = new UnsecuredJWT(decodeJwt(request.identityToken)).encode();
    expect((await postSession({ ...request, identityToken })).status).toBe(401);
  });

  it('returns 401 for the development token', async () => {
    const request = await createRequest(provider);
    expect((await postSession({ ...request, identityToken: 'dev-token' })).status).toBe(401);
  });

  it('returns 401 when neither the request nor the token has a nonce', async () => {
    const request = await createRequest(provider, { nonce: undefined });
    expect((await postSession({ ...request, nonce: undefined })).status).toBe(401);
  });

  it('accepts one of five simultaneous replays of a token', async () => {
    const request = await createRequest(provider);
    const responses = await runConcurrently(5, () => postSession(request));
    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 4 });
  });

  it('returns 401 once the nonce has expired', async () => {
    const request = await createRequest(provider);
    api.clock.advance(NONCE_LIFETIME_MS);
    expect((await postSession(request)).status).toBe(401);
  });

  it.each([false, 'false'])('drops the address when email_verified is %j', async (value) => {
    expect((await signIn(provider, { email_verified: value })).body.user.email).toBeNull();
  });

  it('keeps the stored address when a later token has none', async () => {
    const sub = randomUUID();
    await signIn(provider, { sub });
    const { body } = await signIn(provider, { sub, email: undefined });
    expect(body.user.email).toBe('ana@example.com');
  });
});

it('accepts the Google client id of the iOS app as audience', async () => {
  expect((await signIn('google', { aud: 'google-ios' })).status).toBe(200);
});

it('maps both spellings of the Google issuer to one user', async () => {
  const first = await signIn('google', { sub: '1001' });
  const second = await signIn('google', { sub: '1001', iss: 'accounts.google.com' });
  expect(second.body.user.id).toBe(first.body.user.id);
});

it('does not merge users of two providers with equal subject and address', async () => {
  const google = await signIn('google', { sub: '1002' });
  const apple = await signIn('apple', { sub: '1002' });
  expect(apple.body.user.id).not.toBe(google.body.user.id);
});

it('does not blame the token when the signing keys cannot be fetched', async () => {
  const { identityProviders, unavailableUrls } = createVendorStub();
  unavailableUrls.add('https://www.googleapis.com/oauth2/v3/certs');
  const identity = identityProviders.native.google?.verifyCredential(await createRequest('google'));
  await expect(identity).rejects.not.toBeInstanceOf(IdentityRejectedError);
});
