import { describe, expect, it } from 'vitest';
import { parseSearch } from './secret-filter';

const ID = 'q3Jx0mT1c9VwZ8aLk2PdRg';
const KEY = 'eSy4iVKi2TMgiJLDru0limD6NIHpCTo4owXHG7AK-jY';

describe('parseSearch', () => {
  it.each([`https://ebbkey.example/s/${ID}#${KEY}`, `Here: <ebbkey.example/s/${ID}%23${KEY}>`])(
    'reduces %s to its id',
    (input) => {
      expect(parseSearch(input)).toEqual({ kind: 'link', id: ID });
    },
  );

  it.each([
    KEY,
    `${ID}#${KEY.slice(0, 30)}`,
    `https://ebbkey.example/e/${ID}#${KEY}`,
    `https://scanner.example/?url=%2Fs%2F${ID}%23${KEY}`,
    `https://scanner.example/?u=https-3A__ebbkey.example_s_${ID}-23${KEY}&d=1`,
  ])('never treats the key in %s as a title', (input) => {
    expect(parseSearch(input)).toEqual({ kind: 'link', id: null });
  });

  it('trims a title', () => {
    expect(parseSearch(' Server #2 ')).toEqual({ kind: 'title', text: 'Server #2' });
  });
});
