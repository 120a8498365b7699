import {
  createAuthorizationRequest,
  getErrorMessage,
  parseAuthorizationRedirect,
  UserFacingError,
  type AuthorizationRequest,
  type Client,
} from '@ebbkey/client';
import { WEB_REDIRECT_PATH, type SignInProvider } from '@ebbkey/shared';

const STORAGE_KEY = 'ebbkey.v1.pending-sign-in';

interface PendingSignIn {
  request: AuthorizationRequest;
  /** The page that asked for sign-in. Its fragment may hold an invitation token. */
  returnUrl: string;
}

/** Sends the browser to `provider`, which returns it to `WEB_REDIRECT_PATH`. */
export async function startSignIn({ platform }: Client, provider: SignInProvider): Promise<void> {
  if (!isSecureContext) throw new UserFacingError('Ebbkey needs HTTPS to encrypt in your browser.');
  const instanceUrl = platform.defaultInstanceUrl;
  const request = await createAuthorizationRequest(platform.webCrypto, {
    instanceUrl,
    redirectUri: instanceUrl + WEB_REDIRECT_PATH,
    provider,
  });
  const pendingSignIn: PendingSignIn = { request, returnUrl: location.href };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(pendingSignIn));
  location.assign(request.authorizationUrl);
}

/**
 * Exchanges the authorization code in the current URL for a session, and replaces that URL with
 * the one where sign-in started. Never rejects; a failure becomes the sign-in page's notice.
 */
export async function finishSignIn(client: Client): Promise<void> {
  const redirectUrl = location.href;
  try {
    const pendingSignIn = consumePendingSignIn();
    history.replaceState(null, '', pendingSignIn?.returnUrl ?? import.meta.env.BASE_URL);
    if (pendingSignIn === null) throw new UserFacingError('This sign-in has expired. Try again.');
    const { request } = pendingSignIn;
    const result = parseAuthorizationRedirect(request, redirectUrl);
    await client.signInWithAuthorization(request.instanceUrl, result);
  } catch (error) {
    client.sessionStore.setState({ notice: getErrorMessage(error) });
  }
}

function consumePendingSignIn(): PendingSignIn | null {
  const json = sessionStorage.getItem(STORAGE_KEY);
  sessionStorage.removeItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as PendingSignIn);
}
