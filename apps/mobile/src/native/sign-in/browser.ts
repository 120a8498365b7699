import { UserFacingError, type AuthorizationResult } from '@ebbkey/client';
import { MOBILE_REDIRECT_URI } from '@ebbkey/shared';
import { authorize, type AppAuthError } from 'react-native-app-auth';
import { createMissingSettingError } from '../../config';
import type { BrowserSignInRequest } from '../../services';
import { catchCancellation } from '../cancellation';

/** What both native modules return with `skipCodeExchange`. The declared result type differs. */
interface AuthorizationResponse {
  authorizationCode: string;
  codeVerifier: string;
  additionalParameters: { iss?: string };
}

/** AppAuth generates the PKCE verifier and `state`, and rejects a redirect with another `state`. */
export async function signInWithBrowser({
  instanceUrl,
  provider,
}: BrowserSignInRequest): Promise<AuthorizationResult | null> {
  // Apple sign-in on Android passes the default instance, which a build may lack.
  if (instanceUrl === '') throw createMissingSettingError('defaultInstanceUrl');

  const authorization = authorize({
    serviceConfiguration: {
      authorizationEndpoint: `${instanceUrl}/auth/start`,
      // Required but not called: the client exchanges the code after checking its issuer.
      tokenEndpoint: `${instanceUrl}/auth/session`,
    },
    skipCodeExchange: true,
    clientId: 'app.ebbkey',
    redirectUrl: MOBILE_REDIRECT_URI,
    scopes: [],
    useNonce: false,
    additionalParameters: provider ? { provider } : {},
  });
  const response = await catchCancellation('appAuth', authorization).catch(throwSignInError);
  if (response === null) return null;

  const { authorizationCode, codeVerifier, additionalParameters } =
    response as unknown as AuthorizationResponse;
  return { authorizationCode, codeVerifier, issuer: additionalParameters.iss ?? null };
}

/** For a refusal, AppAuth's message is the instance's `error_description`, written for the user. */
function throwSignInError(cause: unknown): never {
  throw new UserFacingError((cause as AppAuthError).message, { cause });
}
