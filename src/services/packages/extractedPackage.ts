import { AppError } from '../../domain/errors/AppError';
import type { ArchiveEntry, FileStorage } from '../../platform/files';
import type { ServicePlatform } from '../../platform/ServicePlatform';
import { normalizePath, type PackageListing } from './packageEntries';

/** Verification needs no database, so the command line runs it too. */
export type PackageIo = Pick<ServicePlatform, 'files' | 'archiver'>;

/** A package's files on disk. Each method takes a path relative to the package root. */
export interface ExtractedPackage {
  /** Null if the package has no such file. */
  findAbsolutePath(path: string): Promise<string | null>;
  /** Null if the package has no such file, or if it is larger than `maxByteLength`. */
  readBytes(path: string, maxByteLength: number): Promise<Uint8Array | null>;
}

export interface Extraction {
  zipPath: string;
  listing: PackageListing;
  outputDirectory: string;
  /** Defaults to the whole ZIP. */
  entries?: ArchiveEntry[];
}

export async function listArchiveEntries(
  { files, archiver }: PackageIo,
  zipPath: string,
): Promise<ArchiveEntry[]> {
  if (!(await files.getFileInfo(zipPath))) {
    throw new AppError('packageMissing', `No file exists at ${zipPath}`);
  }
  try {
    return await archiver.listEntries(zipPath);
  } catch (error) {
    throw new AppError('packageNotZip', `Listing the ZIP failed: ${error}`, { cause: error });
  }
}

export async function extractPackage(
  { files, archiver }: PackageIo,
  { zipPath, listing, outputDirectory, entries }: Extraction,
): Promise<ExtractedPackage> {
  await files.createDirectory(outputDirectory);
  try {
    const entryPaths = entries?.map(({ path }) => path);
    await archiver.extractZip(zipPath, outputDirectory, entryPaths);
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('packageDamaged', `Extracting the ZIP failed: ${error}`, { cause: error });
  }
  return createExtractedPackage(files, listing, outputDirectory);
}

function createExtractedPackage(
  files: FileStorage,
  listing: PackageListing,
  directory: string,
): ExtractedPackage {
  // Only a listed entry yields a path, so a name in a manifest can never reach outside `directory`.
  async function findFile(path: string) {
    const entry = listing.entries.get(path);
    if (!entry) {
      return null;
    }
    const absolutePath = `${directory}/${normalizePath(entry.path)}`;
    const info = await files.getFileInfo(absolutePath);
    if (!info) {
      throw new AppError('packageDamaged', `Entry ${JSON.stringify(entry.path)} was not extracted`);
    }
    return { absolutePath, byteLength: info.byteLength };
  }

  return {
    findAbsolutePath: async (path) => (await findFile(path))?.absolutePath ?? null,
    readBytes: async (path, maxByteLength) => {
      const file = await findFile(path);
      return file && file.byteLength <= maxByteLength ? files.readBytes(file.absolutePath) : null;
    },
  };
}
