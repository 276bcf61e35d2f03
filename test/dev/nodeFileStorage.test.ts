import { createNodeFileStorage } from '../../dev/node/nodeFileStorage';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';

const ABC = Uint8Array.of(0x61, 0x62, 0x63);

let files;
let path;
let otherPath;

beforeEach(async () => {
  const directory = await createTemporaryDirectory();
  files = createNodeFileStorage(directory);
  path = `${directory}/abc`;
  otherPath = `${directory}/other`;
  await files.writeBytes(path, ABC);
});

test.each(['copyFile', 'moveFile'])('%s rejects an existing destination', async (method) => {
  await files.writeBytes(otherPath, Uint8Array.of(1));

  await expect(files[method](path, otherPath)).rejects.toThrow(/exists/);
});

test('appendBytes rejects a missing file', async () => {
  await expect(files.appendBytes(otherPath, ABC)).rejects.toThrow(/ENOENT/);
});

test('appendBytes adds to the end of the file', async () => {
  await files.appendBytes(path, Uint8Array.of(0x64));

  expect(await files.readBytes(path)).toEqual(Uint8Array.of(0x61, 0x62, 0x63, 0x64));
});

test('readBytes stops at the end of the file', async () => {
  expect(await files.readBytes(path, { offset: 2, length: 10 })).toEqual(Uint8Array.of(0x63));
});

test('computeSha256 gives the FIPS 180 digest of "abc"', async () => {
  expect(await files.computeSha256(path)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
