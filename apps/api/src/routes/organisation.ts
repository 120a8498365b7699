import {
  createOrganisationRequestSchema,
  createPageSchema,
  idParamsSchema,
  memberSchema,
  organisationSchema,
  pageQuerySchema,
  policySchema,
  updateMemberRequestSchema,
} from '@ebbkey/shared';
import * as z from 'zod';
import { requireAdminOrgId, requireOrgId } from '../auth/permissions';
import { listMembers } from '../db/members';
import { findOrganisation, updatePolicy } from '../db/organisations';
import type { RoutePlugin } from '../dependencies';
import { createNotFoundError } from '../http/http-error';
import { getSession } from '../http/request-guard';
import {
  changeRole,
  createOrganisation,
  removeMember,
  runWithOrganisationLock,
} from '../organisations/membership';

export const organisationRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database } = dependencies;

  server.post(
    '/organisation',
    {
      schema: {
        summary: 'Create an organisation and become its admin',
        body: createOrganisationRequestSchema,
        response: { 201: organisationSchema },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      const organisation = await createOrganisation(dependencies, session, request.body.name);
      return reply.code(201).send(organisation);
    },
  );

  server.get(
    '/organisation',
    { schema: { summary: 'Get the caller’s organisation', response: { 200: organisationSchema } } },
    async (request) => {
      const organisation = await findOrganisation(database, requireOrgId(getSession(request)));
      if (organisation === null) throw createNotFoundError('organisation');
      return organisation;
    },
  );

  server.put(
    '/organisation/policy',
    {
      schema: {
        summary: 'Set the policy for new secrets, templates and envelopes (admin)',
        body: policySchema,
        response: { 200: organisationSchema },
      },
    },
    (request) => {
      const session = getSession(request);
      return runWithOrganisationLock(database, session, async (transaction, caller, current) => {
        await updatePolicy(transaction, requireAdminOrgId(caller), request.body);
        return { ...current, policy: request.body };
      });
    },
  );

  server.get(
    '/organisation/members',
    {
      schema: {
        summary: 'List members (admin)',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(memberSchema) },
      },
    },
    (request) => listMembers(database, requireAdminOrgId(getSession(request)), request.query),
  );

  server.patch(
    '/organisation/members/:id',
    {
      schema: {
        summary: 'Change a member’s role (admin)',
        params: idParamsSchema,
        body: updateMemberRequestSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      changeRole(dependencies, getSession(request), request.params.id, request.body.role),
  );

  server.delete(
    '/organisation/members/:id',
    {
      schema: {
        summary: 'Remove a member (admin) or leave; locks their organisation secrets',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await removeMember(dependencies, getSession(request), request.params.id);
      return reply.code(204).send();
    },
  );

  done();
};
