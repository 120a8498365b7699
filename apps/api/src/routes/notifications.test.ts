import { UNAUTHORIZED_CLOSE_CODE } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../test/durations';
import { approveEnvelope, createEnvelope, submitResponse } from '../../test/envelopes';
import { connectSocket, subscribeUser } from '../../test/notification-socket';
import {
  createSecret,
  deleteSecret,
  openSecret,
  setSecretState,
  type TestSecret,
} from '../../test/secrets';
import { runConcurrently } from '../../test/repetition';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';
import { generateToken } from '../tokens';

const REFRESH = { type: 'refresh' };
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const api = useTestApi();
const owner = useOnlyUser(api);

describe('messages', () => {
  it.each<[string, (secret: TestSecret) => Promise<unknown>]>([
    ['an open', (secret) => openSecret(secret, { pin: '4821' })],
    ['a denial', (secret) => openSecret(secret, { pin: '0000' })],
    ['a lock', (secret) => setSecretState(secret, 'locked')],
    ['a deletion', deleteSecret],
  ])('reports a creation and then %s by id only', async (_description, changeSecret) => {
    const { notifications } = await subscribeUser(owner);

    const secret = await createSecret(owner, { pin: '4821' });
    await expect.poll(() => notifications).toHaveLength(2);
    await changeSecret(secret);

    const change = { type: 'secret', id: secret.id };
    await expect.poll(() => notifications).toEqual([REFRESH, change, change]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['lock-all', () => owner.request('POST', '/secrets/lock-all')],
    [
      'the expiry job',
      () => {
        api.clock.advance(DAY_MS);
        return api.runExpiryJob();
      },
    ],
  ])('sends one refresh when %s changes several secrets', async (_description, changeSecrets) => {
    const { notifications } = await subscribeUser(owner);
    await Promise.all([createSecret(owner), createSecret(owner)]);
    await expect.poll(() => notifications).toHaveLength(3);

    await changeSecrets();
    await createSecret(owner);

    await expect
      .poll(() => notifications.map(({ type }) => type))
      .toEqual(['refresh', 'secret', 'secret', 'refresh', 'secret']);
  });

  it('reports every one of many simultaneous creations', async () => {
    const { notifications } = await subscribeUser(owner);

    const secrets = await runConcurrently(20, () => createSecret(owner));

    const changes = secrets.map(({ id }) => ({ type: 'secret', id }));
    await expect.poll(() => notifications).toEqual(expect.arrayContaining(changes));
  });

  it('reports an envelope’s creation and its submission', async () => {
    const { notifications } = await subscribeUser(owner);

    const envelope = await createEnvelope(owner);
    await submitResponse(envelope);

    const change = { type: 'envelope', id: envelope.id };
    await expect.poll(() => notifications).toEqual([REFRESH, change, change]);
  });

  it('reports the envelope with each change to its secret', async () => {
    const { notifications } = await subscribeUser(owner);
    const envelope = await createEnvelope(owner);
    await submitResponse(envelope);

    const secret = await approveEnvelope(envelope);
    await openSecret(secret);

    const changes = [
      { type: 'secret', id: secret.id },
      { type: 'envelope', id: envelope.id },
    ];
    await expect.poll(() => notifications.slice(-4)).toEqual([...changes, ...changes]);
  });

  it('does not report another user’s secret', async () => {
    const { notifications } = await subscribeUser(owner);

    await createSecret(await api.signIn());
    const { id } = await createSecret(owner);

    await expect.poll(() => notifications).toEqual([REFRESH, { type: 'secret', id }]);
  });
});

describe('authentication', () => {
  it.each([
    [
      'an unknown token',
      JSON.stringify({ sessionToken: generateToken() }),
      UNAUTHORIZED_CLOSE_CODE,
    ],
    ['text that is not JSON', 'hello', UNAUTHORIZED_CLOSE_CODE],
    ['JSON without a token', 'null', UNAUTHORIZED_CLOSE_CODE],
    ['an oversized message', 'x'.repeat(2000), MESSAGE_TOO_BIG_CLOSE_CODE],
  ])('closes the socket after %s', async (_description, message, expectedCode) => {
    const { socket, closeCode } = await connectSocket(api.origin);

    socket.send(message);

    expect(await closeCode).toBe(expectedCode);
  });

  it.each(['/auth/session', '/account'])('closes the socket after DELETE %s', async (path) => {
    const { closeCode } = await subscribeUser(owner);

    await owner.request('DELETE', path);

    expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  it('closes only the sockets of the revoked sessions', async () => {
    const [currentSession, otherSession] = [await api.signIn('ana'), await api.signIn('ana')];
    const current = await subscribeUser(currentSession);
    const other = await subscribeUser(otherSession);

    await currentSession.request('DELETE', '/auth/other-sessions');

    expect(await other.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
    const { id } = await createSecret(currentSession);
    await expect.poll(() => current.notifications).toEqual([REFRESH, { type: 'secret', id }]);
  });
});
