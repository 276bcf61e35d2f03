import { AppError } from '../domain/errors/AppError';
import type { DatabaseConnection } from '../platform/database';
import { INITIAL_SCHEMA } from './migrations/001-initial';
import { runTransaction } from './runTransaction';

/** The script at index n takes `user_version` from n to n + 1. Append only. */
export const MIGRATIONS = [INITIAL_SCHEMA];

async function queryNumber(connection: DatabaseConnection, sql: string): Promise<number> {
  const rows = await connection.query(sql, []);
  return Number(rows[0]?.[0]);
}

/** Reads `user_version` without writing. Throws if `migrations` cannot start from it. */
export async function readSchemaVersion(
  connection: DatabaseConnection,
  migrations: string[],
): Promise<number> {
  const version = await queryNumber(connection, 'PRAGMA user_version');
  if (version > migrations.length) {
    throw new AppError('databaseTooNew', `user_version ${version} exceeds ${migrations.length}`);
  }
  const objectCount = await queryNumber(connection, 'SELECT count(*) FROM sqlite_master');
  const isConsistent = version === 0 ? objectCount === 0 : version > 0 && objectCount > 0;
  if (!isConsistent) {
    throw new Error(`user_version ${version} does not match ${objectCount} schema objects`);
  }
  return version;
}

/** Applies the migrations after `currentVersion`, each in one transaction with its version. */
export async function applyMigrations(
  connection: DatabaseConnection,
  migrations: string[],
  currentVersion: number,
): Promise<void> {
  for (const [index, script] of migrations.slice(currentVersion).entries()) {
    await runTransaction(connection, () =>
      connection.execute(`${script}\nPRAGMA user_version = ${currentVersion + index + 1};`),
    );
  }
}
