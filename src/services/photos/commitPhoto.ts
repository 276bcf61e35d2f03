import { insertDamageMark, listDamageMarks } from '../../database/damageMarkQueries';
import type { Transaction } from '../../database/database';
import type { PendingSave } from '../../database/pendingTypes';
import { insertPhoto } from '../../database/photoQueries';
import { readRentalRecord } from '../../database/rentalRecordQueries';
import { getStages } from '../../database/stageQueries';
import type { DamageMark, Photo, PhotoSet } from '../../domain/types';
import type { ServiceContext } from '../context';
import { createId } from '../createId';
import { getDeviceTime } from '../deviceTime';
import { openPhotoSet } from '../stages/openPhotoSet';
import { recordTimelineEvent } from '../timeline';
import { describePhotoForTimeline } from './describePhotoForTimeline';
import { getDamageMark } from './photoRules';
import { prepareSlot } from './prepareSlot';

/** The mark that the photo joins. A new mark takes the number after the rental's highest. */
async function resolveDamageMark(
  tx: Transaction,
  { rentalId, target }: PendingSave,
  photoSet: PhotoSet,
): Promise<DamageMark | null> {
  if (target.slotKey !== 'damage') {
    return null;
  }
  if ('damageMarkId' in target) {
    return getDamageMark(tx, rentalId, target.damageMarkId);
  }
  const highestNumber = (await listDamageMarks(tx, rentalId)).at(-1)?.number ?? 0;
  const mark = {
    id: createId(),
    rentalId,
    number: highestNumber + 1,
    zone: target.zone,
    photoSetId: photoSet.id,
    isListedOnCheckOutSheet: false,
  };
  await insertDamageMark(tx, mark);
  return mark;
}

/** Writes the row of a stored original, with its stage transition, damage mark and events. */
export async function commitPhoto(
  context: ServiceContext,
  tx: Transaction,
  save: PendingSave,
  original: { filePath: string; sha256: string },
): Promise<Photo> {
  const { rentalId, target, draft } = save;
  // An import's `capturedAt` can be years old, so it never dates the stage or an event.
  const addedAt = draft.source === 'camera' ? draft.capturedAt : draft.savedAt;
  const time = getDeviceTime(context, new Date(addedAt));
  const stage = (await getStages(tx, rentalId))[save.stageKind];
  const photoSet = await openPhotoSet(context, tx, stage, time);
  const mark = await resolveDamageMark(tx, save, photoSet);
  const photo: Photo = {
    ...draft,
    ...original,
    id: save.photoId,
    stageId: stage.id,
    photoSetId: photoSet.id,
    slotKey: target.slotKey,
    zone: mark?.zone ?? null,
    damageMarkId: mark?.id ?? null,
    omittedReason: null,
    note: null,
    deletedAt: null,
    replacedAt: null,
  };

  await prepareSlot(context, tx, photoSet, target.slotKey);
  await insertPhoto(tx, photo);
  if (photo.source === 'imported') {
    const detail = describePhotoForTimeline(await readRentalRecord(tx, rentalId), photo);
    await recordTimelineEvent(context, tx, { rentalId, type: 'imported', detail, time });
  }
  return photo;
}
