import { ApiError, hasStatus } from './open';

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
