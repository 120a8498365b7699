import { beforeAll } from 'vitest';
import { createDevDependencies } from '../dev/dev-dependencies';
import { startSmtpSink, type SmtpSink } from '../dev/smtp-sink';
import type { Clock } from '../src/clock';
import type { Environment } from '../src/config';
import type { Database } from '../src/db/database';
import type { ApiDependencies, ApiServer } from '../src/dependencies';
import { runExpiryJob } from '../src/jobs/expiry-job';
import { createApiServer } from '../src/server';
import {
  decodeResponse,
  encodeRequest,
  signInTestUser,
  type ApiClient,
  type TestResponse,
  type TestUser,
} from './api-client';
import { reservePort } from './free-port';
import { dropTestDatabase, generateTestDatabaseUrl } from './test-database';
import { TEST_ENVIRONMENT } from './test-environment';

export type { TestResponse, TestUser };

/** Stands still until a test advances it. */
export interface TestClock extends Clock {
  advance(durationMs: number): void;
}

export interface TestApiOptions extends Partial<
  Pick<ApiDependencies, 'identityProviders' | 'pageDirectories' | 'corsOrigins' | 'plugins'>
> {
  env?: Environment;
}

/** The real server in this process, with a database and an SMTP sink of its own. */
export interface TestApi extends ApiClient {
  server: ApiServer;
  dependencies: ApiDependencies;
  database: Database;
  clock: TestClock;
  mail: SmtpSink;
  signIn(name?: string): Promise<TestUser>;
  /** The job runs only when a test calls this. */
  runExpiryJob(): Promise<void>;
  getLogText(): string;
  stop(): Promise<void>;
}

/** Starts an API before the tests of the enclosing file or suite, and stops it after them. */
export function useTestApi(options: TestApiOptions = {}): TestApi {
  const api = {} as TestApi;
  beforeAll(async () => {
    Object.assign(api, await startTestApi(options));
    return api.stop;
  });
  return api;
}

export async function startTestApi(options: TestApiOptions = {}): Promise<TestApi> {
  const { env, plugins = [], ...overrides } = options;
  const databaseUrl = generateTestDatabaseUrl();
  const mail = await startSmtpSink();
  const { port, releasePort } = await reservePort();
  const devDependencies = await createDevDependencies(
    { ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, PORT: String(port), ...env },
    mail,
  );
  const { config, database } = devDependencies;
  const clock = createTestClock();
  const logLines: string[] = [];
  const dependencies = {
    ...devDependencies,
    ...overrides,
    clock,
    logStream: { write: (line: string) => logLines.push(line) },
    plugins: [...plugins, ...(devDependencies.plugins ?? [])],
  };
  const server = await createApiServer(dependencies);
  await server.ready();
  await releasePort();
  await server.listen({ host: config.host, port: config.port });

  const api: TestApi = {
    origin: `http://localhost:${config.port}`,
    server,
    dependencies,
    database,
    clock,
    mail,
    async request(method, url, body, { headers, remoteAddress } = {}) {
      const reply = await server.inject({
        method,
        url,
        remoteAddress,
        ...encodeRequest(body, headers),
      });
      return decodeResponse(reply.statusCode, reply.headers, reply.rawPayload);
    },
    signIn: (name) => signInTestUser(api, name),
    runExpiryJob: () => runExpiryJob(database, clock.now()),
    getLogText: () => logLines.join(''),
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      await database.$client.end();
      await dropTestDatabase(databaseUrl);
    },
  };
  return api;
}

function createTestClock(): TestClock {
  let nowMs = Date.now();
  return {
    now: () => new Date(nowMs),
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
