import Papa from 'papaparse';

import type { PhotoSource } from '../../domain/types';
import type { ManifestPhoto } from './manifestSchema';

const COLUMNS = [
  'stage',
  'slotKey',
  'file',
  'source',
  'capturedAt',
  'lat',
  'lon',
  'sha256',
  'note',
] satisfies (keyof ManifestPhoto)[];

const SOURCE_LABELS: Record<PhotoSource, string> = { camera: 'Camera', imported: 'Imported' };

// Excel reads a CSV as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse applies this to strings only, so negative coordinates stay numbers.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function formatManifestCsv(photos: ManifestPhoto[]): string {
  const rows = photos.map((photo) => ({ ...photo, source: SOURCE_LABELS[photo.source] }));
  const csv = Papa.unparse({ fields: COLUMNS, data: rows }, { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
