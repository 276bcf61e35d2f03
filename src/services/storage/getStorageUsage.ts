import type { ServiceContext } from '../context';

/** The size of the evidence directory and of the cache, which holds the exports. */
export async function getStorageUsage(context: ServiceContext): Promise<{ byteLength: number }> {
  const { files } = context.platform;
  const [evidenceByteLength, cacheByteLength] = await Promise.all([
    files.getDirectoryByteLength(files.evidenceDirectory),
    files.getDirectoryByteLength(files.cacheDirectory),
  ]);
  return { byteLength: evidenceByteLength + cacheByteLength };
}
