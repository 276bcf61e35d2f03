import {
  deletePendingSaveRow,
  listPendingSaves,
  upsertPendingSave,
} from '../../database/pendingSaveQueries';
import type { PendingSave } from '../../database/pendingTypes';
import { AppError } from '../../domain/errors/AppError';
import type { Photo } from '../../domain/types';
import type { ServiceContext } from '../context';
import {
  getParentDirectory,
  getRelativeOriginalPath,
  resolveEvidencePath,
  resolveStoredPath,
  toStoredPath,
} from '../paths';
import { commitThenRemoveFiles, toEvidencePath } from '../pendingDeletions';
import { commitPhoto } from './commitPhoto';
import { buildDerivedImagesInBackground } from './derivedImages';
import { checkDestination } from './photoRules';

// Every function here must run inside `context.photoQueue`.

function getOriginalPaths({ rentalId, photoId, draft }: PendingSave) {
  const filePath = getRelativeOriginalPath(rentalId, photoId, draft.mimeType);
  return { filePath, partialPath: `${filePath}.partial` };
}

/** Copies the source to its final name, unless an earlier attempt did. Returns its SHA-256. */
async function storeOriginal(context: ServiceContext, save: PendingSave): Promise<string> {
  const { files } = context.platform;
  const relativePaths = getOriginalPaths(save);
  const finalPath = resolveEvidencePath(context, relativePaths.filePath);
  if (await files.getFileInfo(finalPath)) {
    return files.computeSha256(finalPath);
  }

  const sourcePath = resolveStoredPath(context, save.sourcePath);
  if (!(await files.getFileInfo(sourcePath))) {
    throw new AppError('photoFileMissing', `No file exists at ${sourcePath}`);
  }
  const partialPath = resolveEvidencePath(context, relativePaths.partialPath);
  await files.makeDirectory(getParentDirectory(finalPath));
  await files.remove(partialPath);
  await files.copyFile(sourcePath, partialPath);
  const copiedByteLength = (await files.getFileInfo(partialPath))?.byteLength;
  if (copiedByteLength !== save.draft.byteLength) {
    throw new Error(`Copied ${copiedByteLength} of ${save.draft.byteLength} bytes`);
  }
  const sha256 = await files.computeSha256(partialPath);
  await files.moveFile(partialPath, finalPath);
  return sha256;
}

/** The steps after the pending record is committed. It can be repeated after any failure. */
export async function completePendingSave(
  context: ServiceContext,
  save: PendingSave,
): Promise<Photo> {
  const sha256 = await storeOriginal(context, save);
  const { filePath } = getOriginalPaths(save);
  const photo = await commitThenRemoveFiles(context, async (tx, scheduleDeletion) => {
    await deletePendingSaveRow(tx, save.photoId);
    scheduleDeletion([save.sourcePath]);
    return commitPhoto(context, tx, save, { filePath, sha256 });
  });
  buildDerivedImagesInBackground(context, photo);
  return photo;
}

/** The save order. After a failure, the pending record and the source file remain. */
export async function runSave(context: ServiceContext, save: PendingSave): Promise<Photo> {
  await context.database.transaction(async (tx) => {
    await checkDestination(tx, save);
    await upsertPendingSave(tx, save);
  });
  return completePendingSave(context, save);
}

/** Removes the camera's or the picker's copy, with any unfinished save of it. */
export function discardSource(context: ServiceContext, sourcePath: string): Promise<void> {
  return commitThenRemoveFiles(context, async (tx, scheduleDeletion) => {
    const saves = (await listPendingSaves(tx)).filter(
      (save) => resolveStoredPath(context, save.sourcePath) === sourcePath,
    );
    for (const save of saves) {
      const { filePath, partialPath } = getOriginalPaths(save);
      await deletePendingSaveRow(tx, save.photoId);
      scheduleDeletion([toEvidencePath(filePath), toEvidencePath(partialPath)]);
    }
    scheduleDeletion([toStoredPath(context, sourcePath)]);
  });
}
