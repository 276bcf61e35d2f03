import { execFile } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { withScratchDirectory } from '../node/withScratchDirectory';
import type { SampleSetName } from '../shared/previewProtocol';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');

/** An edit below one of these makes the cached archives stale. */
const SOURCE_DIRECTORIES = ['src/database/migrations', 'dev/samples', 'dev/scenes'];

const cachedArchives = new Map<SampleSetName, { editTimeMs: number; bytes: Promise<Uint8Array> }>();

async function getLastEditTimeMs(relativeDirectory: string): Promise<number> {
  const directory = join(REPOSITORY_DIRECTORY, relativeDirectory);
  const paths = await readdir(directory, { recursive: true });
  const allStats = await Promise.all(paths.map((path) => stat(join(directory, path))));
  return Math.max(...allStats.map((stats) => stats.mtimeMs));
}

/** A child process loads the current source, which this long-lived process would cache. */
function buildArchive(name: SampleSetName): Promise<Uint8Array> {
  return withScratchDirectory('samples', async (directory) => {
    const zipPath = join(directory, 'device.zip');
    const script = join(__dirname, 'writeSampleArchive.ts');
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', script, name, join(directory, 'device'), zipPath],
      { cwd: REPOSITORY_DIRECTORY },
    );
    return readFile(zipPath);
  });
}

/** A ZIP of a simulated device that holds the sample set `name`. */
export async function getSampleArchive(name: SampleSetName): Promise<Uint8Array> {
  const editTimeMs = Math.max(...(await Promise.all(SOURCE_DIRECTORIES.map(getLastEditTimeMs))));
  const cachedArchive = cachedArchives.get(name);
  if (cachedArchive?.editTimeMs === editTimeMs) {
    return cachedArchive.bytes;
  }
  const bytes = buildArchive(name);
  cachedArchives.set(name, { editTimeMs, bytes });
  bytes.catch(() => cachedArchives.delete(name));
  return bytes;
}
