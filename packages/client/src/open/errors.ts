/** A request that the server refused or that never completed. `message` is fit to show to a user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or `null` when no response arrived. */
  readonly status: number | null;
  readonly code: string;

  constructor(status: number | null, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }

  /** Whether the same request may succeed later: a network error, a 429 or a server error. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function createNetworkError(): ApiError {
  return new ApiError(null, 'network_error', 'Can’t reach the server. Check your connection.');
}

/** `body` is the parsed response. A proxy may answer with something other than `{ code, message }`. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, message } = (body ?? {}) as Record<string, unknown>;
  if (typeof code === 'string' && typeof message === 'string') {
    return new ApiError(status, code, message);
  }
  return new ApiError(
    status,
    'unexpected_response',
    `The server isn’t answering properly (error ${status}).`,
  );
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** A failure on the device whose `message` is written for the user. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

/** The user cancelled the operation, so there is nothing to report. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

/** Returns text fit to show to a user. Messages of unexpected errors are technical and withheld. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError || error instanceof UserFacingError) return error.message;
  console.error(error);
  return 'Something went wrong. Try again.';
}

/** A rejection handler that turns a 404 into `null` and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}
