import type { ServiceContext } from '../context';
import { createId } from '../createId';
import { getTemporaryRoot } from '../paths';

export interface PackageFile {
  /** The app's own copy of the ZIP that the renter chose. */
  zipPath: string;
}

/** Opens the file picker, and resolves to null if the renter cancels it. */
export async function pickPackage(context: ServiceContext): Promise<PackageFile | null> {
  const { files, filePicker } = context.platform;
  const pickedPath = await filePicker.pickZip();
  if (pickedPath === null) {
    return null;
  }
  // Launch recovery empties this directory, so the copy does not outlive a killed process.
  const zipPath = `${getTemporaryRoot(context)}/${createId()}.zip`;
  try {
    await files.createDirectory(getTemporaryRoot(context));
    await files.moveFile(pickedPath, zipPath);
  } catch (error) {
    // A failure to remove the copy must not replace the cause.
    await files.remove(pickedPath).catch(() => undefined);
    throw error;
  }
  return { zipPath };
}
