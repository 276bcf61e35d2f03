import type { Billing } from './billing';
import type { DatabaseConnection } from './database';
import type { Clock, FilePicker, NetworkStatus, ShareSheet } from './device';
import type { Archiver, FileStorage, ImageResizer } from './files';
import type { FontLoader } from './fonts';
import type { MapImageProvider } from './mapImageProvider';
import type { TimestampClient } from './timestampClient';

/** The part of the platform that services use. It involves no React. */
export interface ServicePlatform {
  /** Creates the evidence directory and the database file if they do not exist. */
  openDatabase(): Promise<DatabaseConnection>;
  /** A random id that survives updates but no backup, transfer or reinstall. Credits are bound to it. */
  getInstallationId(): Promise<string>;
  files: FileStorage;
  archiver: Archiver;
  imageResizer: ImageResizer;
  fontLoader: FontLoader;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  clock: Clock;
  network: NetworkStatus;
  timestampClient: TimestampClient;
  /** Null in a build without a Mapbox token. */
  mapImageProvider: MapImageProvider | null;
  billing: Billing;
}
