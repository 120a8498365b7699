// Also loaded by Playwright and Jest, so this file and its imports avoid `import.meta`.
import { randomBytes } from 'node:crypto';
import {
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runServerStatement,
} from '../dev/dev-database';

/** Returns the URL of a database that does not exist yet, on the server in `DATABASE_URL`. */
export function generateTestDatabaseUrl(): string {
  return replaceDatabaseName(getDevDatabaseUrl(), `ebbkey_test_${randomBytes(8).toString('hex')}`);
}

export function dropTestDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return runServerStatement(databaseUrl, `drop database if exists ${databaseName} with (force)`);
}

/** @throws StartupError that names `DATABASE_URL` if the server is unreachable or refuses login. */
export function assertDatabaseServerReachable(): Promise<void> {
  return runServerStatement(getDevDatabaseUrl(), 'select 1');
}
