// The test login. Only an API that runs its own dev entry point accepts it.
import { createAuthorizationRequest, parseAuthorizationRedirect } from '@ebbkey/client';
import { WEB_REDIRECT_PATH } from '@ebbkey/shared';
import type { SignInService } from '../src/services';

const DEFAULT_ACCOUNT_NAME = 'dev';

/** Google and Apple both sign in as `<accountName>@example.test`. */
export function createFakeProviders(
  accountName = DEFAULT_ACCOUNT_NAME,
): Pick<SignInService, 'google' | 'apple'> {
  const credential = { identityToken: `dev-token:${accountName}` };
  return { google: () => Promise.resolve(credential), apple: () => Promise.resolve(credential) };
}

/** Runs an instance's browser sign-in without a browser, by submitting its test-account page. */
export function createFakeBrowserSignIn(
  accountName = DEFAULT_ACCOUNT_NAME,
): SignInService['browser'] {
  return async ({ instanceUrl, provider }) => {
    const redirectUri = instanceUrl + WEB_REDIRECT_PATH;
    const request = await createAuthorizationRequest(crypto, {
      instanceUrl,
      redirectUri,
      provider,
    });
    const accountPage = await fetch(request.authorizationUrl);
    const form = new URL(accountPage.url).searchParams;
    form.set('code', accountName);
    const redirect = await fetch(`${instanceUrl}/auth/callback?${form.toString()}`);
    return parseAuthorizationRedirect(request, redirect.url);
  };
}
