import { describe, expect, it } from 'vitest';
import { parseInstanceUrl } from './instance-url';

describe('parseInstanceUrl', () => {
  it.each([
    ['secrets.example.com/', 'https://secrets.example.com'],
    [' HTTPS://Secrets.Example.com:443/app/secrets?x#y\n', 'https://secrets.example.com'],
    ['secrets.example.com:8443', 'https://secrets.example.com:8443'],
    ['http://localhost:8080', 'http://localhost:8080'],
  ])('parses %j as %s', (input, expectedUrl) => {
    expect(parseInstanceUrl(input)).toBe(expectedUrl);
  });

  it.each(['', 'two words', 'name@example.com', 'ftp://example.com'])('rejects %j', (input) => {
    expect(() => parseInstanceUrl(input)).toThrow('Enter an address such as');
  });

  it('rejects plain HTTP to another machine', () => {
    expect(() => parseInstanceUrl('http://secrets.example.com')).toThrow(
      'must start with https://',
    );
  });
});
