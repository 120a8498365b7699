// plaintext = metadataLength (uint32, big-endian) | metadata (JSON) | content | zero padding
import { MAX_CONTENT_BYTES } from '@ebbkey/shared/core';
import { parseContent, serializeContent, type SecretContent } from './content';
import { decodeUtf8, encodeUtf8 } from './encoding';
import type { Bytes } from './web-crypto';

const LENGTH_PREFIX_BYTES = 4;
const PADDING_BLOCK_BYTES = 256;

/** @throws RangeError if the content exceeds the limit for its type. */
export function encodePlaintext(content: SecretContent): Bytes {
  const { type } = content;
  const contentBytes = serializeContent(content);
  const contentLength = contentBytes.length;
  if (contentLength > MAX_CONTENT_BYTES[type]) {
    throw new RangeError(
      `${type} content must be at most ${MAX_CONTENT_BYTES[type]} bytes, got ${contentLength}`,
    );
  }
  const fileMetadata =
    type === 'file' ? { fileName: content.fileName, mimeType: content.mimeType } : {};
  const metadataBytes = encodeUtf8(JSON.stringify({ type, contentLength, ...fileMetadata }));

  const contentOffset = LENGTH_PREFIX_BYTES + metadataBytes.length;
  const blockCount = Math.ceil((contentOffset + contentLength) / PADDING_BLOCK_BYTES);
  const plaintext = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
  new DataView(plaintext.buffer).setUint32(0, metadataBytes.length);
  plaintext.set(metadataBytes, LENGTH_PREFIX_BYTES);
  plaintext.set(contentBytes, contentOffset);
  return plaintext;
}

/**
 * The bytes of a file or QR code are a view of `plaintext`, not a copy.
 * @throws if a length exceeds `plaintext`, or the metadata or content is malformed.
 */
export function decodePlaintext(plaintext: ArrayBuffer): SecretContent {
  const metadataLength = new DataView(plaintext).getUint32(0);
  const metadataBytes = new Uint8Array(plaintext, LENGTH_PREFIX_BYTES, metadataLength);
  const metadata = JSON.parse(decodeUtf8(metadataBytes)) as { contentLength?: unknown };
  const { contentLength } = metadata;
  if (typeof contentLength !== 'number') {
    throw new TypeError(`metadata.contentLength must be a number, got ${typeof contentLength}`);
  }
  const contentOffset = LENGTH_PREFIX_BYTES + metadataLength;
  return parseContent(metadata, new Uint8Array(plaintext, contentOffset, contentLength));
}
