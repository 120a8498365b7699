/**
 * Regroups `source` into chunks of `chunkBytes`; the last may be shorter. All chunks share one
 * buffer, so each is valid only until the next is requested.
 */
export async function* splitIntoChunks(
  source: AsyncIterable<Buffer>,
  chunkBytes: number,
): AsyncGenerator<Buffer> {
  const chunk = Buffer.alloc(chunkBytes);
  let filledBytes = 0;
  for await (const input of source) {
    let inputOffset = 0;
    while (inputOffset < input.length) {
      const copiedBytes = input.copy(chunk, filledBytes, inputOffset);
      inputOffset += copiedBytes;
      filledBytes += copiedBytes;
      if (filledBytes === chunkBytes) {
        yield chunk;
        filledBytes = 0;
      }
    }
  }
  if (filledBytes > 0) yield chunk.subarray(0, filledBytes);
}
