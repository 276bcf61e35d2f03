import { DrizzleQueryError } from 'drizzle-orm';

import { AppError } from '../domain/errors/AppError';
import type { DatabaseConnection } from '../platform/database';

const SQLITE_FULL_MESSAGE = 'database or disk is full';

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
    // This fails if SQLite has already rolled back.
    await connection.execute('ROLLBACK').catch(() => undefined);
    // Drizzle's wrapper hides the error's code and quotes the renter's text as parameters.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    if (cause instanceof Error && cause.message.includes(SQLITE_FULL_MESSAGE)) {
      throw new AppError('storageFull', cause.message, { cause });
    }
    throw cause;
  }
}
