import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import type { FileContent } from '@ebbkey/crypto';
import { getBody, readResponse, type RequestOptions, type TestUser } from './api-client';
import { openSecret, type TestSecret } from './secrets';
import { encodeMultipartPrefix, MULTIPART_HEADERS } from './uploads';

export interface Download extends Pick<TestSecret, 'id' | 'owner'> {
  downloadToken: string;
}

export function createFileContent(sizeBytes = 1000, fileName = 'report.pdf'): FileContent {
  const bytes = new Uint8Array(randomBytes(sizeBytes));
  return { type: 'file', bytes, fileName, mimeType: 'application/pdf' };
}

export async function startDownload(secret: Parameters<typeof openSecret>[0]): Promise<Download> {
  const { downloadToken } = getBody(await openSecret(secret), 200);
  return { id: secret.id, owner: secret.owner, downloadToken };
}

export function downloadBody({ id, owner, downloadToken }: Download, options?: RequestOptions) {
  const headers = { authorization: `Bearer ${downloadToken}`, ...options?.headers };
  return owner.api.request('GET', `/access/${id}/body`, undefined, { ...options, headers });
}

export function releaseDownload({ id, owner, downloadToken }: Download, options?: RequestOptions) {
  return owner.api.request('POST', `/access/${id}/release`, { downloadToken }, options);
}

/** Requests the body over a socket, and leaves it unread. */
export async function openBodyStream({
  id,
  owner,
  downloadToken,
}: Download): Promise<IncomingMessage> {
  const request = createHttpRequest(`${owner.api.origin}/access/${id}/body`, {
    headers: { authorization: `Bearer ${downloadToken}` },
  });
  const [response] = await once(request.end(), 'response');
  return response;
}

/** Starts `POST /secrets` over a socket. The caller writes the file's bytes to `request`. */
export function openUploadStream(owner: TestUser, settings: unknown, headers: object = {}) {
  const request = createHttpRequest(`${owner.api.origin}/secrets`, {
    method: 'POST',
    headers: { ...MULTIPART_HEADERS, authorization: `Bearer ${owner.sessionToken}`, ...headers },
  });
  request.on('error', () => undefined).write(encodeMultipartPrefix(settings));
  /** `null` if the connection ends first. */
  const response = once(request, 'response').then(
    ([message]) => readResponse(message),
    () => null,
  );
  return { request, response };
}
