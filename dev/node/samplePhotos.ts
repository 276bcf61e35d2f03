import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The sorted paths of the JPEGs in SAMPLE_PHOTO_DIRECTORY; none if the variable is not set. */
export async function listSamplePhotos(): Promise<string[]> {
  const directory = process.env.SAMPLE_PHOTO_DIRECTORY;
  if (!directory) {
    return [];
  }
  const names = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name));
  if (names.length === 0) {
    throw new Error(`SAMPLE_PHOTO_DIRECTORY holds no JPEG: ${directory}`);
  }
  return names.sort().map((name) => join(directory, name));
}
