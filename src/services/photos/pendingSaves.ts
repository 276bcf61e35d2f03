import type { Transaction } from '../../database/database';
import {
  deletePendingSaveRow,
  listPendingSaves,
  upsertPendingSave,
} from '../../database/pendingSaveQueries';
import type { PendingSave, StoredPath } from '../../database/pendingTypes';
import { AppError } from '../../domain/errors/AppError';
import { isMultiPhotoSlot } from '../../domain/slots';
import type { Photo } from '../../domain/types';
import type { ServiceContext } from '../context';
import {
  getParentDirectory,
  getRelativeOriginalPath,
  resolveEvidencePath,
  resolveStoredPath,
  toEvidencePath,
  toStoredPath,
} from '../paths';
import { commitThenRemoveFiles } from '../pendingDeletions';
import { commitPhoto } from './commitPhoto';
import { buildDerivedImagesInBackground } from './derivedImages';
import { assertDestinationAvailable } from './photoRules';

// Every function here must run inside `context.photoQueue`.

function getSavePaths({ rentalId, photoId, draft }: PendingSave) {
  const filePath = getRelativeOriginalPath(rentalId, photoId, draft.mimeType);
  return { filePath, partialPath: `${filePath}.partial` };
}

/** Copies the source to its final name, unless an earlier attempt did. Returns its SHA-256. */
async function storeOriginal(context: ServiceContext, save: PendingSave): Promise<string> {
  const { files } = context.platform;
  const relativePaths = getSavePaths(save);
  const finalPath = resolveEvidencePath(context, relativePaths.filePath);
  if (await files.getFileInfo(finalPath)) {
    return files.computeSha256(finalPath);
  }

  const sourcePath = resolveStoredPath(context, save.sourcePath);
  if (!(await files.getFileInfo(sourcePath))) {
    throw new AppError('photoFileMissing', `No file exists at ${sourcePath}`);
  }
  const partialPath = resolveEvidencePath(context, relativePaths.partialPath);
  await files.createDirectory(getParentDirectory(finalPath));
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

/** Deletes the records of `saves`, and returns the paths of every file that they can have left. */
async function cancelSaves(tx: Transaction, saves: PendingSave[]): Promise<StoredPath[]> {
  const paths: StoredPath[] = [];
  for (const save of saves) {
    const { filePath, partialPath } = getSavePaths(save);
    await deletePendingSaveRow(tx, save.photoId);
    paths.push(toEvidencePath(filePath), toEvidencePath(partialPath), save.sourcePath);
  }
  return paths;
}

/** The failed saves that `save` retakes. Record order decides, as the clock can be set back. */
async function listSupersededSaves(tx: Transaction, save: PendingSave): Promise<PendingSave[]> {
  if (isMultiPhotoSlot(save.target.slotKey)) {
    return [];
  }
  const slotSaves = (await listPendingSaves(tx)).filter(
    ({ rentalId, stageKind, target }) =>
      rentalId === save.rentalId &&
      stageKind === save.stageKind &&
      target.slotKey === save.target.slotKey,
  );
  const saveIndex = slotSaves.findIndex(({ photoId }) => photoId === save.photoId);
  return slotSaves.filter((_save, index) => index < saveIndex);
}

/** The steps after the pending record is committed. It can be repeated after any failure. */
export async function completePendingSave(
  context: ServiceContext,
  save: PendingSave,
): Promise<Photo> {
  const sha256 = await storeOriginal(context, save);
  const { filePath } = getSavePaths(save);
  const photo = await commitThenRemoveFiles(context, async (tx, scheduleDeletion) => {
    scheduleDeletion(await cancelSaves(tx, await listSupersededSaves(tx, save)));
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
    await assertDestinationAvailable(tx, save);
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
    scheduleDeletion(
      saves.length > 0 ? await cancelSaves(tx, saves) : [toStoredPath(context, sourcePath)],
    );
  });
}
