import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { nodeArchiver } from '../../dev/node/nodeArchiver';
import { listFiles } from '../../dev/node/nodeFileStorage';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

let directory;
let zipPath;

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  zipPath = `${directory}/archive.zip`;
  await mkdir(`${directory}/source/nested`, { recursive: true });
  await writeFile(`${directory}/source/nested/Škoda.txt`, 'content');
});

test('createZip writes an archive that another library reads', async () => {
  await nodeArchiver.createZip(`${directory}/source`, zipPath);

  expect(strFromU8(unzipSync(await readFile(zipPath))['nested/Škoda.txt'])).toBe('content');
});

test('createZip rejects when its signal is aborted', async () => {
  const creation = nodeArchiver.createZip(`${directory}/source`, zipPath, AbortSignal.abort());

  await expect(creation).rejects.toMatchObject({ name: 'AbortError' });
});

test('listEntries reports an unsafe name unchanged', async () => {
  await writeFile(zipPath, zipSync({ '../outside': strToU8('abc') }));

  expect(await nodeArchiver.listEntries(zipPath)).toEqual([
    { path: '../outside', isDirectory: false, unpackedByteLength: 3 },
  ]);
});

test('extractZip rejects an unsafe name', async () => {
  await writeFile(zipPath, zipSync({ '../outside': strToU8('abc') }));

  await expect(nodeArchiver.extractZip(zipPath, `${directory}/output`)).rejects.toThrow(/Unsafe/);
});

test('extractZip extracts only the given entries', async () => {
  await writeFile(zipPath, zipSync({ first: strToU8('1'), second: strToU8('2') }));

  await nodeArchiver.extractZip(zipPath, `${directory}/output`, ['second']);

  expect(await listFiles(`${directory}/output`)).toEqual(['second']);
});
