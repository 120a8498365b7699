import {
  createInvitationRequestSchema,
  createPageSchema,
  idParamsSchema,
  invitationPreviewSchema,
  invitationSchema,
  invitationTokenRequestSchema,
  organisationSchema,
  pageQuerySchema,
} from '@ebbkey/shared';
import * as z from 'zod';
import { requireAdminOrgId } from '../auth/permissions';
import { deleteInvitation, listInvitations } from '../db/invitations';
import type { RoutePlugin } from '../dependencies';
import { createNotFoundError, HttpError } from '../http/http-error';
import { getSession } from '../http/request-guard';
import { acceptInvitation, requireInvitation, sendInvitation } from '../organisations/invitations';

/** Anyone can create an organisation, so invitations would otherwise be a way to send spam. */
const MAX_INVITATIONS_PER_HOUR = 100;

export const invitationRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, clock } = dependencies;
  const countInvitation = server.createRateLimit({
    max: MAX_INVITATIONS_PER_HOUR,
    timeWindow: '1 hour',
    keyGenerator: (request) => getSession(request).userId,
  });

  server.get(
    '/organisation/invitations',
    {
      schema: {
        summary: 'List pending invitations (admin)',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(invitationSchema) },
      },
    },
    (request) => {
      const orgId = requireAdminOrgId(getSession(request));
      return listInvitations(database, orgId, request.query, clock.now());
    },
  );

  server.post(
    '/organisation/invitations',
    {
      schema: {
        summary: 'Invite someone by email (admin)',
        body: createInvitationRequestSchema,
        response: { 201: invitationSchema },
      },
    },
    async (request, reply) => {
      const limit = await countInvitation(request);
      if (!limit.isAllowed && limit.isExceeded) {
        const message = `You can send up to ${MAX_INVITATIONS_PER_HOUR} invitations an hour`;
        throw new HttpError(429, 'rate_limited', message);
      }
      const session = getSession(request);
      const invitation = await sendInvitation(dependencies, session, request.body.email);
      return reply.code(201).send(invitation);
    },
  );

  server.delete(
    '/organisation/invitations/:id',
    {
      schema: {
        summary: 'Revoke an invitation (admin)',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const orgId = requireAdminOrgId(getSession(request));
      const isDeleted = await deleteInvitation(database, { id: request.params.id, orgId });
      if (!isDeleted) throw createNotFoundError('invitation');
      return reply.code(204).send();
    },
  );

  server.post(
    '/invitations/preview',
    {
      schema: {
        summary: 'Name the organisation that an invitation is for',
        body: invitationTokenRequestSchema,
        response: { 200: invitationPreviewSchema },
      },
    },
    (request) => requireInvitation(dependencies, request.body.invitationToken),
  );

  server.post(
    '/invitations/accept',
    {
      schema: {
        summary: 'Accept an invitation',
        body: invitationTokenRequestSchema,
        response: { 200: organisationSchema },
      },
    },
    (request) => acceptInvitation(dependencies, getSession(request), request.body.invitationToken),
  );

  done();
};
