import * as z from 'zod';
import { pingDatabase } from '../db/database';
import type { RoutePlugin } from '../dependencies';

export const healthRoutes: RoutePlugin = (server, { database }, done) => {
  server.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Answer 200 when the database does, and otherwise 503',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await pingDatabase(database);
      return { status: 'ok' } as const;
    },
  );

  done();
};
