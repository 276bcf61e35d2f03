import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { translateStorageErrors } from '../../src/native/storageErrors';

jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: jest.fn() }));

beforeEach(() => getFSInfo.mockResolvedValue({ freeSpace: 50_000_000 }));

test.each([
  ['Android', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['iOS', 'NSCocoaErrorDomain:640', 'Nicht genügend Speicherplatz'],
  ['Expo on iOS', 'ERR_UNEXPECTED', 'The file couldn’t be saved because there isn’t enough space.'],
  ['SQLite', 'ERR_INTERNAL_SQLITE_ERROR', 'Error code 13: database or disk is full'],
])('reports the full-disk error of %s as storageFull', async (_source, code, message) => {
  const write = () => Promise.reject(Object.assign(new Error(message), { code }));

  await expect(translateStorageErrors(write)).rejects.toMatchObject({ code: 'storageFull' });
});

test('reports any error as storageFull when no space is left', async () => {
  getFSInfo.mockResolvedValue({ freeSpace: 4_096 });
  const write = () => Promise.reject(new Error('ENOENT: no such file or directory'));

  await expect(translateStorageErrors(write)).rejects.toMatchObject({ code: 'storageFull' });
});

test('rethrows another error unchanged', async () => {
  const error = new Error('EACCES');

  await expect(translateStorageErrors(() => Promise.reject(error))).rejects.toBe(error);
});
