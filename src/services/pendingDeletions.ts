import type { Transaction } from '../database/database';
import {
  deletePendingDeletionRows,
  insertPendingDeletions,
  isEvidenceReferenced,
} from '../database/pendingDeletionQueries';
import type { StoredPath } from '../database/pendingTypes';
import type { ServiceContext } from './context';
import { resolveStoredPath } from './paths';

/** A stale record can name a path that a restore has since reused, so rows always win. */
async function removeUnlessReferenced(
  context: ServiceContext,
  storedPath: StoredPath,
): Promise<void> {
  const isReferenced =
    storedPath.root === 'evidence' &&
    (await context.database.read((tx) => isEvidenceReferenced(tx, storedPath.path)));
  if (!isReferenced) {
    await context.platform.files.remove(resolveStoredPath(context, storedPath));
  }
}

/**
 * Removes files that are recorded as pending deletion, then their records. It never rejects:
 * the change is already committed, and the next launch retries every record that remains.
 */
export async function completeDeletions(
  context: ServiceContext,
  paths: StoredPath[],
): Promise<void> {
  const results = await Promise.allSettled(
    paths.map((storedPath) => removeUnlessReferenced(context, storedPath)),
  );
  const removedPaths = paths.filter((_path, index) => results[index]?.status === 'fulfilled');
  if (removedPaths.length > 0) {
    await context.database
      .transaction((tx) => deletePendingDeletionRows(tx, removedPaths))
      .catch(() => undefined);
  }
}

/**
 * The delete order. Commits `work` together with a record of the paths that it passes to
 * `scheduleDeletion`, and only then removes those files.
 */
export async function commitThenRemoveFiles<Result>(
  context: ServiceContext,
  work: (tx: Transaction, scheduleDeletion: (paths: StoredPath[]) => void) => Promise<Result>,
): Promise<Result> {
  const scheduledPaths: StoredPath[] = [];
  const result = await context.database.transaction(async (tx) => {
    const workResult = await work(tx, (paths) => scheduledPaths.push(...paths));
    await insertPendingDeletions(tx, scheduledPaths);
    return workResult;
  });
  await completeDeletions(context, scheduledPaths);
  return result;
}

interface FileCommit<Result> {
  /** The file or directory that `writeFiles` creates. */
  path: StoredPath;
  writeFiles(): Promise<void>;
  commit(tx: Transaction): Promise<Result>;
}

/** Adds files and their rows, all or nothing: `path` is pending deletion until `commit`. */
export async function writeFilesThenCommit<Result>(
  context: ServiceContext,
  { path: storedPath, writeFiles, commit }: FileCommit<Result>,
): Promise<Result> {
  await context.database.transaction((tx) => insertPendingDeletions(tx, [storedPath]));
  try {
    await removeUnlessReferenced(context, storedPath);
    await writeFiles();
    return await context.database.transaction(async (tx) => {
      await deletePendingDeletionRows(tx, [storedPath]);
      return commit(tx);
    });
  } catch (error) {
    await completeDeletions(context, [storedPath]);
    throw error;
  }
}
