import { getRental } from '../../database/rentalQueries';
import { findTimestampTarget, updateTimestampRow } from '../../database/timestampQueries';
import type { ServiceContext } from '../context';
import { enqueueTimestamp } from './timestampQueue';

export interface RequestTimestampInput {
  rentalId: string;
  photoSetId: string;
}

/**
 * Marks a finished set's timestamp as pending and queues its request, without waiting for it.
 * `context.changes` reports the outcome. A granted timestamp is never replaced.
 */
export async function requestTimestamp(
  context: ServiceContext,
  { rentalId, photoSetId }: RequestTimestampInput,
): Promise<void> {
  const isPending = await context.database.transaction(async (tx) => {
    await getRental(tx, rentalId);
    const target = await findTimestampTarget(tx, photoSetId);
    if (target?.rentalId !== rentalId) {
      throw new Error(`Rental ${rentalId} has no finished photo set ${photoSetId}`);
    }
    const { id, status } = target.timestamp;
    if (status === 'skipped' || status === 'failed') {
      const requestedAt = context.platform.clock.now().toISOString();
      await updateTimestampRow(tx, id, { status: 'pending', requestedAt, error: null });
    }
    return status !== 'granted';
  });
  if (isPending) {
    enqueueTimestamp(context, photoSetId);
  }
}
