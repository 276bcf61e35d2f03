export interface FileInfo {
  byteLength: number;
  modifiedAt: Date;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Paths are absolute, use `/` and have no `file://` scheme. Every write requires its parent
 * directory to exist, and rejects with `AppError('storageFull')` when the disk is full.
 * In the evidence directory, a result of `createDirectory`, `moveFile` or `writeBytes` survives a
 * power cut on a phone; a copy or an append does so only after it is moved.
 */
export interface FileStorage {
  /** Durable and excluded from cloud backup. Its absolute path can change between launches. */
  readonly evidenceDirectory: string;
  /** The system may empty it. The share sheet can read only from here. */
  readonly cacheDirectory: string;
  /** Creates missing parents too, and succeeds if `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** The destination must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** An atomic rename within one volume. The destination must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree, and succeeds if `path` does not exist. */
  remove(path: string): Promise<void>;
  /** Null if no file exists at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** The total size of the files below `path`; 0 if it does not exist. */
  getDirectoryByteLength(path: string): Promise<number>;
  /** Returns fewer than `range.length` bytes at the end of the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or overwrites the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to an existing file. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Lowercase hex, computed without loading the file into JavaScript. */
  computeSha256(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** A URI that an image view can load. */
  getDisplayUri(path: string): Promise<string>;
}

export interface ArchiveEntry {
  path: string;
  isDirectory: boolean;
  unpackedByteLength: number;
}

export interface Archiver {
  /** Stores the contents of `sourceDirectory` uncompressed. Rejects when `signal` aborts. */
  createZip(sourceDirectory: string, zipPath: string, signal?: AbortSignal): Promise<void>;
  /** Reads only the central directory. Rejects if the file is not a ZIP. */
  listEntries(zipPath: string): Promise<ArchiveEntry[]>;
  /** Extracts every entry, or only the files in `entryPaths`, as `listEntries` names them. */
  extractZip(zipPath: string, outputDirectory: string, entryPaths?: string[]): Promise<void>;
}

export interface ResizeOptions {
  /** The limit of the longer side in pixels. A smaller image is not enlarged. */
  maxSide: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to `outputPath`, which must not exist.
   * Rejects if the device cannot decode the source.
   */
  resizeToJpeg(sourcePath: string, outputPath: string, options: ResizeOptions): Promise<void>;
}
