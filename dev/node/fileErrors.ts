import { lstat } from 'node:fs/promises';

import { AppError } from '../../src/domain/errors/AppError';

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

/** Awaits `write` and converts ENOSPC to `AppError('storageFull')`. */
export async function mapStorageFull(write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    if (hasErrorCode(error, 'ENOSPC')) {
      throw new AppError('storageFull', 'The write failed with ENOSPC', { cause: error });
    }
    throw error;
  }
}

/** Null if nothing exists at `path`. */
export async function findStats(path: string) {
  try {
    return await lstat(path);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT') || hasErrorCode(error, 'ENOTDIR')) {
      return null;
    }
    throw error;
  }
}
