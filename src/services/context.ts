import pLimit, { type LimitFunction } from 'p-limit';

import type { Database } from '../database/database';
import type { ServicePlatform } from '../platform/ServicePlatform';
import { type BackgroundTasks, createBackgroundTasks } from './backgroundTasks';
import { type ChangeEmitter, createChangeEmitter } from './changes';

/** Each resize holds a decoded original in memory: 48 MB for 12 megapixels. */
const MAX_CONCURRENT_RESIZES = 2;

/** The first parameter of every service. */
export interface ServiceContext {
  platform: ServicePlatform;
  database: Database;
  changes: ChangeEmitter;
  backgroundTasks: BackgroundTasks;
  /** Serialises the operations that add, lock or remove photos. It is not re-entrant. */
  photoQueue: LimitFunction;
  resizeQueue: LimitFunction;
  timestampQueue: LimitFunction;
  timestampRequests: {
    /** The sets whose request is waiting or in flight. */
    photoSetIds: Set<string>;
    /** When the previous exchange with the authority ended, in epoch milliseconds. */
    lastExchangeAtMs: number;
  };
  /** The derived images being built, by absolute path, so that concurrent callers share a build. */
  derivedImageBuilds: Map<string, Promise<string | null>>;
}

export function createServiceContext(
  platform: ServicePlatform,
  database: Database,
): ServiceContext {
  return {
    platform,
    database,
    changes: createChangeEmitter(),
    backgroundTasks: createBackgroundTasks(),
    photoQueue: pLimit(1),
    resizeQueue: pLimit(MAX_CONCURRENT_RESIZES),
    timestampQueue: pLimit(1),
    timestampRequests: { photoSetIds: new Set(), lastExchangeAtMs: -Infinity },
    derivedImageBuilds: new Map(),
  };
}
