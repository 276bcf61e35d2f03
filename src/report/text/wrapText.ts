import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';

import { isSimpleText, splitClusters, splitParagraphs } from './characters';
import type { FontSet } from './fontSet';
import { shapeLine } from './shapeLine';
import type { TextLine, TextStyle } from './types';

const ELLIPSIS = '…';
/** More UTF-16 code units than any one line shows. */
const MAX_TRUNCATED_LENGTH = 300;

const bidi = createBidi();

/** Shapes the code units of a paragraph from `start` up to, but not including, `end`. */
type ShapeRange = (start: number, end: number) => TextLine;

/** The offsets before which a line may end. Inside a word wider than a line, it may end anywhere. */
function listBreakOffsets(paragraph: string, shapeRange: ShapeRange, maxWidth: number): number[] {
  const offsets: number[] = [];
  for (const { position, substring } of new LineBreaker(paragraph)) {
    const start = position - substring.length;
    const isTooWide = shapeRange(start, position).width > maxWidth;
    for (const piece of isTooWide ? splitClusters(substring) : [substring]) {
      offsets.push((offsets.at(-1) ?? 0) + piece.length);
    }
  }
  return offsets;
}

function fillLines(paragraph: string, shapeRange: ShapeRange, maxWidth: number): TextLine[] {
  const offsets = [0, ...listBreakOffsets(paragraph, shapeRange, maxWidth)];
  const shapePieces = (first: number, end: number) =>
    shapeRange(offsets[first] ?? 0, offsets[end] ?? 0);
  const pieceCount = offsets.length - 1;
  const lines: TextLine[] = [];

  for (let first = 0; first < pieceCount;) {
    let end = first + 1;
    let estimatedWidth = shapePieces(first, end).width;
    for (; end < pieceCount && estimatedWidth <= maxWidth; end += 1) {
      estimatedWidth += shapePieces(end, end + 1).width;
    }
    // The estimate ignores the spaces between pieces and the joining of letters.
    let line = shapePieces(first, end);
    while (line.width > maxWidth && end > first + 1) {
      end -= 1;
      line = shapePieces(first, end);
    }
    lines.push(line);
    first = end;
  }
  return lines;
}

function wrapParagraph(fonts: FontSet, paragraph: string, style: TextStyle, maxWidth: number) {
  const embedding = isSimpleText(paragraph) ? undefined : bidi.getEmbeddingLevels(paragraph);
  const shapeRange: ShapeRange = (start, end) =>
    shapeLine(
      fonts,
      paragraph.slice(start, end).trimEnd(),
      style,
      embedding?.levels.subarray(start, end),
    );

  const wholeLine = shapeRange(0, paragraph.length);
  if (wholeLine.width <= maxWidth) {
    return [wholeLine];
  }
  const lines = fillLines(paragraph, shapeRange, maxWidth);
  const isRightToLeft = embedding?.paragraphs[0]?.level === 1;
  return isRightToLeft ? lines.map((line) => ({ ...line, indent: maxWidth - line.width })) : lines;
}

/** Breaks `text`, in any script, into at least one line. None is wider than `maxWidth`. */
export function wrapText(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  maxWidth: number,
): TextLine[] {
  return splitParagraphs(text).flatMap((paragraph) =>
    wrapParagraph(fonts, paragraph, style, maxWidth),
  );
}

/** `text` on one line, cut with an ellipsis if it is wider than `maxWidth`. */
export function truncateText(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  maxWidth: number,
): string {
  const flatText = splitParagraphs(text).join(' ').slice(0, MAX_TRUNCATED_LENGTH);
  if (wrapText(fonts, flatText, style, maxWidth).length === 1) {
    return flatText;
  }
  const ellipsisWidth = shapeLine(fonts, ELLIPSIS, style).width;
  const [firstLine] = wrapText(fonts, flatText, style, maxWidth - ellipsisWidth);
  return `${firstLine?.text ?? ''}${ELLIPSIS}`;
}
