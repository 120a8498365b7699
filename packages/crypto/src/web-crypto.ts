export type Bytes = Uint8Array<ArrayBuffer>;

/** The subset of WebCrypto that browsers, Node and react-native-quick-crypto all implement. */
export interface WebCrypto {
  getRandomValues(array: Bytes): unknown;
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt' | 'digest'>;
}

export function generateRandomBytes(webCrypto: WebCrypto, sizeBytes: number): Bytes {
  const bytes = new Uint8Array(sizeBytes);
  webCrypto.getRandomValues(bytes);
  return bytes;
}

/** @throws RangeError unless `bytes` has exactly `expectedLength` bytes. */
export function assertByteLength(name: string, bytes: Uint8Array, expectedLength: number): void {
  if (bytes.length !== expectedLength) {
    throw new RangeError(`${name} must be ${expectedLength} bytes, got ${bytes.length}`);
  }
}
