import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import initSqlJs from 'sql.js';

import type { DatabaseConnection } from '../../src/platform/database';
import { createSqlJsConnection } from '../shared/sqlJsConnection';
import { mapStorageFull } from './fileErrors';

export async function openNodeDatabase(databasePath: string): Promise<DatabaseConnection> {
  await mkdir(dirname(databasePath), { recursive: true });
  // The `a+` flag creates a missing file, and SQLite reads an empty file as an empty database.
  const storedBytes = await readFile(databasePath, { flag: 'a+' });
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database(new Uint8Array(storedBytes)), async (bytes) => {
    const temporaryPath = `${databasePath}.next`;
    await mapStorageFull(writeFile(temporaryPath, bytes));
    await rename(temporaryPath, databasePath);
  });
}
