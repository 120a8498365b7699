import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatLink, isHttpUrl, parseLink } from './links';

const ORIGIN = 'https://ebbkey.example';
const ID = 'q3Jx0mT1c9VwZ8aLk2PdRg';
const KEY = 'eSy4iVKi2TMgiJLDru0limD6NIHpCTo4owXHG7AK-jY';

describe('parseLink', () => {
  it('returns the id and key of any formatted link', () => {
    const property = fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (key) => {
      const link = formatLink('secret', ORIGIN, ID, key);

      expect(parseLink('secret', link)).toEqual({ status: 'valid', id: ID, key });
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it.each([
    `#${KEY}.`,
    `#${KEY})`,
    `#${KEY}=`,
    `#${KEY}&utm_source=x`,
    `?fbclid=x#${KEY}`,
    `/#${KEY}`,
  ])('ignores the additions in %s', (suffix) => {
    expect(parseLink('secret', `${ORIGIN}/s/${ID}${suffix}`)).toEqual(
      parseLink('secret', `${ORIGIN}/s/${ID}#${KEY}`),
    );
  });

  it.each(['', '#', `#${KEY.slice(0, -1)}`, `#${KEY.slice(0, -1)}.`])(
    'reports the fragment "%s" as incomplete',
    (fragment) => {
      expect(parseLink('secret', `${ORIGIN}/s/${ID}${fragment}`)).toEqual({
        status: 'incomplete',
        id: ID,
      });
    },
  );

  it('reports a percent-encoded # as altered', () => {
    expect(parseLink('secret', `${ORIGIN}/s/${ID}%23${KEY}`)).toEqual({
      status: 'altered',
      id: ID,
    });
  });

  it.each([`/s/${ID.slice(1)}`, `/s/${ID}x`, `/e/${ID}`])(
    'reports the path %s as invalid',
    (path) => {
      expect(parseLink('secret', `${ORIGIN}${path}#${KEY}`)).toEqual({ status: 'invalid' });
    },
  );
});

describe('isHttpUrl', () => {
  it.each([
    ['https://db.example.com/a?b', true],
    ['HTTP://example.com', true],
    ['javascript:alert(1)', false],
    ['javascript://https://example.com', false],
    ['data:text/html,x', false],
    ['example.com', false],
  ])('classifies %s as %s', (text, expected) => {
    expect(isHttpUrl(text)).toBe(expected);
  });
});
