import { exists, mkdir, moveFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';

import { flushPath } from '../../modules/file-flush';
import { getInstallationId } from '../../src/native/installationId';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('../../modules/file-flush');

const ID_PATH = '/documents/installation/id';
const files = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  files.clear();
  exists.mockImplementation(async (path) => files.has(path));
  readFile.mockImplementation(async (path) => files.get(path));
  writeFile.mockImplementation(async (path, text) => files.set(path, text));
  moveFile.mockImplementation(async (source, target) => files.set(target, files.get(source)));
});

test('returns the stored id', async () => {
  files.set(ID_PATH, 'stored');

  expect(await getInstallationId()).toBe('stored');
});

test('concurrent first calls create one id', async () => {
  const ids = await Promise.all([getInstallationId(), getInstallationId()]);

  expect(ids).toEqual([expect.stringMatching(/^[\w-]{21}$/), ids[0]]);
  expect(writeFile).toHaveBeenCalledTimes(1);
});

test('keeps the id in a directory that is excluded from backup', async () => {
  await getInstallationId();

  expect(mkdir).toHaveBeenCalledWith('/documents/installation', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('flushes a new id', async () => {
  await getInstallationId();

  expect(flushPath).toHaveBeenCalledWith(`${ID_PATH}.partial`);
});

test('a read error does not replace the id', async () => {
  files.set(ID_PATH, 'stored');
  readFile.mockRejectedValue(new Error('EIO'));

  await expect(getInstallationId()).rejects.toThrow('EIO');
  expect(files.get(ID_PATH)).toBe('stored');
});
