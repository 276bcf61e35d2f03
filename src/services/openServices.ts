import { openDatabase } from '../database/database';
import { listPendingDeletions } from '../database/pendingDeletionQueries';
import type { ServicePlatform } from '../platform/ServicePlatform';
import { createServiceContext, type ServiceContext } from './context';
import { getTemporaryRoot } from './paths';
import { completeDeletions } from './pendingDeletions';
import { recoverPendingSaves } from './photos/recoverPendingSaves';

/** Acts only on pending records. A file is never removed because it has no row. */
async function recoverStorage(context: ServiceContext): Promise<void> {
  // Deletions come first, as they free the space that a pending save may need.
  await completeDeletions(context, await context.database.read(listPendingDeletions));
  // Leftover temporary files must not keep a pending save from completing.
  await context.platform.files.remove(getTemporaryRoot(context)).catch(() => undefined);
  await recoverPendingSaves(context);
}

/** Opens and migrates the database, then completes what the previous run left unfinished. */
export async function openServices(platform: ServicePlatform): Promise<ServiceContext> {
  const database = await openDatabase(() => platform.openDatabase());
  const context = createServiceContext(platform, database);
  // The evidence must stay reachable if recovery fails. The next launch repeats it.
  await recoverStorage(context).catch(() => undefined);
  return context;
}

/** Waits for photo operations and background tasks, then closes the database. */
export async function closeServices(context: ServiceContext): Promise<void> {
  await context.photoQueue(() => undefined);
  await context.backgroundTasks.waitUntilIdle();
  await Promise.allSettled(context.derivedImageBuilds.values());
  await context.database.close();
}
