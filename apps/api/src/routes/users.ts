import { accountSchema } from '@ebbkey/shared';
import * as z from 'zod';
import { findOrganisation } from '../db/organisations';
import { deleteUser } from '../db/users';
import type { RoutePlugin } from '../dependencies';
import { getSession } from '../http/request-guard';
import { removeMember } from '../organisations/membership';

export const userRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, identityProviders } = dependencies;

  server.get(
    '/account',
    { schema: { summary: 'Get the signed-in user', response: { 200: accountSchema } } },
    async (request) => {
      const { userId, email, orgId, role } = getSession(request);
      const organisation = orgId === null ? null : await findOrganisation(database, orgId);
      return { user: { id: userId, email, orgId, role }, organisation };
    },
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and destroy everything that it owns',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      if (session.orgId !== null) await removeMember(dependencies, session, session.userId);
      const appleGrant = await deleteUser(database, session.userId);

      // An outage at Apple must not keep a user's secrets alive, so a failure is only logged.
      if (appleGrant !== null) {
        await identityProviders.revokeAppleGrant?.(appleGrant).catch((error: unknown) => {
          request.log.error({ reason: String(error) }, 'Apple grant revocation failed');
        });
      }
      return reply.code(204).send();
    },
  );

  done();
};
