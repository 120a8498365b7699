import type { Clock } from '../clock';
import type { ApiConfig } from '../config';
import { CALLBACK_PATH, type IdentityProviders } from './identity';
import { createAppleProvider } from './providers/apple';
import { createCompanyProvider } from './providers/company';
import { createGoogleProvider } from './providers/google';
import type { ProviderContext } from './providers/provider-context';

/** Creates the providers that `config` enables. None is contacted before a sign-in needs it. */
export function createIdentityProviders(
  { auth, publicUrl }: Pick<ApiConfig, 'auth' | 'publicUrl'>,
  clock: Clock,
  fetch: ProviderContext['fetch'] = globalThis.fetch,
): IdentityProviders {
  const context = { callbackUrl: publicUrl + CALLBACK_PATH, clock, fetch };
  const google = auth.google && createGoogleProvider(auth.google, context);
  const apple = auth.apple && createAppleProvider(auth.apple, auth.mobileAppId, context);
  const oidc = auth.oidc && createCompanyProvider(auth.oidc, context);
  return {
    native: { google, apple },
    browser: { google, apple, oidc },
    revokeAppleGrant: apple?.revokeGrant,
  };
}
