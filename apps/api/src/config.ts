import { parseCidr, splitIpList } from '@ebbkey/shared';
import * as z from 'zod';
import { authConfigSchema, type AuthConfig } from './auth/auth-config';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

export interface ApiConfig {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  /** CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  rateLimitPerMinute: number;
  fileQuotaBytes: number;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
  metricsHost: string;
  /** Metrics are off without it. */
  metricsPort: number | undefined;
  auth: AuthConfig;
}

export const BYTES_PER_MEBIBYTE = 1024 * 1024;

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

/** Browsers offer WebCrypto only over HTTPS and on localhost. */
function isSecureOrigin(url: URL): boolean {
  return (
    url.href === `${url.origin}/` && (url.protocol === 'https:' || url.hostname === 'localhost')
  );
}

const PUBLIC_URL_MESSAGE = 'expected an https origin without a path, such as https://example.com';
const TRUSTED_PROXIES_MESSAGE = 'expected the CIDR ranges of your reverse proxies, or "none"';

const portSchema = createIntegerSchema(1, 65_535);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('expected a URL such as postgres://user:password@host:5432/ebbkey')
    .regex(/^postgres(ql)?:\/\//),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(8080),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: PUBLIC_URL_MESSAGE })
    .transform((text) => new URL(text))
    .refine(isSecureOrigin, PUBLIC_URL_MESSAGE),
  // No default: behind an undeclared proxy, every client would have the proxy's address.
  TRUSTED_PROXIES: z
    .string(TRUSTED_PROXIES_MESSAGE)
    .regex(/\w/)
    .transform((text) => (text === 'none' ? [] : splitIpList(text).map(parseCidr)))
    .pipe(z.array(z.string(TRUSTED_PROXIES_MESSAGE).regex(/\/[1-9]/))),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
  FILE_QUOTA_MIB: createIntegerSchema(1, 1_000_000_000).default(1024),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.string('expected a sender such as Ebbkey <ebbkey@example.com>').includes('@'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'expected error, warn or info').default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
});

const PROVIDER_VARIABLES = ['OIDC_ISSUER', 'GOOGLE_CLIENT_ID', 'APPLE_SERVICES_ID'];
const MISSING_PROVIDER_ISSUE = {
  path: [PROVIDER_VARIABLES.join(', ')],
  message: 'expected at least one sign-in provider',
};

/**
 * An entry point that passes in its own identity providers sets `requiresProvider` to `false`.
 * @throws StartupError that lists every invalid or missing variable.
 */
export function loadConfig(environment: Environment, { requiresProvider = true } = {}): ApiConfig {
  const variables = omitEmptyValues(environment);
  const server = environmentSchema.safeParse(variables);
  const auth = authConfigSchema.safeParse(variables);
  const lacksProvider = requiresProvider && !PROVIDER_VARIABLES.some((name) => name in variables);
  if (!server.success || !auth.success || lacksProvider) {
    throw createConfigError([
      ...(server.error?.issues ?? []),
      ...(auth.error?.issues ?? []),
      ...(lacksProvider ? [MISSING_PROVIDER_ISSUE] : []),
    ]);
  }
  return {
    databaseUrl: server.data.DATABASE_URL,
    databasePoolSize: server.data.DATABASE_POOL_SIZE,
    host: server.data.HOST,
    port: server.data.PORT,
    publicUrl: server.data.PUBLIC_URL.origin,
    trustedProxies: server.data.TRUSTED_PROXIES,
    rateLimitPerMinute: server.data.RATE_LIMIT_PER_MINUTE,
    fileQuotaBytes: server.data.FILE_QUOTA_MIB * BYTES_PER_MEBIBYTE,
    smtpUrl: server.data.SMTP_URL,
    mailFrom: server.data.MAIL_FROM,
    logLevel: server.data.LOG_LEVEL,
    metricsHost: server.data.METRICS_HOST,
    metricsPort: server.data.METRICS_PORT,
    auth: auth.data,
  };
}

/** For commands that need nothing but the database. */
export function loadDatabaseUrl(environment: Environment): string {
  const result = databaseEnvironmentSchema.safeParse(environment);
  if (!result.success) throw createConfigError(result.error.issues);
  return result.data.DATABASE_URL;
}

export function omitEmptyValues(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => Boolean(value)));
}

function createConfigError(issues: { path: PropertyKey[]; message: string }[]): StartupError {
  const lines = issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  return new StartupError(['Invalid configuration:', ...new Set(lines)].join('\n'));
}
