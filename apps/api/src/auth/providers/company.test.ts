import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { MOBILE_REDIRECT_URI, WEB_REDIRECT_PATH } from '@ebbkey/shared';
import Provider from 'oidc-provider';
import { afterAll, expect, it, vi } from 'vitest';
import { exchangeCode, getRedirectUrl, startSignIn } from '../../../test/browser-sign-in';
import { useTestApi } from '../../../test/test-api';
import { systemClock } from '../../clock';
import { authConfigSchema } from '../auth-config';
import { createIdentityProviders } from '../identity-providers';

const ISSUER = 'https://login.company.test';
const CALLBACK_URL = 'https://ebbkey.test/auth/callback';
const config = {
  publicUrl: 'https://ebbkey.test',
  auth: authConfigSchema.parse({
    OIDC_ISSUER: ISSUER,
    OIDC_CLIENT_ID: 'ebbkey',
    OIDC_CLIENT_SECRET: 'client-secret',
  }),
};

// oidc-provider warns about each of its development defaults, which suit a test.
vi.spyOn(console, 'warn').mockReturnValue();
vi.spyOn(console, 'info').mockReturnValue();
afterAll(() => void vi.restoreAllMocks());

const provider = new Provider(ISSUER, {
  clients: [{ client_id: 'ebbkey', client_secret: 'client-secret', redirect_uris: [CALLBACK_URL] }],
  pkce: { required: () => true },
  claims: { email: ['email', 'email_verified'] },
  findAccount: (_context, sub) => ({
    accountId: sub,
    claims: () => ({ sub, email: `${sub}@company.test`, email_verified: true }),
  }),
});
provider.proxy = true;
const providerServer = provider.listen(0, '127.0.0.1');
await once(providerServer, 'listening');
afterAll(() => void providerServer.close());

/** Acts as the TLS proxy in front of the provider on loopback. */
function fetchFromProvider(url: string, options: RequestInit): Promise<Response> {
  const { host, pathname, search } = new URL(url);
  const { port } = providerServer.address() as AddressInfo;
  const headers = { ...options.headers, 'x-forwarded-proto': 'https', 'x-forwarded-host': host };
  return fetch(`http://127.0.0.1:${port}${pathname}${search}`, { ...options, headers });
}

const api = useTestApi({
  identityProviders: createIdentityProviders(config, systemClock, fetchFromProvider),
});

/** Completes the provider's login and consent forms, and returns its redirect to the callback. */
async function logInAtProvider(login: string): Promise<URL> {
  const cookies = new Map<string, string>();

  async function followRedirect(url: URL, form?: Record<string, string>): Promise<URL> {
    const response = await fetchFromProvider(url.href, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      const [cookie = ''] = header.split(';');
      cookies.set(cookie.slice(0, cookie.indexOf('=')), cookie);
    }
    return new URL(response.headers.get('location') ?? '', url);
  }

  const loginUrl = await followRedirect(await startSignIn(api));
  const afterLoginUrl = await followRedirect(loginUrl, { prompt: 'login', login });
  const consentUrl = await followRedirect(afterLoginUrl);
  return followRedirect(await followRedirect(consentUrl, { prompt: 'consent' }));
}

async function openCallback({ pathname, search }: URL): Promise<URL> {
  return getRedirectUrl(api, await api.server.inject(pathname + search));
}

it('signs in with the address that the provider gives through UserInfo', async () => {
  const clientUrl = await openCallback(await logInAtProvider('ana'));
  expect((await exchangeCode(api, clientUrl)).body.user.email).toBe('ana@company.test');
});

it('finds the same user at the next sign-in', async () => {
  const first = await exchangeCode(api, await openCallback(await logInAtProvider('ben')));
  const second = await exchangeCode(api, await openCallback(await logInAtProvider('ben')));
  expect(second.body.user.id).toBe(first.body.user.id);
});

it('issues no code for a provider code from another sign-in', async () => {
  const callbackUrl = await logInAtProvider('ana');
  const otherCallbackUrl = await logInAtProvider('ben');
  callbackUrl.searchParams.set('code', otherCallbackUrl.searchParams.get('code') ?? '');
  expect((await openCallback(callbackUrl)).searchParams.has('code')).toBe(false);
});

it('issues no code for a callback that names another issuer', async () => {
  const callbackUrl = await logInAtProvider('ana');
  callbackUrl.searchParams.set('iss', 'https://issuer.example');
  expect((await openCallback(callbackUrl)).searchParams.has('code')).toBe(false);
});

it.each([
  ['login', MOBILE_REDIRECT_URI],
  [null, WEB_REDIRECT_PATH],
])('sends the prompt %s for the redirect_uri %s', async (expectedPrompt, uri) => {
  const { searchParams } = await startSignIn(api, { redirect_uri: new URL(uri, api.origin).href });
  expect(searchParams.get('prompt')).toBe(expectedPrompt);
});

it('repeats discovery after it has failed', async () => {
  const fetchOnSecondTry = vi.fn(fetchFromProvider).mockRejectedValueOnce(new TypeError('refused'));
  const { oidc } = createIdentityProviders(config, systemClock, fetchOnSecondTry).browser;
  const checks = { state: 'state', nonce: 'nonce', codeVerifier: 'verifier' };
  const options = { requiresInteraction: false };

  await expect(oidc?.createAuthorizationUrl(checks, options)).rejects.toThrow('refused');
  expect(await oidc?.createAuthorizationUrl(checks, options)).toContain(ISSUER);
});
