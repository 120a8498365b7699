import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { StartupError } from '../startup-error';
import { runWithStartupConnection } from './startup-connection';

const MIGRATION_OPTIONS = { migrationsFolder: MIGRATIONS_DIRECTORY };

/** Applies pending migrations. Several processes may call this at once. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithStartupConnection(databaseUrl, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('ebbkey_migrations'))`);
    await migrate(drizzle(client), MIGRATION_OPTIONS);
  });
}

/** @throws StartupError if the database is unreachable or has pending migrations. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithStartupConnection(databaseUrl, countAppliedMigrations);
  if (appliedCount < readMigrationFiles(MIGRATION_OPTIONS).length) {
    throw new StartupError(
      'The database at DATABASE_URL has pending migrations. Run `npm run db:migrate`.',
    );
  }
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  const table = await client.query(
    `select where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (table.rows.length === 0) return 0;
  const migrations = await client.query('select from drizzle.__drizzle_migrations');
  return migrations.rows.length;
}
