import {
  createAuthorizationRequest,
  createClient,
  fetchSignInProviders,
  getErrorMessage,
  parseAuthorizationRedirect,
  parseInstanceUrl,
  UserFacingError,
} from '@ebbkey/client';
import { EXTENSION_REDIRECT_URI } from '@ebbkey/shared';
import { browser } from 'wxt/browser';
import type { SignInFailure, SignInRequest } from '../messages';
import { extensionPlatform } from '../platform';
import { signInFailureItem } from '../sign-in-failure';

/**
 * Runs in the service worker, because the popup closes when the sign-in window takes the focus.
 * Resolves with `null` once the session is stored.
 */
export async function signIn(request: SignInRequest): Promise<SignInFailure | null> {
  const failure = await createStoredSession(request).then(
    () => null,
    (error: unknown) => ({ ...request, message: getErrorMessage(error) }),
  );
  await signInFailureItem.setValue(failure);
  await reopenPopup();
  return failure;
}

async function createStoredSession({ instanceAddress, provider }: SignInRequest): Promise<void> {
  const instanceUrl = parseInstanceUrl(instanceAddress);
  await fetchSignInProviders(instanceUrl);
  const authorizationRequest = await createAuthorizationRequest(extensionPlatform.webCrypto, {
    instanceUrl,
    provider,
    redirectUri: EXTENSION_REDIRECT_URI,
  });
  const redirectUrl = await browser.identity
    .launchWebAuthFlow({ url: authorizationRequest.authorizationUrl, interactive: true })
    // The user closed the window, its page failed to load, or another sign-in window is open.
    .catch(() => undefined);
  if (redirectUrl === undefined) {
    throw new UserFacingError('Sign-in didn’t finish. Close any sign-in window and try again.');
  }
  const result = parseAuthorizationRedirect(authorizationRequest, redirectUrl);
  await createClient(extensionPlatform).signInWithAuthorization(instanceUrl, result);
}

/** Shows the result of a sign-in, unless one of the extension's pages is still open to show it. */
async function reopenPopup(): Promise<void> {
  const openPages = await browser.runtime.getContexts({ contextTypes: ['POPUP', 'TAB'] });
  if (openPages.length > 0) return;
  // This rejects while no browser window has the focus. The next popup then shows the result.
  await browser.action.openPopup().catch(() => undefined);
}
