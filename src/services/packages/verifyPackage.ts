import { AppError } from '../../domain/errors/AppError';
import { MEGABYTE } from '../../domain/limits';
import type { Manifest } from '../../evidence/package/manifestSchema';
import { MANIFEST_JSON_PATH } from '../../evidence/package/packageLayout';
import type { ArchiveEntry } from '../../platform/files';
import { createPackageSummary, groupProblems } from './describeVerification';
import {
  type ExtractedPackage,
  type Extraction,
  extractPackage,
  listArchiveEntries,
  type PackageIo,
} from './extractedPackage';
import { createPackageListing, sumUnpackedByteLength } from './packageEntries';
import { type ParsedManifest, parseManifest } from './parseManifest';
import type { PackageVerification } from './types';
import { verifyFiles } from './verifyFiles';
import { verifyPhotoSet } from './verifyPhotoSet';

/** Twice the size of a manifest with 500 photos whose 2,000-character notes are all escaped. */
const MAX_MANIFEST_BYTES = 16 * MEGABYTE;

/** Room for the restored rows, and for the rest of the phone. */
const FREE_SPACE_MARGIN_BYTES = 20 * MEGABYTE;

export interface VerifiedPackage {
  verification: PackageVerification;
  manifest: Manifest | null;
  /** Valid for as long as the caller keeps `workDirectory`. */
  extracted: ExtractedPackage;
}

/**
 * Extracts the ZIP below `workDirectory` and runs every check. A failed check is part of the
 * result. A ZIP that must not be opened is refused with an AppError, when at most its
 * manifest.json has been extracted.
 */
export async function verifyPackage(
  io: PackageIo,
  zipPath: string,
  workDirectory: string,
): Promise<VerifiedPackage> {
  const archiveEntries = await listArchiveEntries(io, zipPath);
  const listing = createPackageListing(archiveEntries);
  await assertFreeSpace(io, archiveEntries);
  const { manifest, problems } = await readManifest(io, {
    zipPath,
    listing,
    outputDirectory: `${workDirectory}/manifest`,
  });

  const outputDirectory = `${workDirectory}/package`;
  const extracted = await extractPackage(io, { zipPath, listing, outputDirectory });
  const fileProblems = await verifyFiles({ files: io.files, listing, extracted, manifest });
  const setResults = manifest ? await verifyPhotoSets(extracted, manifest) : [];
  const setProblems = setResults.flatMap((result) => result.problems);

  const verification = {
    summary: manifest && createPackageSummary(manifest),
    fileCount: listing.entries.size,
    photoSets: setResults
      .map(({ check }) => check)
      .filter(({ photoCount, timestamp }) => photoCount > 0 || timestamp.status !== 'unfinished'),
    failures: groupProblems([...problems, ...fileProblems, ...setProblems], manifest),
  };
  return { verification, manifest, extracted };
}

async function assertFreeSpace({ files }: PackageIo, entries: ArchiveEntry[]): Promise<void> {
  const requiredByteCount = sumUnpackedByteLength(entries) + FREE_SPACE_MARGIN_BYTES;
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    const message = `Extraction requires ${requiredByteCount} bytes; ${freeByteCount} are free`;
    throw new AppError('packageNoSpace', message);
  }
}

async function readManifest(io: PackageIo, extraction: Extraction): Promise<ParsedManifest> {
  const entry = extraction.listing.entries.get(MANIFEST_JSON_PATH);
  if (!entry) {
    // `verifyFiles` reports the missing file.
    return { manifest: null, problems: [] };
  }
  const extracted = await extractPackage(io, { ...extraction, entries: [entry] });
  return parseManifest(await extracted.readBytes(MANIFEST_JSON_PATH, MAX_MANIFEST_BYTES));
}

function verifyPhotoSets(extracted: ExtractedPackage, manifest: Manifest) {
  return Promise.all(
    manifest.photoSets.map((photoSet) => verifyPhotoSet(extracted, manifest, photoSet)),
  );
}
