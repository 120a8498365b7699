import { base64urlnopad, utf8 } from '@scure/base';
import type { Bytes } from './web-crypto';

export function encodeBase64Url(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes);
}

/** @throws if `text` is not unpadded base64url. */
export function decodeBase64Url(text: string): Bytes {
  return base64urlnopad.decode(text);
}

export function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

/**
 * Keeps a leading byte order mark, and runs on Hermes, which has no `TextDecoder`.
 * @throws if `bytes` is not valid UTF-8.
 */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8.encode(bytes);
}
