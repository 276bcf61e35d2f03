import type { ShareSheet } from '../../src/platform/device';
import type { FileStorage } from '../../src/platform/files';

export type SharedContent = Parameters<ShareSheet['share']>[0];

export interface FakeShareSheet extends ShareSheet {
  /** The content of each share, in order. */
  readonly shares: SharedContent[];
}

/** Rejects a file that a phone could not share: one that is missing or outside the cache. */
export function createFakeShareSheet(files: FileStorage): FakeShareSheet {
  const shares: SharedContent[] = [];
  return {
    shares,
    async share(content) {
      for (const { path } of content.files) {
        if (!path.startsWith(`${files.cacheDirectory}/`) || !(await files.getFileInfo(path))) {
          throw new Error(`path is not a file in cacheDirectory: ${path}`);
        }
      }
      shares.push(content);
    },
  };
}
