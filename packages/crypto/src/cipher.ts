import type { SecretContent } from './content';
import { deriveContentKey } from './keys';
import { decodePlaintext, encodePlaintext } from './plaintext';
import { assertByteLength, generateRandomBytes, type Bytes, type WebCrypto } from './web-crypto';

// header = version (1 byte) | salt (32 bytes) | iv (12 bytes)
const FORMAT_VERSION = 1;
const SALT_OFFSET = 1;
const IV_OFFSET = 33;
const HEADER_BYTES = 45;

export interface Ciphertext {
  header: Bytes;
  /** Cannot be decrypted without the salt in `header`. */
  body: Bytes;
}

/**
 * Encrypts `content` with AES-256-GCM under a key derived from `linkKey` and a random salt.
 * @throws RangeError if `linkKey` is not 32 bytes or the content exceeds the limit for its type.
 */
export async function encryptContent(
  webCrypto: WebCrypto,
  linkKey: Bytes,
  content: SecretContent,
): Promise<Ciphertext> {
  const header = generateRandomBytes(webCrypto, HEADER_BYTES);
  header[0] = FORMAT_VERSION;
  const key = await importContentKey(webCrypto, linkKey, header);
  const body = await webCrypto.subtle.encrypt(getAlgorithm(header), key, encodePlaintext(content));
  return { header, body: new Uint8Array(body) };
}

/** @throws if `linkKey` is wrong, or any byte of the ciphertext is changed or missing. */
export async function decryptContent(
  webCrypto: WebCrypto,
  linkKey: Bytes,
  { header, body }: Ciphertext,
): Promise<SecretContent> {
  assertByteLength('header', header, HEADER_BYTES);
  if (header[0] !== FORMAT_VERSION) {
    throw new RangeError(`header version must be ${FORMAT_VERSION}, got ${String(header[0])}`);
  }
  const key = await importContentKey(webCrypto, linkKey, header);
  return decodePlaintext(await webCrypto.subtle.decrypt(getAlgorithm(header), key, body));
}

async function importContentKey(
  webCrypto: WebCrypto,
  linkKey: Bytes,
  header: Bytes,
): Promise<CryptoKey> {
  const salt = header.slice(SALT_OFFSET, IV_OFFSET);
  const contentKey = await deriveContentKey(webCrypto, linkKey, salt);
  return webCrypto.subtle.importKey('raw', contentKey, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

function getAlgorithm(header: Bytes): AesGcmParams {
  return { name: 'AES-GCM', iv: header.slice(IV_OFFSET), additionalData: header };
}
