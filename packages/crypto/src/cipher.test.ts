import { MAX_CIPHERTEXT_OVERHEAD_BYTES, MAX_CONTENT_BYTES } from '@ebbkey/shared/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decryptContent, encryptContent } from './cipher';
import type { SecretContent } from './content';
import { generateLinkKey } from './keys';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const linkKey = generateLinkKey(crypto);
const textArbitrary = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
const bytesArbitrary = fc.uint8Array({ maxLength: 1_000, size: 'max' });
const contentArbitrary: fc.Arbitrary<SecretContent> = fc.oneof(
  textArbitrary.map((text) => ({ type: 'text' as const, text })),
  fc
    .record({
      username: textArbitrary,
      password: textArbitrary,
      url: textArbitrary,
      note: textArbitrary,
    })
    .map((credentials) => ({ type: 'credentials' as const, credentials })),
  fc
    .array(fc.record({ key: textArbitrary, value: textArbitrary }))
    .map((entries) => ({ type: 'structured' as const, entries })),
  bytesArbitrary.map((bytes) => ({ type: 'qr' as const, bytes })),
  fc.record({
    type: fc.constant('file' as const),
    bytes: bytesArbitrary,
    fileName: textArbitrary,
    mimeType: textArbitrary,
  }),
);
const partArbitrary = fc.constantFrom('header', 'body');

function createFileContent(sizeBytes: number, fileName = 'a.bin'): SecretContent {
  return { type: 'file', bytes: new Uint8Array(sizeBytes), fileName, mimeType: 'application/pdf' };
}

describe('encryptContent', () => {
  it('uses a new header for each encryption', async () => {
    const first = await encryptContent(crypto, linkKey, { type: 'text', text: 'a' });
    const second = await encryptContent(crypto, linkKey, { type: 'text', text: 'a' });

    expect(second.header).not.toEqual(first.header);
  });

  it('gives passwords of different lengths the same body length', async () => {
    const short = await encryptContent(crypto, linkKey, { type: 'text', text: 'a' });
    const long = await encryptContent(crypto, linkKey, { type: 'text', text: 'a'.repeat(200) });

    expect(long.body.length).toBe(short.body.length);
  });

  it('keeps the largest file with a 255-character name within the server limit', async () => {
    const content = createFileContent(MAX_CONTENT_BYTES.file, '\u0001'.repeat(255));

    const { body } = await encryptContent(crypto, linkKey, content);

    expect(body.length).toBeLessThanOrEqual(MAX_CONTENT_BYTES.file + MAX_CIPHERTEXT_OVERHEAD_BYTES);
  });

  it('rejects content one byte over the limit', async () => {
    const content = createFileContent(MAX_CONTENT_BYTES.file + 1);

    await expect(encryptContent(crypto, linkKey, content)).rejects.toThrow(
      'file content must be at most 22020096 bytes, got 22020097',
    );
  });

  it('rejects a linkKey of 31 bytes', async () => {
    await expect(encryptContent(crypto, linkKey.slice(1), createFileContent(0))).rejects.toThrow(
      'linkKey must be 32 bytes, got 31',
    );
  });
});

describe('decryptContent', () => {
  it('returns the encrypted content for every type', () =>
    fc.assert(
      fc.asyncProperty(contentArbitrary, async (content) => {
        const ciphertext = await encryptContent(crypto, linkKey, content);

        expect(await decryptContent(crypto, linkKey, ciphertext)).toEqual(content);
      }),
    ));

  it.each(['  a=b\n\tb=c \r\n', 'p🔑👩‍💻e\u0301', '\ufeffbyte order mark', 'null\0byte'])(
    'keeps the code points of %j',
    async (text) => {
      const ciphertext = await encryptContent(crypto, linkKey, { type: 'text', text });

      expect(await decryptContent(crypto, linkKey, ciphertext)).toEqual({ type: 'text', text });
    },
  );

  it('rejects a ciphertext with any byte changed', () =>
    fc.assert(
      fc.asyncProperty(
        contentArbitrary,
        partArbitrary,
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (content, part, offset, bitMask) => {
          const ciphertext = await encryptContent(crypto, linkKey, content);
          const changedIndex = offset % ciphertext[part].length;
          ciphertext[part] = ciphertext[part].map((byte, index) =>
            index === changedIndex ? byte ^ bitMask : byte,
          );

          await expect(decryptContent(crypto, linkKey, ciphertext)).rejects.toThrow();
        },
      ),
    ));

  it('rejects a ciphertext with any byte missing', () =>
    fc.assert(
      fc.asyncProperty(contentArbitrary, partArbitrary, fc.nat(), async (content, part, offset) => {
        const ciphertext = await encryptContent(crypto, linkKey, content);
        const missingIndex = offset % ciphertext[part].length;
        ciphertext[part] = ciphertext[part].filter((_byte, index) => index !== missingIndex);

        await expect(decryptContent(crypto, linkKey, ciphertext)).rejects.toThrow();
      }),
    ));

  it('rejects a different linkKey', async () => {
    const ciphertext = await encryptContent(crypto, linkKey, { type: 'text', text: 'a' });

    await expect(decryptContent(crypto, generateLinkKey(crypto), ciphertext)).rejects.toThrow();
  });

  it('names an unknown format version', async () => {
    const ciphertext = await encryptContent(crypto, linkKey, { type: 'text', text: 'a' });
    ciphertext.header[0] = 2;

    await expect(decryptContent(crypto, linkKey, ciphertext)).rejects.toThrow(
      'header version must be 1, got 2',
    );
  });
});
