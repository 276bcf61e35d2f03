import { AppError } from '../../domain/errors/AppError';
import { MAX_PACKAGE_ENTRIES, MAX_PACKAGE_UNPACKED_BYTES } from '../../domain/limits';
import {
  CHECKSUMS_PATH,
  INSTRUCTIONS_PATH,
  MANIFEST_CSV_PATH,
  MANIFEST_JSON_PATH,
  REPORT_PATH,
} from '../../evidence/package/packageLayout';
import type { ArchiveEntry } from '../../platform/files';

/** The files at the root of every package. */
export const ROOT_FILE_PATHS = [
  MANIFEST_JSON_PATH,
  MANIFEST_CSV_PATH,
  CHECKSUMS_PATH,
  INSTRUCTIONS_PATH,
  REPORT_PATH,
];

/** A majority, so that a package that has lost a file is reported as incomplete, not as foreign. */
const MIN_ROOT_FILE_COUNT = 3;

/** What macOS and Windows add to a directory that is opened or zipped. */
const SYSTEM_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;

export interface PackageListing {
  /** The package's files, by their path relative to the package root. */
  entries: Map<string, ArchiveEntry>;
  /** Files elsewhere in the ZIP, when the package root is one of its directories. */
  outsidePaths: string[];
}

/** Locates the package among a ZIP's entries. Throws an AppError if the ZIP must not be extracted. */
export function createPackageListing(archiveEntries: ArchiveEntry[]): PackageListing {
  assertWithinLimits(archiveEntries);
  archiveEntries.forEach(({ path }) => assertSafePath(path));
  const fileEntries = archiveEntries.filter(
    ({ path, isDirectory }) => !isDirectory && !SYSTEM_METADATA_PATTERN.test(path),
  );
  const paths = fileEntries.map(({ path }) => normalizePath(path));
  assertUniquePaths(paths);

  const rootPrefix = getRootPrefix(paths);
  const listing: PackageListing = { entries: new Map(), outsidePaths: [] };
  for (const entry of fileEntries) {
    const path = normalizePath(entry.path);
    if (path.startsWith(rootPrefix)) {
      listing.entries.set(path.slice(rootPrefix.length), entry);
    } else {
      listing.outsidePaths.push(path);
    }
  }
  return listing;
}

export function sumUnpackedByteLength(entries: ArchiveEntry[]): number {
  return entries.reduce((sum, { unpackedByteLength }) => sum + unpackedByteLength, 0);
}

/** Drops the `.` and empty segments that some ZIP tools write. */
export function normalizePath(path: string): string {
  return path
    .split('/')
    .filter((segment) => segment !== '' && segment !== '.')
    .join('/');
}

function assertWithinLimits(entries: ArchiveEntry[]): void {
  if (entries.length > MAX_PACKAGE_ENTRIES) {
    const message = `The ZIP has ${entries.length} entries; the limit is ${MAX_PACKAGE_ENTRIES}`;
    throw new AppError('packageTooManyEntries', message);
  }
  const byteLength = sumUnpackedByteLength(entries);
  if (byteLength > MAX_PACKAGE_UNPACKED_BYTES) {
    const message = `The ZIP unpacks to ${byteLength} bytes; the limit is ${MAX_PACKAGE_UNPACKED_BYTES}`;
    throw new AppError('packageTooLarge', message);
  }
}

function assertSafePath(path: string): void {
  if (UNSAFE_PATH_PATTERN.test(path)) {
    throw new AppError('packageUnsafePath', `Entry ${JSON.stringify(path)} leaves the ZIP root`);
  }
  // Extractors disagree on whether a backslash separates directories.
  if (path.includes('\\')) {
    throw new AppError('packageBackslashPath', `Entry ${JSON.stringify(path)} has a backslash`);
  }
}

/** Compares as a case-insensitive file system does, where one entry would overwrite the other. */
function assertUniquePaths(paths: string[]): void {
  const seenKeys = new Set<string>();
  for (const path of paths) {
    const key = path.normalize().toLowerCase();
    if (seenKeys.has(key)) {
      throw new AppError('packageDuplicateEntry', `Entry ${JSON.stringify(path)} occurs twice`);
    }
    seenKeys.add(key);
  }
}

/** Empty for a package as exported; the directory and a slash for one that was zipped again. */
function getRootPrefix(paths: string[]): string {
  const pathSet = new Set(paths);
  const directoryPrefixes = new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/') + 1)));
  const [rootPrefix, ...otherPrefixes] = [...directoryPrefixes].filter(
    (prefix) =>
      ROOT_FILE_PATHS.filter((path) => pathSet.has(prefix + path)).length >= MIN_ROOT_FILE_COUNT,
  );
  if (otherPrefixes.length > 0) {
    throw new AppError('packageMultiple', `The ZIP has ${otherPrefixes.length + 1} package roots`);
  }
  if (rootPrefix === undefined) {
    const code = paths.some((path) => /\.zip$/i.test(path)) ? 'packageNested' : 'packageForeign';
    throw new AppError(code, `No directory of the ZIP holds ${ROOT_FILE_PATHS.join(', ')}`);
  }
  return rootPrefix;
}
