import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyPluginAsync,
  FastifyPluginCallback,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { FastifyPluginCallbackZod, ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IdentityProviders } from './auth/identity';
import type { Clock } from './clock';
import type { ApiConfig } from './config';
import type { Database } from './db/database';
import type { Mailer } from './email/mailer';

/** Everything that touches the outside. An entry point creates these and closes them. */
export interface ApiDependencies {
  config: ApiConfig;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  /** Receives one JSON line per log entry. Defaults to standard output. */
  logStream?: { write(line: string): void };
  /** The built web pages. A page without a directory is not served. */
  pageDirectories?: Partial<PageDirectories>;
  /** Origins that may call the API from a browser, in addition to browser extensions. */
  corsOrigins?: RegExp[];
  /** Registered before every route. */
  plugins?: (FastifyPluginAsync<ApiDependencies> | FastifyPluginCallback<ApiDependencies>)[];
}

export interface PageDirectories {
  recipient: string;
  web: string;
}

export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type RoutePlugin = FastifyPluginCallbackZod<ApiDependencies>;
