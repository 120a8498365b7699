import { loadDatabaseUrl } from './config';
import { migrateDatabase } from './db/migrations';
import { exitWithError } from './startup-error';

try {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  exitWithError(error);
}
