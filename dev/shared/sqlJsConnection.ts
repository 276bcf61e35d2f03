import type { Database } from 'sql.js';

import type { DatabaseConnection, SqlValue } from '../../src/platform/database';

/** `export` reopens the database, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'synchronous'];

const REVISION_QUERY =
  'SELECT total_changes(), schema_version, user_version FROM pragma_schema_version, pragma_user_version';

function getRevision(database: Database): string {
  return JSON.stringify(database.exec(REVISION_QUERY)[0]?.values);
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

function exportDatabase(database: Database): Uint8Array {
  const restoreStatements = CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]};`,
  );
  const bytes = database.export();
  database.run(restoreStatements.join(''));
  return bytes;
}

/** sql.js holds `database` in memory; `persist` receives the whole file after each committed change. */
export function createSqlJsConnection(
  database: Database,
  persist: (bytes: Uint8Array) => Promise<void>,
): DatabaseConnection {
  let persistedRevision = getRevision(database);

  async function persistCommittedChanges() {
    if (isInTransaction(database) || getRevision(database) === persistedRevision) {
      return;
    }
    const bytes = exportDatabase(database);
    persistedRevision = getRevision(database);
    await persist(bytes);
  }

  return {
    async query(sql, parameters) {
      const rows = database.exec(sql, parameters)[0]?.values ?? [];
      await persistCommittedChanges();
      return rows as SqlValue[][];
    },
    async execute(script) {
      database.exec(script);
      await persistCommittedChanges();
    },
    async close() {
      database.close();
    },
  };
}
