import { hasLifetimeAccess } from '../../database/entitlementQueries';
import { insertRentalRecord } from '../../database/rentalRecordQueries';
import { parseInput } from '../../domain/parseInput';
import { type RentalFieldsInput, rentalFieldsSchema } from '../../domain/rentalFields';
import type { ServiceContext } from '../context';
import { createId } from '../createId';
import { getDeviceTime } from '../deviceTime';
import { createPhotoSet } from '../stages/createPhotoSet';
import { createStage } from '../stages/createStage';

export async function createRental(
  context: ServiceContext,
  input: RentalFieldsInput,
): Promise<{ rentalId: string }> {
  const fields = parseInput(rentalFieldsSchema, input);
  const rentalId = createId();
  const time = getDeviceTime(context);
  const stages = {
    pickup: createStage(rentalId, 'pickup'),
    return: createStage(rentalId, 'return'),
  };

  await context.database.transaction(async (tx) => {
    const isUnlocked = await hasLifetimeAccess(tx);
    await insertRentalRecord(tx, {
      rental: {
        ...fields,
        id: rentalId,
        odometerUnit: 'km',
        unlocked: isUnlocked,
        unlockedBy: isUnlocked ? 'lifetime' : null,
        restoredAt: null,
        createdAt: time.at,
        updatedAt: time.at,
      },
      stages,
      photoSets: [createPhotoSet(stages.pickup, 0, time), createPhotoSet(stages.return, 0, time)],
      photos: [],
      replacedPhotos: [],
      damageMarks: [],
      timestamps: [],
      events: [],
      exports: [],
    });
  });
  return { rentalId };
}
