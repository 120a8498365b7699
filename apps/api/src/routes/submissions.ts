import {
  checkRequestSchema,
  SECRET_TYPE_BY_REQUEST_KIND,
  submissionCheckResponseSchema,
  submissionRequestSchema,
  submissionSettingsSchema,
  type SubmissionSettings,
} from '@ebbkey/shared';
import * as z from 'zod';
import { insertResponse } from '../db/envelope-responses';
import { findEnvelopeWithOwnerEmail, type EnvelopeWithOwnerEmail } from '../db/envelopes';
import { getCurrentState } from '../db/states';
import type { RoutePlugin } from '../dependencies';
import { createBackgroundMailer } from '../email/background-mailer';
import { createEnvelopeResponseMessage } from '../email/envelope-response-message';
import { getClientAddress } from '../http/client-address';
import { createGoneError, HttpError } from '../http/http-error';
import { hashToken } from '../tokens';
import { receiveBody } from '../uploads/receive-body';
import {
  readUploadRequest,
  type UploadRequest,
  type UploadSchemas,
} from '../uploads/upload-request';
import { getLinkId, linkParamsSchema } from './path-ids';

const uploadSchemas: UploadSchemas<SubmissionSettings> = {
  json: submissionRequestSchema,
  settings: submissionSettingsSchema,
};

function createAlreadySubmittedError(): HttpError {
  return new HttpError(409, 'already_submitted', 'This envelope has already been used');
}

export const submissionRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, clock } = dependencies;
  const sendMailInBackground = createBackgroundMailer(server, dependencies.mailer);

  /** @throws HttpError 410 for an unknown id, a wrong token and an expired envelope alike. */
  async function getEnvelope(id: string, accessToken: string): Promise<EnvelopeWithOwnerEmail> {
    const accessTokenHash = hashToken(accessToken);
    const envelope = await findEnvelopeWithOwnerEmail(database, { id, accessTokenHash });
    if (envelope === null || getCurrentState(envelope, clock.now()) === 'expired') {
      throw createGoneError();
    }
    return envelope;
  }

  /** Returns `false` if the envelope is not open, before or after the upload. */
  async function storeResponse(
    envelope: EnvelopeWithOwnerEmail,
    { settings, source }: UploadRequest<SubmissionSettings>,
    submitterIp: string,
  ): Promise<boolean> {
    if (envelope.state !== 'open') return false;
    const type = SECRET_TYPE_BY_REQUEST_KIND[envelope.requestKind];
    const response = {
      header: settings.ciphertextHeader,
      sealedLinkKey: settings.sealedLinkKey,
      submitterIp,
      secretAccessTokenHash: hashToken(settings.secretAccessToken),
    };
    return receiveBody(
      dependencies,
      { type, source, ownerId: envelope.ownerId, uploader: 'submitter' },
      (body) => insertResponse(database, envelope, { ...response, ...body }, clock.now()),
    );
  }

  server.post(
    '/submissions/:id/check',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Read what an open envelope asks for',
        params: linkParamsSchema,
        body: checkRequestSchema,
        response: { 200: submissionCheckResponseSchema },
      },
    },
    async (request) => {
      const envelope = await getEnvelope(getLinkId(request), request.body.accessToken);
      if (envelope.state !== 'open') throw createAlreadySubmittedError();
      const { requestKind, note, expiresAt } = envelope;
      return { requestKind, note, expiresAt: expiresAt.toISOString() };
    },
  );

  server.post(
    '/submissions/:id',
    {
      config: { isPublic: true, uploadSchemas },
      schema: {
        summary: 'Submit an envelope’s one response',
        params: linkParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const upload = await readUploadRequest(request, uploadSchemas);
      const { accessToken, secretAccessToken } = upload.settings;
      const envelope = await getEnvelope(getLinkId(request), accessToken);

      if (await storeResponse(envelope, upload, getClientAddress(request).ip)) {
        const { ownerEmail } = envelope;
        if (ownerEmail !== null) sendMailInBackground(createEnvelopeResponseMessage(ownerEmail));
      } else {
        // The accepted submitter repeats the request if its response was lost.
        const { secretAccessTokenHash } = await getEnvelope(envelope.id, accessToken);
        const isRetry = secretAccessTokenHash?.equals(hashToken(secretAccessToken));
        if (!isRetry) throw createAlreadySubmittedError();
      }
      return reply.code(204).send();
    },
  );

  done();
};
