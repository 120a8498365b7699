import {
  completeKeyRegistrationRequestSchema,
  createPageSchema,
  idParamsSchema,
  keyRegistrationSchema,
  pageQuerySchema,
  securityKeySchema,
  startKeyRegistrationRequestSchema,
  webAuthnJsonSchema,
} from '@ebbkey/shared';
import * as z from 'zod';
import { completeKeyRegistration, createRegistrationOptions } from '../auth/key-registration';
import { requireAdminOrgId, requireEditableItem } from '../auth/permissions';
import { insertKeyRegistration } from '../db/key-registrations';
import { deleteSecurityKey, listSecurityKeys } from '../db/security-keys';
import type { RoutePlugin } from '../dependencies';
import { getSession } from '../http/request-guard';

export const securityKeyRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, clock } = dependencies;

  server.get(
    '/security-keys',
    {
      schema: {
        summary: 'List personal and shared security keys',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(securityKeySchema) },
      },
    },
    (request) => listSecurityKeys(database, getSession(request), request.query),
  );

  server.delete(
    '/security-keys/:id',
    {
      schema: {
        summary: 'Remove a security key',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await requireEditableItem(database, getSession(request), 'security key', request.params.id);
      await deleteSecurityKey(database, request.params.id);
      return reply.code(204).send();
    },
  );

  server.post(
    '/security-keys/registrations',
    {
      schema: {
        summary: 'Start registering a security key',
        body: startKeyRegistrationRequestSchema,
        response: { 201: keyRegistrationSchema },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      if (request.body.isShared) requireAdminOrgId(session);
      const registration = { ...request.body, sessionId: session.id };
      const registrationToken = await insertKeyRegistration(database, registration, clock.now());
      return reply.code(201).send({ registrationToken });
    },
  );

  // The next two routes take the registration token instead of a session, so that the phone can
  // hand the ceremony to the system browser without handing it the session token.
  server.post(
    '/key-registration/options',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Get the WebAuthn creation options of a registration',
        body: keyRegistrationSchema,
        response: { 200: webAuthnJsonSchema },
      },
    },
    ({ body }) => createRegistrationOptions(dependencies, body.registrationToken),
  );

  server.post(
    '/key-registration/complete',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Complete a registration with the new credential',
        body: completeKeyRegistrationRequestSchema,
        response: { 201: securityKeySchema },
      },
    },
    async ({ body: { registrationToken, credential } }, reply) => {
      const key = await completeKeyRegistration(dependencies, registrationToken, credential);
      return reply.code(201).send(key);
    },
  );

  done();
};
