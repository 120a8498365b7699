import * as hpke from 'hpke';
import { describe, expect, it } from 'vitest';
import { encodeUtf8 } from './encoding';
import { generateEnvelopeKeyPair, sealLinkKey, unsealLinkKey } from './envelope';
import { generateLinkKey } from './keys';

const ENVELOPE_ID = 'q3Jx0mT1c9VwZ8aLk2PdRg';
const linkKey = generateLinkKey(crypto);
const { publicKey, privateKey } = await generateEnvelopeKeyPair(crypto);
const sealedLinkKey = await sealLinkKey(publicKey, ENVELOPE_ID, linkKey);

describe('unsealLinkKey', () => {
  it('returns the sealed linkKey', async () => {
    expect(await unsealLinkKey(privateKey, ENVELOPE_ID, sealedLinkKey)).toEqual(linkKey);
  });

  it('opens a key sealed by the WebCrypto implementation of the same suite', async () => {
    const suite = new hpke.CipherSuite(
      hpke.KEM_DHKEM_X25519_HKDF_SHA256,
      hpke.KDF_HKDF_SHA256,
      hpke.AEAD_AES_256_GCM,
    );
    const info = encodeUtf8(`ebbkey/v1/envelope:${ENVELOPE_ID}`);
    const sealed = await suite.Seal(await suite.DeserializePublicKey(publicKey), linkKey, { info });
    const sealedBytes = Uint8Array.from([...sealed.encapsulatedSecret, ...sealed.ciphertext]);

    expect(await unsealLinkKey(privateKey, ENVELOPE_ID, sealedBytes)).toEqual(linkKey);
  });

  it('rejects another privateKey', async () => {
    const otherKeyPair = await generateEnvelopeKeyPair(crypto);

    await expect(
      unsealLinkKey(otherKeyPair.privateKey, ENVELOPE_ID, sealedLinkKey),
    ).rejects.toThrow();
  });

  it('rejects another envelopeId', async () => {
    await expect(unsealLinkKey(privateKey, 'A'.repeat(22), sealedLinkKey)).rejects.toThrow();
  });
});
