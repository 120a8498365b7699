import { describe, expect, it } from 'vitest';
import { isIpInRanges, parseCidr, splitIpList } from './cidr';

describe('parseCidr', () => {
  it.each([
    ['10.0.0.0/8', '10.0.0.0/8'],
    ['192.0.2.7', '192.0.2.7/32'],
    ['2001:DB8:0::/32', '2001:db8::/32'],
    ['::1', '::1/128'],
    ['::ffff:10.1.2.3', '10.1.2.3/32'],
    ['::ffff:10.0.0.0/104', '10.0.0.0/8'],
  ])('parses %s as %s', (entry, expectedCidr) => {
    expect(parseCidr(entry)).toBe(expectedCidr);
  });

  it.each([
    '',
    '10.1',
    '010.0.0.1',
    '0x7f.0.0.1',
    '10.0.0.256',
    '10.0.0.0/33',
    '10.0.0.0/',
    '::1/129',
    'fe80::1%eth0',
    'example.com',
  ])('rejects %j', (entry) => {
    expect(parseCidr(entry)).toBeNull();
  });
});

describe('splitIpList', () => {
  it.each([
    '10.0.0.0/8, 192.0.2.7; 2001:DB8::/32',
    '10.0.0.0/8\r\n192.0.2.7\r\n\r\n2001:DB8::/32\r\n',
    '10.0.0.0 / 8，192.0.2.7\u00a02001:DB8::/32,',
  ])('splits %j into three entries', (text) => {
    expect(splitIpList(text)).toEqual(['10.0.0.0/8', '192.0.2.7', '2001:DB8::/32']);
  });
});

describe('isIpInRanges', () => {
  it.each([
    ['10.255.0.1', true],
    ['::ffff:10.1.2.3', true],
    ['2001:db8::1', true],
    ['11.0.0.1', false],
    ['2001:db9::1', false],
  ])('returns for %s: %s', (ip, expected) => {
    expect(isIpInRanges(ip, ['10.0.0.0/8', '2001:db8::/32'])).toBe(expected);
  });
});
