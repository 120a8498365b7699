import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  SECONDS_PER_HOUR,
  templateRequestSchema,
  templateSchema,
  type Template,
} from '@ebbkey/shared';
import * as z from 'zod';
import { getOwnership, requireEditableItem, requireOwnedItems } from '../auth/permissions';
import type { Database } from '../db/database';
import type { Session } from '../db/sessions';
import { deleteTemplate, insertTemplate, listTemplates, updateTemplate } from '../db/templates';
import type { RoutePlugin } from '../dependencies';
import { HttpError } from '../http/http-error';
import { assertPolicy } from '../http/policy';
import { getSession } from '../http/request-guard';
import { generateId } from '../tokens';

async function assertValidTemplate(
  database: Database,
  session: Session,
  { expiryHours, maxOpens, protections, labelIds, isShared }: Template,
): Promise<void> {
  const expirySeconds = expiryHours * SECONDS_PER_HOUR;
  assertPolicy(session.policy, { expirySeconds, maxOpens, protections });

  const labels = await requireOwnedItems(database, session, 'label', labelIds);
  if (isShared && labels.some((label) => !label.isShared)) {
    throw new HttpError(422, 'personal_label', 'A shared template can use only shared labels');
  }
}

export const templateRoutes: RoutePlugin = (server, { database, clock }, done) => {
  server.get(
    '/templates',
    {
      schema: {
        summary: 'List personal and shared templates',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(templateSchema) },
      },
    },
    (request) => listTemplates(database, getSession(request), request.query),
  );

  server.post(
    '/templates',
    {
      schema: {
        summary: 'Create a template',
        body: templateRequestSchema,
        response: { 201: templateSchema },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      const ownership = getOwnership(session, request.body.isShared);
      const template = { ...request.body, id: generateId() };
      await assertValidTemplate(database, session, template);
      await insertTemplate(database, { ...template, ...ownership }, clock.now());
      return reply.code(201).send(template);
    },
  );

  server.put(
    '/templates/:id',
    {
      schema: {
        summary: 'Update a template',
        params: idParamsSchema,
        body: templateRequestSchema,
        response: { 200: templateSchema },
      },
    },
    async (request) => {
      const session = getSession(request);
      const item = await requireEditableItem(database, session, 'template', request.params.id);
      const template = { ...request.body, ...item };
      await assertValidTemplate(database, session, template);
      await updateTemplate(database, template);
      return template;
    },
  );

  server.delete(
    '/templates/:id',
    {
      schema: {
        summary: 'Delete a template',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await requireEditableItem(database, getSession(request), 'template', request.params.id);
      await deleteTemplate(database, request.params.id);
      return reply.code(204).send();
    },
  );

  done();
};
