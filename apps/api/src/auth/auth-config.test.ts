import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { authConfigSchema } from './auth-config';

const OIDC_VARIABLES = {
  OIDC_ISSUER: 'https://login.example.com',
  OIDC_CLIENT_ID: 'ebbkey',
  OIDC_CLIENT_SECRET: 'secret',
};
const APPLE_IDS = { APPLE_SERVICES_ID: 'web', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

function listInvalidVariables(environment: Record<string, string>) {
  return authConfigSchema.safeParse(environment).error?.issues.map((issue) => issue.path[0]);
}

it('enables only the provider whose variables are set', () => {
  expect(authConfigSchema.parse(OIDC_VARIABLES)).toMatchObject({
    oidc: { issuer: 'https://login.example.com' },
    google: undefined,
    apple: undefined,
  });
});

it('lists invalid and missing variables together', () => {
  expect(listInvalidVariables({ OIDC_ISSUER: 'http://login.example.com' })).toEqual([
    'OIDC_ISSUER',
    'OIDC_CLIENT_ID',
    'OIDC_CLIENT_SECRET',
  ]);
});

it('splits and lower-cases ALLOWED_EMAIL_DOMAINS', () => {
  const config = authConfigSchema.parse({ ALLOWED_EMAIL_DOMAINS: 'Example.com, example.org' });
  expect(config.allowedEmailDomains).toEqual(['example.com', 'example.org']);
});

it.each([
  ['ALLOWED_EMAIL_DOMAINS', '@example.com'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('rejects %s=%s', (name, value) => {
  expect(listInvalidVariables({ [name]: value })).toEqual([name]);
});

it('rejects an APPLE_PRIVATE_KEY that is not PEM', () => {
  const environment = { ...APPLE_IDS, APPLE_PRIVATE_KEY: 'AuthKey.p8' };
  expect(listInvalidVariables(environment)).toEqual(['APPLE_PRIVATE_KEY']);
});

it('accepts an APPLE_PRIVATE_KEY with escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();
  const environment = { ...APPLE_IDS, APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n') };
  expect(authConfigSchema.parse(environment).apple?.privateKey.equals(privateKey)).toBe(true);
});
