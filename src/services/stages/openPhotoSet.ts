import type { Transaction } from '../../database/database';
import {
  getLatestPhotoSet,
  insertPhotoSet,
  updatePhotoSetRow,
} from '../../database/photoSetQueries';
import { updateStageRow } from '../../database/stageQueries';
import { describePhotoSet } from '../../domain/labels';
import type { PhotoSet, Stage } from '../../domain/types';
import type { ServiceContext } from '../context';
import type { DeviceTime } from '../deviceTime';
import { recordTimelineEvent } from '../timeline';
import { createPhotoSet } from './createPhotoSet';

/** Returns the set for a new photo, after starting the stage or an addendum if that is needed. */
export async function openPhotoSet(
  context: ServiceContext,
  tx: Transaction,
  stage: Stage,
  time: DeviceTime,
): Promise<PhotoSet> {
  const { rentalId } = stage;
  const { utcOffsetMinutes } = time;
  const latestSet = await getLatestPhotoSet(tx, stage.id);
  if (stage.status === 'notStarted') {
    await updateStageRow(tx, stage.id, {
      status: 'inProgress',
      startedAt: time.at,
      utcOffsetMinutes,
    });
    // The set was created with the rental, often at home and in another time zone.
    await updatePhotoSetRow(tx, latestSet.id, { utcOffsetMinutes });
    await recordTimelineEvent(context, tx, { rentalId, type: `${stage.kind}Started`, time });
  }

  if (latestSet.finishedAt === null) {
    return latestSet;
  }
  const addendum = createPhotoSet(stage, latestSet.addendumNumber + 1, time);
  await insertPhotoSet(tx, addendum);
  const detail = describePhotoSet(addendum);
  await recordTimelineEvent(context, tx, { rentalId, type: 'addendumAdded', detail, time });
  return addendum;
}
