import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import * as fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { ByteRange, FileStorage } from '../../src/platform/files';
import { getDevicePaths } from '../shared/deviceLayout';
import { findStats, mapStorageFull } from './fileErrors';

/** The `/`-separated paths of the files below `directory`, relative to it and sorted. */
export async function listFiles(directory: string): Promise<string[]> {
  const paths: string[] = [];
  for (const entry of await fs.readdir(directory, { withFileTypes: true })) {
    if (entry.isDirectory()) {
      const childPaths = await listFiles(`${directory}/${entry.name}`);
      paths.push(...childPaths.map((childPath) => `${entry.name}/${childPath}`));
    } else {
      paths.push(entry.name);
    }
  }
  return paths.sort();
}

async function getDirectoryByteLength(directory: string): Promise<number> {
  if (!(await findStats(directory))) {
    return 0;
  }
  const paths = await listFiles(directory);
  const allStats = await Promise.all(paths.map((path) => findStats(`${directory}/${path}`)));
  return allStats.reduce((total, stats) => total + (stats?.size ?? 0), 0);
}

async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  const file = await fs.open(path);
  try {
    const { size } = await file.stat();
    const { offset, length } = range ?? { offset: 0, length: size };
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    await file.read(bytes, 0, bytes.length, offset);
    return bytes;
  } finally {
    await file.close();
  }
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  if (await findStats(destinationPath)) {
    throw new Error(`destinationPath already exists: ${destinationPath}`);
  }
  await mapStorageFull(fs.rename(sourcePath, destinationPath));
}

async function computeSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const { evidenceDirectory, cacheDirectory } = getDevicePaths(rootDirectory);
  return {
    evidenceDirectory,
    cacheDirectory,
    createDirectory: (path) => mapStorageFull(fs.mkdir(path, { recursive: true })),
    copyFile: (sourcePath, destinationPath) =>
      mapStorageFull(fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL)),
    moveFile,
    remove: (path) => fs.rm(path, { recursive: true, force: true }),
    async getFileInfo(path) {
      const stats = await findStats(path);
      return stats?.isFile()
        ? { byteLength: stats.size, modifiedAt: new Date(stats.mtimeMs) }
        : null;
    },
    getDirectoryByteLength,
    readBytes,
    writeBytes: (path, bytes) => mapStorageFull(fs.writeFile(path, bytes)),
    // Without O_CREAT, appending to a missing file fails as it does on a phone.
    appendBytes: (path, bytes) =>
      mapStorageFull(fs.appendFile(path, bytes, { flag: constants.O_WRONLY + constants.O_APPEND })),
    computeSha256,
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getDisplayUri: async (path) => pathToFileURL(path).href,
  };
}
