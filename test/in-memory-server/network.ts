import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Adds network faults to `server`. A `route` is a method and a pattern: `PATCH /secrets/:id`. */
export function addNetworkControls(server: FastifyInstance) {
  const requestLines: string[] = [];
  const routesToDrop = new Set<string>();
  const pausesByRoute = new Map<string, Promise<void>>();
  let isOffline = false;

  server.addHook('onRequest', async (request, reply) => {
    requestLines.push(`${request.method} ${request.url}`);
    await pausesByRoute.get(getRoute(request));
    if (isOffline) reply.hijack().raw.destroy();
  });
  server.addHook('onSend', async (request, reply) => {
    if (routesToDrop.delete(getRoute(request))) reply.raw.destroy();
  });

  return {
    /** Every request so far, as `GET /secrets?limit=50`. */
    requestLines,
    setOffline(value: boolean) {
      isOffline = value;
    },
    /** The next request to `route` takes effect, but its connection closes without a response. */
    dropNextResponse(route: string) {
      routesToDrop.add(route);
    },
    /** Requests to `route` wait until the returned function is called. */
    pauseRoute(route: string) {
      let resumeRoute!: () => void;
      pausesByRoute.set(route, new Promise((resolve) => (resumeRoute = resolve)));
      return resumeRoute;
    },
  };
}

function getRoute({ method, routeOptions }: FastifyRequest) {
  return `${method} ${routeOptions.url}`;
}
