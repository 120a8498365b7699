import pg from 'pg';

/** Returns every row of every table as text, with `bytea` values in hexadecimal. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const tables = await client.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    );
    const selects = tables.rows.map(({ tablename }) => `SELECT t::text FROM ${tablename} AS t`);
    return JSON.stringify((await client.query(selects.join(' UNION ALL '))).rows);
  } finally {
    await client.end();
  }
}
