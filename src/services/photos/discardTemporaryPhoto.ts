import type { ServiceContext } from '../context';
import { discardSource } from './pendingSaves';

/** Gives up a camera photo whose save failed, so that the next launch does not complete it. */
export function discardTemporaryPhoto(
  context: ServiceContext,
  { temporaryPath }: { temporaryPath: string },
): Promise<void> {
  return context.photoQueue(() => discardSource(context, temporaryPath));
}
