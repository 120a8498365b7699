// Runs the production bundles from a directory that has no node_modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing } from '../dev/dev-database';
import { bundleApi } from '../scripts/bundle-api';
import { createHttpClient } from '../test/api-client';
import { findFreePort } from '../test/free-port';
import { SECRET_HTML, usePageFixtures } from '../test/page-fixtures';
import { runConcurrently } from '../test/repetition';
import { dropTestDatabase, generateTestDatabaseUrl } from '../test/test-database';
import { MIGRATIONS_DIRECTORY } from './paths';

const rootDirectory = usePageFixtures();
const outputDirectory = join(rootDirectory, 'apps/api/dist');

beforeAll(async () => {
  await bundleApi(['src/main.ts', 'src/migrate.ts'], outputDirectory);
  await cp(MIGRATIONS_DIRECTORY, join(rootDirectory, 'infra/migrations'), { recursive: true });
  await writeFile(join(rootDirectory, 'package.json'), '{ "type": "module" }');
});

/** Resolves when the process exits. */
async function runBundle(fileName: string, env: Record<string, string>) {
  const child = spawn(process.execPath, [join(outputDirectory, fileName)], {
    env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [[exitCode], errorText] = await Promise.all([once(child, 'exit'), text(child.stderr)]);
  return { exitCode, errorLines: errorText.split('\n').filter(Boolean) };
}

async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = generateTestDatabaseUrl();
  onTestFinished(() => dropTestDatabase(databaseUrl));
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** No test here sends mail or signs in through OIDC, so neither address is contacted. */
async function createEnvironment(databaseUrl: string) {
  const port = await findFreePort();
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    TRUSTED_PROXIES: 'none',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'ebbkey@example.test',
    OIDC_ISSUER: 'https://login.invalid',
    OIDC_CLIENT_ID: 'client-id',
    OIDC_CLIENT_SECRET: 'client-secret',
  };
}

describe('the build', () => {
  it('contains no stand-in', async () => {
    const bundle = await readFile(join(outputDirectory, 'main.js'), 'utf8');

    expect(bundle.match(/dev-token|fakeAuth|\/dev\/mail|\/test\/clock/)?.[0]).toBeUndefined();
  });

  it('fails for an entry point that reaches dev/', async () => {
    await expect(bundleApi(['test/test-database.ts'], outputDirectory)).rejects.toThrow(
      'dev/dev-database.ts',
    );
  });
});

describe.each(['main.js', 'migrate.js'])('%s', (fileName) => {
  it('exits with one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const environment = await createEnvironment(
      `postgres://127.0.0.1:${await findFreePort()}/ebbkey`,
    );

    expect(await runBundle(fileName, environment)).toEqual({
      exitCode: 1,
      errorLines: [expect.stringMatching(/^Cannot reach PostgreSQL.*DATABASE_URL/)],
    });
  });

  it('exits with one line that names DATABASE_URL when the login is refused', async () => {
    const url = new URL(await createEmptyDatabase());
    url.searchParams.set('user', 'ebbkey_unknown_user');

    expect(await runBundle(fileName, await createEnvironment(url.href))).toEqual({
      exitCode: 1,
      errorLines: [expect.stringMatching(/^PostgreSQL refused.*DATABASE_URL/)],
    });
  });
});

it('lists the problems of an invalid configuration and exits', async () => {
  const environment = { ...(await createEnvironment('')), PORT: 'http' };

  expect(await runBundle('main.js', environment)).toEqual({
    exitCode: 1,
    errorLines: [
      'Invalid configuration:',
      expect.stringContaining('DATABASE_URL'),
      expect.stringContaining('PORT'),
    ],
  });
});

it('refuses to start before the migrations have run', async () => {
  const environment = await createEnvironment(await createEmptyDatabase());

  expect(await runBundle('main.js', environment)).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining('npm run db:migrate')],
  });
});

it('migrates from several processes at once', async () => {
  const environment = { DATABASE_URL: await createEmptyDatabase() };

  const results = await runConcurrently(3, () => runBundle('migrate.js', environment));

  expect(results).toEqual(Array(3).fill({ exitCode: 0, errorLines: [] }));
});

it('serves the API and the pages after migrating', async () => {
  const environment = await createEnvironment(await createEmptyDatabase());
  const api = createHttpClient(environment.PUBLIC_URL);
  await runBundle('migrate.js', environment);

  void runBundle('main.js', environment);

  await expect.poll(() => api.request('GET', '/health')).toMatchObject({ status: 200 });
  expect((await api.request('GET', '/s/id')).body).toBe(SECRET_HTML);
});
