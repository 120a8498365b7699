import type { ApiDependencies, ApiServer } from './dependencies';
import { expiryJobPlugin } from './jobs/expiry-job';
import { createApiServer } from './server';
import { exitWithError, StartupError } from './startup-error';

/** Below the 30 seconds after which orchestrators commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Serves requests and runs the expiry job until the process receives SIGINT or SIGTERM. */
export async function runServer(dependencies: ApiDependencies): Promise<void> {
  const { config, database, plugins = [] } = dependencies;
  const server = await createApiServer({ ...dependencies, plugins: [...plugins, expiryJobPlugin] });

  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= closeGracefully(server)
        .then(() => database.$client.end())
        .catch(exitWithError);
    });
  }

  await server.listen({ host: config.host, port: config.port }).catch((cause: unknown) => {
    const { syscall, message } = cause as NodeJS.ErrnoException;
    if (syscall === undefined) throw cause;
    throw new StartupError(`Cannot listen (${message}). Check HOST and PORT.`, { cause });
  });
}

/** Stops accepting connections, and gives requests in progress until the timeout to finish. */
async function closeGracefully(server: ApiServer): Promise<void> {
  server.log.info('shutting down');
  // A keep-alive connection would otherwise stay open after its last response.
  const interval = setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(() => {
    server.server.closeAllConnections();
    for (const socket of server.websocketServer.clients) socket.terminate();
  }, SHUTDOWN_TIMEOUT_MS);
  await server.close();
  clearInterval(interval);
  clearTimeout(timeout);
}
