import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { AppError } from '../domain/errors/AppError';
import { MEGABYTE } from '../domain/limits';

/** Android's errno, Cocoa's code and texts, and SQLite's text. The libraries share no error code. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|NSCocoaErrorDomain:640|out of space|enough space|disk is full/i;

/** Some errors hide their cause: Android reports a file that it cannot create as ENOENT. */
const EXHAUSTED_FREE_BYTE_COUNT = 5 * MEGABYTE;

async function isStorageFullError(error: Error): Promise<boolean> {
  const code = 'code' in error ? String(error.code) : '';
  if (STORAGE_FULL_PATTERN.test(`${code} ${error.message}`)) {
    return true;
  }
  const { freeSpace } = await getFSInfo();
  return freeSpace < EXHAUSTED_FREE_BYTE_COUNT;
}

/** Runs `write`, and rejects with `AppError('storageFull')` if it fails on a full disk. */
export async function translateStorageErrors<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof Error && (await isStorageFullError(error))) {
      throw new AppError('storageFull', error.message, { cause: error });
    }
    throw error;
  }
}
