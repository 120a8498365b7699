import { providersResponseSchema, type SignInProvider } from '@ebbkey/shared';
import { createRequestSender } from '../api/http';
import { ignoreNotFound, UserFacingError } from '../open';

// React Native's URL class neither validates nor normalises, so a pattern parses the address.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/**
 * Returns the origin of a typed or pasted address. `https://` is assumed, and a path is dropped.
 * @throws UserFacingError if `input` is not an address, or is plain HTTP to another machine.
 */
export function parseInstanceUrl(input: string): string {
  const [, scheme = 'https', host, port] = ADDRESS_PATTERN.exec(input.trim().toLowerCase()) ?? [];
  if (host === undefined) throw new UserFacingError('Enter an address such as secrets.example.com');
  if (scheme === 'http' && !LOOPBACK_HOSTS.includes(host)) {
    throw new UserFacingError('The address must start with https://');
  }
  const defaultPort = scheme === 'https' ? '443' : '80';
  return port === undefined || port === defaultPort
    ? `${scheme}://${host}`
    : `${scheme}://${host}:${port}`;
}

/**
 * Returns the sign-in providers of an instance. Call it before opening a browser at a typed address.
 * @throws if the address is unreachable or is not an Ebbkey instance.
 */
export async function fetchSignInProviders(instanceUrl: string): Promise<SignInProvider[]> {
  const sendRequest = createRequestSender({ instanceUrl });
  const body = await sendRequest<unknown>('GET', '/auth/providers').catch(ignoreNotFound);
  const { data } = providersResponseSchema.safeParse(body);
  if (data === undefined) throw new UserFacingError('There’s no Ebbkey instance at that address');
  return data.providers;
}
