import {
  findTimestampTarget,
  type TimestampTarget,
  updateTimestampRow,
} from '../../database/timestampQueries';
import { describePhotoSet } from '../../domain/labels';
import type { Instant } from '../../domain/types';
import type { ServiceContext } from '../context';
import {
  getParentDirectory,
  getRelativeTokenPath,
  resolveEvidencePath,
  toEvidencePath,
} from '../paths';
import { writeFilesThenCommit } from '../pendingDeletions';
import { recordTimelineEvent } from '../timeline';

/** Runs in `photoQueue`, as deleting a rental does, so it never recreates a deleted directory. */
export function storeToken(
  context: ServiceContext,
  { rentalId, timestamp, photoSet }: TimestampTarget,
  { response, genTime }: { response: Uint8Array; genTime: Instant },
): Promise<void> {
  const { files, timestampClient } = context.platform;
  const { authority } = timestampClient;
  const tokenPath = getRelativeTokenPath(rentalId, photoSet.id);
  const absolutePath = resolveEvidencePath(context, tokenPath);

  return context.photoQueue(async () => {
    const isDeleted = !(await context.database.read((tx) => findTimestampTarget(tx, photoSet.id)));
    if (isDeleted) {
      return;
    }
    await writeFilesThenCommit(context, {
      path: toEvidencePath(tokenPath),
      writeFiles: async () => {
        await files.createDirectory(getParentDirectory(absolutePath));
        await files.writeBytes(absolutePath, response);
      },
      commit: async (tx) => {
        const changes = { status: 'granted', authority, tokenPath, genTime } as const;
        await updateTimestampRow(tx, timestamp.id, changes);
        const detail = describePhotoSet(photoSet);
        await recordTimelineEvent(context, tx, { rentalId, type: 'timestamped', detail });
      },
    });
  });
}

/** `message` is shown to the renter. */
export function storeFailure(
  context: ServiceContext,
  { timestamp }: TimestampTarget,
  message: string,
): Promise<void> {
  const { authority } = context.platform.timestampClient;
  return context.database.transaction((tx) =>
    updateTimestampRow(tx, timestamp.id, { status: 'failed', authority, error: message }),
  );
}
