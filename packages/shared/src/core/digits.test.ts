import { describe, expect, it } from 'vitest';
import { parseEmailCode, parsePin } from './digits';

describe('parsePin', () => {
  it.each([
    ['0042', '0042'],
    ['123 456', '123456'],
    ['12-34\n', '1234'],
    ['12\u201134', '1234'],
    ['\u202a4821\u202c', '4821'],
    ['４８２１', '4821'],
    ['123456789012', '123456789012'],
  ])('parses %j as %s', (input, expectedPin) => {
    expect(parsePin(input)).toBe(expectedPin);
  });

  it.each(['', '123', '1234567890123', '12a4', '12.34'])('rejects %j', (input) => {
    expect(parsePin(input)).toBeNull();
  });
});

describe('parseEmailCode', () => {
  it('ignores spaces', () => {
    expect(parseEmailCode(' 012 345 ')).toBe('012345');
  });

  it.each(['12345', '1234567'])('rejects %s', (input) => {
    expect(parseEmailCode(input)).toBeNull();
  });
});
