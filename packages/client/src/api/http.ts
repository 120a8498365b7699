import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { CancelledError, ApiError, createNetworkError, createResponseError } from '../open';
import { recordResponse, type ConnectionStore } from '../stores/connection';

export const REQUEST_TIMEOUT_MS = 15_000;
/** After the last progress event, a slow link may still be draining the socket's send buffer. */
export const TRANSFER_TIMEOUT_MS = 60_000;

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface RequestOptions extends TransferOptions {
  body?: object;
  query?: object;
  headers?: Record<string, string>;
  responseType?: 'json' | 'arraybuffer';
  /** The longest time without progress. A transfer as a whole may take longer. */
  timeoutMs?: number;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Resolves with the response body. Rejects with an `ApiError`, or `CancelledError` on abort. */
export type SendRequest = <Body = void>(
  method: Method,
  path: string,
  options?: RequestOptions,
) => Promise<Body>;

export interface HttpOptions {
  instanceUrl: string;
  /** Records whether the instance is reachable, and its clock. */
  connectionStore?: ConnectionStore;
  sessionToken?: string;
  onUnauthorized?: () => void;
}

export function createRequestSender(httpOptions: HttpOptions): SendRequest {
  const { instanceUrl, connectionStore, sessionToken, onUnauthorized } = httpOptions;
  const authorization =
    sessionToken === undefined ? {} : { Authorization: `Bearer ${sessionToken}` };

  return async <Body>(method: Method, path: string, options: RequestOptions = {}) => {
    const config: AxiosRequestConfig = {
      method,
      url: instanceUrl + path,
      params: options.query,
      data: options.body,
      // Without a body, axios would declare a form, and the server would try to parse one.
      headers: {
        ...(options.body ? {} : { 'Content-Type': false }),
        ...authorization,
        ...options.headers,
      },
      responseType: options.responseType,
    };
    const response = await sendWithIdleTimeout<Body>(config, options).catch((error: unknown) => {
      if (error instanceof ApiError) connectionStore?.setState({ isOffline: true });
      throw error;
    });

    if (connectionStore) recordResponse(connectionStore, String(response.headers.date));
    if (response.status === 401) onUnauthorized?.();
    if (response.status >= 300) throw createResponseError(response.status, response.data);
    return response.data;
  };
}

/** Resolves for any HTTP status. */
async function sendWithIdleTimeout<Body>(
  config: AxiosRequestConfig,
  { signal, onProgress, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  };
  const handleUploadProgress = ({ progress = 0 }: AxiosProgressEvent): void => {
    restartTimer();
    onProgress?.(progress);
  };
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    return await axios.request<Body>({
      ...config,
      signal: controller.signal,
      validateStatus: null,
      onDownloadProgress: restartTimer,
      // In a service worker, upload progress makes axios stream the body, which needs HTTP/2.
      onUploadProgress: onProgress && handleUploadProgress,
    });
  } catch (error) {
    if (signal?.aborted) throw new CancelledError('the request was aborted by its signal');
    if (controller.signal.aborted)
      throw new ApiError(null, 'timeout', 'The server took too long to answer. Try again.');
    throw axios.isAxiosError(error) ? createNetworkError() : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
