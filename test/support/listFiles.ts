import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

/** The files below `directory`, relative to it and sorted. */
export function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}
