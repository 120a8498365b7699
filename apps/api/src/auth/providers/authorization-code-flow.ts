import * as openid from 'openid-client';
import type { BrowserProvider } from '../identity';
import { createIdentity } from './identity-claims';
import { PROVIDER_TIMEOUT_SECONDS, type ProviderContext } from './provider-context';

interface FlowOptions {
  getConfiguration: () => openid.Configuration | Promise<openid.Configuration>;
  /** The scope and any other provider-specific parameter of the authorization request. */
  parameters: Record<string, string>;
  /** Makes the provider ask the user. Omit it for a provider that always does. */
  interactionParameters?: Record<string, string>;
  /** Apple requires the refresh token to be kept, so that account deletion can revoke it. */
  keepsAppleGrant?: boolean;
}

/** Configures a client of a provider whose endpoints are known without discovery. */
export function createClientConfiguration(
  serverMetadata: openid.ServerMetadata,
  { clientId, clientSecret }: { clientId: string; clientSecret: string },
  { fetch }: ProviderContext,
): openid.Configuration {
  const configuration = new openid.Configuration(serverMetadata, clientId, clientSecret);
  configuration[openid.customFetch] = fetch as openid.CustomFetch;
  configuration.timeout = PROVIDER_TIMEOUT_SECONDS;
  return configuration;
}

/** OpenID Connect's authorization code flow, with PKCE, `state` and `nonce`. */
export function createAuthorizationCodeFlow(
  { getConfiguration, parameters, interactionParameters, keepsAppleGrant = false }: FlowOptions,
  { callbackUrl }: ProviderContext,
): BrowserProvider {
  return {
    async createAuthorizationUrl({ state, nonce, codeVerifier }, { requiresInteraction }) {
      const url = openid.buildAuthorizationUrl(await getConfiguration(), {
        ...parameters,
        ...(requiresInteraction && interactionParameters),
        redirect_uri: callbackUrl,
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      return url.href;
    },

    async verifyCallback(callbackParameters, { state, nonce, codeVerifier }) {
      const configuration = await getConfiguration();
      const tokens = await openid.authorizationCodeGrant(
        configuration,
        new URL(`${callbackUrl}?${callbackParameters.toString()}`),
        { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
      );
      const claims = tokens.claims();
      if (claims === undefined) throw new Error('the token response has no id_token');

      // A provider may give the address only through UserInfo.
      const hasUserInfo = configuration.serverMetadata().userinfo_endpoint !== undefined;
      const identity = createIdentity(
        claims.iss,
        claims.email === undefined && hasUserInfo
          ? await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub)
          : claims,
      );

      if (!keepsAppleGrant || tokens.refresh_token === undefined) return identity;
      const clientId = configuration.clientMetadata().client_id;
      return { ...identity, appleGrant: { clientId, refreshToken: tokens.refresh_token } };
    },
  };
}
