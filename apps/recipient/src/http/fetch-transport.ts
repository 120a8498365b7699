import {
  createNetworkError,
  getClockOffsetMs,
  type AccessTransport,
  type DownloadRequest,
} from '@ebbkey/client/open';
import { startIdleTimeout } from './idle-timeout';
import { parseResponseBody, parseResponseError } from './response-body';

type ChunkHandler = (chunk: Uint8Array, response: Response) => void;

/** Requests to the page's own origin. A failed or stalled connection is a network error. */
export const fetchTransport: AccessTransport = { postJson, download };

let clockOffsetMs = 0;

/** The current time by the server's clock, as of its last response. */
export function getServerNowMs(): number {
  return Date.now() + clockOffsetMs;
}

async function postJson<ResponseBody>(path: string, body: object): Promise<ResponseBody> {
  const headers = { 'Content-Type': 'application/json' };
  const decoder = new TextDecoder();
  let text = '';
  const { status } = await fetchChunks(
    path,
    { method: 'POST', headers, body: JSON.stringify(body) },
    (chunk) => (text += decoder.decode(chunk, { stream: true })),
  );
  return parseResponseBody(status, text) as ResponseBody;
}

async function download(request: DownloadRequest): Promise<void> {
  const { path, downloadToken, offsetBytes, onChunk } = request;
  const headers = new Headers({ Authorization: `Bearer ${downloadToken}` });
  if (offsetBytes > 0) headers.set('Range', `bytes=${offsetBytes}-`);

  const decoder = new TextDecoder();
  let errorText = '';
  let receivedBytes = 0;
  const response = await fetchChunks(path, { headers }, (chunk, { ok, status }) => {
    if (!ok) {
      errorText += decoder.decode(chunk, { stream: true });
      return;
    }
    // A proxy may ignore Range and answer 200, which repeats the bytes before offsetBytes.
    const repeatedBytes = status === 206 ? 0 : Math.max(0, offsetBytes - receivedBytes);
    receivedBytes += chunk.length;
    onChunk(chunk.subarray(repeatedBytes));
  });
  if (!response.ok) throw parseResponseError(response.status, errorText);
}

async function fetchChunks(
  path: string,
  init: RequestInit,
  onChunk: ChunkHandler,
): Promise<Response> {
  const timeout = startIdleTimeout();
  try {
    const response = await fetch(path, { ...init, cache: 'no-store', signal: timeout.signal });
    clockOffsetMs = getClockOffsetMs(response.headers.get('Date') ?? '');
    // Safari cannot iterate over a ReadableStream with `for await`.
    const reader = response.body?.getReader();
    for (;;) {
      timeout.restart();
      const chunk = (await reader?.read())?.value;
      if (chunk === undefined) return response;
      onChunk(chunk, response);
    }
  } catch {
    throw createNetworkError();
  } finally {
    timeout.cancel();
  }
}
