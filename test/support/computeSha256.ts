import { createHash } from 'node:crypto';

/** Lowercase hex, from Node's implementation and not the app's. */
export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}
