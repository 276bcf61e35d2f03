import { MEGABYTE } from '../../domain/limits';
import type { Manifest } from '../../evidence/package/manifestSchema';
import {
  CHECKSUMS_PATH,
  getManifestTextPath,
  getTokenPath,
} from '../../evidence/package/packageLayout';
import type { FileStorage } from '../../platform/files';
import type { ExtractedPackage } from './extractedPackage';
import { type PackageListing, ROOT_FILE_PATHS } from './packageEntries';
import type { PackageProblem } from './types';

const MAX_CHECKSUMS_BYTES = MEGABYTE;

/** A line of `sha256sum` output: the hash, a space, the mode character and an ASCII path. */
const CHECKSUM_LINE_PATTERN = /^([0-9a-f]{64}) [ *]([ -~]+)$/;

const REASONS = {
  missing: 'It is missing from the package.',
  unexpected: 'It is not part of the package as it was exported.',
  altered: 'It has changed: its contents don’t match its fingerprint.',
  unlisted: `It is not listed in ${CHECKSUMS_PATH}.`,
  wrongChecksum: `Its contents don’t match its fingerprint in ${CHECKSUMS_PATH}.`,
};

interface FileVerification {
  files: FileStorage;
  listing: PackageListing;
  extracted: ExtractedPackage;
  /** Without a manifest, files are compared with SHA256SUMS alone. */
  manifest: Manifest | null;
}

/** Hashes every file once, and reports at most one problem for each. */
export async function verifyFiles(verification: FileVerification): Promise<PackageProblem[]> {
  const { files, listing, extracted, manifest } = verification;
  const checksums = await readChecksums(extracted);
  const manifestHashes = getExpectedFiles(manifest);
  const expectedPaths = new Set([...manifestHashes.keys(), ...(checksums?.keys() ?? [])]);

  async function findReason(path: string): Promise<string | null> {
    const absolutePath = await extracted.findAbsolutePath(path);
    if (absolutePath === null) {
      return REASONS.missing;
    }
    if (manifest && !manifestHashes.has(path)) {
      return REASONS.unexpected;
    }
    if (path === CHECKSUMS_PATH) {
      return checksums ? null : 'It can’t be read.';
    }
    const sha256 = await files.computeSha256(absolutePath);
    if (sha256 !== (manifestHashes.get(path) ?? sha256)) {
      return REASONS.altered;
    }
    return checksums && findChecksumReason(checksums.get(path), sha256);
  }

  const problems = listing.outsidePaths.map((path) => ({ path, reason: REASONS.unexpected }));
  for (const path of new Set([...expectedPaths, ...listing.entries.keys()])) {
    const reason = await findReason(path);
    if (reason !== null) {
      problems.push({ path, reason });
    }
  }
  return problems;
}

function findChecksumReason(listedSha256: string | undefined, sha256: string): string | null {
  if (listedSha256 === undefined) {
    return REASONS.unlisted;
  }
  return listedSha256 === sha256 ? null : REASONS.wrongChecksum;
}

/** Every file that the package must hold, with its SHA-256 where the manifest determines it. */
function getExpectedFiles(manifest: Manifest | null): Map<string, string | null> {
  const expectedFiles = new Map<string, string | null>(ROOT_FILE_PATHS.map((path) => [path, null]));
  const { photos = [], photoSets = [] } = manifest ?? {};
  for (const { file, sha256 } of photos) {
    if (file !== null) {
      expectedFiles.set(file, sha256);
    }
  }
  for (const { name, manifestHash, timestamp } of photoSets) {
    if (manifestHash !== null) {
      expectedFiles.set(getManifestTextPath(name), manifestHash);
    }
    if (timestamp?.status === 'granted') {
      expectedFiles.set(getTokenPath(name), null);
    }
  }
  return expectedFiles;
}

/** Hashes by path. Null if the file is missing or any of its lines is malformed. */
async function readChecksums(extracted: ExtractedPackage): Promise<Map<string, string> | null> {
  const bytes = await extracted.readBytes(CHECKSUMS_PATH, MAX_CHECKSUMS_BYTES);
  if (!bytes) {
    return null;
  }
  const checksums = new Map<string, string>();
  for (const line of new TextDecoder().decode(bytes).split(/\r?\n/).filter(Boolean)) {
    const [, sha256, path] = CHECKSUM_LINE_PATTERN.exec(line) ?? [];
    if (sha256 === undefined || path === undefined || checksums.has(path)) {
      return null;
    }
    checksums.set(path, sha256);
  }
  return checksums;
}
