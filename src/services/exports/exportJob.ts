import type { ExportOptions } from '../../domain/exportOptions';
import type { Export, ExportKind, Photo, RentalRecord } from '../../domain/types';
import type { ZoneKey } from '../../domain/zones';
import type { ServiceContext } from '../context';
import type { DeviceTime } from '../deviceTime';
import type { ExportProgress, ProgressTracker } from './exportProgress';

/** The input that every kind of export accepts. */
export interface ExportControls {
  /** Photos that an earlier attempt reported as unreadable, to export the rest without them. */
  unreadablePhotoIds?: string[];
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

/** Only `exported` leaves files and a timeline event. */
export type ExportResult =
  | { status: 'exported'; export: Export; isMapMissing: boolean }
  | { status: 'unreadable'; photoIds: string[] }
  | { status: 'cancelled' };

/** What to export. */
export interface ExportPlan {
  kind: ExportKind;
  record: RentalRecord;
  options: ExportOptions;
  /** The photos that the PDF shows. Each original is hashed again. */
  photos: Photo[];
  /** Set exactly when `kind` is `claimReport`. */
  zone: ZoneKey | null;
}

/** A running export. */
export interface ExportJob extends ExportPlan {
  context: ServiceContext;
  unreadablePhotoIds: string[];
  startTime: DeviceTime;
  /** Removed when the export ends, however it ends. */
  temporaryDirectory: string;
  /** The package's files before they are zipped. Inside `temporaryDirectory`. */
  stagingDirectory: string;
  signal: AbortSignal;
  progress: ProgressTracker;
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The export was aborted');
  }
}
