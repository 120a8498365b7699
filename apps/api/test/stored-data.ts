// Reads the database directly, to check what the API does not show.
import { beforeEach } from 'vitest';
import { runWithStartupConnection } from '../src/db/startup-connection';
import type { TestApi, TestUser } from './test-api';

/** The tables that destruction must empty. */
export const NO_CONTENT_ROWS = {
  ciphertexts: 0,
  files: 0,
  file_chunks: 0,
  email_codes: 0,
  recipient_tokens: 0,
};

/** Before each test, empties the database and signs in a new user. */
export function useOnlyUser(api: TestApi): TestUser {
  const user = {} as TestUser;
  beforeEach(async () => {
    await api.database.$client.query('delete from users');
    Object.assign(user, await api.signIn());
  });
  return user;
}

export async function countContentRows({ database }: TestApi): Promise<typeof NO_CONTENT_ROWS> {
  const counts = Object.keys(NO_CONTENT_ROWS).map(
    (tableName) => `(select count(*)::int from ${tableName}) as ${tableName}`,
  );
  const { rows } = await database.$client.query(`select ${counts.join(', ')}`);
  return rows[0];
}

export async function countBlockedQueries({ database }: TestApi): Promise<number> {
  const { rows } = await database.$client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Returns every row of every table as text, with `bytea` in hexadecimal. */
export async function dumpDatabase({ database: { $client } }: TestApi): Promise<string> {
  const tables = await $client.query(`select tablename from pg_tables where schemaname = 'public'`);
  const selects = tables.rows.map(({ tablename }) => `select t::text from ${tablename} as t`);
  const { rows } = await $client.query(selects.join(' union all '));
  return JSON.stringify(rows);
}

/** For the database of an API in another process. */
export async function queryRows(databaseUrl: string, statement: string, values: unknown[] = []) {
  const { rows } = await runWithStartupConnection(databaseUrl, (client) =>
    client.query(statement, values),
  );
  return rows;
}
