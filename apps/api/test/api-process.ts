// Also loaded by Playwright and Jest, so this file and its imports avoid `import.meta`.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createHttpClient, getBody, type ApiClient } from './api-client';
import { dropTestDatabase, generateTestDatabaseUrl } from './test-database';
import { TEST_ENVIRONMENT } from './test-environment';

const ENTRY_PATH = 'apps/api/test/process-main.ts';

export interface ApiProcessOptions {
  /** Configuration variables, such as `TRUSTED_PROXIES`. */
  env?: Record<string, string>;
  /** Shares another process's database, which `stop` then leaves in place. */
  databaseUrl?: string;
}

/** The real API in a child process, with `dev/fakeAuth` and an SMTP sink. */
export interface ApiProcess extends ApiClient {
  databaseUrl: string;
  processId: number;
  /** Moves this process's clock forward. The clock keeps running. */
  advanceClock(durationMs: number): Promise<void>;
  /** Runs the job now, in addition to its schedule. */
  runExpiryJob(): Promise<void>;
  /** Oldest first. */
  getMail(): Promise<{ to: string; subject: string; text: string }[]>;
  getLogText(): string;
  /** Sends `signal` and resolves to the exit code. The database remains until `stop`. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
  stop(): Promise<void>;
}

export async function startApiProcess(options: ApiProcessOptions = {}): Promise<ApiProcess> {
  const databaseUrl = options.databaseUrl ?? generateTestDatabaseUrl();
  const child = fork(ENTRY_PATH, {
    cwd: findRootDirectory(process.cwd()),
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      PORT: '',
      PUBLIC_URL: '',
      DATABASE_URL: databaseUrl,
      ...options.env,
    },
    silent: true,
  });
  const logChunks: Buffer[] = [];
  child.stdout?.on('data', (chunk) => logChunks.push(chunk));
  child.stderr?.on('data', (chunk) => logChunks.push(chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  function getLogText(): string {
    return Buffer.concat(logChunks).toString();
  }

  function kill(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  async function stop(): Promise<void> {
    await kill('SIGKILL');
    if (options.databaseUrl === undefined) await dropTestDatabase(databaseUrl);
  }

  const [port] = await Promise.race([once(child, 'message'), exitCode.then(() => [])]);
  if (port === undefined) {
    await stop();
    throw new Error(`the API process exited during start-up:\n${getLogText()}`);
  }

  const client = createHttpClient(`http://localhost:${port}`);
  return {
    ...client,
    databaseUrl,
    processId: Number(child.pid),
    async advanceClock(durationMs) {
      getBody(await client.request('POST', '/test/clock', { durationMs }), 204);
    },
    async runExpiryJob() {
      getBody(await client.request('POST', '/test/expiry-job'), 204);
    },
    getMail: async () => getBody(await client.request('GET', '/dev/mail'), 200),
    getLogText,
    kill,
    stop,
  };
}

function findRootDirectory(directory: string): string {
  if (existsSync(join(directory, ENTRY_PATH))) return directory;
  if (directory === dirname(directory)) throw new Error('tests must run inside the repository');
  return findRootDirectory(dirname(directory));
}
