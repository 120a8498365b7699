import {
  createSessionRequestSchema,
  createSessionResponseSchema,
  nonceResponseSchema,
  revokeSessionsResponseSchema,
} from '@ebbkey/shared';
import * as z from 'zod';
import { signInWithAuthorizationCode } from '../auth/browser-sign-in';
import { signInWithIdentityToken } from '../auth/sign-in';
import { deleteOtherSessions, deleteSession, insertSession } from '../db/sessions';
import { issueNonce } from '../db/sign-in-attempts';
import type { RoutePlugin } from '../dependencies';
import { getSession } from '../http/request-guard';

export const sessionRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, clock } = dependencies;

  server.post(
    '/auth/nonce',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Issue a single-use nonce for native sign-in',
        response: { 200: nonceResponseSchema },
      },
    },
    async () => ({ nonce: await issueNonce(database, clock.now()) }),
  );

  server.post(
    '/auth/session',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in',
        body: createSessionRequestSchema,
        response: { 200: createSessionResponseSchema },
      },
    },
    async ({ body, log }) => {
      const context = { ...dependencies, log };
      const user =
        body.provider === 'instance'
          ? await signInWithAuthorizationCode(context, body)
          : await signInWithIdentityToken(context, body.provider, body);
      return { sessionToken: await insertSession(database, user.id, clock.now()), user };
    },
  );

  server.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteSession(database, getSession(request));
      return reply.code(204).send();
    },
  );

  server.delete(
    '/auth/other-sessions',
    {
      schema: {
        summary: 'Sign out every other device',
        response: { 200: revokeSessionsResponseSchema },
      },
    },
    async (request) => ({ revokedCount: await deleteOtherSessions(database, getSession(request)) }),
  );

  done();
};
