import * as FileSystem from '@dr.pogodin/react-native-fs';
import { File, FileMode, type FileHandle } from 'expo-file-system';

import type { FileStorage } from '../platform/files';
import { CACHE_DIRECTORY, EVIDENCE_DIRECTORY } from './directories';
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

  makeDirectory: (path) => translateStorageErrors(() => FileSystem.mkdir(path)),

  async copyFile(sourcePath, destinationPath) {
    await assertPathIsUnused(destinationPath);
    await translateStorageErrors(() => FileSystem.copyFile(sourcePath, destinationPath));
  },

  async moveFile(sourcePath, destinationPath) {
    await assertPathIsUnused(destinationPath);
    await translateStorageErrors(() => FileSystem.moveFile(sourcePath, destinationPath));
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

  writeBytes: (path, bytes) => translateStorageErrors(() => new File(toFileUri(path)).write(bytes)),

  // On iOS, `File.write` with `append` raises an Objective-C exception on a full disk.
  appendBytes: (path, bytes) =>
    translateStorageErrors(() =>
      withFileHandle(path, FileMode.Append, (handle) => handle.writeBytes(bytes)),
    ),

  computeSha256: (path) => FileSystem.hash(path, 'sha256'),

  getFreeByteCount: async () => (await FileSystem.getFSInfo()).freeSpace,

  getDisplayUri: async (path) => toFileUri(path),
};
