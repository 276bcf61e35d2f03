import { listPendingSaves } from '../../database/pendingSaveQueries';
import type { PendingSave } from '../../database/pendingTypes';
import { type ErrorCode, toFailure } from '../../domain/errors/AppError';
import type { ServiceContext } from '../context';
import { resolveStoredPath } from '../paths';
import { completePendingSave, discardSource } from './pendingSaves';
import { assertDestinationAvailable } from './photoRules';

/** Failures that no later launch can overcome. After any other, the save stays pending. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['photoFileMissing', 'damageMarkNotFound'];

async function recoverPendingSave(context: ServiceContext, save: PendingSave): Promise<void> {
  try {
    await context.database.read((tx) => assertDestinationAvailable(tx, save));
    await completePendingSave(context, save);
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(toFailure(error).code)) {
      throw error;
    }
    await discardSource(context, resolveStoredPath(context, save.sourcePath));
  }
}

/** Completes the saves that a process death or a failure left pending, oldest first. */
export async function recoverPendingSaves(context: ServiceContext): Promise<void> {
  const saves = await context.database.read(listPendingSaves);
  await Promise.allSettled(
    saves.map((save) => context.photoQueue(() => recoverPendingSave(context, save))),
  );
}
