import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * SQLSTATE prefixes of failures that a later retry can overcome: connection exception, read-only
 * standby, refused login, missing database, deadlock, insufficient resources, a database that
 * accepts no connections, and operator intervention (shutdown or statement timeout).
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|28|3D|40|53|55000|57)/;

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super('the database connection failed', { cause });
  }
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseUnavailableError;
  // pg reports a refused, lost or timed-out connection as a plain `Error`.
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return TRANSIENT_SQLSTATE_PATTERN.test(error.cause.code ?? '');
}

/** Whether a write referred to a row, such as its user, that another request had just deleted. */
export function isReferencedRowMissing(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === FOREIGN_KEY_VIOLATION_SQLSTATE
  );
}
