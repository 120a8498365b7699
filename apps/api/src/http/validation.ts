import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';
import { createMalformedRequestError, HttpError } from './http-error';

const OUT_OF_RANGE_ISSUE_CODES = new Set(['too_small', 'too_big', 'custom']);

/** @throws HttpError 400 if `input` is malformed, or 422 if it only has values out of range. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

/** Validates a route's `body`, `params` and `querystring` by the rules of {@link parseInput}. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: createValidationError(result.error) };
  };

function createValidationError({ issues }: z.ZodError): HttpError {
  const malformedIssue = issues.find((issue) => !OUT_OF_RANGE_ISSUE_CODES.has(issue.code));
  if (malformedIssue === undefined) {
    return new HttpError(422, 'out_of_range', issues[0]?.message ?? 'A value is out of range');
  }
  const fieldName = malformedIssue.path.join('.') || 'body';
  return createMalformedRequestError(`${fieldName}: ${malformedIssue.message}`);
}
