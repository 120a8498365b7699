import pg from 'pg';
import { StartupError } from '../startup-error';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Runs `operation` on a connection outside the pool and without a statement timeout.
 * @throws StartupError that names `DATABASE_URL` if the connection fails; `cause` is pg's error.
 */
export async function runWithStartupConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl).catch((cause: unknown) => {
    throw new StartupError(describeConnectionFailure(cause), { cause });
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client;
}

function describeConnectionFailure(cause: unknown): string {
  const { code, message } = cause as NodeJS.ErrnoException;
  const problem =
    cause instanceof pg.DatabaseError
      ? `PostgreSQL refused the connection (${message}).`
      : `Cannot reach PostgreSQL (${code ?? message}). Check that it is running.`;
  return `${problem} Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`;
}
