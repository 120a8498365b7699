import type { GoogleConfig } from '../auth-config';
import type { BrowserProvider, NativeProvider } from '../identity';
import { createAuthorizationCodeFlow, createClientConfiguration } from './authorization-code-flow';
import { createTokenVerifier } from './identity-token';
import type { ProviderContext } from './provider-context';

const GOOGLE_METADATA = {
  issuer: 'https://accounts.google.com',
  authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  token_endpoint: 'https://oauth2.googleapis.com/token',
  jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleProvider(
  config: GoogleConfig,
  context: ProviderContext,
): NativeProvider & BrowserProvider {
  const configuration = createClientConfiguration(GOOGLE_METADATA, config, context);
  const browserProvider = createAuthorizationCodeFlow(
    {
      getConfiguration: () => configuration,
      parameters: { scope: 'openid email', prompt: 'select_account' },
    },
    context,
  );
  const verifyCredential = createTokenVerifier(
    {
      issuers: [GOOGLE_METADATA.issuer, 'accounts.google.com'],
      audiences: [config.clientId, ...config.nativeClientIds],
      jwksUrl: GOOGLE_METADATA.jwks_uri,
      encodeNonce: (nonce) => nonce,
    },
    context,
  );
  return { ...browserProvider, verifyCredential };
}
