// The entry point that `startApiProcess` spawns: the dev server with a clock that tests can advance.
import { existsSync } from 'node:fs';
import { createDevDependencies } from '../dev/dev-dependencies';
import { startSmtpSink } from '../dev/smtp-sink';
import type { RoutePlugin } from '../src/dependencies';
import { runExpiryJob } from '../src/jobs/expiry-job';
import { BUILT_PAGE_DIRECTORIES } from '../src/paths';
import { runServer } from '../src/run-server';
import { exitWithError } from '../src/startup-error';
import { reservePort } from './free-port';

const { port, releasePort } = await reservePort();
let clockOffsetMs = 0;

const controlPlugin: RoutePlugin = (server, { database, clock }, done) => {
  server.addHook('onReady', releasePort);
  server.post<{ Body: { durationMs: number } }>('/test/clock', (request, reply) => {
    clockOffsetMs += request.body.durationMs;
    return reply.code(204).send();
  });
  server.post('/test/expiry-job', async (_request, reply) => {
    await runExpiryJob(database, clock.now());
    return reply.code(204).send();
  });
  done();
};

// Ends with the test run even if that is killed, without the channel keeping this process alive.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();

try {
  const environment = { ...process.env, PORT: process.env.PORT || String(port) };
  const dependencies = await createDevDependencies(environment, await startSmtpSink());
  await runServer({
    ...dependencies,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    // Only the browser tests need the pages, and they build them first.
    pageDirectories: Object.fromEntries(
      Object.entries(BUILT_PAGE_DIRECTORIES).filter(([, directory]) => existsSync(directory)),
    ),
    plugins: [...(dependencies.plugins ?? []), controlPlugin],
  });
  process.send?.(dependencies.config.port);
} catch (error) {
  exitWithError(error);
}
