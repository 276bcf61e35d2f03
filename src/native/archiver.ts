import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../platform/files';
import { fileStorage } from './fileStorage';
import { translateStorageErrors } from './storageErrors';

export const archiver: Archiver = {
  async createZip(sourceDirectory, zipPath, signal) {
    // Android adds to an existing archive instead of replacing it.
    await fileStorage.remove(zipPath);
    await translateStorageErrors(() =>
      zip(sourceDirectory, zipPath, { compressionLevel: NO_COMPRESSION, signal }),
    );
  },

  async listEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, isDirectory, size }) => ({
      path,
      isDirectory,
      unpackedByteLength: size,
    }));
  },

  async extractZip(zipPath, outputDirectory, entryPaths) {
    // The library rejects an empty selection.
    if (entryPaths?.length !== 0) {
      await translateStorageErrors(() => unzip(zipPath, outputDirectory, { entries: entryPaths }));
    }
  },
};
