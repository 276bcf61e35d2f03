import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { openDatabase } from '../../src/database/database';
import { MIGRATIONS } from '../../src/database/migrate';
import { readSettings, writeSettings } from '../../src/database/settingsQueries';
import { AppError } from '../../src/domain/errors/AppError';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

const ALL_OFF = { isLocationEnabled: false, isTimestampDefault: false, isMapEnabled: false };

async function createDatabaseFile() {
  const path = join(await createTemporaryDirectory(), 'test.db');
  const connect = () => openNodeDatabase(path);
  return {
    path,
    connect,
    open: (migrations?) => openDatabase(connect, migrations),
    query: async (sql) => (await connect()).query(sql, []),
  };
}

describe('opening', () => {
  test('a new database gets the latest schema version', async () => {
    const file = await createDatabaseFile();

    await file.open();

    expect(await file.query('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
  });

  test('an older database gets only the migrations that it lacks', async () => {
    const file = await createDatabaseFile();
    const first = 'CREATE TABLE t (a); INSERT INTO t VALUES (1);';
    await file.open([first]);

    await file.open([first, 'ALTER TABLE t ADD b DEFAULT 2;']);

    expect(await file.query('SELECT a, b FROM t')).toEqual([[1, 2]]);
  });

  test('a migration that fails halfway changes nothing', async () => {
    const file = await createDatabaseFile();
    await file.open();

    const opening = file.open([...MIGRATIONS, 'DROP TABLE settings; NOT SQL;']);

    await expect(opening).rejects.toMatchObject({ code: 'databaseUnreadable' });
    expect(await file.query('SELECT count(*) FROM settings')).toEqual([[1]]);
  });

  test('a database from a newer version is refused untouched', async () => {
    const file = await createDatabaseFile();
    await file.open([...MIGRATIONS, 'CREATE TABLE future (a);']);
    const bytes = readFileSync(file.path);

    await expect(file.open()).rejects.toMatchObject({ code: 'databaseTooNew' });

    expect(readFileSync(file.path).equals(bytes)).toBe(true);
  });

  test('a file that is not a database is refused untouched', async () => {
    const file = await createDatabaseFile();
    const content = 'not a database '.repeat(100);
    writeFileSync(file.path, content);

    await expect(file.open()).rejects.toMatchObject({ code: 'databaseUnreadable' });

    expect(readFileSync(file.path, 'utf8')).toBe(content);
  });

  test('a database with tables but no version is refused', async () => {
    const file = await createDatabaseFile();
    await file.query('CREATE TABLE other_app (a)');

    await expect(file.open()).rejects.toMatchObject({ code: 'databaseUnreadable' });
  });

  test('a connection that fails to open is reported as unreadable', async () => {
    const opening = openDatabase(() => Promise.reject(new Error('SQLITE_CANTOPEN')));

    await expect(opening).rejects.toMatchObject({ code: 'databaseUnreadable' });
  });
});

describe('transactions', () => {
  test('a rejected transaction is rolled back', async () => {
    const database = await (await createDatabaseFile()).open();

    const transaction = database.transaction(async (tx) => {
      await writeSettings(tx, ALL_OFF);
      throw new Error('Later step failed');
    });

    await expect(transaction).rejects.toThrow('Later step failed');
    expect((await database.read(readSettings)).isLocationEnabled).toBe(true);
  });

  test('a concurrent read never sees uncommitted changes', async () => {
    const database = await (await createDatabaseFile()).open();
    let reading;

    const transaction = database.transaction(async (tx) => {
      await writeSettings(tx, ALL_OFF);
      reading = database.read(readSettings);
      await new Promise(setImmediate);
      throw new Error('Later step failed');
    });

    await expect(transaction).rejects.toThrow('Later step failed');
    expect((await reading).isLocationEnabled).toBe(true);
  });

  test.each([
    ['SQLite’s own error', new Error('database or disk is full')],
    ['an adapter’s error', new AppError('storageFull', 'ENOSPC')],
  ])('a full disk is storageFull after SQLite has rolled back: %s', async (_name, error) => {
    const connection = await (await createDatabaseFile()).connect();
    const database = await openDatabase(async () => connection);
    jest.spyOn(connection, 'query').mockImplementationOnce(async () => {
      await connection.execute('ROLLBACK');
      throw error;
    });

    const transaction = database.transaction((tx) => writeSettings(tx, ALL_OFF));

    await expect(transaction).rejects.toMatchObject({ code: 'storageFull' });
  });
});
