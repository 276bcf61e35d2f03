import type { PhotoMimeType } from '../../domain/types';
import { decodeLatin1, type RangeReader, toDataView } from './rangeReader';

/** Enough for an `ftyp` box with a long list of compatible brands. */
const HEAD_BYTES = 128;
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

function isHeic(head: Uint8Array): boolean {
  if (decodeLatin1(head.subarray(4, 8)) !== 'ftyp') {
    return false;
  }
  const brandText = decodeLatin1(head.subarray(8, toDataView(head).getUint32(0)));
  return HEIC_BRANDS.some((brand) => brandText.includes(brand));
}

/** Goes by content, as pickers misname files. Null for any format that the app does not keep. */
export async function detectMimeType(reader: RangeReader): Promise<PhotoMimeType | null> {
  const head = await reader.read(0, Math.min(HEAD_BYTES, reader.byteLength));
  const text = decodeLatin1(head);
  if (text.startsWith('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (text.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'image/png';
  }
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) {
    return 'image/webp';
  }
  return isHeic(head) ? 'image/heic' : null;
}
