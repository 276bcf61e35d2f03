import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import { AppError } from '../domain/errors/AppError';
import type { DatabaseConnection, SqlValue } from '../platform/database';
import { applyMigrations, MIGRATIONS, readSchemaVersion } from './migrate';
import { runTransaction } from './runTransaction';

/** The handle that query functions take as their first parameter. */
export type Transaction = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'update' | 'delete'>;

/** Calls run one at a time, so `work` must not call `read` or `transaction` itself. */
export interface Database {
  read<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Commits durably if `work` resolves, and rolls back if it rejects. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// `fullfsync` makes iOS flush the drive's cache. `secure_delete` overwrites deleted rows.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = EXTRA;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
`;

function createDatabase(connection: DatabaseConnection): Database {
  const queue = pLimit(1);
  const tx = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, Drizzle expects the row itself or undefined, although its type allows only arrays.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return {
    read: (work) => queue(() => work(tx)),
    transaction: (work) => queue(() => runTransaction(connection, () => work(tx))),
    close: () => queue(() => connection.close()),
  };
}

/** Opens and migrates the database. One that is newer or unreadable is closed without a write. */
export async function openDatabase(
  connect: () => Promise<DatabaseConnection>,
  migrations = MIGRATIONS,
): Promise<Database> {
  let connection: DatabaseConnection | undefined;
  try {
    connection = await connect();
    const version = await readSchemaVersion(connection, migrations);
    await connection.execute(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations, version);
    return createDatabase(connection);
  } catch (error) {
    // A failure to close must not replace the cause.
    await connection?.close().catch(() => undefined);
    throw error instanceof AppError
      ? error
      : new AppError('databaseUnreadable', `Opening the database failed: ${error}`, {
          cause: error,
        });
  }
}
