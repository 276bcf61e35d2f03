import { STAGE_LABELS } from '../../domain/labels';
import { STAGE_KINDS } from '../../domain/types';
import { stackBoxes } from '../layout/boxes';
import type { Box } from '../layout/types';
import type { SummaryRow } from '../stageSummary';
import type { FontSet } from '../text/fontSet';
import { TEXT_STYLES } from '../theme';
import { createDetailedCell, createTableRow, createTextCell } from './table';

const COLUMN_XS = [0, 142, 330];
const NO_VALUE = '–';

/** Pickup and return side by side. */
export function createStageTable(fonts: FontSet, rows: SummaryRow[]): Box {
  const headings = ['', ...STAGE_KINDS.map((stageKind) => STAGE_LABELS[stageKind])];
  const header = headings.map((heading) => createTextCell(fonts, heading, TEXT_STYLES.subheading));
  const body = rows.map(({ label, values }) => [
    createTextCell(fonts, label, TEXT_STYLES.secondary),
    ...STAGE_KINDS.map((stageKind) => {
      const value = values[stageKind];
      return value
        ? createDetailedCell(fonts, value.text, TEXT_STYLES.body, value.detail ?? null)
        : createTextCell(fonts, NO_VALUE, TEXT_STYLES.secondary);
    }),
  ]);
  return stackBoxes([header, ...body].map((cells) => createTableRow(COLUMN_XS, cells)));
}
