import { AppError } from '../domain/errors/AppError';
import type { DatabaseConnection } from '../platform/database';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** The driver's own error: Drizzle wraps it in one that quotes the renter's text as parameters. */
function getRootCause(error: unknown): unknown {
  const isWrapper = error instanceof Error && !(error instanceof AppError) && error.cause;
  return isWrapper ? getRootCause(error.cause) : error;
}

/**
 * Drizzle's own `transaction` is not used: when SQLite has already rolled back, as it does on a
 * full disk, Drizzle reports its failing ROLLBACK instead of the cause.
 */
export async function runTransaction<Result>(
  connection: DatabaseConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    await connection.execute('ROLLBACK').catch(() => undefined);
    const cause = getRootCause(error);
    if (cause instanceof Error && cause.message.includes(SQLITE_FULL_MESSAGE)) {
      throw new AppError('storageFull', cause.message, { cause });
    }
    throw cause;
  }
}
