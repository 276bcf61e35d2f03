import { createRule, createSpacer, placeBoxes, stackBoxes } from '../layout/boxes';
import { createText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import type { FontSet } from '../text/fontSet';
import type { TextStyle } from '../text/types';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from '../theme';

const CELL_GAP = 8;
const DEFAULT_PADDING_Y = 3.5;

/** A cell lays itself out for the width of its column. */
export type Cell = (width: number) => Box;

/** One row with a rule below it. `columnXs` holds the left edge of each column. */
export function createTableRow(
  columnXs: readonly number[],
  cells: Cell[],
  paddingY = DEFAULT_PADDING_Y,
): Box {
  const content = placeBoxes(
    cells.map((createCell, index) => {
      const x = columnXs[index] ?? 0;
      const nextX = index + 1 < cells.length ? columnXs[index + 1] : undefined;
      return { box: createCell((nextX === undefined ? CONTENT_WIDTH : nextX - CELL_GAP) - x), x };
    }),
  );
  return stackBoxes([createSpacer(0), content, createRule(CONTENT_WIDTH, COLORS.border)], paddingY);
}

export function createTextCell(fonts: FontSet, text: string, style: TextStyle): Cell {
  return (width) => createText(fonts, text, style, width);
}

/** `text` with a smaller line of `detail` below it. */
export function createDetailedCell(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  detail: string | null,
): Cell {
  return (width) =>
    stackBoxes([
      createText(fonts, text, style, width),
      detail ? createText(fonts, detail, TEXT_STYLES.caption, width) : null,
    ]);
}
