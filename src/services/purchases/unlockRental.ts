import { readEntitlement, writeEntitlement } from '../../database/entitlementQueries';
import { getRental, updateRentalRow } from '../../database/rentalQueries';
import { AppError } from '../../domain/errors/AppError';
import type { ServiceContext } from '../context';
import { recordTimelineEvent } from '../timeline';

/** Spends one credit, unless the rental is already unlocked, as a lifetime owner's always are. */
export async function unlockRental(
  context: ServiceContext,
  { rentalId }: { rentalId: string },
): Promise<void> {
  const installationId = await context.platform.getInstallationId();
  await context.database.transaction(async (tx) => {
    if ((await getRental(tx, rentalId)).unlocked) {
      return;
    }
    const entitlement = await readEntitlement(tx, installationId);
    if (entitlement.packCredits === 0) {
      throw new AppError('noCredits', `Cannot unlock rental ${rentalId}: packCredits is 0`);
    }
    const packCredits = entitlement.packCredits - 1;
    await writeEntitlement(tx, installationId, { ...entitlement, packCredits });
    await updateRentalRow(tx, rentalId, { unlocked: true, unlockedBy: 'pack' });
    await recordTimelineEvent(context, tx, { rentalId, type: 'unlocked', detail: '1 credit used' });
  });
}
