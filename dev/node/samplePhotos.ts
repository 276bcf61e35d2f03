import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The sorted paths of the JPEGs in `directory`; none if no directory is configured. */
export async function listSamplePhotos(
  directory = process.env.SAMPLE_PHOTO_DIRECTORY,
): Promise<string[]> {
  if (!directory) {
    return [];
  }
  const names = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name));
  if (names.length === 0) {
    throw new Error(`No JPEG in ${directory}`);
  }
  return names.sort().map((name) => join(directory, name));
}
