import {
  approveEnvelopeResponseSchema,
  createEnvelopeRequestSchema,
  createPageSchema,
  envelopeSchema,
  getExpirySeconds,
  idParamsSchema,
  listEnvelopesQuerySchema,
  SECONDS_PER_HOUR,
  type CreateEnvelopeRequest,
  type Envelope,
  type EnvelopeState,
} from '@ebbkey/shared';
import * as z from 'zod';
import { addSeconds } from '../clock';
import { approveResponse, findApproval, rejectResponse } from '../db/envelope-responses';
import {
  deleteEnvelope,
  findEnvelope,
  findEnvelopeByAccessToken,
  insertEnvelope,
  listEnvelopes,
} from '../db/envelopes';
import type { OwnedId } from '../db/secrets';
import type { Session } from '../db/sessions';
import type { ApiDependencies, RoutePlugin } from '../dependencies';
import { createNotFoundError, HttpError } from '../http/http-error';
import { createIdempotently } from '../http/idempotent-create';
import { assertPolicy } from '../http/policy';
import { getSession } from '../http/request-guard';
import { generateId, hashToken } from '../tokens';
import { getOwnedId } from './path-ids';

const WRONG_STATE_MESSAGES: Record<EnvelopeState, string> = {
  open: 'This envelope has no response yet',
  submitted: 'This envelope received its response just now. Try again.',
  approved: 'This response has already been approved',
  rejected: 'This response was rejected and destroyed',
  expired: 'This envelope has expired',
};

export const envelopeRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, clock } = dependencies;

  async function getEnvelope(ownedId: OwnedId): Promise<Envelope> {
    const envelope = await findEnvelope(database, ownedId, clock.now());
    if (envelope === null) throw createNotFoundError('envelope');
    return envelope;
  }

  server.post(
    '/envelopes',
    {
      schema: {
        summary: 'Create an envelope, or return the one that has the same access token',
        body: createEnvelopeRequestSchema,
        response: { 200: envelopeSchema, 201: envelopeSchema },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      const key = { ownerId: session.userId, accessTokenHash: hashToken(request.body.accessToken) };
      const { statusCode, resource } = await createIdempotently({
        create: () => createEnvelope(dependencies, session, request.body),
        findExisting: () => findEnvelopeByAccessToken(database, key, clock.now()),
      });
      return reply.code(statusCode).send(resource);
    },
  );

  server.get(
    '/envelopes',
    {
      schema: {
        summary: 'List the caller’s envelopes',
        querystring: listEnvelopesQuerySchema,
        response: { 200: createPageSchema(envelopeSchema) },
      },
    },
    (request) => listEnvelopes(database, getSession(request).userId, request.query, clock.now()),
  );

  server.get(
    '/envelopes/:id',
    {
      schema: {
        summary: 'Get an envelope',
        params: idParamsSchema,
        response: { 200: envelopeSchema },
      },
    },
    (request) => getEnvelope(getOwnedId(request)),
  );

  server.post(
    '/envelopes/:id/approve',
    {
      schema: {
        summary: 'Turn the response into a secret; repeating the call returns the same secret',
        params: idParamsSchema,
        response: { 200: approveEnvelopeResponseSchema },
      },
    },
    async (request) => {
      const ownedId = getOwnedId(request);
      await approveResponse(database, ownedId, clock.now());
      const approval = await findApproval(database, ownedId, clock.now());
      if (approval !== null) return approval;

      const { state } = await getEnvelope(ownedId);
      const message =
        state === 'approved' ? 'This response has been destroyed' : WRONG_STATE_MESSAGES[state];
      throw new HttpError(409, 'wrong_state', message);
    },
  );

  server.post(
    '/envelopes/:id/reject',
    {
      schema: {
        summary: 'Destroy the response without reading it',
        params: idParamsSchema,
        response: { 200: envelopeSchema },
      },
    },
    async (request) => {
      const ownedId = getOwnedId(request);
      await rejectResponse(database, ownedId, clock.now());
      const envelope = await getEnvelope(ownedId);
      if (envelope.state === 'rejected') return envelope;
      throw new HttpError(409, 'wrong_state', WRONG_STATE_MESSAGES[envelope.state]);
    },
  );

  server.delete(
    '/envelopes/:id',
    {
      schema: {
        summary: 'Delete an envelope and its response, approved or not',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const isDeleted = await deleteEnvelope(database, getOwnedId(request), clock.now());
      if (!isDeleted) throw createNotFoundError('envelope');
      return reply.code(204).send();
    },
  );

  done();
};

async function createEnvelope(
  { database, clock }: ApiDependencies,
  { userId, policy }: Session,
  request: CreateEnvelopeRequest,
): Promise<Envelope | null> {
  const now = clock.now();
  const expirySeconds = getExpirySeconds(request, now.getTime());
  const { expiryHours, maxOpens } = request.resultSettings;
  // The policy's required protection does not apply: only the owner's device can decrypt.
  assertPolicy(policy, { expirySeconds });
  assertPolicy(policy, { expirySeconds: expiryHours * SECONDS_PER_HOUR, maxOpens });

  return insertEnvelope(database, {
    id: generateId(),
    ownerId: userId,
    requestKind: request.requestKind,
    note: request.note,
    deviceName: request.deviceName,
    accessTokenHash: hashToken(request.accessToken),
    resultExpiryHours: expiryHours,
    resultMaxOpens: maxOpens,
    createdAt: now,
    expiresAt: addSeconds(now, expirySeconds),
  });
}
