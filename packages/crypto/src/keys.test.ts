import { describe, expect, it } from 'vitest';
import { derivePinProof, generateLinkKey } from './keys';

describe('derivePinProof', () => {
  const linkKey = generateLinkKey(crypto);

  it('normalises the PIN before deriving', async () => {
    expect(await derivePinProof(crypto, linkKey, '123 456')).toBe(
      await derivePinProof(crypto, linkKey, '123456'),
    );
  });

  it('rejects a PIN of three digits', async () => {
    await expect(derivePinProof(crypto, linkKey, '123')).rejects.toThrow(RangeError);
  });
});
