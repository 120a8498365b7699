import {
  deriveAccessToken,
  encodeBase64Url,
  encryptContent,
  generateLinkKey,
  type Bytes,
  type SecretContent,
} from '@ebbkey/crypto';
import { sealLinkKey } from '@ebbkey/crypto/envelope';
import type { SubmissionCheckResponse, SubmissionSettings } from '@ebbkey/shared';
import { fetchTransport } from '../http/fetch-transport';
import { uploadForm, type ProgressHandler } from '../http/upload-form';

export interface Submission {
  isFile: boolean;
  settings: SubmissionSettings;
  ciphertextBody: Bytes;
}

export interface EnvelopeSubmitter {
  checkEnvelope: () => Promise<SubmissionCheckResponse>;
  /** Encrypts `content` under a fresh link key, and seals that key to the envelope's public key. */
  sealContent: (content: SecretContent) => Promise<Submission>;
  /** Idempotent for the same `submission`. Only a file reports progress. */
  sendSubmission: (submission: Submission, onProgress: ProgressHandler) => Promise<unknown>;
}

export function createEnvelopeSubmitter(envelopeId: string, publicKey: Bytes): EnvelopeSubmitter {
  const path = `/submissions/${envelopeId}`;

  async function checkEnvelope(): Promise<SubmissionCheckResponse> {
    const accessToken = await deriveAccessToken(crypto, publicKey);
    return fetchTransport.postJson(`${path}/check`, { accessToken });
  }

  async function sealContent(content: SecretContent): Promise<Submission> {
    const linkKey = generateLinkKey(crypto);
    const { header, body } = await encryptContent(crypto, linkKey, content);
    const settings = {
      accessToken: await deriveAccessToken(crypto, publicKey),
      secretAccessToken: await deriveAccessToken(crypto, linkKey),
      sealedLinkKey: encodeBase64Url(await sealLinkKey(publicKey, envelopeId, linkKey)),
      ciphertextHeader: encodeBase64Url(header),
    };
    return { isFile: content.type === 'file', settings, ciphertextBody: body };
  }

  function sendSubmission(submission: Submission, onProgress: ProgressHandler): Promise<unknown> {
    const { isFile, settings, ciphertextBody } = submission;
    if (!isFile) {
      const body = { ...settings, ciphertextBody: encodeBase64Url(ciphertextBody) };
      return fetchTransport.postJson(path, body);
    }
    const form = new FormData();
    form.append('settings', JSON.stringify(settings));
    form.append('ciphertextBody', new Blob([ciphertextBody]));
    return uploadForm(path, form, onProgress);
  }

  return { checkEnvelope, sealContent, sendSubmission };
}
