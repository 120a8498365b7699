import { describe, expect, it } from 'vitest';
import { createTextSchema, emailSchema, expirySchema, ipAllowSchema } from './fields';

describe('createTextSchema', () => {
  const schema = createTextSchema('The note', 2);

  it('counts code points, not UTF-16 units', () => {
    expect(schema.parse('🔑🔑')).toBe('🔑🔑');
  });

  it('names the limit', () => {
    expect(() => schema.parse('abc')).toThrow('The note can be up to 2 characters');
  });

  it('rejects a null character', () => {
    expect(() => schema.parse('a\0')).toThrow('null character');
  });
});

describe('emailSchema', () => {
  it('trims and lowercases', () => {
    expect(emailSchema.parse(' Recipient@Example.COM ')).toBe('recipient@example.com');
  });

  it.each([
    '',
    'example.com',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('rejects %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('ipAllowSchema', () => {
  it('returns canonical ranges', () => {
    expect(ipAllowSchema.parse(['192.0.2.7', '2001:DB8::/32'])).toEqual([
      '192.0.2.7/32',
      '2001:db8::/32',
    ]);
  });

  it('names an invalid entry', () => {
    expect(() => ipAllowSchema.parse(['192.0.2.7', '10.0.0.300'])).toThrow(
      '“10.0.0.300” is not an IP address or range',
    );
  });
});

describe('expirySchema', () => {
  it.each([{}, { expiresInSeconds: 300, expiresAt: '2030-01-01T00:00:00Z' }])(
    'rejects %j',
    (expiry) => {
      expect(() => expirySchema.parse(expiry)).toThrow('exactly one of');
    },
  );
});
