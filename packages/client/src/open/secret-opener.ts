import {
  decodeBase64Url,
  decryptContent,
  deriveAccessToken,
  derivePinProof,
  type Bytes,
  type SecretContent,
  type WebCrypto,
} from '@ebbkey/crypto';
import type {
  CheckResponse,
  OpenRequest,
  OpenResponse,
  ProofRequired,
  ReleaseResponse,
} from '@ebbkey/shared';
import { createNetworkError, hasStatus } from './errors';
import type { AccessTransport } from './transport';

export interface SecretOpenerOptions {
  transport: AccessTransport;
  webCrypto: WebCrypto;
  secretId: string;
  linkKey: Bytes;
  onProgress?: (receivedBytes: number, sizeBytes: number) => void;
}

/** Every proof gathered so far. `pin` stays on the device; only its derived proof is sent. */
export type Proofs = Omit<OpenRequest, 'accessToken' | 'pinProof'> & { pin?: string };

export interface OpenedSecret {
  status: 'opened';
  content: SecretContent;
  remainingOpens: number;
}

export interface SecretOpener {
  /** Runs access checks 1 to 4. It uses no open. */
  checkAccess: () => Promise<CheckResponse>;
  /**
   * Runs every access check, then downloads, releases and decrypts. After an interrupted download
   * the next call resumes it, and no open has been used.
   * @throws ApiError for a denial or a failed request; another error if decryption fails.
   */
  openSecret: (proofs?: Proofs) => Promise<ProofRequired | OpenedSecret>;
}

interface Download {
  downloadToken: string;
  body: Bytes;
  receivedBytes: number;
}

export function createSecretOpener(options: SecretOpenerOptions): SecretOpener {
  const { transport, webCrypto, secretId, linkKey, onProgress } = options;
  const basePath = `/access/${secretId}`;
  let pendingDownload: Download | null = null;
  let consumedProofs: Proofs = {};

  async function checkAccess(): Promise<CheckResponse> {
    const accessToken = await deriveAccessToken(webCrypto, linkKey);
    return transport.postJson(`${basePath}/check`, { accessToken });
  }

  async function openSecret(proofs: Proofs = {}): Promise<ProofRequired | OpenedSecret> {
    if (pendingDownload !== null) {
      try {
        return await completeDownload(pendingDownload);
      } catch (error) {
        // An expired downloadToken also gets 410, although the secret itself may still be active.
        if (!hasStatus(error, 410)) throw error;
        pendingDownload = null;
      }
    }

    const response = await requestOpen(omitConsumedProofs(proofs, consumedProofs));
    switch (response.status) {
      case 'proof_required':
        return response;
      case 'released':
        return decryptRelease(response, decodeBase64Url(response.ciphertextBody));
      case 'download_ready':
        consumedProofs = proofs;
        pendingDownload = {
          downloadToken: response.downloadToken,
          body: new Uint8Array(response.sizeBytes),
          receivedBytes: 0,
        };
        return completeDownload(pendingDownload);
    }
  }

  async function requestOpen({ pin, ...otherProofs }: Proofs): Promise<OpenResponse> {
    const request: OpenRequest = {
      ...otherProofs,
      accessToken: await deriveAccessToken(webCrypto, linkKey),
      pinProof: pin === undefined ? undefined : await derivePinProof(webCrypto, linkKey, pin),
    };
    return transport.postJson(`${basePath}/open`, request);
  }

  async function completeDownload(download: Download): Promise<OpenedSecret> {
    const { downloadToken, body } = download;
    if (download.receivedBytes < body.length) await receiveBody(download);
    const release = await transport.postJson<ReleaseResponse>(`${basePath}/release`, {
      downloadToken,
    });
    pendingDownload = null;
    return decryptRelease(release, body);
  }

  async function receiveBody(download: Download): Promise<void> {
    const { downloadToken, body } = download;
    await transport.download({
      path: `${basePath}/body`,
      downloadToken,
      offsetBytes: download.receivedBytes,
      onChunk: (chunk) => {
        body.set(chunk, download.receivedBytes);
        download.receivedBytes += chunk.length;
        onProgress?.(download.receivedBytes, body.length);
      },
    });
    // Releasing a truncated body would use an open for a file that cannot be decrypted.
    if (download.receivedBytes < body.length) throw createNetworkError();
  }

  async function decryptRelease(release: ReleaseResponse, body: Bytes): Promise<OpenedSecret> {
    const header = decodeBase64Url(release.ciphertextHeader);
    const content = await decryptContent(webCrypto, linkKey, { header, body });
    return { status: 'opened', content, remainingOpens: release.remainingOpens };
  }

  return { checkAccess, openSecret };
}

/** A `downloadToken` consumes the email code and the assertion. Resending either is a denial. */
function omitConsumedProofs(proofs: Proofs, consumedProofs: Proofs): Proofs {
  const { emailCode, assertion } = proofs;
  return {
    ...proofs,
    emailCode: emailCode === consumedProofs.emailCode ? undefined : emailCode,
    assertion: assertion === consumedProofs.assertion ? undefined : assertion,
  };
}
