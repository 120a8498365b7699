/** A problem that the operator can fix from `message` alone. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Prints `error`, without a stack trace if it is a {@link StartupError}, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
