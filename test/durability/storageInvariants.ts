import { existsSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

import { listPendingDeletions } from '../../src/database/pendingDeletionQueries';
import { listPendingSaves } from '../../src/database/pendingSaveQueries';
import type { RentalRecord } from '../../src/domain/types';
import type { ServiceContext } from '../../src/services/context';
import { getExportPaths } from '../../src/services/exports/exportFiles';
import { DERIVED_IMAGE_SIZES, getRelativeDerivedPath } from '../../src/services/paths';
import { computeSha256 } from '../support/computeSha256';
import { listFiles } from '../support/listFiles';
import { hasValidChecksums, isDerComplete, isJpegComplete, isPdfComplete } from './fileChecks';

/** The spec's definition, independent of the app's code. */
export function computeExpectedManifestHash(photos): string {
  const sortedFields = photos
    .map(({ slotKey, capturedAt, sha256 }) => [slotKey, capturedAt, sha256].join(' '))
    .sort()
    .map((sortKey) => sortKey.split(' '));
  const lines = sortedFields.map(([slotKey, at, sha256]) => `${slotKey}|${sha256}|${at}`);
  return computeSha256(lines.join('\n'));
}

function getStoredPhotos({ photos, replacedPhotos }: RentalRecord) {
  return [...photos, ...replacedPhotos].filter(({ filePath }) => filePath !== null);
}

function* findHashViolations(record: RentalRecord) {
  for (const { id, manifestHash } of record.photoSets.filter(({ finishedAt }) => finishedAt)) {
    const photos = record.photos.filter(({ photoSetId }) => photoSetId === id);
    if (manifestHash !== computeExpectedManifestHash(photos)) {
      yield `The manifestHash of photo set ${id} does not match its photos`;
    }
  }
}

/** Each file that the rows account for, by absolute path, with a test of its content. */
function getExpectedFiles(context: ServiceContext, record: RentalRecord) {
  const resolvePath = (path: string) => `${context.platform.files.evidenceDirectory}/${path}`;
  const originals = getStoredPhotos(record).map(({ filePath, sha256 }) => ({
    path: resolvePath(filePath),
    isRequired: true,
    isIntact: (bytes: Buffer) => computeSha256(bytes) === sha256,
  }));
  const tokens = record.timestamps
    .filter(({ tokenPath }) => tokenPath !== null)
    .map(({ tokenPath }) => ({
      path: resolvePath(tokenPath),
      isRequired: true,
      isIntact: isDerComplete,
    }));
  const derivedImages = getStoredPhotos(record).flatMap(({ filePath }) =>
    DERIVED_IMAGE_SIZES.map((size) => ({
      path: resolvePath(getRelativeDerivedPath(filePath, size)),
      isRequired: false,
      isIntact: isJpegComplete,
    })),
  );
  const exportedFiles = record.exports.flatMap((rentalExport) => {
    const { pdfPath, zipPath } = getExportPaths(context, rentalExport);
    return [
      { path: pdfPath, isRequired: false, isIntact: isPdfComplete },
      { path: zipPath, isRequired: false, isIntact: hasValidChecksums },
    ];
  });
  return [...originals, ...tokens, ...derivedImages, ...exportedFiles];
}

function listStoredFiles({ platform: { files } }: ServiceContext): string[] {
  return [`${files.evidenceDirectory}/rentals`, files.cacheDirectory]
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => listFiles(directory).map((path) => `${directory}/${path}`));
}

function* findFileViolations(context: ServiceContext, records: RentalRecord[]) {
  const describePath = (path) => relative(`${context.platform.files.cacheDirectory}/..`, path);
  const unexpectedPaths = new Set(listStoredFiles(context));
  const expectedFiles = records.flatMap((record) => getExpectedFiles(context, record));
  for (const { path, isRequired, isIntact } of expectedFiles) {
    const isPresent = unexpectedPaths.delete(path);
    if (isPresent && !isIntact(readFileSync(path))) {
      yield `Corrupt file: ${describePath(path)}`;
    } else if (!isPresent && isRequired) {
      yield `Missing file: ${describePath(path)}`;
    }
  }
  for (const path of unexpectedPaths) {
    yield `Leftover file: ${describePath(path)}`;
  }
}

/** Describes every difference between the rows and the files. Empty if storage is consistent. */
export async function findStorageViolations(context: ServiceContext, records: RentalRecord[]) {
  const pendingRows = await context.database.read(async (tx) => [
    ...(await listPendingSaves(tx)),
    ...(await listPendingDeletions(tx)),
  ]);
  return [
    ...findFileViolations(context, records),
    ...records.flatMap((record) => [...findHashViolations(record)]),
    ...pendingRows.map((row) => `Pending row: ${JSON.stringify(row)}`),
  ];
}
