import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

let databasePath;
let connection;

beforeEach(async () => {
  databasePath = `${await createTemporaryDirectory()}/test.sqlite`;
  connection = await openNodeDatabase(databasePath);
  await connection.execute('PRAGMA foreign_keys = ON; CREATE TABLE item (id INTEGER PRIMARY KEY)');
});

async function readStoredIds() {
  return (await openNodeDatabase(databasePath)).query('SELECT id FROM item', []);
}

test('a committed row reaches the file', async () => {
  await connection.execute('BEGIN');
  await connection.query('INSERT INTO item VALUES (?)', [7]);
  await connection.execute('COMMIT');

  expect(await readStoredIds()).toEqual([[7]]);
});

test('an uncommitted row does not reach the file', async () => {
  await connection.execute('BEGIN');
  await connection.query('INSERT INTO item VALUES (?)', [7]);

  expect(await readStoredIds()).toEqual([]);
});

test('foreign keys stay enforced after the file is written', async () => {
  await connection.execute('CREATE TABLE child (item_id REFERENCES item (id))');

  await expect(connection.query('INSERT INTO child VALUES (1)', [])).rejects.toThrow(/FOREIGN KEY/);
});
