import { updateDamageMarkRow } from '../../database/damageMarkQueries';
import { listPhotoSets } from '../../database/photoSetQueries';
import { AppError } from '../../domain/errors/AppError';
import type { ServiceContext } from '../context';
import { getDamageMark } from './photoRules';

export interface SetDamageMarkListedInput {
  rentalId: string;
  damageMarkId: string;
  isListed: boolean;
}

/** Records whether the company's check-out sheet lists a mark of the pickup stage. */
export function setDamageMarkListed(
  context: ServiceContext,
  { rentalId, damageMarkId, isListed }: SetDamageMarkListedInput,
): Promise<void> {
  return context.database.transaction(async (tx) => {
    const mark = await getDamageMark(tx, rentalId, damageMarkId);
    const photoSet = (await listPhotoSets(tx, rentalId)).find(({ id }) => id === mark.photoSetId);
    if (isListed && photoSet?.stageKind !== 'pickup') {
      throw new AppError('damageMarkNotFromPickup', `Mark ${mark.id} belongs to the return stage`);
    }
    await updateDamageMarkRow(tx, mark.id, { isListedOnCheckOutSheet: isListed });
  });
}
