import { decodeBase64Url, decryptContent } from '@ebbkey/crypto';
import { describe, expect, it } from 'vitest';
import { registerSecurityKey } from '../../test/accounts';
import { MINUTE_MS } from '../../test/durations';
import { listSentCodes, requestCode } from '../../test/email-codes';
import { runInSequence } from '../../test/repetition';
import {
  checkSecret,
  createSecret,
  deleteSecret,
  getSecret,
  listResults,
  openSecret,
  setSecretState,
  webCrypto,
} from '../../test/secrets';
import { dumpDatabase, useOnlyUser } from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';
import { readAccessSnapshot } from '../db/access-snapshot';
import { generateId, generateToken } from '../tokens';

const GONE_TEXT = '{"code":"gone","message":"Expired or already opened"}';
const DENIED_TEXT = '{"code":"access_denied","message":"Access denied"}';

const api = useTestApi();
const owner = useOnlyUser(api);

describe('check', () => {
  it('describes the secret without its owner’s metadata', async () => {
    const secret = await createSecret(owner, { title: 'Payroll', maxOpens: 3, pin: '4821' });

    expect((await checkSecret(secret)).body).toEqual({
      type: 'text',
      sizeBytes: 272,
      remainingOpens: 3,
      expiresAt: secret.secret.expiresAt,
    });
  });

  it('changes nothing and sends no email', async () => {
    const secret = await createSecret(owner, { emailCheck: owner.email });
    const dumpBefore = await dumpDatabase(api);

    await checkSecret(secret);

    expect(await dumpDatabase(api)).toBe(dumpBefore);
    expect(listSentCodes(api, secret)).toEqual([]);
  });
});

describe('step 1, the link', () => {
  it.each([
    ['an unknown id', { id: generateId() }],
    ['a malformed id', { id: 'a%00b' }],
    ['a wrong access token', { accessToken: generateToken() }],
  ])('returns 410 and stores nothing for %s', async (_description, overrides) => {
    const secret = await createSecret(owner, { pin: '4821' });
    const dumpBefore = await dumpDatabase(api);

    const response = await openSecret({ ...secret, ...overrides }, { pin: '0000' });

    expect([response.status, response.bytes.toString()]).toEqual([410, GONE_TEXT]);
    expect(await dumpDatabase(api)).toBe(dumpBefore);
  });

  it('does not reveal a lock to a wrong access token', async () => {
    const secret = await createSecret(owner);
    await setSecretState(secret, 'locked');

    expect((await checkSecret({ ...secret, accessToken: generateToken() })).status).toBe(410);
  });

  it('reads no ciphertext for a wrong token, which would show in the response time', async () => {
    const { id } = await createSecret(owner);
    const request = { secretId: id, token: generateToken(), network: '192.0.2.1' };

    expect(await readAccessSnapshot(api.database, request, api.clock.now())).toBeNull();
  });

  it('returns 410 for a deleted secret', async () => {
    const secret = await createSecret(owner);
    await deleteSecret(secret);

    expect((await openSecret(secret)).bytes.toString()).toBe(GONE_TEXT);
  });
});

describe('step 2, the state', () => {
  it('returns 410 and logs denied_state when openCount equals maxOpens', async () => {
    const secret = await createSecret(owner);
    await openSecret(secret);

    expect((await openSecret(secret)).bytes.toString()).toBe(GONE_TEXT);
    expect(await listResults(secret)).toEqual(['opened', 'denied_state']);
  });

  it('acceptance check 5: denies a 5-minute secret after 6 minutes, and shows it as expired', async () => {
    const secret = await createSecret(owner, { expiresInSeconds: 300 });

    api.clock.advance(6 * MINUTE_MS);

    expect((await openSecret(secret)).bytes.toString()).toBe(GONE_TEXT);
    expect((await getSecret(secret)).state).toBe('expired');
  });

  it.each([
    [5 * MINUTE_MS - 1, 200],
    [5 * MINUTE_MS, 410],
  ])('answers a 5-minute secret after %i ms with %i', async (elapsedMs, expectedStatus) => {
    const secret = await createSecret(owner, { expiresInSeconds: 300 });

    api.clock.advance(elapsedMs);

    expect((await openSecret(secret)).status).toBe(expectedStatus);
  });

  it('returns 410 for a locked secret past expiresAt', async () => {
    const secret = await createSecret(owner, { expiresInSeconds: 300 });
    await setSecretState(secret, 'locked');

    api.clock.advance(5 * MINUTE_MS);

    expect((await openSecret(secret)).status).toBe(410);
  });

  it('acceptance check 7: denies a locked secret, and releases it once unlocked', async () => {
    const secret = await createSecret(owner);

    await setSecretState(secret, 'locked');
    const lockedResponse = await openSecret(secret);
    await setSecretState(secret, 'active');
    const unlockedResponse = await openSecret(secret);

    expect([lockedResponse.status, lockedResponse.bytes.toString()]).toEqual([403, DENIED_TEXT]);
    expect(unlockedResponse.body.status).toBe('released');
  });
});

describe('step 8, the release', () => {
  it('returns ciphertext that the link key decrypts', async () => {
    const content = { type: 'text', text: '  p🔑👩‍💻e\u0301\n\tb=c \n' } as const;
    const secret = await createSecret(owner, { content });

    const { ciphertextHeader, ciphertextBody } = (await openSecret(secret)).body;

    const ciphertext = {
      header: decodeBase64Url(ciphertextHeader),
      body: decodeBase64Url(ciphertextBody),
    };
    expect(await decryptContent(webCrypto, secret.linkKey, ciphertext)).toEqual(content);
  });

  it('counts remainingOpens down to zero', async () => {
    const secret = await createSecret(owner, { maxOpens: 3 });

    const responses = await runInSequence(3, () => openSecret(secret));

    expect(responses.map(({ body }) => body.remainingOpens)).toEqual([2, 1, 0]);
  });

  it('marks the secret exhausted on its last open', async () => {
    const secret = await createSecret(owner);
    api.clock.advance(MINUTE_MS);

    await openSecret(secret);

    expect(await getSecret(secret)).toMatchObject({
      state: 'exhausted',
      openCount: 1,
      lastOpenedAt: api.clock.now().toISOString(),
    });
  });
});

describe('a secret with every protection', () => {
  const pin = '4821';

  async function createProtectedSecret() {
    const key = await registerSecurityKey(api, owner);
    const settings = {
      pin,
      emailCheck: owner.email,
      requireKeyIds: [key.id],
      ipAllow: ['127.0.0.1'],
    };
    return { secret: await createSecret(owner, settings), authenticator: key.authenticator };
  }

  it('asks for the PIN, the email code and the key in order, and logs one open', async () => {
    const { secret, authenticator } = await createProtectedSecret();

    const pinStep = (await openSecret(secret)).body;
    const emailStep = (await openSecret(secret, { pin })).body;
    const [emailCode] = listSentCodes(api, secret);
    const keyStep = (await openSecret(secret, { pin, emailCode })).body;
    const assertion = authenticator.createAssertion(keyStep.assertionOptions);
    const lastStep = (await openSecret(secret, { pin, emailCode, assertion })).body;

    expect([pinStep, emailStep, keyStep].map((step) => step.proofType)).toEqual([
      'pin',
      'email',
      'key',
    ]);
    expect(lastStep.status).toBe('released');
    expect(await listResults(secret)).toEqual(['opened']);
  });

  it('does not accept the later proofs without the PIN', async () => {
    const { secret, authenticator } = await createProtectedSecret();
    const emailCode = await requestCode(api, secret, { pin });
    const { assertionOptions } = (await openSecret(secret, { pin, emailCode })).body;
    const assertion = authenticator.createAssertion(assertionOptions);

    const response = await openSecret(secret, { emailCode, assertion });

    expect(response.body).toEqual({ status: 'proof_required', proofType: 'pin' });
  });

  it('checks the state before the address', async () => {
    const { secret } = await createProtectedSecret();
    await setSecretState(secret, 'locked');

    await openSecret(secret, { pin }, { remoteAddress: '192.0.2.1' });

    expect(await listResults(secret)).toEqual(['denied_state']);
  });

  it('checks the address before the PIN', async () => {
    const { secret } = await createProtectedSecret();

    await openSecret(secret, { pin: '0000' }, { remoteAddress: '192.0.2.1' });

    expect(await listResults(secret)).toEqual(['denied_ip']);
  });

  it('sends no email before the PIN has passed', async () => {
    const { secret } = await createProtectedSecret();

    await openSecret(secret, { pin: '0000', resendEmailCode: true });

    expect(listSentCodes(api, secret)).toEqual([]);
  });

  it('denies with identical bytes whichever check fails', async () => {
    const { secret } = await createProtectedSecret();

    const responses = [
      await openSecret(secret, {}, { remoteAddress: '192.0.2.1' }),
      await openSecret(secret, { pin: '0000' }),
      await openSecret(secret, { pin, emailCode: '000000' }),
      await openSecret(secret, {
        pin,
        emailCode: await requestCode(api, secret, { pin }),
        assertion: {},
      }),
    ];

    expect(await listResults(secret)).toEqual([
      'denied_ip',
      'denied_pin',
      'denied_email',
      'denied_key',
    ]);
    expect(responses.map(({ status, bytes }) => `${status} ${bytes}`)).toEqual(
      Array(4).fill(`403 ${DENIED_TEXT}`),
    );
  });
});
