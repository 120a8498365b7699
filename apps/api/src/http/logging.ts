// A URL can hold a link key or an authorization code, and an error's message can hold SQL
// parameters or an email address. Log entries are therefore built from an allow list of fields.
import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type { ApiDependencies } from '../dependencies';

declare module 'fastify' {
  interface FastifyReply {
    /** The `code` of the error response, for the request's log entry. */
    errorCode: string | undefined;
  }
}

interface SerializedError extends Record<string, unknown> {
  type: string;
  message: string;
  stack: string;
}

/** Overrides each of Fastify's own entries that would include the URL. */
class RedactingLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const entry = {
      ...serializeRequest(request),
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      errorCode: reply.errorCode,
    };
    request.log.info(entry, 'request completed');
  }

  override streamError(error: Error, request: FastifyRequest): void {
    request.log.info({ ...serializeRequest(request), err: error }, 'response aborted');
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(serializeRequest(request), 'reply already sent');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn(serializeRequest(request), 'headers already sent');
  }
}

export function createLoggingOptions({
  config,
  logStream,
}: ApiDependencies): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: {
      level: config.logLevel,
      stream: logStream,
      serializers: { req: serializeRequest, err: serializeError },
      // @fastify/websocket logs the URL under this key.
      redact: ['path'],
    },
    logController: new RedactingLogController({ disableRequestLogging: true }),
  };
}

function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

function serializeError(error: NodeJS.ErrnoException): SerializedError {
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: error.code,
    message: '[Redacted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
