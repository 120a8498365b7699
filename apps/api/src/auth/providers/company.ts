import * as openid from 'openid-client';
import type { OidcConfig } from '../auth-config';
import type { BrowserProvider } from '../identity';
import { createAuthorizationCodeFlow } from './authorization-code-flow';
import { PROVIDER_TIMEOUT_SECONDS, type ProviderContext } from './provider-context';

/** The operator's own OpenID Connect provider. */
export function createCompanyProvider(
  { issuer, clientId, clientSecret }: OidcConfig,
  context: ProviderContext,
): BrowserProvider {
  let configuration: openid.Configuration | undefined;

  // Discovery waits for the first sign-in, so the API starts while the provider is down.
  async function getConfiguration(): Promise<openid.Configuration> {
    configuration ??= await openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      [openid.customFetch]: context.fetch as openid.CustomFetch,
      timeout: PROVIDER_TIMEOUT_SECONDS,
    });
    return configuration;
  }

  return createAuthorizationCodeFlow(
    {
      getConfiguration,
      parameters: { scope: 'openid email' },
      interactionParameters: { prompt: 'login' },
    },
    context,
  );
}
