import {
  accessEventSchema,
  createPageSchema,
  deletedSecretSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@ebbkey/shared';
import { listAccessEvents } from '../db/access-events';
import { isDeletedSecretRetained, listDeletedSecrets } from '../db/deleted-secrets';
import { findSecret } from '../db/secrets';
import type { RoutePlugin } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { getSession } from '../http/request-guard';
import { getOwnedId } from './path-ids';

export const accessLogRoutes: RoutePlugin = (server, { database, clock }, done) => {
  server.get(
    '/secrets/:id/events',
    {
      schema: {
        summary: 'List the access log of a secret, also for 30 days after its deletion',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(accessEventSchema) },
      },
    },
    async (request) => {
      const ownedId = getOwnedId(request);
      const hasLog =
        (await findSecret(database, ownedId, clock.now())) !== null ||
        (await isDeletedSecretRetained(database, ownedId, clock.now()));
      if (!hasLog) throw createNotFoundError('secret');
      return listAccessEvents(database, ownedId, request.query);
    },
  );

  server.get(
    '/deleted-secrets',
    {
      schema: {
        summary: 'List the deleted secrets whose access logs are still kept',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(deletedSecretSchema) },
      },
    },
    (request) =>
      listDeletedSecrets(database, getSession(request).userId, request.query, clock.now()),
  );

  done();
};
