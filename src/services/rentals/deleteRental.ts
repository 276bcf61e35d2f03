import { listPendingSaves } from '../../database/pendingSaveQueries';
import { deleteRentalRow } from '../../database/rentalQueries';
import type { ServiceContext } from '../context';
import {
  getExportDirectory,
  getRelativeRentalDirectory,
  toEvidencePath,
  toStoredPath,
} from '../paths';
import { commitThenRemoveFiles } from '../pendingDeletions';

/** Removes the rental's rows, files and exports. Succeeds if the rental does not exist. */
export function deleteRental(
  context: ServiceContext,
  { rentalId }: { rentalId: string },
): Promise<void> {
  return context.photoQueue(() =>
    commitThenRemoveFiles(context, async (tx, scheduleDeletion) => {
      const failedSaves = (await listPendingSaves(tx)).filter((save) => save.rentalId === rentalId);
      await deleteRentalRow(tx, rentalId);
      scheduleDeletion([
        toEvidencePath(getRelativeRentalDirectory(rentalId)),
        toStoredPath(context, getExportDirectory(context, rentalId)),
        ...failedSaves.map(({ sourcePath }) => sourcePath),
      ]);
    }),
  );
}
