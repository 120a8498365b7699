import pg from 'pg';
import { runWithStartupConnection } from '../src/db/startup-connection';
import { StartupError } from '../src/startup-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ebbkey';
const MISSING_DATABASE_SQLSTATE = '3D000';

export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (databaseUrl === '') return DEFAULT_DATABASE_URL;
  if (URL.canParse(databaseUrl)) return databaseUrl;
  throw new StartupError(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}.`);
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runServerStatement(databaseUrl: string, statement: string): Promise<void> {
  await runWithStartupConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(statement).catch((cause: unknown) => {
      const { message } = cause as Error;
      throw new StartupError(`The user in DATABASE_URL cannot run \`${statement}\` (${message}).`);
    }),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithStartupConnection(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    const { cause } = error as Error;
    const isMissing = cause instanceof pg.DatabaseError && cause.code === MISSING_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runServerStatement(databaseUrl, `create database ${databaseName}`);
  }
}
