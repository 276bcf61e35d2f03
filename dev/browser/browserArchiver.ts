import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver } from '../../src/platform/files';
import { getParentDirectory } from '../../src/services/paths';
import { browserFileStorage } from './browserFileStorage';
import * as opfs from './opfs';

export async function extractZipBytes(
  zip: Uint8Array,
  outputDirectory: string,
  entryPaths?: string[],
): Promise<void> {
  const files = unzipSync(zip, {
    filter: ({ name }) => !name.endsWith('/') && (entryPaths?.includes(name) ?? true),
  });
  // The file system rejects `..` as a name, so no entry can leave `outputDirectory`.
  const writes = Object.entries(files).map(async ([name, bytes]) => {
    const path = `${outputDirectory}/${name}`;
    await opfs.getDirectory(getParentDirectory(path), { create: true });
    await opfs.writeFile(path, bytes);
  });
  await Promise.all(writes);
}

/** Unlike the phone's and Node's archivers, this one holds the whole archive in memory. */
export const browserArchiver: Archiver = {
  async createZip(sourceDirectory, zipPath, signal) {
    const entries: Record<string, Uint8Array> = {};
    for await (const { path, file } of opfs.walkFiles(await opfs.getDirectory(sourceDirectory))) {
      entries[path] = new Uint8Array(await file.arrayBuffer());
      signal?.throwIfAborted();
    }
    await opfs.writeFile(zipPath, zipSync(entries, { level: 0 }));
  },
  async listEntries(zipPath) {
    const entries: ArchiveEntry[] = [];
    unzipSync(await browserFileStorage.readBytes(zipPath), {
      filter({ name, originalSize }) {
        entries.push({
          path: name,
          isDirectory: name.endsWith('/'),
          unpackedByteLength: originalSize,
        });
        return false;
      },
    });
    return entries;
  },
  async extractZip(zipPath, outputDirectory, entryPaths) {
    await extractZipBytes(await browserFileStorage.readBytes(zipPath), outputDirectory, entryPaths);
  },
};
