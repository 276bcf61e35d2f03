import pLimit from 'p-limit';

import { getOmittedReason } from '../../domain/exportOptions';
import type { Photo } from '../../domain/types';
import { getOriginalPaths } from '../../evidence/package/originalPaths';
import { getParentDirectory, resolveEvidencePath } from '../paths';
import { type ExportJob, throwIfAborted } from './exportJob';
import { settleAll } from './settleAll';

const MAX_CONCURRENT_ORIGINALS = 4;

export class UnreadableOriginalsError extends Error {
  readonly photoIds: string[];

  constructor(photoIds: string[]) {
    super(`The originals of these photos are missing or altered: ${photoIds.join(', ')}`);
    this.name = 'UnreadableOriginalsError';
    this.photoIds = photoIds;
  }
}

/** False also if the file is missing or unreadable. */
function hasExpectedHash({ context }: ExportJob, photo: Photo, path: string): Promise<boolean> {
  return context.platform.files.computeSha256(path).then(
    (sha256) => sha256 === photo.sha256,
    () => false,
  );
}

/** Hashes the staged copy, not the source, so the bytes that ship are the bytes that were checked. */
async function stageOriginal(job: ExportJob, photo: Photo, sourcePath: string, copyPath: string) {
  const { files } = job.context.platform;
  await files.createDirectory(getParentDirectory(copyPath));
  await files.copyFile(sourcePath, copyPath);
  const sha256 = await files.computeSha256(copyPath);
  if (sha256 !== photo.sha256) {
    throw new Error(`The copy of photo ${photo.id} has SHA-256 ${sha256}, not ${photo.sha256}`);
  }
}

async function checkOriginal(job: ExportJob, photo: Photo, packagePath?: string): Promise<boolean> {
  if (photo.filePath === null) {
    return false;
  }
  const sourcePath = resolveEvidencePath(job.context, photo.filePath);
  if (packagePath === undefined) {
    return hasExpectedHash(job, photo, sourcePath);
  }
  try {
    await stageOriginal(job, photo, sourcePath, `${job.stagingDirectory}/${packagePath}`);
    return true;
  } catch (error) {
    // If the original is intact, the copy failed for another reason, such as a full disk.
    if (await hasExpectedHash(job, photo, sourcePath)) {
      throw error;
    }
    return false;
  }
}

/**
 * Hashes the original of each photo in the PDF, and stages those that the ZIP holds. Rejects with
 * `UnreadableOriginalsError` if one is missing or altered and not in `job.unreadablePhotoIds`.
 */
export async function checkOriginals(job: ExportJob): Promise<void> {
  const photos = job.photos.filter(({ id }) => !job.unreadablePhotoIds.includes(id));
  const originalPaths = getOriginalPaths(job.record);
  const limit = pLimit(MAX_CONCURRENT_ORIGINALS);
  const failureController = new AbortController();
  const intactPhotoIds = new Set<string>();
  let checkedCount = 0;

  async function checkPhoto(photo: Photo) {
    throwIfAborted(job.signal);
    throwIfAborted(failureController.signal);
    const isZipped = job.kind === 'fullPackage' && getOmittedReason(photo, job.options) === null;
    if (await checkOriginal(job, photo, isZipped ? originalPaths.get(photo.id) : undefined)) {
      intactPhotoIds.add(photo.id);
    }
    checkedCount += 1;
    job.progress.update('originals', checkedCount / photos.length);
  }

  await settleAll(
    photos.map((photo) => limit(checkPhoto, photo)),
    failureController,
  );
  job.progress.update('originals', 1);
  if (intactPhotoIds.size < photos.length) {
    const photoIds = job.photos.map(({ id }) => id).filter((id) => !intactPhotoIds.has(id));
    throw new UnreadableOriginalsError(photoIds);
  }
}
