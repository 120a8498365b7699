import { createPrivateKey, type KeyObject } from 'node:crypto';
import * as z from 'zod';

/** The variables of one group are set together or not at all. */
const VARIABLE_GROUPS = [
  ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_SERVICES_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
] as const;

function createListSchema(itemSchema: z.ZodString): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''))
    .pipe(z.array(itemSchema));
}

const domainSchema = z
  .string()
  .toLowerCase()
  .regex(z.regexes.domain, 'expected domains such as example.com');

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected SHA-256 fingerprints as colon-separated hex');

function parsePrivateKey(pem: string): KeyObject | null {
  try {
    // Docker's env files cannot hold line breaks, so the two characters \n stand for one.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
}

const privateKeySchema = z
  .string()
  .transform(parsePrivateKey)
  .pipe(z.custom<KeyObject>((key) => key !== null, 'expected the PEM text of a .p8 key'));

const variablesSchema = z.object({
  ALLOWED_EMAIL_DOMAINS: createListSchema(domainSchema),
  OIDC_ISSUER: z.url({ protocol: /^https$/, error: 'expected an https URL' }).optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_NATIVE_CLIENT_IDS: createListSchema(z.string()),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  MOBILE_APP_ID: z.string().default('app.ebbkey'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema),
});
type Variables = z.infer<typeof variablesSchema>;

export interface OidcConfig {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export interface GoogleConfig {
  clientId: string;
  clientSecret: string;
  nativeClientIds: string[];
}

export interface AppleConfig {
  servicesId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AuthConfig {
  /** Empty when anyone may sign in. */
  allowedEmailDomains: string[];
  oidc?: OidcConfig;
  google?: GoogleConfig;
  apple?: AppleConfig;
  /** The iOS bundle id and the Android application id. */
  mobileAppId: string;
  androidCertFingerprints: string[];
}

function checkVariableGroups(variables: Variables, context: z.RefinementCtx): void {
  for (const group of VARIABLE_GROUPS) {
    const presentName = group.find((name) => variables[name] !== undefined);
    if (presentName === undefined) continue;
    for (const name of group.filter((name) => variables[name] === undefined)) {
      context.addIssue({ code: 'custom', path: [name], message: `required with ${presentName}` });
    }
  }
}

/** Returns `settings` if every value is defined, and otherwise `undefined`. */
function getIfComplete<Settings extends object>(settings: Partial<Settings>): Settings | undefined {
  return Object.values(settings).includes(undefined) ? undefined : (settings as Settings);
}

function createAuthConfig(variables: Variables): AuthConfig {
  return {
    allowedEmailDomains: variables.ALLOWED_EMAIL_DOMAINS,
    oidc: getIfComplete<OidcConfig>({
      issuer: variables.OIDC_ISSUER,
      clientId: variables.OIDC_CLIENT_ID,
      clientSecret: variables.OIDC_CLIENT_SECRET,
    }),
    google: getIfComplete<GoogleConfig>({
      clientId: variables.GOOGLE_CLIENT_ID,
      clientSecret: variables.GOOGLE_CLIENT_SECRET,
      nativeClientIds: variables.GOOGLE_NATIVE_CLIENT_IDS,
    }),
    apple: getIfComplete<AppleConfig>({
      servicesId: variables.APPLE_SERVICES_ID,
      teamId: variables.APPLE_TEAM_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY,
    }),
    mobileAppId: variables.MOBILE_APP_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}

export const authConfigSchema = variablesSchema
  // Runs even when a value is invalid, so that start-up lists every problem at once.
  .superRefine(checkVariableGroups, { when: () => true })
  .transform(createAuthConfig);
