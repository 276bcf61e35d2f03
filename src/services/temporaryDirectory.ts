import type { ServiceContext } from './context';
import { createId } from './createId';
import { getTemporaryRoot } from './paths';

/** Calls `work` with the absolute path of a new, empty directory, and removes it afterwards. */
export async function withTemporaryDirectory<Result>(
  context: ServiceContext,
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const { files } = context.platform;
  const directory = `${getTemporaryRoot(context)}/${createId()}`;
  await files.createDirectory(directory);
  try {
    return await work(directory);
  } finally {
    // The next launch removes what is left, so a failure here must not hide the result.
    await files.remove(directory).catch(() => undefined);
  }
}
