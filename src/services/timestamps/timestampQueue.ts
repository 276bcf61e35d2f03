import { findTimestampTarget, type TimestampTarget } from '../../database/timestampQueries';
import { toFailure } from '../../domain/errors/AppError';
import { TIMESTAMP_REQUEST_INTERVAL_MS } from '../../evidence/timestamp/timestampLimits';
import type { ServiceContext } from '../context';
import { storeFailure, storeToken } from './storeTimestampResult';

/** Queues one request for the set, unless it already has one. The set's row records the outcome. */
export function enqueueTimestamp(context: ServiceContext, photoSetId: string): void {
  const { photoSetIds } = context.timestampRequests;
  if (photoSetIds.has(photoSetId)) {
    return;
  }
  photoSetIds.add(photoSetId);
  void context.timestampQueue(async () => {
    try {
      await runQueuedRequest(context, photoSetId);
    } catch {
      // The database failed or is closed. The row is still pending, so the next trigger retries it.
    } finally {
      photoSetIds.delete(photoSetId);
    }
  });
}

/** Lets the next trigger queue every set again, also one whose request is still in flight. */
export function resetDeduplication(context: ServiceContext): void {
  context.timestampRequests.photoSetIds.clear();
}

async function runQueuedRequest(context: ServiceContext, photoSetId: string): Promise<void> {
  if (!(await context.platform.network.isOnline())) {
    return;
  }
  // Only the exchange is a background task, so `closeServices` never waits out the interval.
  await waitForRequestInterval(context);
  const exchange = sendIfPending(context, photoSetId);
  context.backgroundTasks.start(() => exchange);
  await exchange;
}

async function waitForRequestInterval(context: ServiceContext): Promise<void> {
  const { clock } = context.platform;
  // Negative if the clock was set back.
  const elapsedMs = clock.now().getTime() - context.timestampRequests.lastExchangeAtMs;
  if (elapsedMs < TIMESTAMP_REQUEST_INTERVAL_MS) {
    await clock.sleep(TIMESTAMP_REQUEST_INTERVAL_MS - Math.max(elapsedMs, 0));
  }
}

async function sendIfPending(context: ServiceContext, photoSetId: string): Promise<void> {
  const target = await context.database.read((tx) => findTimestampTarget(tx, photoSetId));
  if (target?.timestamp.status !== 'pending' || target.photoSet.manifestHash === null) {
    return;
  }
  try {
    await sendAndStore(context, target, target.photoSet.manifestHash);
  } catch (error) {
    await storeFailure(context, target, toFailure(error).userMessage);
  }
  context.changes.emit({ rentalId: target.rentalId });
}

/** An unreachable authority leaves the row pending. */
async function sendAndStore(
  context: ServiceContext,
  target: TimestampTarget,
  manifestHash: string,
): Promise<void> {
  const { clock, timestampClient } = context.platform;
  const result = await timestampClient.requestTimestamp(manifestHash);
  context.timestampRequests.lastExchangeAtMs = clock.now().getTime();
  if (result.outcome === 'granted') {
    await storeToken(context, target, result);
  } else if (result.outcome === 'failed') {
    await storeFailure(context, target, result.message);
  }
}
