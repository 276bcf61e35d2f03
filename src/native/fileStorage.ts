import * as FileSystem from '@dr.pogodin/react-native-fs';
import { File, type FileHandle, FileMode } from 'expo-file-system';

import { flushPath } from '../../modules/file-flush';
import type { FileStorage } from '../platform/files';
import { getParentDirectory } from '../services/paths';
import { CACHE_DIRECTORY, EVIDENCE_DIRECTORY, isDurablePath } from './directories';
import { toFileUri } from './fileUri';
import { translateStorageErrors } from './storageErrors';

/** Android overwrites an existing destination, where iOS rejects. */
async function assertPathIsUnused(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    throw new Error(`destinationPath "${path}" already exists`);
  }
}

function withFileHandle<T>(path: string, mode: FileMode, operate: (handle: FileHandle) => T): T {
  const handle = new File(toFileUri(path)).open(mode);
  try {
    return operate(handle);
  } finally {
    handle.close();
  }
}

// Neither file library flushes, so the next three functions do it for durable paths. A new name
// is durable only once its parent directory is flushed.

async function createDirectory(path: string): Promise<void> {
  if (!isDurablePath(path)) {
    await FileSystem.mkdir(path);
  } else if (!(await FileSystem.exists(path))) {
    await createDirectory(getParentDirectory(path));
    await FileSystem.mkdir(path);
    await flushPath(getParentDirectory(path));
  }
}

/** Flushing before the rename means that the destination never names a partly stored file. */
async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (!isDurablePath(destinationPath)) {
    await FileSystem.moveFile(sourcePath, destinationPath);
    return;
  }
  await flushPath(sourcePath);
  await FileSystem.moveFile(sourcePath, destinationPath);
  await flushPath(getParentDirectory(destinationPath));
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  new File(toFileUri(path)).write(bytes);
  if (isDurablePath(path)) {
    await flushPath(path);
    await flushPath(getParentDirectory(path));
  }
}

async function sumFileSizes(directory: string): Promise<number> {
  let byteLength = 0;
  for (const entry of await FileSystem.readDir(directory)) {
    byteLength += entry.isDirectory() ? await sumFileSizes(entry.path) : entry.size;
  }
  return byteLength;
}

/** Bytes go through expo-file-system, because react-native-fs passes them as base64. */
export const fileStorage: FileStorage = {
  evidenceDirectory: EVIDENCE_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,

  createDirectory: (path) => translateStorageErrors(() => createDirectory(path)),

  async copyFile(sourcePath, destinationPath) {
    await assertPathIsUnused(destinationPath);
    await translateStorageErrors(() => FileSystem.copyFile(sourcePath, destinationPath));
  },

  async moveFile(sourcePath, destinationPath) {
    await assertPathIsUnused(destinationPath);
    await translateStorageErrors(() => moveFile(sourcePath, destinationPath));
  },

  async remove(path) {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },

  async getFileInfo(path) {
    if (!(await FileSystem.exists(path))) {
      return null;
    }
    const status = await FileSystem.stat(path);
    return status.isFile() ? { byteLength: status.size, modifiedAt: status.mtime } : null;
  },

  async getDirectoryByteLength(path) {
    return (await FileSystem.exists(path)) ? sumFileSizes(path) : 0;
  },

  async readBytes(path, range) {
    if (!range) {
      return new File(toFileUri(path)).bytes();
    }
    return withFileHandle(path, FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },

  writeBytes: (path, bytes) => translateStorageErrors(() => writeBytes(path, bytes)),

  // On iOS, `File.write` with `append` raises an Objective-C exception on a full disk.
  appendBytes: (path, bytes) =>
    translateStorageErrors(() =>
      withFileHandle(path, FileMode.Append, (handle) => handle.writeBytes(bytes)),
    ),

  computeSha256: (path) => FileSystem.hash(path, 'sha256'),

  getFreeByteCount: async () => (await FileSystem.getFSInfo()).freeSpace,

  getDisplayUri: async (path) => toFileUri(path),
};
