import { describe, expect, it } from 'vitest';
import {
  createAdmin,
  createMember,
  registerSecurityKey,
  startKeyRegistration,
} from '../../test/accounts';
import { MINUTE_MS } from '../../test/durations';
import { countStatuses, runConcurrently } from '../../test/repetition';
import { createSoftwareAuthenticator } from '../../test/software-authenticator';
import { useTestApi, type TestUser } from '../../test/test-api';

const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;
const api = useTestApi({ env: { ANDROID_CERT_FINGERPRINTS: Array(32).fill('FB').join(':') } });

type Registration = Awaited<ReturnType<typeof startKeyRegistration>>;

function completeRegistration({ registrationToken, options }: Registration, overrides = {}) {
  const credential = createSoftwareAuthenticator(api.origin).createCredential(options, overrides);
  return api.request('POST', '/key-registration/complete', { registrationToken, credential });
}

async function listKeys(user: TestUser) {
  return (await user.request('GET', '/security-keys')).body.items;
}

it('lists a registered key without its credential', async () => {
  const user = await api.signIn();
  const { id } = await registerSecurityKey(api, user, { name: 'YubiKey' });
  const createdAt = api.clock.now().toISOString();
  expect(await listKeys(user)).toEqual([{ id, name: 'YubiKey', isShared: false, createdAt }]);
});

it('shows a member the shared keys but not the personal ones of an admin', async () => {
  const admin = await createAdmin(api);
  await registerSecurityKey(api, admin);
  const { id } = await registerSecurityKey(api, admin, { isShared: true });
  expect(await listKeys(await createMember(api, admin))).toMatchObject([{ id, isShared: true }]);
});

it('removes a key', async () => {
  const user = await api.signIn();
  const { id } = await registerSecurityKey(api, user);
  await user.request('DELETE', `/security-keys/${id}`);
  expect(await listKeys(user)).toEqual([]);
});

describe('POST /key-registration/complete', () => {
  it.each([
    [201, ANDROID_ORIGIN],
    [422, 'android:apk-key-hash:another-certificate'],
    [422, 'https://other.example'],
  ])('returns %i for the origin %s', async (expectedStatus, origin) => {
    const registration = await startKeyRegistration(api, await api.signIn());
    expect((await completeRegistration(registration, { origin })).status).toBe(expectedStatus);
  });

  it('returns 422 for the challenge of another registration', async () => {
    const user = await api.signIn();
    const { registrationToken } = await startKeyRegistration(api, user);
    const { options } = await startKeyRegistration(api, user);
    expect((await completeRegistration({ registrationToken, options })).status).toBe(422);
  });

  it('allows another try after an invalid credential', async () => {
    const registration = await startKeyRegistration(api, await api.signIn());
    await completeRegistration(registration, { origin: 'https://other.example' });
    expect((await completeRegistration(registration)).status).toBe(201);
  });

  it('accepts one of three simultaneous completions', async () => {
    const registration = await startKeyRegistration(api, await api.signIn());
    const responses = await runConcurrently(3, () => completeRegistration(registration));
    expect(countStatuses(responses)).toEqual({ 201: 1, 404: 2 });
  });

  it.each([
    [201, 10 * MINUTE_MS - 1],
    [404, 10 * MINUTE_MS],
  ])('returns %i after %i ms', async (expectedStatus, elapsedMs) => {
    const registration = await startKeyRegistration(api, await api.signIn());
    api.clock.advance(elapsedMs);
    expect((await completeRegistration(registration)).status).toBe(expectedStatus);
  });

  it('returns 404 once the session that started it is revoked', async () => {
    const user = await api.signIn();
    const registration = await startKeyRegistration(api, user);
    await user.request('DELETE', '/auth/session');
    expect((await completeRegistration(registration)).status).toBe(404);
  });

  it('returns 403 for a shared key once its admin is demoted', async () => {
    const admin = await createAdmin(api);
    const formerAdmin = await createMember(api, admin, 'admin');
    const registration = await startKeyRegistration(api, formerAdmin, { isShared: true });
    await admin.request('PATCH', `/organisation/members/${formerAdmin.id}`, { role: 'member' });
    expect((await completeRegistration(registration)).status).toBe(403);
  });
});
