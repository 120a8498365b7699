// Two chained authorization code flows: a client signs in to this instance, and this instance
// signs the user in with an identity provider. The provider's tokens never reach the client.
import {
  EXTENSION_REDIRECT_URI,
  MOBILE_REDIRECT_URI,
  SIGN_IN_PROVIDERS,
  WEB_REDIRECT_PATH,
  type SignInProvider,
  type User,
} from '@ebbkey/shared';
import {
  consumeAuthorizationCode,
  consumeAuthorizationRequest,
  insertAuthorizationRequest,
  issueAuthorizationCode,
} from '../db/sign-in-attempts';
import { findUser } from '../db/users';
import { HttpError } from '../http/http-error';
import { generateToken, hashToken } from '../tokens';
import type { BrowserProvider, IdentityProviders } from './identity';
import {
  awaitProviderResult,
  createProviderDisabledError,
  createSignInFailedError,
  resolveUser,
  type SignInContext,
} from './sign-in';

interface ClientRequest {
  clientRedirectUri: string;
  clientState: string;
  clientCodeChallenge: string;
}

export function listBrowserProviders({ browser }: IdentityProviders): SignInProvider[] {
  return SIGN_IN_PROVIDERS.filter((provider) => browser[provider] !== undefined);
}

/** Returns the provider's address, or the client's with an error. */
export async function startBrowserSignIn(
  context: SignInContext,
  client: ClientRequest,
  provider = getDefaultProvider(context.identityProviders),
): Promise<string> {
  const { config, database, clock } = context;
  const webRedirectUri = config.publicUrl + WEB_REDIRECT_PATH;
  const allowedUris = [MOBILE_REDIRECT_URI, EXTENSION_REDIRECT_URI, webRedirectUri];
  if (!allowedUris.includes(client.clientRedirectUri)) {
    const message = `Sign-in can’t return to that address. Open Ebbkey at ${config.publicUrl}.`;
    throw new HttpError(400, 'invalid_redirect_uri', message);
  }

  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  const { state, ...storedChecks } = checks;
  // Any app on a phone can claim the URL scheme, so it must not get a code unnoticed (RFC 8252).
  const requiresInteraction = client.clientRedirectUri === MOBILE_REDIRECT_URI;
  try {
    const browserProvider = getBrowserProvider(context, provider);
    const pendingUrl = browserProvider.createAuthorizationUrl(checks, { requiresInteraction });
    const authorizationUrl = await awaitProviderResult(context, provider, pendingUrl);
    const request = { ...client, ...storedChecks, provider };
    await insertAuthorizationRequest(database, state, request, clock.now());
    return authorizationUrl;
  } catch (error) {
    return formatErrorUrl(context, client, error);
  }
}

/** Returns the client's address with a code or an error, or `null` for an unknown `state`. */
export async function finishBrowserSignIn(
  context: SignInContext,
  parameters: URLSearchParams,
): Promise<string | null> {
  const { database, clock } = context;
  const state = parameters.get('state') ?? '';
  const request = await consumeAuthorizationRequest(database, state, clock.now());
  if (request === null) return null;

  const { provider, nonce, codeVerifier } = request;
  try {
    assertNotCancelled(parameters);
    const checks = { state, nonce, codeVerifier };
    const identity = getBrowserProvider(context, provider).verifyCallback(parameters, checks);
    const user = await resolveUser(context, await awaitProviderResult(context, provider, identity));
    const grant = { userId: user.id, codeChallenge: request.clientCodeChallenge };
    const code = await issueAuthorizationCode(database, grant, clock.now());
    return formatClientUrl(context, request, { code });
  } catch (error) {
    return formatErrorUrl(context, request, error);
  }
}

/** A wrong `codeVerifier` also uses up the code. */
export async function signInWithAuthorizationCode(
  { database, clock }: SignInContext,
  { authorizationCode, codeVerifier }: { authorizationCode: string; codeVerifier: string },
): Promise<User> {
  const grant = await consumeAuthorizationCode(database, authorizationCode, clock.now());
  const codeChallenge = hashToken(codeVerifier).toString('base64url');
  if (grant?.codeChallenge !== codeChallenge) throw createSignInFailedError();

  const user = await findUser(database, grant.userId);
  if (user === null) throw createSignInFailedError();
  return user;
}

function getDefaultProvider({ browser }: IdentityProviders): SignInProvider {
  if (browser.oidc !== undefined) return 'oidc';
  return browser.google === undefined ? 'apple' : 'google';
}

function getBrowserProvider(context: SignInContext, provider: SignInProvider): BrowserProvider {
  const browserProvider = context.identityProviders.browser[provider];
  if (browserProvider === undefined) throw createProviderDisabledError(provider);
  return browserProvider;
}

function assertNotCancelled(parameters: URLSearchParams): void {
  const error = parameters.get('error');
  // The second code is Apple's.
  if (error === 'access_denied' || error === 'user_cancelled_authorize') {
    throw new HttpError(401, 'access_denied', 'Sign-in was cancelled or refused');
  }
}

function formatErrorUrl(context: SignInContext, client: ClientRequest, error: unknown): string {
  if (!(error instanceof HttpError)) throw error;
  return formatClientUrl(context, client, { error: error.code, error_description: error.message });
}

function formatClientUrl(
  { config }: SignInContext,
  { clientRedirectUri, clientState }: ClientRequest,
  result: Record<string, string>,
): string {
  const query = new URLSearchParams({ ...result, state: clientState, iss: config.publicUrl });
  return `${clientRedirectUri}?${query.toString()}`;
}
