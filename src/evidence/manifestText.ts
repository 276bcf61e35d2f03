import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export interface ManifestLine {
  slotKey: string;
  sha256: string;
  capturedAt: string;
}

function compareCodeUnits(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

function compareLines(first: ManifestLine, second: ManifestLine): number {
  return (
    compareCodeUnits(first.slotKey, second.slotKey) ||
    compareCodeUnits(first.capturedAt, second.capturedAt) ||
    compareCodeUnits(first.sha256, second.sha256)
  );
}

/** One `slotKey|sha256|capturedAt` line a photo, sorted, without a trailing newline. */
export function buildManifestText(photos: readonly ManifestLine[]): string {
  return [...photos]
    .sort(compareLines)
    .map((photo) => `${photo.slotKey}|${photo.sha256}|${photo.capturedAt}`)
    .join('\n');
}

/** Lowercase hex of the UTF-8 bytes' SHA-256. For short text only: files are hashed natively. */
export function computeTextSha256(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

export function computeManifestHash(photos: readonly ManifestLine[]): string {
  return computeTextSha256(buildManifestText(photos));
}
