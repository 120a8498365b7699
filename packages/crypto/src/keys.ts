import { parsePin } from '@ebbkey/shared/core';
import { encodeBase64Url, encodeUtf8 } from './encoding';
import { assertByteLength, generateRandomBytes, type Bytes, type WebCrypto } from './web-crypto';

export const KEY_BYTES = 32;
const EMPTY_SALT = new Uint8Array(0);

export function generateLinkKey(webCrypto: WebCrypto): Bytes {
  return generateRandomBytes(webCrypto, KEY_BYTES);
}

/** Derives the AES-256-GCM key. It never leaves the device. */
export function deriveContentKey(
  webCrypto: WebCrypto,
  linkKey: Bytes,
  salt: Bytes,
): Promise<Bytes> {
  return deriveBytes(webCrypto, linkKey, salt, 'ebbkey/v1/content-key');
}

/** Derives the base64url token that proves possession of the whole link to the server. */
export async function deriveAccessToken(webCrypto: WebCrypto, linkKey: Bytes): Promise<string> {
  return encodeBase64Url(
    await deriveBytes(webCrypto, linkKey, EMPTY_SALT, 'ebbkey/v1/access-token'),
  );
}

/**
 * Derives the base64url value that the server checks instead of the PIN.
 * @throws RangeError unless `pinInput` normalises to 4 to 12 digits.
 */
export async function derivePinProof(
  webCrypto: WebCrypto,
  linkKey: Bytes,
  pinInput: string,
): Promise<string> {
  const pin = parsePin(pinInput);
  if (pin === null) throw new RangeError('pinInput must normalise to 4 to 12 ASCII digits');
  const info = `ebbkey/v1/pin-proof:${pin}`;
  return encodeBase64Url(await deriveBytes(webCrypto, linkKey, EMPTY_SALT, info));
}

async function deriveBytes(
  { subtle }: WebCrypto,
  linkKey: Bytes,
  salt: Bytes,
  info: string,
): Promise<Bytes> {
  assertByteLength('linkKey', linkKey, KEY_BYTES);
  const baseKey = await subtle.importKey('raw', linkKey, 'HKDF', false, ['deriveBits']);
  const algorithm = { name: 'HKDF', hash: 'SHA-256', salt, info: encodeUtf8(info) };
  return new Uint8Array(await subtle.deriveBits(algorithm, baseKey, KEY_BYTES * 8));
}
