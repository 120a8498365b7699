import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../auth/authenticate';
import type { Session } from '../db/sessions';
import type { ApiDependencies } from '../dependencies';
import { getClientAddress } from './client-address';
import { HttpError } from './http-error';

const RATE_LIMIT_WINDOW_MS = 60_000;
const RATE_LIMIT_KEY_CAPACITY = 50_000;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a session unless it sets this. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    session: Session | null;
  }
}

/**
 * Authenticates each request and applies this process's general rate limit, per user or else per
 * address. Both happen before the body is read.
 */
export async function addRequestGuard(
  server: FastifyInstance,
  { config, database, clock }: ApiDependencies,
): Promise<void> {
  await server.register(fastifyRateLimit, {
    global: false,
    max: config.rateLimitPerMinute,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    cache: RATE_LIMIT_KEY_CAPACITY,
    keyGenerator: (request) => request.session?.userId ?? getClientAddress(request).network,
  });
  const countRequest = server.createRateLimit();

  server.decorateRequest('session', null);
  server.addHook('onRequest', async (request, reply) => {
    const { isPublic = false } = request.routeOptions.config;
    const sessionToken = isPublic ? null : getBearerToken(request);
    if (sessionToken !== null) {
      request.session = await authenticate(database, sessionToken, clock.now());
    }

    const limit = await countRequest(request);
    if (!limit.isAllowed && limit.isExceeded) {
      void reply.header('retry-after', limit.ttlInSeconds);
      throw new HttpError(429, 'rate_limited', 'Too many requests. Try again in a minute.');
    }
    if (!isPublic && request.session === null) throw createUnauthorizedError();
  });
}

export function getSession(request: FastifyRequest): Session {
  if (request.session === null) throw createUnauthorizedError();
  return request.session;
}

export function getBearerToken(request: FastifyRequest): string | null {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Your session has ended. Sign in again.');
}
