import type { FastifyPluginCallback } from 'fastify';
import { systemClock } from '../src/clock';
import { loadConfig, omitEmptyValues, type Environment } from '../src/config';
import { createDatabase } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrations';
import type { ApiDependencies } from '../src/dependencies';
import { createSmtpMailer } from '../src/email/mailer';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './dev-database';
import { fakeAuthRoutes, fakeIdentityProviders } from './fakeAuth';
import type { SmtpSink } from './smtp-sink';

/** The phone preview runs on another port. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/**
 * Creates and migrates the database, and returns dependencies with stand-ins for sign-in and mail
 * delivery. Closing the server closes `smtpSink`.
 */
export async function createDevDependencies(
  environment: Environment,
  smtpSink: SmtpSink,
): Promise<ApiDependencies> {
  const variables = omitEmptyValues(environment);
  const config = loadConfig(
    {
      DATABASE_URL: getDevDatabaseUrl(),
      PUBLIC_URL: `http://localhost:${variables.PORT ?? '8080'}`,
      TRUSTED_PROXIES: 'none',
      MAIL_FROM: 'Ebbkey <ebbkey@example.test>',
      ...variables,
      SMTP_URL: smtpSink.url,
      // Anyone who reaches this server can sign in as anyone, so it listens on loopback only.
      HOST: '127.0.0.1',
    },
    { requiresProvider: false },
  );
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  return {
    config,
    database: createDatabase(config.databaseUrl, config.databasePoolSize),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    identityProviders: fakeIdentityProviders,
    corsOrigins: [LOOPBACK_ORIGIN],
    plugins: [fakeAuthRoutes, createMailRoutes(smtpSink)],
  };
}

function createMailRoutes(smtpSink: SmtpSink): FastifyPluginCallback<ApiDependencies> {
  return (server, _dependencies, done) => {
    server.get('/dev/mail', () => smtpSink.getMessages());
    server.addHook('onClose', () => smtpSink.close());
    done();
  };
}
