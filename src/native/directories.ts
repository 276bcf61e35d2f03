import { CachesDirectoryPath, DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export const CACHE_DIRECTORY = CachesDirectoryPath;

// Android's res/xml/data_extraction_rules.xml names the next two directories.
export const EVIDENCE_DIRECTORY = `${DocumentDirectoryPath}/evidence`;
export const INSTALLATION_DIRECTORY = `${DocumentDirectoryPath}/installation`;

/** Whether `path` must survive a power cut. Everything else can be made again. */
export function isDurablePath(path: string): boolean {
  return path.startsWith(`${DocumentDirectoryPath}/`);
}

/** On iOS the flag covers everything below `path`. Android's manifest has the same effect. */
export function createDirectoryExcludedFromBackup(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}
