import type { FastifyPluginAsync } from 'fastify';
import { startNotificationListener } from '../db/notification-listener';
import type { ApiDependencies } from '../dependencies';
import { acceptSocket } from '../notifications/socket';
import { createSubscriptions } from '../notifications/subscriptions';

export const notificationRoutes: FastifyPluginAsync<ApiDependencies> = async (
  server,
  dependencies,
) => {
  const subscriptions = createSubscriptions(dependencies);
  const stopListener = await startNotificationListener(dependencies.config.databaseUrl, {
    onMessage: subscriptions.deliverMessage,
    onConnect: subscriptions.refreshAll,
    onError: (error) => server.log.warn({ err: error }, 'notification listener disconnected'),
  });
  server.addHook('onClose', stopListener);

  server.get('/notifications', { websocket: true, config: { isPublic: true } }, (socket) =>
    acceptSocket(socket, subscriptions),
  );
};
