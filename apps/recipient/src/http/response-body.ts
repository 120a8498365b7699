import { createResponseError, type ApiError } from '@ebbkey/client/open';

/**
 * Returns the JSON of a 200 response, or `undefined` for a 204.
 * @throws ApiError for any other status, and for a body that is not JSON, such as a proxy's page.
 */
export function parseResponseBody(status: number, text: string): unknown {
  if (status === 204) return undefined;
  const body = status === 200 ? parseJson(text) : undefined;
  if (body === undefined) throw parseResponseError(status, text);
  return body;
}

export function parseResponseError(status: number, text: string): ApiError {
  return createResponseError(status, parseJson(text));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
