import type { AccessTransport } from '../open';
import { TRANSFER_TIMEOUT_MS, type SendRequest } from './http';

export function createAccessTransport(sendRequest: SendRequest): AccessTransport {
  return {
    postJson: (path, body) => sendRequest('POST', path, { body }),
    download: async ({ path, downloadToken, offsetBytes, onChunk }) => {
      const range: Record<string, string> =
        offsetBytes > 0 ? { Range: `bytes=${offsetBytes}-` } : {};
      const body = await sendRequest<ArrayBuffer>('GET', path, {
        headers: { Authorization: `Bearer ${downloadToken}`, ...range },
        responseType: 'arraybuffer',
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      onChunk(new Uint8Array(body));
    },
  };
}
