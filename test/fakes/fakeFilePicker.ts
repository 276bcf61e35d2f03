import { nanoid } from 'nanoid/non-secure';

import type { FilePicker } from '../../src/platform/device';
import type { FileStorage } from '../../src/platform/files';

export interface FakeFilePicker extends FilePicker {
  /** The next pick returns a temporary copy of `path`. With nothing queued, a pick is cancelled. */
  queueFile(path: string): void;
}

export function createFakeFilePicker(files: FileStorage): FakeFilePicker {
  const queuedPaths: string[] = [];

  async function pickFile(extension: string) {
    const sourcePath = queuedPaths.shift();
    if (sourcePath === undefined) {
      return null;
    }
    const temporaryPath = `${files.cacheDirectory}/picked-${nanoid()}.${extension}`;
    await files.copyFile(sourcePath, temporaryPath);
    return temporaryPath;
  }

  return {
    queueFile: (path) => {
      queuedPaths.push(path);
    },
    // iOS names every picked image `.jpg`, whatever its content.
    pickPhoto: () => pickFile('jpg'),
    pickZip: () => pickFile('zip'),
  };
}
