import { deleteDamageMarkRow, updateDamageMarkRow } from '../../database/damageMarkQueries';
import type { Transaction } from '../../database/database';
import {
  deletePhotoRow,
  deleteReplacedPhotoRows,
  updatePhotoRow,
} from '../../database/photoQueries';
import { deletePhotoSetRow, updatePhotoSetRow } from '../../database/photoSetQueries';
import { readRentalRecord } from '../../database/rentalRecordQueries';
import { updateStageRow } from '../../database/stageQueries';
import { deleteTimelineEventRow } from '../../database/timelineQueries';
import { describePhotoSet } from '../../domain/labels';
import { NO_LOCATION } from '../../domain/photoLocation';
import { getPhotoSet, getSetPhotos, isAddendum, isDeleted } from '../../domain/rentalRecord';
import type { Photo, PhotoSet, RentalRecord } from '../../domain/types';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../deviceTime';
import { getExportDirectory, toStoredPath } from '../paths';
import { commitThenRemoveFiles } from '../pendingDeletions';
import { recordTimelineEvent } from '../timeline';
import { describePhotoForTimeline } from './describePhotoForTimeline';
import { getPhotoFilePaths } from './photoFilePaths';
import { findRentalPhoto, type PhotoReference } from './photoRules';

/** Keeps the row for its manifest line, so that the set's hash and token still verify. */
async function deleteFromFinishedSet(
  context: ServiceContext,
  tx: Transaction,
  record: RentalRecord,
  photo: Photo,
): Promise<void> {
  const time = getDeviceTime(context);
  await updatePhotoRow(tx, photo.id, {
    ...NO_LOCATION,
    note: null,
    filePath: null,
    omittedReason: 'deleted',
    deletedAt: time.at,
  });
  await recordTimelineEvent(context, tx, {
    rentalId: record.rental.id,
    type: 'photoDeleted',
    detail: describePhotoForTimeline(record, photo),
    time,
  });
}

/** A mark belongs to the set of its first remaining photo, and does not outlive its last. */
async function detachFromMark(tx: Transaction, record: RentalRecord, photo: Photo): Promise<void> {
  if (photo.damageMarkId === null) {
    return;
  }
  const firstPhoto = record.photos.find(
    ({ id, damageMarkId }) => damageMarkId === photo.damageMarkId && id !== photo.id,
  );
  if (firstPhoto) {
    await updateDamageMarkRow(tx, photo.damageMarkId, { photoSetId: firstPhoto.photoSetId });
  } else {
    await deleteDamageMarkRow(tx, photo.damageMarkId);
  }
}

/** Removes the addendum with its event. Returns its replaced photos, which are removed too. */
async function deleteAddendum(
  tx: Transaction,
  record: RentalRecord,
  addendum: PhotoSet,
): Promise<Photo[]> {
  const replacedPhotos = await deleteReplacedPhotoRows(tx, addendum.id);
  await deletePhotoSetRow(tx, addendum.id);
  const event = record.events.find(
    ({ type, detail }) => type === 'addendumAdded' && detail === describePhotoSet(addendum),
  );
  if (event) {
    await deleteTimelineEventRow(tx, event.id);
  }
  return replacedPhotos;
}

/** Undoes the start of a stage, so that a photo taken by mistake does not date it. */
async function resetStage(tx: Transaction, record: RentalRecord, mainSet: PhotoSet): Promise<void> {
  await updateStageRow(tx, mainSet.stageId, {
    status: 'notStarted',
    startedAt: null,
    utcOffsetMinutes: null,
  });
  await updatePhotoSetRow(tx, mainSet.id, { skippedSlotKeys: [], lastSlotKey: null });
  const event = record.events.find(({ type }) => type === `${mainSet.stageKind}Started`);
  if (event) {
    await deleteTimelineEventRow(tx, event.id);
  }
}

/** Returns every photo whose row it removed. */
async function deleteFromOpenSet(
  tx: Transaction,
  record: RentalRecord,
  photo: Photo,
): Promise<Photo[]> {
  await deletePhotoRow(tx, photo.id);
  await detachFromMark(tx, record, photo);
  const photoSet = getPhotoSet(record, photo.photoSetId);
  const isSetEmpty = getSetPhotos(record, photoSet.id).every(({ id }) => id === photo.id);
  if (isSetEmpty && isAddendum(photoSet)) {
    return [photo, ...(await deleteAddendum(tx, record, photoSet))];
  }
  const hasReplacedPhoto = record.replacedPhotos.some(
    ({ photoSetId }) => photoSetId === photoSet.id,
  );
  if (isSetEmpty && !hasReplacedPhoto) {
    await resetStage(tx, record, photoSet);
  }
  return [photo];
}

/** Succeeds if the photo is already deleted. Cached exports hold copies, so they are removed too. */
export function deletePhoto(context: ServiceContext, reference: PhotoReference): Promise<void> {
  return context.photoQueue(() =>
    commitThenRemoveFiles(context, async (tx, scheduleDeletion) => {
      const record = await readRentalRecord(tx, reference.rentalId);
      const photo = await findRentalPhoto(tx, reference);
      if (!photo || isDeleted(photo)) {
        return;
      }
      if (getPhotoSet(record, photo.photoSetId).finishedAt === null) {
        scheduleDeletion((await deleteFromOpenSet(tx, record, photo)).flatMap(getPhotoFilePaths));
      } else {
        await deleteFromFinishedSet(context, tx, record, photo);
        scheduleDeletion(getPhotoFilePaths(photo));
      }
      scheduleDeletion([toStoredPath(context, getExportDirectory(context, reference.rentalId))]);
    }),
  );
}
