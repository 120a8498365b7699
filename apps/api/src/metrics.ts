import Fastify from 'fastify';
import fastifyMetrics from 'fastify-metrics';
import fastifyPlugin from 'fastify-plugin';
import type { ApiDependencies } from './dependencies';

/**
 * Serves Prometheus metrics on a listener of their own, so that the public port never exposes
 * them. Requests are labelled by method, route pattern and status: never by id or address.
 */
export const metricsPlugin = fastifyPlugin<ApiDependencies>(async (server, { config }) => {
  if (config.metricsPort === undefined) return;

  await server.register(fastifyMetrics, {
    endpoint: null,
    clearRegisterOnInit: true,
    // A summary's quantiles cannot be combined across processes.
    routeMetrics: { enabled: { histogram: true, summary: false } },
  });

  const { register } = server.metrics.client;
  const metricsServer = Fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  server.addHook('onClose', () => metricsServer.close());
  await metricsServer.listen({ host: config.metricsHost, port: config.metricsPort });
});
