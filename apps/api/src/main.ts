import { createIdentityProviders } from './auth/identity-providers';
import { systemClock } from './clock';
import { loadConfig } from './config';
import { createDatabase } from './db/database';
import { assertDatabaseMigrated } from './db/migrations';
import { createSmtpMailer } from './email/mailer';
import { metricsPlugin } from './metrics';
import { BUILT_PAGE_DIRECTORIES } from './paths';
import { runServer } from './run-server';
import { exitWithError } from './startup-error';

try {
  const config = loadConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  await runServer({
    config,
    database: createDatabase(config.databaseUrl, config.databasePoolSize),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    identityProviders: createIdentityProviders(config, systemClock),
    pageDirectories: BUILT_PAGE_DIRECTORIES,
    plugins: [metricsPlugin],
  });
} catch (error) {
  exitWithError(error);
}
