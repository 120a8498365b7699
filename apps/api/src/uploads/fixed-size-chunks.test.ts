import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitIntoChunks } from './fixed-size-chunks';

it('yields the same chunks however the input is divided', async () => {
  const inputsArbitrary = fc.array(
    fc.uint8Array({ maxLength: 40 }).map((bytes) => Buffer.from(bytes)),
  );

  await fc.assert(
    fc.asyncProperty(
      inputsArbitrary,
      fc.integer({ min: 1, max: 16 }),
      async (inputs, chunkBytes) => {
        const allBytes = Buffer.concat(inputs);
        const expectedChunks = Array.from(
          { length: Math.ceil(allBytes.length / chunkBytes) },
          (_, index) => allBytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
        );

        const chunks = [];
        for await (const chunk of splitIntoChunks(Readable.from(inputs), chunkBytes)) {
          chunks.push(Buffer.from(chunk));
        }

        expect(chunks).toEqual(expectedChunks);
      },
    ),
    { seed: 1 },
  );
});
