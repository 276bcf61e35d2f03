import type { Transaction } from '../../database/database';
import { deleteReplacedPhotoRows, listRentalPhotos } from '../../database/photoQueries';
import { getLatestPhotoSet, updatePhotoSetRow } from '../../database/photoSetQueries';
import { getStages, updateStageRow } from '../../database/stageQueries';
import { insertTimestamp } from '../../database/timestampQueries';
import { AppError } from '../../domain/errors/AppError';
import { formatCount } from '../../domain/format';
import { isAddendum } from '../../domain/rentalRecord';
import { assertStageAvailable } from '../../domain/stageRules';
import type { PhotoSet, StageKind } from '../../domain/types';
import { computeManifestHash } from '../../evidence/manifestText';
import type { ServiceContext } from '../context';
import { createId } from '../createId';
import { getDeviceTime } from '../deviceTime';
import { commitThenRemoveFiles } from '../pendingDeletions';
import { getPhotoFilePaths } from '../photos/photoFilePaths';
import { recordTimelineEvent } from '../timeline';

export interface FinishPhotoSetInput {
  rentalId: string;
  stageKind: StageKind;
  isTimestampRequested: boolean;
}

async function lockPhotoSet(
  context: ServiceContext,
  tx: Transaction,
  photoSet: PhotoSet,
  { rentalId, stageKind, isTimestampRequested }: FinishPhotoSetInput,
): Promise<void> {
  const rentalPhotos = await listRentalPhotos(tx, rentalId);
  const photos = rentalPhotos.filter(({ photoSetId }) => photoSetId === photoSet.id);
  if (photos.length === 0) {
    throw new AppError('photoSetEmpty', `Photo set ${photoSet.id} has no photos`);
  }
  const time = getDeviceTime(context);
  const lock = { finishedAt: time.at, manifestHash: computeManifestHash(photos) };

  await updatePhotoSetRow(tx, photoSet.id, lock);
  await insertTimestamp(tx, {
    id: createId(),
    stageId: photoSet.stageId,
    photoSetId: photoSet.id,
    status: isTimestampRequested ? 'pending' : 'skipped',
    authority: context.platform.timestampClient.authority,
    requestedAt: time.at,
    tokenPath: null,
    genTime: null,
    error: null,
  });
  if (!isAddendum(photoSet)) {
    await updateStageRow(tx, photoSet.stageId, { ...lock, status: 'finished' });
    const detail = formatCount(photos.length, 'photo');
    await recordTimelineEvent(context, tx, {
      rentalId,
      type: `${stageKind}Finished`,
      detail,
      time,
    });
  }
}

/**
 * Locks the stage's open set, after any save that is still running. It sends nothing.
 * A repeated call changes nothing and returns the same set.
 */
export function finishPhotoSet(
  context: ServiceContext,
  input: FinishPhotoSetInput,
): Promise<{ photoSetId: string }> {
  return context.photoQueue(() =>
    commitThenRemoveFiles(context, async (tx, scheduleDeletion) => {
      const stages = await getStages(tx, input.rentalId);
      assertStageAvailable(stages, input.stageKind);
      const photoSet = await getLatestPhotoSet(tx, stages[input.stageKind].id);
      if (photoSet.finishedAt === null) {
        const replacedPhotos = await deleteReplacedPhotoRows(tx, photoSet.id);
        scheduleDeletion(replacedPhotos.flatMap(getPhotoFilePaths));
        await lockPhotoSet(context, tx, photoSet, input);
      }
      return { photoSetId: photoSet.id };
    }),
  );
}
