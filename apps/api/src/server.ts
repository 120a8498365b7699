import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import fastifyWebsocket from '@fastify/websocket';
import { SECONDS_PER_HOUR } from '@ebbkey/shared';
import Fastify, { type FastifyPluginAsync } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ApiDependencies, ApiServer } from './dependencies';
import { setDefaultHeaders } from './http/default-headers';
import { ignoreEmptyBodyType } from './http/empty-body';
import { handleError, handleRouterError } from './http/error-handler';
import { createNotFoundError } from './http/http-error';
import { createLoggingOptions } from './http/logging';
import { addRequestGuard } from './http/request-guard';
import { compileSerializer } from './http/serialization';
import { discardUnreadBody } from './http/unread-body';
import { compileValidator } from './http/validation';
import { accessRoutes } from './routes/access';
import { accessLogRoutes } from './routes/access-logs';
import { accountRoutes } from './routes/account-routes';
import { envelopeRoutes } from './routes/envelopes';
import { healthRoutes } from './routes/health';
import { notificationRoutes } from './routes/notifications';
import { pageRoutes } from './routes/pages';
import { secretCreationRoutes } from './routes/secret-creation';
import { secretRoutes } from './routes/secrets';
import { submissionRoutes } from './routes/submissions';

/** The time to receive a whole request: 21 MB at 200 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** The time for which a connection with a request in progress may transfer nothing. */
const SOCKET_TIMEOUT_MS = 90_000;
const MAX_WEBSOCKET_MESSAGE_BYTES = 1024;

// Websites are not allowed: one could use a visitor's address to pass an IP allow list.
const EXTENSION_ORIGIN = /^(chrome|moz|safari-web)-extension:\/\/[\w-]+$/;

/** Returns a server that is not listening yet. Closing it does not close `dependencies`. */
export async function createApiServer(dependencies: ApiDependencies): Promise<ApiServer> {
  const { config, corsOrigins = [], plugins = [] } = dependencies;
  const server = Fastify({
    ...createLoggingOptions(dependencies),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    frameworkErrors: handleRouterError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.decorateReply('errorCode');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) => {
    handleError(createNotFoundError('page'), request, reply);
  });
  server.addHook('onRequest', setDefaultHeaders);

  // Before any hook that can answer, so that it closes a refused upgrade's connection.
  await server.register(fastifyWebsocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await server.register(fastifyCors, {
    origin: [EXTENSION_ORIGIN, ...corsOrigins],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-range', 'date', 'retry-after'],
    maxAge: 2 * SECONDS_PER_HOUR,
  });
  for (const plugin of [...plugins, healthRoutes, pageRoutes, guardedRoutes]) {
    await server.register(plugin, dependencies);
  }
  return server;
}

/** The routes behind the session check and the general rate limit. */
const guardedRoutes: FastifyPluginAsync<ApiDependencies> = async (server, dependencies) => {
  await server.register(fastifyMultipart);
  await addRequestGuard(server, dependencies);
  server.addHook('onRequest', ignoreEmptyBodyType);
  server.addHook('onSend', discardUnreadBody);

  await server.register(accountRoutes, dependencies);
  await server.register(secretCreationRoutes, dependencies);
  await server.register(secretRoutes, dependencies);
  await server.register(accessLogRoutes, dependencies);
  await server.register(accessRoutes, dependencies);
  await server.register(envelopeRoutes, dependencies);
  await server.register(submissionRoutes, dependencies);
  await server.register(notificationRoutes, dependencies);
};
