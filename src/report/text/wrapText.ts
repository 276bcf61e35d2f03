import { LineBreaker } from 'linebreak';

import { bidi, isRightToLeftLevel } from './bidi';
import { isSimpleText, splitClusters, splitParagraphs } from './characters';
import type { FontSet } from './fontSet';
import { shapeLine } from './shapeLine';
import type { TextLine, TextStyle } from './types';

const ELLIPSIS = '…';
/** More UTF-16 code units than a line holds. Longer text is not shaped whole just to measure it. */
const MAX_LINE_LENGTH = 300;

/** Shapes a paragraph's code units from `start` up to, but not including, `end`. */
type ShapeRange = (start: number, end: number) => TextLine;

/** Text after which a line may end. `end` is an offset in the paragraph. */
interface Piece {
  end: number;
  width: number;
}

/** The words of `paragraph`, with those that are wider than a line split into clusters. */
function splitPieces(paragraph: string, shapeRange: ShapeRange, maxWidth: number): Piece[] {
  const pieces: Piece[] = [];
  const measurePiece = (text: string): Piece => {
    const start = pieces.at(-1)?.end ?? 0;
    const end = start + text.length;
    return { end, width: shapeRange(start, end).width };
  };
  for (const { substring } of new LineBreaker(paragraph)) {
    const word = substring.length <= MAX_LINE_LENGTH ? measurePiece(substring) : null;
    if (word && word.width <= maxWidth) {
      pieces.push(word);
    } else {
      splitClusters(substring).forEach((cluster) => pieces.push(measurePiece(cluster)));
    }
  }
  return pieces;
}

/** How many of `pieces`, from `firstIndex`, fit in `maxWidth`; at least one. */
function countFittingPieces(pieces: Piece[], firstIndex: number, maxWidth: number): number {
  let width = 0;
  const excessIndex = pieces.slice(firstIndex).findIndex((piece) => {
    width += piece.width;
    return width > maxWidth;
  });
  return excessIndex === -1 ? pieces.length - firstIndex : Math.max(1, excessIndex);
}

function fillLines(paragraph: string, shapeRange: ShapeRange, maxWidth: number): TextLine[] {
  const pieces = splitPieces(paragraph, shapeRange, maxWidth);
  const shapePieces = (firstIndex: number, count: number) => {
    const start = pieces[firstIndex - 1]?.end ?? 0;
    const text = paragraph.slice(start, pieces[firstIndex + count - 1]?.end).trimEnd();
    return shapeRange(start, start + text.length);
  };

  const lines: TextLine[] = [];
  let firstIndex = 0;
  while (firstIndex < pieces.length) {
    let count = countFittingPieces(pieces, firstIndex, maxWidth);
    // Joined letters can be wider than the same letters measured apart.
    while (count > 1 && shapePieces(firstIndex, count).width > maxWidth) {
      count -= 1;
    }
    lines.push(shapePieces(firstIndex, count));
    firstIndex += count;
  }
  return lines;
}

function wrapParagraph(fonts: FontSet, paragraph: string, style: TextStyle, maxWidth: number) {
  const embedding = isSimpleText(paragraph) ? undefined : bidi.getEmbeddingLevels(paragraph);
  const shapeRange: ShapeRange = (start, end) =>
    shapeLine(fonts, paragraph.slice(start, end), style, embedding?.levels.subarray(start, end));

  const wholeLine = paragraph.length <= MAX_LINE_LENGTH ? shapeRange(0, paragraph.length) : null;
  if (wholeLine && wholeLine.width <= maxWidth) {
    return [wholeLine];
  }
  const lines = fillLines(paragraph, shapeRange, maxWidth);
  const isRightToLeft = isRightToLeftLevel(embedding?.paragraphs[0]?.level ?? 0);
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
  const flatText = splitParagraphs(text).join(' ').slice(0, MAX_LINE_LENGTH);
  if (wrapText(fonts, flatText, style, maxWidth).length === 1) {
    return flatText;
  }
  const ellipsisWidth = shapeLine(fonts, ELLIPSIS, style).width;
  const [firstLine] = wrapText(fonts, flatText, style, maxWidth - ellipsisWidth);
  return `${firstLine?.text ?? ''}${ELLIPSIS}`;
}
