// Runs against both servers, so that screen tests on the in-memory one mean something.
import { randomBytes, randomUUID } from 'node:crypto';
import {
  accountSchema,
  envelopeSchema,
  errorBodySchema,
  labelSchema,
  secretSchema,
  templateSchema,
} from '@ebbkey/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { generateId, startInMemoryServer } from '../in-memory-server';
import { startApiProcess } from '../support/api-process';

const TEMPLATE = {
  name: 'Handover',
  expiryHours: 24,
  maxOpens: 2,
  protections: { pin: true, email: false, key: false },
};
const LABEL = { name: 'Work', color: '#7FB0FF' };

function createSecretBody(fields: object = {}) {
  return {
    type: 'text',
    accessToken: generateId(32),
    ciphertextHeader: Buffer.from([1, ...randomBytes(44)]).toString('base64url'),
    ciphertextBody: generateId(272),
    maxOpens: 1,
    expiresInSeconds: 3_600,
    ...fields,
  };
}

function createEnvelopeBody() {
  return {
    requestKind: 'password',
    note: 'Router password',
    accessToken: generateId(32),
    deviceName: 'iPhone',
    expiresInSeconds: 3_600,
    resultSettings: { expiryHours: 1, maxOpens: 3 },
  };
}

describe.each([
  { serverName: 'the in-memory server', startServer: () => startInMemoryServer() },
  { serverName: 'the API', startServer: () => startApiProcess() },
])('$serverName', ({ startServer }) => {
  let server: Awaited<ReturnType<typeof startServer>>;
  let sessionToken = '';

  async function sendRequest(method: string, path: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.origin + path, {
      method,
      headers: {
        authorization: `Bearer ${sessionToken}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  async function createSecret(fields?: object) {
    return (await sendRequest('POST', '/secrets', createSecretBody(fields))).body;
  }

  async function listItems(path: string) {
    return (await sendRequest('GET', path)).body.items;
  }

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    const identityToken = `dev-token:${randomUUID()}`;
    ({ sessionToken } = (
      await sendRequest('POST', '/auth/session', { provider: 'google', identityToken })
    ).body);
  });

  it('returns 401 for an unknown session token', async () => {
    sessionToken = generateId(32);

    expect(await sendRequest('GET', '/secrets')).toEqual({
      status: 401,
      body: expect.schemaMatching(errorBodySchema),
    });
  });

  it('returns 401 after sign-out', async () => {
    await sendRequest('DELETE', '/auth/session');

    expect((await sendRequest('GET', '/account')).status).toBe(401);
  });

  it('returns a new account without an organisation', async () => {
    const { body } = await sendRequest('GET', '/account');

    expect(accountSchema.parse(body)).toMatchObject({
      user: { orgId: null, role: 'member' },
      organisation: null,
    });
  });

  it('creates an active secret', async () => {
    const { status, body } = await sendRequest(
      'POST',
      '/secrets',
      createSecretBody({ ipAllow: ['192.0.2.7'] }),
    );

    expect(status).toBe(201);
    expect(secretSchema.strict().parse(body)).toMatchObject({
      state: 'active',
      openCount: 0,
      title: null,
      sizeBytes: 272,
      ipAllow: ['192.0.2.7/32'],
    });
  });

  it('creates a file secret from a multipart request', async () => {
    const form = new FormData();
    form.append(
      'settings',
      JSON.stringify(createSecretBody({ type: 'file', ciphertextBody: undefined })),
    );
    form.append('ciphertextBody', new Blob([randomBytes(528)]));

    expect(await sendRequest('POST', '/secrets', form)).toMatchObject({
      status: 201,
      body: { type: 'file', sizeBytes: 528 },
    });
  });

  it('returns the existing secret with 200 for a repeated accessToken', async () => {
    const requestBody = createSecretBody();
    const { body } = await sendRequest('POST', '/secrets', requestBody);

    expect(await sendRequest('POST', '/secrets', requestBody)).toEqual({ status: 200, body });
  });

  it.each([
    [{ maxOpens: 101 }, 422],
    [{ expiresInSeconds: 299 }, 422],
    [{ maxOpens: '1' }, 400],
  ])('refuses a secret with %j with status %i', async (fields, expectedStatus) => {
    expect((await sendRequest('POST', '/secrets', createSecretBody(fields))).status).toBe(
      expectedStatus,
    );
  });

  it('returns every secret once across pages', async () => {
    const secrets = [await createSecret(), await createSecret(), await createSecret()];

    const firstPage = (await sendRequest('GET', '/secrets?limit=2')).body;
    const lastPage = (await sendRequest('GET', `/secrets?limit=2&cursor=${firstPage.nextCursor}`))
      .body;

    expect(new Set([...firstPage.items, ...lastPage.items])).toEqual(new Set(secrets));
    expect(lastPage.nextCursor).toBeNull();
  });

  it('searches titles for a literal, case-insensitive substring', async () => {
    const secret = await createSecret({ title: 'Staging 100%' });
    await createSecret({ title: 'Staging 1000' });

    expect(await listItems('/secrets?search=ING%20100%25')).toEqual([secret]);
  });

  it('locks a secret with the reason owner', async () => {
    const { id } = await createSecret();

    await sendRequest('PATCH', `/secrets/${id}`, { state: 'locked' });

    expect(await listItems('/secrets?state=locked')).toMatchObject([{ id, lockReason: 'owner' }]);
  });

  it('counts only active secrets in lock-all', async () => {
    const { id } = await createSecret();
    await createSecret();
    await sendRequest('PATCH', `/secrets/${id}`, { state: 'locked' });

    expect((await sendRequest('POST', '/secrets/lock-all')).body).toEqual({ lockedCount: 1 });
  });

  describe('after a secret is deleted', () => {
    let id: string;
    beforeEach(async () => {
      ({ id } = await createSecret());
      await sendRequest('DELETE', `/secrets/${id}`);
    });

    it('returns 404 for the secret', async () => {
      expect((await sendRequest('GET', `/secrets/${id}`)).status).toBe(404);
    });

    it('lists it as deleted', async () => {
      expect(await listItems('/deleted-secrets')).toMatchObject([{ id }]);
    });

    it('still returns its access log', async () => {
      expect(await listItems(`/secrets/${id}/events`)).toEqual([]);
    });
  });

  it('names the policy limit that a secret violates', async () => {
    await sendRequest('POST', '/organisation', { name: 'Example Ltd' });
    await sendRequest('PUT', '/organisation/policy', {
      maxExpiryHours: 24,
      requiredProtection: null,
      maxOpens: 3,
    });

    expect(await sendRequest('POST', '/secrets', createSecretBody({ maxOpens: 4 }))).toEqual({
      status: 422,
      body: { code: 'policy_violation', message: 'Your organisation allows at most 3 opens' },
    });
  });

  it('creates an open envelope', async () => {
    await sendRequest('POST', '/envelopes', createEnvelopeBody());

    expect(
      envelopeSchema
        .strict()
        .array()
        .parse(await listItems('/envelopes?state=open')),
    ).toMatchObject([{ note: 'Router password', submittedAt: null, secret: null }]);
  });

  it.each(['approve', 'reject'])('returns 409 for %s on an open envelope', async (action) => {
    const { id } = (await sendRequest('POST', '/envelopes', createEnvelopeBody())).body;

    expect((await sendRequest('POST', `/envelopes/${id}/${action}`)).status).toBe(409);
  });

  describe.each([
    { path: '/templates', requestBody: TEMPLATE, schema: templateSchema },
    { path: '/labels', requestBody: LABEL, schema: labelSchema },
  ])('$path', ({ path, requestBody, schema }) => {
    it('creates an item', async () => {
      expect(await sendRequest('POST', path, requestBody)).toEqual({
        status: 201,
        body: expect.schemaMatching(schema),
      });
    });

    it('updates an item', async () => {
      const { body } = await sendRequest('POST', path, requestBody);

      await sendRequest('PUT', `${path}/${body.id}`, { ...requestBody, name: 'Renamed' });

      expect(await listItems(path)).toEqual([{ ...body, name: 'Renamed' }]);
    });

    it('deletes an item', async () => {
      const { body } = await sendRequest('POST', path, requestBody);

      await sendRequest('DELETE', `${path}/${body.id}`);

      expect(await listItems(path)).toEqual([]);
    });
  });
});
