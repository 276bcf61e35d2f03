import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';
import yazl from 'yazl';

import type { ArchiveEntry, Archiver } from '../../src/platform/files';
import { mapStorageFull } from './fileErrors';
import { listFiles } from './nodeFileStorage';

async function createZip(sourceDirectory: string, zipPath: string, signal?: AbortSignal) {
  const paths = await listFiles(sourceDirectory);
  const zip = new yazl.ZipFile();
  const readFailure = new Promise((_resolve, reject) => zip.on('error', reject));
  paths.forEach((path) => zip.addFile(`${sourceDirectory}/${path}`, path, { compress: false }));
  zip.end();
  const write = pipeline(zip.outputStream, createWriteStream(zipPath), { signal });
  await mapStorageFull(Promise.race([write, readFailure]));
}

/** Names are read as UTF-8 with or without the flag, and an unsafe name is left to the caller. */
async function* readEntries(zipPath: string, validateEntrySizes: boolean) {
  const zip = await yauzl.openPromise(zipPath, { decodeStrings: false, validateEntrySizes });
  for await (const entry of zip.eachEntry()) {
    yield {
      path: entry.fileNameRaw.toString('utf8'),
      unpackedByteLength: entry.uncompressedSize,
      openStream: () => zip.openReadStreamPromise(entry),
    };
  }
}

async function listEntries(zipPath: string): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  for await (const { path, unpackedByteLength } of readEntries(zipPath, false)) {
    entries.push({ path, isDirectory: path.endsWith('/'), unpackedByteLength });
  }
  return entries;
}

async function extractZip(zipPath: string, outputDirectory: string, entryPaths?: string[]) {
  for await (const { path, openStream } of readEntries(zipPath, true)) {
    if (path.endsWith('/') || (entryPaths && !entryPaths.includes(path))) {
      continue;
    }
    const nameError = yauzl.validateFileName(path);
    if (nameError) {
      throw new Error(`Unsafe entry name: ${nameError}`);
    }
    const outputPath = `${outputDirectory}/${path}`;
    await mkdir(dirname(outputPath), { recursive: true });
    await pipeline(await openStream(), createWriteStream(outputPath));
  }
}

export const nodeArchiver: Archiver = {
  createZip,
  listEntries,
  extractZip: (...args) => mapStorageFull(extractZip(...args)),
};
