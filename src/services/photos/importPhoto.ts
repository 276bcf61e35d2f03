import type { PhotoDraft } from '../../database/pendingTypes';
import { resolveImportTime } from '../../domain/importTime';
import { parseInput } from '../../domain/parseInput';
import { NO_LOCATION } from '../../domain/photoLocation';
import { type PhotoDestination, photoDestinationSchema } from '../../domain/photoTarget';
import type { Photo } from '../../domain/types';
import { inspectPhotoFile } from '../../evidence/photoFile/inspectPhotoFile';
import type { ServiceContext } from '../context';
import { createId } from '../createId';
import { toStoredPath } from '../paths';
import { discardSource, runSave } from './pendingSaves';
import { assertDestinationAvailable } from './photoRules';

async function createDraft(context: ServiceContext, pickedPath: string): Promise<PhotoDraft> {
  const { files, clock } = context.platform;
  const { fields, exif } = await inspectPhotoFile(files, pickedPath, 'imported');
  return {
    ...fields,
    ...resolveImportTime(exif, clock),
    ...NO_LOCATION,
    ...exif.position,
    source: 'imported',
    savedAt: clock.now().toISOString(),
  };
}

async function discardPickedFile(context: ServiceContext, pickedPath: string): Promise<void> {
  try {
    await discardSource(context, pickedPath);
  } catch {
    // On a full disk the deletion cannot be recorded, but the file can still be removed.
    await context.platform.files.remove(pickedPath);
  }
}

/** Opens the photo picker and stores its file byte for byte. Null if the renter cancels. */
export async function importPhoto(
  context: ServiceContext,
  input: PhotoDestination,
): Promise<Photo | null> {
  const destination = parseInput(photoDestinationSchema, input);
  // Refuses before the renter has spent time in the picker.
  await context.database.read((tx) => assertDestinationAvailable(tx, destination));
  const pickedPath = await context.platform.filePicker.pickPhoto();
  if (pickedPath === null) {
    return null;
  }

  return context.photoQueue(async () => {
    try {
      return await runSave(context, {
        ...destination,
        photoId: createId(),
        sourcePath: toStoredPath(context, pickedPath),
        draft: await createDraft(context, pickedPath),
      });
    } catch (error) {
      // The gallery still has the photo, so the picker's copy is not needed for a retry.
      await discardPickedFile(context, pickedPath).catch(() => undefined);
      throw error;
    }
  });
}
