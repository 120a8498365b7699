import { fetchSignInProviders, parseInstanceUrl } from '@ebbkey/client';
import { useClient } from '@ebbkey/client/react';
import type { BrowserSignInRequest } from '../../services';
import { useServices } from '../../services-context';

/** Each function resolves without signing in if the user cancels. */
interface SignIn {
  signInWithProvider: (provider: 'google' | 'apple') => Promise<void>;
  signInToInstance: (address: string) => Promise<void>;
}

export function useSignIn(): SignIn {
  const client = useClient();
  const { signIn, platform } = useServices();

  async function signInWithBrowser(request: BrowserSignInRequest): Promise<void> {
    const result = await signIn.browser(request);
    if (result !== null) await client.signInWithAuthorization(request.instanceUrl, result);
  }

  return {
    signInWithProvider: (provider) => {
      const requestCredential = signIn[provider];
      return requestCredential === null
        ? signInWithBrowser({ instanceUrl: platform.defaultInstanceUrl, provider })
        : client.signInWithIdentityToken(provider, requestCredential);
    },
    signInToInstance: async (address) => {
      const instanceUrl = parseInstanceUrl(address);
      await fetchSignInProviders(instanceUrl);
      await signInWithBrowser({ instanceUrl });
    },
  };
}
