import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseConnection } from '../../src/platform/database';
import { getParentDirectory } from '../../src/services/paths';
import { createSqlJsConnection } from '../shared/sqlJsConnection';
import * as opfs from './opfs';

export async function openBrowserDatabase(databasePath: string): Promise<DatabaseConnection> {
  await opfs.getDirectory(getParentDirectory(databasePath), { create: true });
  const file = await (await opfs.getFileHandle(databasePath, { create: true })).getFile();
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  return createSqlJsConnection(new Database(new Uint8Array(await file.arrayBuffer())), (bytes) =>
    opfs.writeFile(databasePath, bytes),
  );
}
