import { AppError } from '../../src/domain/errors/AppError';
import { getParentDirectory } from '../../src/services/paths';

/** Path-based access to the browser's origin private file system. */

/** The simulated device's root directory. */
export const DEVICE_DIRECTORY = '/device';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

/** Resolves to null if `operation` finds no entry, or one of the other kind. */
export async function ignoreMissing<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorName(error, 'NotFoundError') || hasErrorName(error, 'TypeMismatchError')) {
      return null;
    }
    throw error;
  }
}

/** Each lookup is a round trip to the browser process, so handles are kept until a removal. */
const directoryHandles = new Map<string, FileSystemDirectoryHandle>();

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const directory =
    directoryHandles.get(path) ??
    (path === ''
      ? await navigator.storage.getDirectory()
      : await (
          await getDirectory(getParentDirectory(path), options)
        ).getDirectoryHandle(getFileName(path), options));
  directoryHandles.set(path, directory);
  return directory;
}

export async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  return (await getDirectory(getParentDirectory(path))).getFileHandle(getFileName(path), options);
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function assertAbsent(path: string): Promise<void> {
  if (await ignoreMissing(getFileHandle(path))) {
    throw new Error(`The destination already exists: ${path}`);
  }
}

/** Replaces the content atomically: the browser writes to a swap file until `close`. */
export async function writeFile(path: string, content: Blob | Uint8Array): Promise<void> {
  try {
    const writable = await (await getFileHandle(path, { create: true })).createWritable();
    await writable.write(content as FileSystemWriteChunkType);
    await writable.close();
  } catch (error) {
    if (hasErrorName(error, 'QuotaExceededError')) {
      throw new AppError('storageFull', `Writing ${path} exceeded the quota`, { cause: error });
    }
    throw error;
  }
}

export async function removeEntry(path: string): Promise<void> {
  const parent = await ignoreMissing(getDirectory(getParentDirectory(path)));
  if (parent) {
    await ignoreMissing(parent.removeEntry(getFileName(path), { recursive: true }));
  }
  for (const cachedPath of directoryHandles.keys()) {
    if (`${cachedPath}/`.startsWith(`${path}/`)) {
      directoryHandles.delete(cachedPath);
    }
  }
}

/** Every file below `directory`, with its path relative to `directory`. */
export async function* walkFiles(
  directory: FileSystemDirectoryHandle,
  prefix = '',
): AsyncGenerator<{ path: string; file: File }> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      yield* walkFiles(handle, `${prefix}${handle.name}/`);
    } else {
      yield { path: `${prefix}${handle.name}`, file: await handle.getFile() };
    }
  }
}
