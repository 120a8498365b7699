import type { ErrorBody } from '@ebbkey/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isReferencedRowMissing } from '../db/database-errors';
import { DEFAULT_HEADERS } from './default-headers';
import { createMalformedRequestError, createUnavailableError, HttpError } from './http-error';

/** Answers every failure as `{ code, message }`, without echoing the URL or the body. */
export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply.errorCode = code;
  // The route may have set another content type before it failed.
  void reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message } satisfies ErrorBody);
}

/** Answers a URL that the router cannot decode. No hook runs for such a request. */
export function handleRouterError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // No timeout applies to the connection of a WebSocket upgrade, so it would stay open.
  if ('upgrade' in request.headers) reply.raw.once('finish', () => request.socket.destroy());
  handleError(error, request, reply.headers(DEFAULT_HEADERS));
}

function toHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) return createUnavailableError();
  if (isReferencedRowMissing(error)) {
    return new HttpError(409, 'deleted', 'Something that this request needs has just been deleted');
  }

  // Fastify and its plugins mark the client's mistakes with a 4xx `statusCode`.
  const { statusCode = 500, code = 'unreadable body' } = error as Partial<FastifyError>;
  if (statusCode === 413) return new HttpError(413, 'too_large', 'The request is too large');
  if (statusCode >= 400 && statusCode < 500) return createMalformedRequestError(code);
  return new HttpError(500, 'internal_error', 'Something went wrong on the server. Try again.');
}
