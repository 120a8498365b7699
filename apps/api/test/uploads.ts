import type { SendRequest, TestResponse } from './api-client';

const BOUNDARY = 'ebbkey-test-boundary-5f1c2a9d7b3e4c68';

export const MULTIPART_HEADERS = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
export const MULTIPART_SUFFIX = Buffer.from(`\r\n--${BOUNDARY}--\r\n`);

/** A request that carries ciphertext, before it is encoded as JSON or multipart. */
export interface Upload {
  isFile: boolean;
  settings: Record<string, unknown>;
  ciphertextBody: Buffer;
}

/** Everything in a multipart body before the first byte of the file. */
export function encodeMultipartPrefix(settings: unknown): Buffer {
  const lines = [
    `--${BOUNDARY}`,
    'Content-Disposition: form-data; name="settings"',
    '',
    JSON.stringify(settings),
    `--${BOUNDARY}`,
    'Content-Disposition: form-data; name="ciphertextBody"; filename="ciphertextBody"',
    'Content-Type: application/octet-stream',
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
}

export function sendUpload(
  sender: { request: SendRequest },
  path: string,
  { isFile, settings, ciphertextBody }: Upload,
): Promise<TestResponse> {
  if (!isFile) {
    return sender.request('POST', path, {
      ...settings,
      ciphertextBody: ciphertextBody.toString('base64url'),
    });
  }
  const body = Buffer.concat([encodeMultipartPrefix(settings), ciphertextBody, MULTIPART_SUFFIX]);
  return sender.request('POST', path, body, { headers: MULTIPART_HEADERS });
}
