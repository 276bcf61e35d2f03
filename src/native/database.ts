import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from '../platform/database';
import { createDirectoryExcludedFromBackup, EVIDENCE_DIRECTORY } from './directories';
import { toFileUri } from './fileUri';
import { translateStorageErrors } from './storageErrors';

const DATABASE_FILE_NAME = 'scuffproof.db';

async function queryRows(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    // Raw results keep columns that share a name, as in a join.
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export async function openDatabase(): Promise<DatabaseConnection> {
  await createDirectoryExcludedFromBackup(EVIDENCE_DIRECTORY);
  const database = await openDatabaseAsync(
    DATABASE_FILE_NAME,
    { useNewConnection: true },
    toFileUri(EVIDENCE_DIRECTORY),
  );
  return {
    query: (sql, parameters) => translateStorageErrors(() => queryRows(database, sql, parameters)),
    execute: (script) => translateStorageErrors(() => database.execAsync(script)),
    close: () => database.closeAsync(),
  };
}
