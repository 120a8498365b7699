// A separate entry point, so that the page that opens secrets does not load HPKE.
import { AEAD_AES_256_GCM, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from '@panva/hpke-noble';
import { CipherSuite, concat } from 'hpke';
import { encodeUtf8 } from './encoding';
import { KEY_BYTES } from './keys';
import { assertByteLength, generateRandomBytes, type Bytes, type WebCrypto } from './web-crypto';

const cipherSuite = new CipherSuite(
  KEM_DHKEM_X25519_HKDF_SHA256,
  KDF_HKDF_SHA256,
  AEAD_AES_256_GCM,
);

export interface EnvelopeKeyPair {
  publicKey: Bytes;
  privateKey: Bytes;
}

export async function generateEnvelopeKeyPair(webCrypto: WebCrypto): Promise<EnvelopeKeyPair> {
  const isExtractable = true;
  const seed = generateRandomBytes(webCrypto, KEY_BYTES);
  const { publicKey, privateKey } = await cipherSuite.DeriveKeyPair(seed, isExtractable);
  return {
    publicKey: new Uint8Array(await cipherSuite.SerializePublicKey(publicKey)),
    privateKey: new Uint8Array(await cipherSuite.SerializePrivateKey(privateKey)),
  };
}

/**
 * Encrypts `linkKey` to `publicKey` with HPKE base mode, bound to `envelopeId`. Returns the
 * encapsulated key followed by the ciphertext. The ephemeral key comes from the global `crypto`.
 */
export async function sealLinkKey(
  publicKey: Bytes,
  envelopeId: string,
  linkKey: Bytes,
): Promise<Bytes> {
  assertByteLength('linkKey', linkKey, KEY_BYTES);
  const recipientKey = await cipherSuite.DeserializePublicKey(publicKey);
  const sealed = await cipherSuite.Seal(recipientKey, linkKey, { info: encodeInfo(envelopeId) });
  return new Uint8Array(concat(sealed.encapsulatedSecret, sealed.ciphertext));
}

/** @throws if `sealedLinkKey` was changed, or sealed for another key or another `envelopeId`. */
export async function unsealLinkKey(
  privateKey: Bytes,
  envelopeId: string,
  sealedLinkKey: Bytes,
): Promise<Bytes> {
  // HPKE derives the public key from the private key, which must be extractable for that.
  const isExtractable = true;
  const linkKey = await cipherSuite.Open(
    await cipherSuite.DeserializePrivateKey(privateKey, isExtractable),
    sealedLinkKey.slice(0, KEY_BYTES),
    sealedLinkKey.slice(KEY_BYTES),
    { info: encodeInfo(envelopeId) },
  );
  return new Uint8Array(linkKey);
}

function encodeInfo(envelopeId: string): Bytes {
  return encodeUtf8(`ebbkey/v1/envelope:${envelopeId}`);
}
