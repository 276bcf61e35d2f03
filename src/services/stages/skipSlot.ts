import { listSlotPhotos } from '../../database/photoQueries';
import { getLatestPhotoSet, updatePhotoSetRow } from '../../database/photoSetQueries';
import { getStages } from '../../database/stageQueries';
import { findCurrentPhoto } from '../../domain/replacement';
import type { SlotKey } from '../../domain/slots';
import { advanceSlotProgress, assertStageAvailable } from '../../domain/stageRules';
import type { StageKind } from '../../domain/types';
import type { ServiceContext } from '../context';

export interface SkipSlotInput {
  rentalId: string;
  stageKind: StageKind;
  slotKey: SlotKey;
}

/** A slot that has a photo keeps it. A skip starts neither a stage nor an addendum. */
export function skipSlot(
  context: ServiceContext,
  { rentalId, stageKind, slotKey }: SkipSlotInput,
): Promise<void> {
  return context.photoQueue(() =>
    context.database.transaction(async (tx) => {
      const stages = await getStages(tx, rentalId);
      assertStageAvailable(stages, stageKind);
      const photoSet = await getLatestPhotoSet(tx, stages[stageKind].id);
      if (photoSet.finishedAt !== null) {
        return;
      }
      const photo = findCurrentPhoto(await listSlotPhotos(tx, photoSet.id, slotKey));
      const progress = advanceSlotProgress(photoSet, slotKey, photo ? 'taken' : 'skipped');
      await updatePhotoSetRow(tx, photoSet.id, progress);
    }),
  );
}
