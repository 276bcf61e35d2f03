import { LOW_STORAGE_BYTES } from '../../domain/limits';
import type { ServiceContext } from '../context';

export interface StorageStatus {
  freeByteCount: number;
  isLow: boolean;
}

export async function getStorageStatus(context: ServiceContext): Promise<StorageStatus> {
  const freeByteCount = await context.platform.files.getFreeByteCount();
  return { freeByteCount, isLow: freeByteCount < LOW_STORAGE_BYTES };
}
