import {
  deriveAccessToken,
  derivePinProof,
  encodeBase64Url,
  encryptContent,
  type Bytes,
  type WebCrypto,
} from '@ebbkey/crypto';
import { splitIpList } from '@ebbkey/shared';
import type { SecretUpload } from '../api/upload';
import { readContent } from '../open';
import { parseMaxOpens, type SecretFormValues } from './secret-form';

/** Builds the request for valid `values`. It holds neither `linkKey`, the PIN nor any plaintext. */
export async function encryptSecretForm(
  webCrypto: WebCrypto,
  linkKey: Bytes,
  values: SecretFormValues,
): Promise<SecretUpload> {
  const { protections } = values;
  const ciphertext = await encryptContent(webCrypto, linkKey, await readContent(values));
  return {
    ciphertextBody: ciphertext.body,
    settings: {
      ...values.expiry,
      type: values.type,
      ciphertextHeader: encodeBase64Url(ciphertext.header),
      accessToken: await deriveAccessToken(webCrypto, linkKey),
      maxOpens: parseMaxOpens(values),
      pinProof: protections.pin ? await derivePinProof(webCrypto, linkKey, values.pin) : undefined,
      emailCheck: protections.email ? values.email : undefined,
      requireKeyIds: protections.key ? values.keyIds : [],
      ipAllow: splitIpList(values.ipAllowText),
      labelIds: values.labelIds,
      title: values.title.trim() || undefined,
    },
  };
}
