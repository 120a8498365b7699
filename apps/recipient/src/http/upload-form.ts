import { createNetworkError } from '@ebbkey/client/open';
import { startIdleTimeout } from './idle-timeout';
import { parseResponseBody } from './response-body';

export type ProgressHandler = (transferredBytes: number, sizeBytes: number) => void;

/**
 * Posts a multipart form with XMLHttpRequest, because fetch does not report upload progress.
 * @throws ApiError if the server refuses the form, or the connection fails or stalls.
 */
export async function uploadForm(
  path: string,
  form: FormData,
  onProgress: ProgressHandler,
): Promise<unknown> {
  const request = new XMLHttpRequest();
  const timeout = startIdleTimeout();
  timeout.signal.onabort = () => request.abort();
  request.upload.onprogress = ({ loaded, total }) => {
    timeout.restart();
    onProgress(loaded, total);
  };

  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.open('POST', path);
    request.send(form);
  });
  timeout.cancel();

  // The status is 0 after a network error or an abort.
  if (request.status === 0) throw createNetworkError();
  return parseResponseBody(request.status, request.responseText);
}
