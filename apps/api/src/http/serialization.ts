import type { FastifySerializerCompiler } from 'fastify';
import type * as z from 'zod';

/**
 * Validates a response, and drops every property that its schema does not declare. The type
 * provider's own compiler calls `encode`, which bypasses the code that zod compiles for `parse`.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (response) =>
    JSON.stringify(schema.parse(response));
