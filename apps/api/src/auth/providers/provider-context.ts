import type { Clock } from '../../clock';

/** Short enough that two provider requests fit in a client's 15-second sign-in timeout. */
export const PROVIDER_TIMEOUT_SECONDS = 7;

export interface ProviderContext {
  /** The redirect URI that is registered with each provider. */
  callbackUrl: string;
  clock: Clock;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
}
