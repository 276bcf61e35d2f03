import { strFromU8, unzipSync } from 'fflate';

import { computeSha256 } from '../support/computeSha256';

/** A SEQUENCE tag, the marker 0x82 and a two-byte length. */
const DER_HEADER_LENGTH = 4;

export function isJpegComplete(bytes: Buffer): boolean {
  return bytes.subarray(-2).toString('hex') === 'ffd9';
}

export function isPdfComplete(bytes: Buffer): boolean {
  return bytes.toString('latin1').trimEnd().endsWith('%%EOF');
}

export function isDerComplete(bytes: Buffer): boolean {
  return bytes.readUInt16BE(2) === bytes.length - DER_HEADER_LENGTH;
}

/** Whether SHA256SUMS lists exactly the other files of the ZIP, each with its hash. */
export function hasValidChecksums(zipBytes: Buffer): boolean {
  const { SHA256SUMS, ...entries } = unzipSync(new Uint8Array(zipBytes));
  const listedLines = strFromU8(SHA256SUMS).trimEnd().split('\n');
  const actualLines = Object.entries(entries).map(
    ([path, bytes]) => `${computeSha256(bytes)}  ${path}`,
  );
  return listedLines.sort().join() === actualLines.sort().join();
}
