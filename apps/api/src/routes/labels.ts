import {
  createPageSchema,
  idParamsSchema,
  labelRequestSchema,
  labelSchema,
  pageQuerySchema,
} from '@ebbkey/shared';
import * as z from 'zod';
import { getOwnership, requireEditableItem } from '../auth/permissions';
import { deleteLabel, insertLabel, listLabels, updateLabel } from '../db/labels';
import type { RoutePlugin } from '../dependencies';
import { getSession } from '../http/request-guard';
import { generateId } from '../tokens';

export const labelRoutes: RoutePlugin = (server, { database, clock }, done) => {
  server.get(
    '/labels',
    {
      schema: {
        summary: 'List personal and shared labels',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(labelSchema) },
      },
    },
    (request) => listLabels(database, getSession(request), request.query),
  );

  server.post(
    '/labels',
    {
      schema: {
        summary: 'Create a label',
        body: labelRequestSchema,
        response: { 201: labelSchema },
      },
    },
    async (request, reply) => {
      const ownership = getOwnership(getSession(request), request.body.isShared);
      const label = { ...request.body, id: generateId() };
      await insertLabel(database, { ...label, ...ownership }, clock.now());
      return reply.code(201).send(label);
    },
  );

  server.put(
    '/labels/:id',
    {
      schema: {
        summary: 'Update a label',
        params: idParamsSchema,
        body: labelRequestSchema,
        response: { 200: labelSchema },
      },
    },
    async (request) => {
      const session = getSession(request);
      const item = await requireEditableItem(database, session, 'label', request.params.id);
      const label = { ...request.body, ...item };
      await updateLabel(database, label);
      return label;
    },
  );

  server.delete(
    '/labels/:id',
    {
      schema: {
        summary: 'Delete a label',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await requireEditableItem(database, getSession(request), 'label', request.params.id);
      await deleteLabel(database, request.params.id);
      return reply.code(204).send();
    },
  );

  done();
};
