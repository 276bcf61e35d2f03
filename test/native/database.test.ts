import { mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../src/native/database';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  getFSInfo: async () => ({ freeSpace: 900_000_000 }),
  mkdir: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const database = { prepareAsync: async () => statement, execAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
});

test('opens the database inside the evidence directory', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'scuffproof.db',
    expect.anything(),
    'file:///documents/evidence',
  );
});

test('excludes the evidence directory from iCloud backup', async () => {
  await openDatabase();

  expect(mkdir).toHaveBeenCalledWith('/documents/evidence', { NSURLIsExcludedFromBackupKey: true });
});

test('binds the parameters and returns rows as arrays', async () => {
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [['a', null]] });
  const connection = await openDatabase();

  expect(await connection.query('SELECT ?, ?', ['a', null])).toEqual([['a', null]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a', null]);
});

test('finalises a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  const connection = await openDatabase();

  await expect(connection.query('INSERT', [])).rejects.toThrow('UNIQUE');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});

test('a commit on a full disk rejects with storageFull', async () => {
  database.execAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await openDatabase();

  await expect(connection.execute('COMMIT')).rejects.toMatchObject({ code: 'storageFull' });
});
