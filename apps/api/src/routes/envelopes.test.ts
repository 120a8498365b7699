import { decodeBase64Url, decryptContent } from '@ebbkey/crypto';
import { ENVELOPE_STATES, type Envelope, type EnvelopeState } from '@ebbkey/shared';
import { describe, expect, it } from 'vitest';
import { createAdmin } from '../../test/accounts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../test/durations';
import {
  approveEnvelope,
  createEnvelope,
  encryptResponse,
  getEnvelope,
  prepareEnvelope,
  submitResponse,
  type EnvelopeOptions,
} from '../../test/envelopes';
import { createFileContent, downloadBody, startDownload } from '../../test/files';
import { countStatuses, runConcurrently } from '../../test/repetition';
import {
  createSecret,
  DEFAULT_CONTENT,
  deleteSecret,
  getSecret,
  openSecret,
  webCrypto,
} from '../../test/secrets';
import { useOnlyUser } from '../../test/stored-data';
import { useTestApi, type TestUser } from '../../test/test-api';
import { sendUpload } from '../../test/uploads';

const api = useTestApi();
const owner = useOnlyUser(api);

async function postEnvelope(options: EnvelopeOptions, user: TestUser = owner) {
  return user.request('POST', '/envelopes', (await prepareEnvelope(options)).request);
}

async function createEnvelopeInState(state: EnvelopeState, options: EnvelopeOptions = {}) {
  const expiresInSeconds = state === 'expired' ? 300 : 3600;
  const envelope = await createEnvelope(owner, { expiresInSeconds, ...options });
  if (state !== 'open') await submitResponse(envelope);
  if (state === 'approved') await approveEnvelope(envelope);
  if (state === 'rejected') await owner.request('POST', `/envelopes/${envelope.id}/reject`);
  if (state === 'expired') api.clock.advance(5 * MINUTE_MS);
  return envelope;
}

describe('POST /envelopes', () => {
  it('returns an open envelope', async () => {
    const response = await postEnvelope({ note: ' The Wi-Fi password ' });

    expect(response.body).toEqual({
      id: expect.any(String),
      requestKind: 'password',
      note: 'The Wi-Fi password',
      state: 'open',
      deviceName: 'iPhone',
      createdAt: api.clock.now().toISOString(),
      expiresAt: new Date(api.clock.now().getTime() + DAY_MS).toISOString(),
      submittedAt: null,
      resultSettings: { expiryHours: 24, maxOpens: 3 },
      secret: null,
    });
  });

  it('returns the existing envelope with 200 for a retry', async () => {
    const { accessToken, envelope } = await createEnvelope(owner);

    expect(await postEnvelope({ accessToken })).toMatchObject({ status: 200, body: envelope });
  });

  it.each([
    [500, 201],
    [501, 422],
  ])('answers a note of %i characters with %i', async (length, expectedStatus) => {
    expect((await postEnvelope({ note: '🔑'.repeat(length) })).status).toBe(expectedStatus);
  });

  it.each([
    [{}, 201],
    [{ expiresInSeconds: 86_401 }, 422],
    [{ resultSettings: { expiryHours: 25, maxOpens: 3 } }, 422],
    [{ resultSettings: { expiryHours: 24, maxOpens: 4 } }, 422],
  ])(
    'under a policy of 24 hours, 3 opens and a PIN answers %j with %i',
    async (options, expectedStatus) => {
      const admin = await createAdmin(api, {
        maxExpiryHours: 24,
        maxOpens: 3,
        requiredProtection: 'pin',
      });

      expect((await postEnvelope(options, admin)).status).toBe(expectedStatus);
    },
  );
});

describe('GET /envelopes', () => {
  it.each(ENVELOPE_STATES)('filters by state %s', async (state) => {
    await createEnvelopeInState(state === 'expired' ? 'submitted' : 'expired');
    const { id } = await createEnvelopeInState(state);

    const { body } = await owner.request('GET', `/envelopes?state=${state}`);

    expect(body.items).toMatchObject([{ id, state }]);
  });

  it('pages through the caller’s envelopes, newest first', async () => {
    const older = await createEnvelope(owner);
    api.clock.advance(1);
    const newer = await createEnvelope(owner);
    await createEnvelope(await api.signIn());

    const firstPage = (await owner.request('GET', '/envelopes?limit=1')).body;
    const secondPage = (await owner.request('GET', `/envelopes?cursor=${firstPage.nextCursor}`))
      .body;

    const items: Envelope[] = [...firstPage.items, ...secondPage.items];
    expect(items.map((item) => item.id)).toEqual([newer.id, older.id]);
  });
});

describe('approval', () => {
  it('yields a secret that the owner’s private key decrypts', async () => {
    const secret = await approveEnvelope(await createEnvelopeInState('submitted'));

    const { ciphertextHeader, ciphertextBody } = (await openSecret(secret)).body;

    const ciphertext = {
      header: decodeBase64Url(ciphertextHeader),
      body: decodeBase64Url(ciphertextBody),
    };
    expect(await decryptContent(webCrypto, secret.linkKey, ciphertext)).toEqual(DEFAULT_CONTENT);
  });

  it('yields a submitted file through the download', async () => {
    const envelope = await createEnvelope(owner, { requestKind: 'file' });
    const upload = await encryptResponse(envelope, createFileContent(300_000));
    await sendUpload(api, `/submissions/${envelope.id}`, upload);

    const download = await startDownload(await approveEnvelope(envelope));

    expect((await downloadBody(download)).bytes.equals(upload.ciphertextBody)).toBe(true);
  });

  it('applies resultSettings from the moment of approval', async () => {
    const envelope = await createEnvelopeInState('submitted');
    api.clock.advance(MINUTE_MS);

    const secret = await getSecret(await approveEnvelope(envelope));

    const expiresAt = new Date(api.clock.now().getTime() + DAY_MS).toISOString();
    expect(secret).toMatchObject({ type: 'text', maxOpens: 3, expiresAt });
  });

  it('returns one secret to simultaneous requests', async () => {
    const envelope = await createEnvelopeInState('submitted');

    const secrets = await runConcurrently(5, () => approveEnvelope(envelope));

    expect(new Set(secrets.map((secret) => secret.id)).size).toBe(1);
  });

  it('excludes a simultaneous rejection', async () => {
    const { id } = await createEnvelopeInState('submitted');

    const responses = await Promise.all(
      ['approve', 'reject'].map((action) => owner.request('POST', `/envelopes/${id}/${action}`)),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('succeeds when the submitter reuses the access token of another secret', async () => {
    const { accessToken } = await createSecret(owner);
    const envelope = await createEnvelope(owner);
    const upload = await encryptResponse(envelope);
    upload.settings.secretAccessToken = accessToken;
    await sendUpload(api, `/submissions/${envelope.id}`, upload);

    expect((await owner.request('POST', `/envelopes/${envelope.id}/approve`)).status).toBe(200);
  });

  it('returns 409 once the secret is exhausted', async () => {
    const envelope = await createEnvelopeInState('submitted', {
      resultSettings: { expiryHours: 1, maxOpens: 1 },
    });
    await openSecret(await approveEnvelope(envelope));

    expect((await owner.request('POST', `/envelopes/${envelope.id}/approve`)).status).toBe(409);
  });
});

describe('an approved envelope', () => {
  it('keeps its secret past its own expiresAt', async () => {
    const envelope = await createEnvelopeInState('approved');

    api.clock.advance(2 * HOUR_MS);
    await api.runExpiryJob();

    expect((await openSecret(await approveEnvelope(envelope))).status).toBe(200);
  });

  it('shows the remaining opens of its secret', async () => {
    const envelope = await createEnvelopeInState('submitted');
    const secret = await approveEnvelope(envelope);

    await openSecret(secret);

    expect((await getEnvelope(envelope)).secret).toEqual({
      id: secret.id,
      state: 'active',
      remainingOpens: 2,
    });
  });

  it('shows no secret after that is deleted', async () => {
    const envelope = await createEnvelopeInState('submitted');

    await deleteSecret(await approveEnvelope(envelope));

    expect(await getEnvelope(envelope)).toMatchObject({ state: 'approved', secret: null });
  });
});

it.each([
  ['approve', 'open', 409],
  ['approve', 'rejected', 409],
  ['approve', 'expired', 409],
  ['reject', 'open', 409],
  ['reject', 'approved', 409],
  ['reject', 'expired', 409],
  ['reject', 'rejected', 200],
] as const)(
  'answers %s in state %s with %i and keeps the state',
  async (action, state, expectedStatus) => {
    const envelope = await createEnvelopeInState(state);

    const response = await owner.request('POST', `/envelopes/${envelope.id}/${action}`);

    expect(response.status).toBe(expectedStatus);
    expect((await getEnvelope(envelope)).state).toBe(state);
  },
);
