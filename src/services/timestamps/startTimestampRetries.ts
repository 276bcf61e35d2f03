import { listPendingPhotoSetIds } from '../../database/timestampQueries';
import type { Unsubscribe } from '../../platform/device';
import type { ServiceContext } from '../context';
import { enqueueTimestamp, resetDeduplication } from './timestampQueue';

/** Queues every pending timestamp in the background. A failed one waits for the renter's retry. */
export function retryPendingTimestamps(context: ServiceContext): void {
  context.backgroundTasks.start(async () => {
    const photoSetIds = await context.database.read(listPendingPhotoSetIds);
    photoSetIds.forEach((photoSetId) => enqueueTimestamp(context, photoSetId));
  });
}

/** Retries pending timestamps now, and again whenever the connection returns. */
export function startTimestampRetries(context: ServiceContext): Unsubscribe {
  retryPendingTimestamps(context);
  return context.platform.network.subscribe((isOnline) => {
    if (isOnline) {
      retryPendingTimestamps(context);
    } else {
      // A request in flight will now time out, and must not suppress the retry on reconnection.
      resetDeduplication(context);
    }
  });
}
