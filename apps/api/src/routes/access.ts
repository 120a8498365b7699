import {
  checkRequestSchema,
  checkResponseSchema,
  openRequestSchema,
  openResponseSchema,
  releaseRequestSchema,
  releaseResponseSchema,
} from '@ebbkey/shared';
import { decideCheck, decideDownload, decideOpen, decideRelease } from '../access/access-checks';
import { createAccessDecider, type AccessRequest } from '../access/access-decider';
import type { RoutePlugin } from '../dependencies';
import { getClientAddress } from '../http/client-address';
import { sendFileBody } from '../http/file-response';
import { getBearerToken } from '../http/request-guard';
import { getLinkId, linkParamsSchema, type RequestWithId } from './path-ids';

function toAccessRequest(request: RequestWithId, token: string): AccessRequest {
  return { secretId: getLinkId(request), token, address: getClientAddress(request) };
}

export const accessRoutes: RoutePlugin = (server, dependencies, done) => {
  const decideAccess = createAccessDecider(dependencies);

  server.post(
    '/access/:id/check',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Run access checks 1 to 4, without using an open',
        params: linkParamsSchema,
        body: checkRequestSchema,
        response: { 200: checkResponseSchema },
      },
    },
    (request) =>
      decideAccess(toAccessRequest(request, request.body.accessToken), (context) =>
        decideCheck(context, request.body.accessToken),
      ),
  );

  server.post(
    '/access/:id/open',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Run every access check, then release the ciphertext or start a download',
        params: linkParamsSchema,
        body: openRequestSchema,
        response: { 200: openResponseSchema },
      },
    },
    (request) =>
      decideAccess(toAccessRequest(request, request.body.accessToken), (context) =>
        decideOpen(context, request.body),
      ),
  );

  server.get(
    '/access/:id/body',
    {
      config: { isPublic: true },
      // Fastify would answer HEAD by reading the whole file and discarding it.
      exposeHeadRoute: false,
      schema: {
        summary:
          'Download a file’s ciphertext, or one range of it; the bearer token is the download token',
        params: linkParamsSchema,
      },
    },
    async (request, reply) => {
      const downloadToken = getBearerToken(request) ?? '';
      const file = await decideAccess(toAccessRequest(request, downloadToken), (context) =>
        decideDownload(context, downloadToken),
      );
      return sendFileBody(reply, dependencies.database, file);
    },
  );

  server.post(
    '/access/:id/release',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Count the open of a downloaded file, and release its header',
        params: linkParamsSchema,
        body: releaseRequestSchema,
        response: { 200: releaseResponseSchema },
      },
    },
    (request) =>
      decideAccess(toAccessRequest(request, request.body.downloadToken), (context) =>
        decideRelease(context, request.body.downloadToken),
      ),
  );

  done();
};
