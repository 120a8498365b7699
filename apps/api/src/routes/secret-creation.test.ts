import { describe, expect, it } from 'vitest';
import { createAdmin, createLabel, registerSecurityKey } from '../../test/accounts';
import { DAY_MS, MINUTE_MS } from '../../test/durations';
import { countStatuses, runConcurrently } from '../../test/repetition';
import { createSecret, encryptSecret, getSecret, type SecretOptions } from '../../test/secrets';
import { countContentRows, NO_CONTENT_ROWS, useOnlyUser } from '../../test/stored-data';
import { useTestApi, type TestUser } from '../../test/test-api';
import { sendUpload } from '../../test/uploads';

const api = useTestApi();
const owner = useOnlyUser(api);

async function postSecret(options: SecretOptions, user: TestUser = owner) {
  return sendUpload(user, '/secrets', await encryptSecret(options));
}

function getTimeFromNow(durationMs: number): string {
  return new Date(api.clock.now().getTime() + durationMs).toISOString();
}

describe('POST /secrets', () => {
  it('returns the stored settings in canonical form', async () => {
    const label = await createLabel(owner);

    const response = await postSecret({
      title: ' Staging database ',
      pin: '4821',
      maxOpens: 3,
      expiresInSeconds: 300,
      emailCheck: ' Ana@Example.COM ',
      ipAllow: ['192.0.2.7', '2001:DB8::/32'],
      labelIds: [label.id, label.id],
    });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.stringMatching(/^[\w-]{22}$/),
      type: 'text',
      title: 'Staging database',
      state: 'active',
      lockReason: null,
      openCount: 0,
      maxOpens: 3,
      createdAt: getTimeFromNow(0),
      expiresAt: getTimeFromNow(5 * MINUTE_MS),
      lastOpenedAt: null,
      sizeBytes: 272,
      hasPin: true,
      emailCheck: 'ana@example.com',
      requireKeyIds: [],
      ipAllow: ['192.0.2.7/32', '2001:db8::/32'],
      labelIds: [label.id],
    });
  });

  it('stores an empty title as null', async () => {
    expect((await postSecret({ title: '  ' })).body.title).toBeNull();
  });

  it('stores markup and SQL in a title as text', async () => {
    const title = `<img src=x onerror=alert(1)> '); drop table secrets; --`;

    expect((await getSecret(await createSecret(owner, { title }))).title).toBe(title);
  });

  it('stores an expiresAt with an offset in UTC', async () => {
    const date = getTimeFromNow(30 * DAY_MS).slice(0, 10);

    const response = await postSecret({ expiresAt: `${date}T09:00:00+02:00` });

    expect(response.body.expiresAt).toBe(`${date}T07:00:00.000Z`);
  });
});

describe('limits', () => {
  it.each([
    [299, 422],
    [300, 201],
    [31_536_000, 201],
    [31_536_001, 422],
  ])('answers expiresInSeconds %i with %i', async (expiresInSeconds, expectedStatus) => {
    expect((await postSecret({ expiresInSeconds })).status).toBe(expectedStatus);
  });

  it.each([
    [5 * MINUTE_MS - 1, 422],
    [5 * MINUTE_MS, 201],
    [365 * DAY_MS, 201],
    [365 * DAY_MS + 1, 422],
  ])('answers an expiresAt %i ms ahead with %i', async (durationMs, expectedStatus) => {
    const response = await postSecret({ expiresAt: getTimeFromNow(durationMs) });

    expect(response.status).toBe(expectedStatus);
  });

  it('says that a past expiresAt is in the past', async () => {
    const response = await postSecret({ expiresAt: getTimeFromNow(-1) });

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('in the past');
  });

  it.each([
    [0, 422],
    [1, 201],
    [100, 201],
    [101, 422],
  ])('answers maxOpens %i with %i', async (maxOpens, expectedStatus) => {
    expect((await postSecret({ maxOpens })).status).toBe(expectedStatus);
  });

  it.each([
    ['text', 15, 400],
    ['text', 262_144 + 4_096, 201],
    ['text', 262_144 + 4_097, 413],
    ['qr', 2_953 + 4_096, 201],
    ['qr', 2_953 + 4_097, 413],
  ])('answers a %s body of %i bytes with %i', async (type, sizeBytes, expectedStatus) => {
    const { settings } = await encryptSecret();
    const upload = {
      isFile: false,
      settings: { ...settings, type },
      ciphertextBody: Buffer.alloc(sizeBytes),
    };

    expect((await sendUpload(owner, '/secrets', upload)).status).toBe(expectedStatus);
  });

  it('returns 400 for both expiresInSeconds and expiresAt', async () => {
    const response = await postSecret({ expiresInSeconds: 300, expiresAt: getTimeFromNow(DAY_MS) });

    expect(response.status).toBe(400);
  });

  it('returns 422 for another user’s label', async () => {
    const label = await createLabel(await api.signIn());

    expect((await postSecret({ labelIds: [label.id] })).status).toBe(422);
  });

  it('returns 422 for another user’s security key', async () => {
    const key = await registerSecurityKey(api, await api.signIn());

    expect((await postSecret({ requireKeyIds: [key.id] })).status).toBe(422);
  });

  it('stores nothing for a refused request', async () => {
    await postSecret({ expiresInSeconds: 1 });

    expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
  });
});

describe('idempotency', () => {
  it('returns the existing secret with 200 for a retry', async () => {
    const secret = await createSecret(owner);

    const response = await sendUpload(owner, '/secrets', secret);

    expect(response).toMatchObject({ status: 200, body: secret.secret });
  });

  it('creates one secret for simultaneous identical requests', async () => {
    const upload = await encryptSecret();

    const responses = await runConcurrently(10, () => sendUpload(owner, '/secrets', upload));

    expect(countStatuses(responses)).toEqual({ 200: 9, 201: 1 });
  });

  it('returns the existing secret when its expiresAt is by now too close', async () => {
    const secret = await createSecret(owner, { expiresAt: getTimeFromNow(5 * MINUTE_MS) });
    api.clock.advance(MINUTE_MS);

    const response = await sendUpload(owner, '/secrets', secret);

    expect(response).toMatchObject({ status: 200, body: { id: secret.id } });
  });

  it('does not return a secret to another user who has its access token', async () => {
    const secret = await createSecret(owner);

    const response = await sendUpload(await api.signIn(), '/secrets', secret);

    expect(response.status).toBe(201);
    expect(response.body.id).not.toBe(secret.id);
  });
});

describe('organisation policy', () => {
  it.each([
    [{ maxExpiryHours: 24 }, { expiresInSeconds: 86_400 }, 201],
    [{ maxExpiryHours: 24 }, { expiresInSeconds: 86_401 }, 422],
    [{ maxOpens: 3 }, { maxOpens: 3 }, 201],
    [{ maxOpens: 3 }, { maxOpens: 4 }, 422],
    [{ requiredProtection: 'pin' }, { pin: '4821' }, 201],
    [{ requiredProtection: 'pin' }, { emailCheck: 'ana@example.test' }, 422],
    [{ requiredProtection: 'email' }, { emailCheck: 'ana@example.test' }, 201],
    [{ requiredProtection: 'email' }, { pin: '4821' }, 422],
    [{ requiredProtection: 'key' }, { pin: '4821' }, 422],
  ] as const)('under %j answers %j with %i', async (policy, options, expectedStatus) => {
    const admin = await createAdmin(api, policy);

    expect((await postSecret(options, admin)).status).toBe(expectedStatus);
  });
});
