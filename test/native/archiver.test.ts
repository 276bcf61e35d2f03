import { exists, unlink } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

import { archiver } from '../../src/native/archiver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  getFSInfo: async () => ({ freeSpace: 900_000_000 }),
  unlink: jest.fn(),
}));

// The library's JavaScript runs unchanged, on top of this native module.
const nativeModule = {
  addListener: jest.fn(),
  cancel: jest.fn(async () => {}),
  listContents: jest.fn(),
  removeListeners: jest.fn(),
  unzip: jest.fn(),
  zipFolder: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

beforeEach(() => jest.clearAllMocks());

test('stores a directory at compression level 0', async () => {
  await archiver.createZip('/staging', '/out.zip');

  expect(nativeModule.zipFolder).toHaveBeenCalledWith('/staging', '/out.zip', 0);
});

test('removes an existing archive first', async () => {
  exists.mockResolvedValueOnce(true);

  await archiver.createZip('/staging', '/out.zip');

  expect(unlink).toHaveBeenCalledWith('/out.zip');
  expect(unlink.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.zipFolder.mock.invocationCallOrder[0],
  );
});

test('an abort cancels the native work and rejects', async () => {
  const controller = new AbortController();
  nativeModule.zipFolder.mockImplementationOnce(() => new Promise(() => controller.abort()));

  const creation = archiver.createZip('/staging', '/out.zip', controller.signal);

  await expect(creation).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
  expect(nativeModule.cancel).toHaveBeenCalled();
});

test('lists entries with their unpacked size', async () => {
  nativeModule.listContents.mockResolvedValueOnce([
    { path: 'a.jpg', size: 900, compressedSize: 30, isDirectory: false, isEncrypted: false },
  ]);

  expect(await archiver.listEntries('/in.zip')).toEqual([
    { path: 'a.jpg', isDirectory: false, unpackedByteLength: 900 },
  ]);
});

test('extracts every entry into the output directory', async () => {
  await archiver.extractZip('/in.zip', '/out');

  expect(nativeModule.unzip).toHaveBeenCalledWith('/in.zip', '/out', 'UTF-8', null);
});

test('extracts only the selected entries', async () => {
  await archiver.extractZip('/in.zip', '/out', ['manifest.json']);

  expect(nativeModule.unzip).toHaveBeenCalledWith('/in.zip', '/out', 'UTF-8', ['manifest.json']);
});

test('an empty selection extracts nothing', async () => {
  await archiver.extractZip('/in.zip', '/out', []);

  expect(nativeModule.unzip).not.toHaveBeenCalled();
});
