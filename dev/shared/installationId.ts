import { strFromU8, strToU8 } from 'fflate';
import { nanoid } from 'nanoid/non-secure';

import type { FileStorage } from '../../src/platform/files';

export async function ensureInstallationId(files: FileStorage, path: string): Promise<string> {
  if (!(await files.getFileInfo(path))) {
    await files.writeBytes(path, strToU8(nanoid()));
  }
  return strFromU8(await files.readBytes(path));
}
