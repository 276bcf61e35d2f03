import { AppError } from '../../src/domain/errors/AppError';
import { MEGABYTE } from '../../src/domain/limits';
import type { DatabaseConnection } from '../../src/platform/database';
import type { ServicePlatform } from '../../src/platform/ServicePlatform';
import type { Conditions, ConditionState } from './conditions';

const SLOW_STATEMENT_MS = 600;

const FREE_BYTE_COUNTS: Record<Conditions['storage'], number> = {
  normal: 32_000 * MEGABYTE,
  failing: 32_000 * MEGABYTE,
  low: 120 * MEGABYTE,
  full: 0,
};

type StoragePlatform = Pick<
  ServicePlatform,
  'openDatabase' | 'files' | 'archiver' | 'imageResizer'
>;

/** Wraps `platform` so that it obeys the `storage` and `database` conditions. */
export function injectStorageFaults(
  platform: StoragePlatform,
  conditions: ConditionState,
): StoragePlatform {
  const { files, archiver, imageResizer } = platform;

  function guardWrite<Arguments extends unknown[]>(write: (...args: Arguments) => Promise<void>) {
    return async (...args: Arguments) => {
      const { storage } = conditions.get();
      if (storage === 'full') {
        throw new AppError('storageFull', 'Simulated ENOSPC: the storage condition is "full"');
      }
      if (storage === 'failing') {
        throw new Error('Simulated EIO: the storage condition is "failing"');
      }
      await write(...args);
    };
  }

  return {
    openDatabase: async () => injectDatabaseFaults(await platform.openDatabase(), conditions),
    files: {
      ...files,
      copyFile: guardWrite(files.copyFile),
      writeBytes: guardWrite(files.writeBytes),
      appendBytes: guardWrite(files.appendBytes),
      getFreeByteCount: async () => FREE_BYTE_COUNTS[conditions.get().storage],
    },
    archiver: {
      ...archiver,
      createZip: guardWrite(archiver.createZip),
      extractZip: guardWrite(archiver.extractZip),
    },
    imageResizer: { resizeToJpeg: guardWrite(imageResizer.resizeToJpeg) },
  };
}

function injectDatabaseFaults(
  connection: DatabaseConnection,
  conditions: ConditionState,
): DatabaseConnection {
  // `execute` stays intact, so that a failed transaction can still roll back.
  return {
    ...connection,
    async query(sql, parameters) {
      if (conditions.get().database === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
      }
      while (conditions.get().database === 'stalled') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
      }
      if (conditions.get().database === 'failing') {
        throw new Error('Simulated SQLITE_IOERR: the database condition is "failing"');
      }
      return connection.query(sql, parameters);
    },
  };
}
