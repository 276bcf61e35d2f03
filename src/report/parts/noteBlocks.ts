import { placeBoxes } from '../layout/boxes';
import type { Block, Box } from '../layout/types';
import type { FontSet } from '../text/fontSet';
import { COLORS } from '../theme';
import { createContinuationHeader } from './headings';

/** The room at the left of a note for the bar that marks it as the renter's words. */
export const NOTE_INDENT = 8;
const BAR_WIDTH = 2;
const NOTE_MARGIN = 4;
/** A note of at most this many lines stays with its photo. */
const KEPT_LINE_COUNT = 3;

export interface NoteColumn {
  x: number;
  lines: Box[];
}

export function addNoteBar(line: Box): Box {
  return {
    width: NOTE_INDENT + line.width,
    height: line.height,
    draw(canvas, x, y) {
      canvas.document.rect(x, y, BAR_WIDTH, line.height).fill(COLORS.gold);
      line.draw(canvas, x + NOTE_INDENT, y);
    },
  };
}

/** Notes side by side, one block a line, so that they flow across pages under `title`. */
export function createNoteBlocks(fonts: FontSet, title: string, columns: NoteColumn[]): Block[] {
  const lineCount = Math.max(0, ...columns.map(({ lines }) => lines.length));
  if (lineCount === 0) {
    return [];
  }
  const continuationHeader = createContinuationHeader(fonts, title);
  return Array.from({ length: lineCount }, (_, index) => ({
    ...placeBoxes(
      columns.flatMap(({ x, lines }) => {
        const line = lines[index];
        return line ? [{ x, box: addNoteBar(line) }] : [];
      }),
    ),
    marginTop: index === 0 ? NOTE_MARGIN : 0,
    isKeptWithNext: index + 1 < Math.min(lineCount, KEPT_LINE_COUNT),
    continuationHeader,
  }));
}
