import { expect, it } from 'vitest';
import { loadConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://ebbkey:hunter2@db.example.com/ebbkey',
  PUBLIC_URL: 'https://Secrets.example.com/',
  TRUSTED_PROXIES: 'none',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'ebbkey@example.com',
  GOOGLE_CLIENT_ID: 'client-id',
  GOOGLE_CLIENT_SECRET: 'client-secret',
};

it('applies the defaults, also to an empty variable', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' })).toMatchObject({
    port: 8080,
    rateLimitPerMinute: 600,
    fileQuotaBytes: 2 ** 30,
    trustedProxies: [],
  });
});

it('reduces PUBLIC_URL to its origin', () => {
  expect(loadConfig(ENVIRONMENT).publicUrl).toBe('https://secrets.example.com');
});

it('parses TRUSTED_PROXIES into CIDR ranges', () => {
  const config = loadConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1/128']);
});

it('lists every missing variable at once', () => {
  expect(() => loadConfig({})).toThrow(
    /DATABASE_URL.*\n.*PUBLIC_URL.*\n.*TRUSTED_PROXIES.*\n.*SMTP_URL.*\n.*MAIL_FROM.*\n.*sign-in provider/,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://db.example.com/ebbkey'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'secrets.example.com'],
  ['PUBLIC_URL', 'http://secrets.example.com'],
  ['PUBLIC_URL', 'https://example.com/ebbkey'],
  ['TRUSTED_PROXIES', 'proxy.example.com'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', ' '],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Ebbkey'],
])('refuses %s=%s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: expected`);
});

it('does not repeat an invalid value, which may hold a password', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, DATABASE_URL: 'ebbkey:hunter2@db' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});
