import { getRental, updateRentalRow } from '../../database/rentalQueries';
import { type RentalFieldsInput, rentalFieldsSchema } from '../../domain/rentalFields';
import { parseInput } from '../../domain/textFields';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../timeline';

export interface UpdateRentalInput {
  rentalId: string;
  /** Replaces every field: an omitted one is cleared. */
  fields: RentalFieldsInput;
}

export async function updateRental(
  context: ServiceContext,
  { rentalId, fields }: UpdateRentalInput,
): Promise<void> {
  const values = parseInput(rentalFieldsSchema, fields);
  await context.database.transaction(async (tx) => {
    await getRental(tx, rentalId);
    await updateRentalRow(tx, rentalId, { ...values, updatedAt: getDeviceTime(context).at });
  });
}
