import { getRental, updateRentalRow } from '../../database/rentalQueries';
import { parseInput } from '../../domain/parseInput';
import { type RentalFieldsInput, rentalFieldsSchema } from '../../domain/rentalFields';
import type { ServiceContext } from '../context';
import { getDeviceTime } from '../deviceTime';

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
