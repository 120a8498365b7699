import { expect, it } from 'vitest';
import { runInSequence } from '../../test/repetition';
import { useTestApi } from '../../test/test-api';
import { generateToken } from '../tokens';

const api = useTestApi({ env: { RATE_LIMIT_PER_MINUTE: '3' } });

function getProviders(remoteAddress: string) {
  return api.request('GET', '/auth/providers', undefined, { remoteAddress });
}

function listStatuses(responses: { status: number }[]): number[] {
  return responses.map(({ status }) => status);
}

it('answers the request after the limit with 429 and Retry-After', async () => {
  const responses = await runInSequence(4, () => getProviders('192.0.2.1'));

  expect(listStatuses(responses)).toEqual([200, 200, 200, 429]);
  expect(Number(responses[3]?.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts each address separately', async () => {
  await runInSequence(4, () => getProviders('192.0.2.2'));

  expect((await getProviders('192.0.2.3')).status).toBe(200);
});

it('counts an IPv6 /64 as one address', async () => {
  const responses = await runInSequence(4, (index) => getProviders(`2001:db8::${index}`));

  expect(listStatuses(responses)).toEqual([200, 200, 200, 429]);
});

it('counts a signed-in user across addresses', async () => {
  const user = await api.signIn();

  const responses = await runInSequence(4, (index) =>
    user.request('GET', '/secrets', undefined, { remoteAddress: `198.51.100.${index}` }),
  );

  expect(listStatuses(responses)).toEqual([200, 200, 200, 429]);
});

it('counts invalid session tokens against the address', async () => {
  const responses = await runInSequence(4, () =>
    api.request('GET', '/secrets', undefined, {
      remoteAddress: '192.0.2.4',
      headers: { authorization: `Bearer ${generateToken()}` },
    }),
  );

  expect(listStatuses(responses)).toEqual([401, 401, 401, 429]);
});

it('does not limit /health', async () => {
  const responses = await runInSequence(4, () => api.request('GET', '/health'));

  expect(listStatuses(responses)).toEqual([200, 200, 200, 200]);
});
