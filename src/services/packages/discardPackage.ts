import type { ServiceContext } from '../context';
import type { PackageFile } from './pickPackage';

/** Removes the copy that `pickPackage` made. */
export function discardPackage(context: ServiceContext, { zipPath }: PackageFile): Promise<void> {
  return context.platform.files.remove(zipPath);
}
