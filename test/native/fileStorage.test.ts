import * as FileSystem from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import { flushPath } from '../../modules/file-flush';
import { fileStorage } from '../../src/native/fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: 'r', Append: 'wa' },
}));
jest.mock('../../modules/file-flush');

const BYTES = Uint8Array.of(10, 11, 12, 13, 14);

function stubFile() {
  const handle = {
    offset: 0,
    readBytes: (length) => BYTES.slice(handle.offset, handle.offset + length),
    writeBytes: jest.fn(),
    close: jest.fn(),
  };
  const file = { bytes: async () => BYTES, write: jest.fn(), open: jest.fn(() => handle) };
  File.mockImplementation(() => file);
  return { file, handle };
}

beforeEach(() => {
  jest.resetAllMocks();
  FileSystem.exists.mockResolvedValue(false);
  FileSystem.getFSInfo.mockResolvedValue({ freeSpace: 900_000_000, totalSpace: 64_000_000_000 });
});

describe.each(['copyFile', 'moveFile'])('%s', (method) => {
  test('passes plain paths', async () => {
    await fileStorage[method]('/cache/a b.jpg', '/documents/c.jpg');

    expect(FileSystem[method]).toHaveBeenCalledWith('/cache/a b.jpg', '/documents/c.jpg');
  });

  test('never overwrites the destination', async () => {
    FileSystem.exists.mockResolvedValue(true);

    await expect(fileStorage[method]('/a', '/b')).rejects.toThrow('already exists');
    expect(FileSystem[method]).not.toHaveBeenCalled();
  });

  test('rejects with storageFull on a full disk', async () => {
    FileSystem[method].mockRejectedValue(new Error('ENOSPC'));

    await expect(fileStorage[method]('/a', '/b')).rejects.toMatchObject({ code: 'storageFull' });
  });
});

describe('flushing', () => {
  const EVIDENCE = '/documents/evidence';
  let operations;

  beforeEach(() => {
    operations = [];
    flushPath.mockImplementation(async (path) => operations.push(`flush ${path}`));
    FileSystem.mkdir.mockImplementation(async (path) => operations.push(`mkdir ${path}`));
    FileSystem.moveFile.mockImplementation(async () => operations.push('rename'));
    FileSystem.exists.mockImplementation(async (path) => path === EVIDENCE);
  });

  test('a move into evidence flushes the file, renames it and flushes its directory', async () => {
    await fileStorage.moveFile('/cache/a.jpg', `${EVIDENCE}/a.jpg`);

    expect(operations).toEqual(['flush /cache/a.jpg', 'rename', `flush ${EVIDENCE}`]);
  });

  test('a file that cannot be flushed is not renamed', async () => {
    flushPath.mockRejectedValue(new Error('fsync failed: EIO'));

    await expect(fileStorage.moveFile('/cache/a.jpg', `${EVIDENCE}/a.jpg`)).rejects.toThrow('EIO');
    expect(operations).toEqual([]);
  });

  test('a move within the cache is not flushed', async () => {
    await fileStorage.moveFile('/cache/a.zip', '/cache/b.zip');

    expect(operations).toEqual(['rename']);
  });

  test('a write into evidence flushes the file and its directory', async () => {
    stubFile();

    await fileStorage.writeBytes(`${EVIDENCE}/a.tsr`, BYTES);

    expect(operations).toEqual([`flush ${EVIDENCE}/a.tsr`, `flush ${EVIDENCE}`]);
  });

  test('each new directory in evidence is flushed into its parent', async () => {
    await fileStorage.createDirectory(`${EVIDENCE}/a/b`);

    expect(operations).toEqual([
      `mkdir ${EVIDENCE}/a`,
      `flush ${EVIDENCE}`,
      `mkdir ${EVIDENCE}/a/b`,
      `flush ${EVIDENCE}/a`,
    ]);
  });
});

test('removes an existing path', async () => {
  FileSystem.exists.mockResolvedValue(true);

  await fileStorage.remove('/a');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/a');
});

test('removing a missing path succeeds, although the library would reject', async () => {
  FileSystem.unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(fileStorage.remove('/a')).resolves.toBeUndefined();
});

test('returns the size and modification time of a file', async () => {
  const mtime = new Date('2026-05-01T10:00:00Z');
  FileSystem.exists.mockResolvedValue(true);
  FileSystem.stat.mockResolvedValue({ size: 7, mtime, isFile: () => true });

  expect(await fileStorage.getFileInfo('/a')).toEqual({ byteLength: 7, modifiedAt: mtime });
});

test('returns no file info for a missing path', async () => {
  expect(await fileStorage.getFileInfo('/a')).toBeNull();
});

test('returns no file info for a directory', async () => {
  FileSystem.exists.mockResolvedValue(true);
  FileSystem.stat.mockResolvedValue({ size: 64, isFile: () => false });

  expect(await fileStorage.getFileInfo('/a')).toBeNull();
});

test('sums the files of nested directories, without the directories’ own sizes', async () => {
  const entriesByPath = {
    '/a': [
      { path: '/a/1', size: 100, isDirectory: () => false },
      { path: '/a/b', size: 4096, isDirectory: () => true },
    ],
    '/a/b': [{ path: '/a/b/2', size: 23, isDirectory: () => false }],
  };
  FileSystem.exists.mockResolvedValue(true);
  FileSystem.readDir.mockImplementation(async (path) => entriesByPath[path]);

  expect(await fileStorage.getDirectoryByteLength('/a')).toBe(123);
});

test('a missing directory has 0 bytes', async () => {
  expect(await fileStorage.getDirectoryByteLength('/a')).toBe(0);
});

test('reads a whole file through an encoded URI', async () => {
  stubFile();

  expect(await fileStorage.readBytes('/cache/a #1.pdf')).toEqual(BYTES);
  expect(File).toHaveBeenCalledWith('file:///cache/a%20%231.pdf');
});

test('reads a range from its offset', async () => {
  stubFile();

  expect(await fileStorage.readBytes('/a', { offset: 1, length: 2 })).toEqual(
    Uint8Array.of(11, 12),
  );
});

test('writes bytes without encoding them', async () => {
  const { file } = stubFile();

  await fileStorage.writeBytes('/a', BYTES);

  expect(file.write).toHaveBeenCalledWith(BYTES);
});

test('appends through a handle in append mode', async () => {
  const { file, handle } = stubFile();

  await fileStorage.appendBytes('/a', BYTES);

  expect(file.open).toHaveBeenCalledWith('wa');
  expect(handle.writeBytes).toHaveBeenCalledWith(BYTES);
});

test('closes the handle when an append fails', async () => {
  const { handle } = stubFile();
  handle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStorage.appendBytes('/a', BYTES)).rejects.toMatchObject({ code: 'storageFull' });
  expect(handle.close).toHaveBeenCalled();
});

test('hashes natively with SHA-256', async () => {
  await fileStorage.computeSha256('/a');

  expect(FileSystem.hash).toHaveBeenCalledWith('/a', 'sha256');
});

test('reports free space, not total space', async () => {
  expect(await fileStorage.getFreeByteCount()).toBe(900_000_000);
});
