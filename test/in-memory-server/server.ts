import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { subscribeMessageSchema, UNAUTHORIZED_CLOSE_CODE, type Notification } from '@ebbkey/shared';
import Fastify, { type FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { addAccountRoutes } from './account';
import { addEnvelopeRoutes } from './envelopes';
import { addNetworkControls } from './network';
import type { AddOwnerRoute } from './router';
import { addSecretRoutes } from './secrets';
import { createAccountRecord, generateId, HttpError, type AccountRecord } from './store';

const RANGE_ISSUE_CODES = ['too_small', 'too_big', 'custom'];

export type InMemoryServer = Awaited<ReturnType<typeof startInMemoryServer>>;

/** Starts a loopback server with the owner routes, for screen tests that need no database. */
export async function startInMemoryServer() {
  const accountsByName = new Map<string, AccountRecord>();
  const accountsBySessionToken = new Map<string, AccountRecord>();
  const server = Fastify({ forceCloseConnections: true });
  await server.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: Infinity },
  });
  await server.register(websocket);
  const network = addNetworkControls(server);

  /** `dev-token:<name>` signs in to this account. A test may read and change the record. */
  function getAccount(name = 'dev') {
    const account = accountsByName.get(name) ?? createAccountRecord(`${name}@example.test`);
    accountsByName.set(name, account);
    return account;
  }

  const addRoute: AddOwnerRoute = (method, url, handleRequest) => {
    server.route<{ Params: { id: string } }>({
      method,
      url,
      handler: async (request, reply) => {
        const account = accountsBySessionToken.get(getSessionToken(request));
        if (account === undefined) throw new HttpError(401, 'unauthorized', 'Sign in again');
        const body = handleRequest({ account, id: request.params.id, request, reply });
        return body ?? reply.code(204).send();
      },
    });
  };

  server.setErrorHandler((error, _request, reply) => {
    const { statusCode, code, message } = toHttpError(error);
    return reply.code(statusCode).send({ code, message });
  });
  server.get('/auth/providers', () => ({ providers: ['google', 'apple', 'oidc'] }));
  server.post('/auth/nonce', () => ({ nonce: generateId() }));
  server.post<{ Body: Record<string, string> }>('/auth/session', ({ body }) => {
    const match = /^dev-token(?::(.+))?$/.exec(body.identityToken ?? body.authorizationCode ?? '');
    if (match === null) throw new HttpError(401, 'unauthorized', 'Sign-in was refused');
    const account = getAccount(match[1]);
    const sessionToken = generateId(32);
    accountsBySessionToken.set(sessionToken, account);
    return { sessionToken, user: account.user };
  });
  addRoute('DELETE', '/auth/session', ({ request }) => {
    accountsBySessionToken.delete(getSessionToken(request));
  });
  server.get('/notifications', { websocket: true }, (socket) => {
    socket.once('message', (message) => {
      const { sessionToken } = subscribeMessageSchema.parse(JSON.parse(String(message)));
      const account = accountsBySessionToken.get(sessionToken);
      if (account === undefined) return socket.close(UNAUTHORIZED_CLOSE_CODE);
      const sendNotification = (notification: Notification) =>
        socket.send(JSON.stringify(notification));
      account.notificationListeners.add(sendNotification);
      socket.on('close', () => account.notificationListeners.delete(sendNotification));
      sendNotification({ type: 'refresh' });
    });
  });
  addSecretRoutes(addRoute);
  addEnvelopeRoutes(addRoute);
  addAccountRoutes(addRoute);

  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    network,
    getAccount,
    revokeSessions: () => accountsBySessionToken.clear(),
    stop: () => server.close(),
  };
}

function getSessionToken(request: FastifyRequest) {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

function toHttpError(error: unknown) {
  if (error instanceof HttpError) return error;
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  if (issue === undefined) return new HttpError(500, 'internal_error', String(error));
  return RANGE_ISSUE_CODES.includes(issue.code)
    ? new HttpError(422, 'out_of_range', issue.message)
    : new HttpError(400, 'malformed_request', issue.message);
}
