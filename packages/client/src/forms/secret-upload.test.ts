import { decodeBase64Url, decryptContent, generateLinkKey } from '@ebbkey/crypto';
import { describe, expect, it } from 'vitest';
import { createSecretFormValues, type SecretFormValues } from './secret-form';
import { encryptSecretForm } from './secret-upload';

const linkKey = generateLinkKey(crypto);

function encryptValues(change: Partial<SecretFormValues>) {
  return encryptSecretForm(crypto, linkKey, {
    ...createSecretFormValues('text', null),
    text: 'a',
    ...change,
  });
}

describe('encryptSecretForm', () => {
  it('omits protections whose option is off', async () => {
    const { settings } = await encryptValues({
      pin: '4821',
      email: 'a@example.com',
      keyIds: ['key'],
    });

    expect(settings).toMatchObject({
      pinProof: undefined,
      emailCheck: undefined,
      requireKeyIds: [],
    });
  });

  it('drops blank key-value rows and keeps duplicate keys in order', async () => {
    const entries = [
      { key: 'a', value: '2' },
      { key: 'a', value: '1' },
    ];
    const { settings, ciphertextBody } = await encryptValues({
      type: 'structured',
      entries: [...entries, { key: '', value: '' }],
    });

    const ciphertext = { header: decodeBase64Url(settings.ciphertextHeader), body: ciphertextBody };
    expect(await decryptContent(crypto, linkKey, ciphertext)).toEqual({
      type: 'structured',
      entries,
    });
  });

  it('reports a file that cannot be read', async () => {
    const file = {
      fileName: 'a',
      mimeType: '',
      sizeBytes: 1,
      readBytes: () => Promise.reject(new Error('ENOENT')),
    };

    await expect(encryptValues({ type: 'file', file })).rejects.toThrow('The file can’t be read');
  });
});
