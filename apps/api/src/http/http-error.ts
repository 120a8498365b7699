import { ACCESS_DENIAL, GONE_DENIAL } from '@ebbkey/shared';

/** Becomes the response `{ code, message }`. Clients show `message` to the user. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export function createMalformedRequestError(detail: string): HttpError {
  return new HttpError(400, 'malformed_request', `The request isn’t valid (${detail})`);
}

/** For an unknown id and for someone else's alike. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `This ${resourceName} doesn’t exist`);
}

export function createAccessDeniedError(): HttpError {
  return new HttpError(403, ACCESS_DENIAL.code, ACCESS_DENIAL.message);
}

export function createGoneError(): HttpError {
  return new HttpError(410, GONE_DENIAL.code, GONE_DENIAL.message);
}

export function createUnavailableError(): HttpError {
  const message = 'Ebbkey is temporarily unavailable. Try again in a moment.';
  return new HttpError(503, 'unavailable', message);
}
