import { describe, expect, it } from 'vitest';
import vectors from '../test/protocol-vectors.json';
import { decryptContent, encryptContent } from './cipher';
import { parseContent, serializeContent } from './content';
import { decodeBase64Url, encodeBase64Url } from './encoding';
import { deriveAccessToken, deriveContentKey, derivePinProof } from './keys';
import type { WebCrypto } from './web-crypto';

describe.each(vectors)('protocol vector: $name', (vector) => {
  const linkKey = decodeBase64Url(vector.linkKey);
  const salt = decodeBase64Url(vector.salt);

  it('derives contentKey', async () => {
    expect(encodeBase64Url(await deriveContentKey(crypto, linkKey, salt))).toBe(vector.contentKey);
  });

  it('derives accessToken', async () => {
    expect(await deriveAccessToken(crypto, linkKey)).toBe(vector.accessToken);
  });

  it('derives pinProof', async () => {
    expect(await derivePinProof(crypto, linkKey, vector.pin)).toBe(vector.pinProof);
  });

  it('encrypts to the known ciphertext for the known salt and iv', async () => {
    const deterministicCrypto: WebCrypto = {
      subtle: crypto.subtle,
      getRandomValues: (header) => header.set([...salt, ...decodeBase64Url(vector.iv)], 1),
    };
    const content = parseContent(JSON.parse(vector.metadataJson), decodeBase64Url(vector.content));

    const { header, body } = await encryptContent(deterministicCrypto, linkKey, content);

    expect(encodeBase64Url(header)).toBe(vector.ciphertextHeader);
    expect(encodeBase64Url(body)).toBe(vector.ciphertextBody);
  });

  it('decrypts the known ciphertext', async () => {
    const content = await decryptContent(crypto, linkKey, {
      header: decodeBase64Url(vector.ciphertextHeader),
      body: decodeBase64Url(vector.ciphertextBody),
    });

    expect(encodeBase64Url(serializeContent(content))).toBe(vector.content);
  });
});
