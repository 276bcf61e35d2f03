import type { Coordinates } from '../domain/types';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
  /** The device time zone's offset at `date`, in minutes east of UTC. */
  getUtcOffsetMinutes(date: Date): number;
  /** Resolves after `durationMs`, whatever happens to the wall clock. */
  sleep(durationMs: number): Promise<void>;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** When the fix was measured, in epoch milliseconds. A cached fix can be old. */
  measuredAtMs: number;
}

export interface LocationProvider {
  /** Reports fixes until unsubscribed. Never prompts for permission, and is silent on errors. */
  watch(listener: (fix: LocationFix) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'location';

/** `requestable`: a request shows the system prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Each method resolves to the path of a temporary copy that the caller owns, or null if cancelled. */
export interface FilePicker {
  pickPhoto(): Promise<string | null>;
  pickZip(): Promise<string | null>;
}

export interface SharedFile {
  /** Inside the cache directory. */
  path: string;
  mimeType: 'application/pdf' | 'application/zip';
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also if the renter cancels it. */
  share(content: { files: SharedFile[]; title: string; message?: string }): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  play(effect: 'shutter' | 'selection' | 'success' | 'error'): void;
}
