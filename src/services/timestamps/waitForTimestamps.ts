import type { ServiceContext } from '../context';

/** Resolves when every request that has been triggered so far has its outcome stored. */
export async function waitForTimestamps(context: ServiceContext): Promise<void> {
  // A retry lists the pending rows in a background task before it queues them.
  await context.backgroundTasks.waitUntilIdle();
  await context.timestampQueue(() => undefined);
}
