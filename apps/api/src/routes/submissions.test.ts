import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../test/durations';
import {
  createEnvelope,
  encryptResponse,
  getEnvelope,
  submitResponse,
  type TestEnvelope,
} from '../../test/envelopes';
import { createFileContent } from '../../test/files';
import { countStatuses, runConcurrently } from '../../test/repetition';
import {
  countContentRows,
  dumpDatabase,
  NO_CONTENT_ROWS,
  useOnlyUser,
} from '../../test/stored-data';
import { useTestApi } from '../../test/test-api';
import { sendUpload, type Upload } from '../../test/uploads';
import { generateId, generateToken } from '../tokens';

const api = useTestApi();
const owner = useOnlyUser(api);
let envelope: TestEnvelope;

beforeEach(async () => {
  api.mail.setRejecting(false);
  envelope = await createEnvelope(owner, { note: 'The payroll password' });
});

function checkEnvelope({ id, accessToken }: TestEnvelope) {
  return api.request('POST', `/submissions/${id}/check`, { accessToken });
}

function listOwnerMail() {
  return api.mail.getMessages().filter((message) => message.to === owner.email);
}

describe('POST /submissions/:id/check', () => {
  it('returns the request and nothing about its owner', async () => {
    expect((await checkEnvelope(envelope)).body).toEqual({
      requestKind: 'password',
      note: 'The payroll password',
      expiresAt: envelope.envelope.expiresAt,
    });
  });

  it.each([
    ['an unknown id', { id: generateId() }],
    ['a wrong access token', { accessToken: generateToken() }],
  ])('returns 410 for %s', async (_description, overrides) => {
    expect((await checkEnvelope({ ...envelope, ...overrides })).status).toBe(410);
  });

  it('returns 409 after a submission', async () => {
    await submitResponse(envelope);

    expect(await checkEnvelope(envelope)).toMatchObject({
      status: 409,
      body: { code: 'already_submitted' },
    });
  });
});

describe('POST /submissions/:id', () => {
  it('marks the envelope as submitted, without creating a secret', async () => {
    await submitResponse(envelope);

    expect(await getEnvelope(envelope)).toMatchObject({
      state: 'submitted',
      submittedAt: api.clock.now().toISOString(),
      secret: null,
    });
  });

  it.each([
    [DAY_MS - 1, 204],
    [DAY_MS, 410],
  ])('answers a one-day envelope after %i ms with %i', async (elapsedMs, expectedStatus) => {
    api.clock.advance(elapsedMs);

    expect((await submitResponse(envelope)).status).toBe(expectedStatus);
  });

  it('accepts one of several simultaneous files, and keeps only that', async () => {
    const fileEnvelope = await createEnvelope(owner, { requestKind: 'file' });

    const responses = await runConcurrently(5, () =>
      submitResponse(fileEnvelope, createFileContent()),
    );

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 4 });
    expect(await countContentRows(api)).toMatchObject({ ciphertexts: 1, files: 1, file_chunks: 1 });
  });

  it('confirms the accepted submission again when it is resent', async () => {
    const upload = await encryptResponse(envelope);

    const responses = await runConcurrently(3, () =>
      sendUpload(api, `/submissions/${envelope.id}`, upload),
    );

    expect(countStatuses(responses)).toEqual({ 204: 3 });
  });

  it('does not reopen after a rejection', async () => {
    await submitResponse(envelope);
    await owner.request('POST', `/envelopes/${envelope.id}/reject`);

    expect((await submitResponse(envelope)).status).toBe(409);
  });

  it.each<[string, 'password' | 'file', number, Partial<Upload>]>([
    ['a wrong access token', 'password', 410, { settings: { accessToken: generateToken() } }],
    ['a short sealedLinkKey', 'password', 400, { settings: { sealedLinkKey: 'AAAA' } }],
    ['an oversized body', 'password', 413, { ciphertextBody: Buffer.alloc(262_144 + 4_097) }],
    ['a file', 'password', 400, { isFile: true }],
    ['text', 'file', 400, { isFile: false }],
    [
      'an oversized body',
      'file',
      413,
      { isFile: true, ciphertextBody: Buffer.alloc(22_020_096 + 4_097) },
    ],
  ])(
    'answers %s for a %s envelope with %i, and leaves it open',
    async (_description, requestKind, expectedStatus, overrides) => {
      const target = await createEnvelope(owner, { requestKind });
      const upload = await encryptResponse(target);
      const settings = { ...upload.settings, ...overrides.settings };

      const response = await sendUpload(api, `/submissions/${target.id}`, {
        ...upload,
        ...overrides,
        settings,
      });

      expect(response.status).toBe(expectedStatus);
      expect((await getEnvelope(target)).state).toBe('open');
      expect(await countContentRows(api)).toEqual(NO_CONTENT_ROWS);
    },
  );

  it('stores neither access token', async () => {
    const upload = await encryptResponse(envelope);

    await sendUpload(api, `/submissions/${envelope.id}`, upload);

    const dump = await dumpDatabase(api);
    expect(dump).toContain(upload.settings.sealedLinkKey);
    expect(dump).not.toContain(upload.settings.accessToken);
    expect(dump).not.toContain(upload.settings.secretAccessToken);
  });
});

describe('the email to the owner', () => {
  it('names neither the envelope nor its note', async () => {
    await submitResponse(envelope);

    await expect.poll(listOwnerMail).toMatchObject([{ subject: 'An envelope has a response' }]);
    expect(JSON.stringify(listOwnerMail())).not.toMatch(new RegExp(`payroll|${envelope.id}`));
  });

  it('does not fail the submission when it cannot be sent', async () => {
    api.mail.setRejecting(true);

    expect((await submitResponse(envelope)).status).toBe(204);
    await expect.poll(api.getLogText).toContain('sending mail failed');
  });
});
