import { bytesToHex } from '@noble/hashes/utils.js';
import { nanoid } from 'nanoid';

import type { ByteRange, FileStorage } from '../../src/platform/files';
import { getParentDirectory } from '../../src/services/paths';
import { getDevicePaths } from '../shared/deviceLayout';
import * as opfs from './opfs';

declare global {
  interface FileSystemFileHandle {
    /** Browsers implement this, but TypeScript's DOM types omit it. */
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const { evidenceDirectory, cacheDirectory } = getDevicePaths(opfs.DEVICE_DIRECTORY);

const displayUris = new Map<string, string>();

async function getDisplayUri(path: string): Promise<string> {
  const file = await opfs.readFile(path);
  const version = `${path}:${file.lastModified}`;
  // The URI refers to a copy, because a URI of the file itself breaks when the file moves.
  const uri = displayUris.get(version) ?? URL.createObjectURL(new Blob([await file.arrayBuffer()]));
  displayUris.set(version, uri);
  return uri;
}

async function getDirectoryByteLength(path: string): Promise<number> {
  const directory = await opfs.ignoreMissing(opfs.getDirectory(path));
  let byteLength = 0;
  for await (const { file } of directory ? opfs.walkFiles(directory) : []) {
    byteLength += file.size;
  }
  return byteLength;
}

async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  const file = await opfs.readFile(path);
  const blob = range ? file.slice(range.offset, range.offset + range.length) : file;
  return new Uint8Array(await blob.arrayBuffer());
}

/** Stores `content` as a camera or a picker does, and returns the path. */
export async function writeTemporaryFile(content: Blob, extension: string): Promise<string> {
  const path = `${cacheDirectory}/${nanoid()}.${extension}`;
  await opfs.writeFile(path, content);
  return path;
}

export const browserFileStorage: FileStorage = {
  evidenceDirectory,
  cacheDirectory,
  async createDirectory(path) {
    await opfs.getDirectory(path, { create: true });
  },
  async copyFile(sourcePath, destinationPath) {
    await opfs.assertAbsent(destinationPath);
    await opfs.writeFile(destinationPath, await opfs.readFile(sourcePath));
  },
  async moveFile(sourcePath, destinationPath) {
    await opfs.assertAbsent(destinationPath);
    const directory = await opfs.getDirectory(getParentDirectory(destinationPath));
    await (await opfs.getFileHandle(sourcePath)).move(directory, opfs.getFileName(destinationPath));
  },
  remove: opfs.removeEntry,
  async getFileInfo(path) {
    const file = await opfs.ignoreMissing(opfs.readFile(path));
    return file && { byteLength: file.size, modifiedAt: new Date(file.lastModified) };
  },
  getDirectoryByteLength,
  readBytes,
  writeBytes: opfs.writeFile,
  async appendBytes(path, bytes) {
    await opfs.writeFile(path, new Blob([await opfs.readFile(path), bytes as BlobPart]));
  },
  async computeSha256(path) {
    const content = await (await opfs.readFile(path)).arrayBuffer();
    return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content)));
  },
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getDisplayUri,
};
