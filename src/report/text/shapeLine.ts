import { bidi, isRightToLeftLevel } from './bidi';
import { isInvisible, isSimpleText, REPLACEMENT_CHARACTER, splitClusters } from './characters';
import type { FontSet } from './fontSet';
import type { PdfFont, TextLine, TextRun, TextStyle } from './types';

/** Consecutive characters with one font and one bidirectional embedding level. */
interface Span {
  font: PdfFont;
  level: number;
  text: string;
}

function createSpan(fonts: FontSet, cluster: string, style: TextStyle, level: number): Span {
  const mirroredText = isRightToLeftLevel(level) ? bidi.getMirroredCharacter(cluster) : null;
  const text = mirroredText ?? cluster;
  const font = fonts.findFont(text, style);
  return font
    ? { font, level, text }
    : { font: fonts.getPrimaryFont(style), level, text: REPLACEMENT_CHARACTER };
}

function splitSpans(fonts: FontSet, text: string, style: TextStyle, levels?: Uint8Array): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  for (const cluster of splitClusters(text)) {
    const level = levels?.[offset] ?? 0;
    offset += cluster.length;
    if (isInvisible(cluster)) {
      continue;
    }
    const span = createSpan(fonts, cluster, style, level);
    const lastSpan = spans.at(-1);
    // Readers reorder copied text span by span, so a right-to-left phrase keeps its spaces.
    const isInnerSpace = cluster === ' ' && isRightToLeftLevel(level);
    if (lastSpan?.level === level && (lastSpan.font === span.font || isInnerSpace)) {
      lastSpan.text += span.text;
    } else {
      spans.push(span);
    }
  }
  return spans;
}

/** Rule L2 of the Unicode bidirectional algorithm, for `spans` that are all at `level` or deeper. */
function orderVisually(spans: Span[], level = 0): Span[] {
  const groups: Span[][] = [];
  let deeperSpans: Span[] = [];
  const closeDeeperGroup = () => {
    if (deeperSpans.length > 0) {
      groups.push(orderVisually(deeperSpans, level + 1));
      deeperSpans = [];
    }
  };
  for (const span of spans) {
    if (span.level > level) {
      deeperSpans.push(span);
    } else {
      closeDeeperGroup();
      groups.push([span]);
    }
  }
  closeDeeperGroup();
  return (isRightToLeftLevel(level) ? groups.reverse() : groups).flat();
}

function shapeRuns(fonts: FontSet, text: string, style: TextStyle, levels?: Uint8Array): TextRun[] {
  const primaryFont = fonts.getPrimaryFont(style);
  if (!levels && isSimpleText(text) && primaryFont.hasGlyphs(text)) {
    return [primaryFont.shapeText(text, false)];
  }
  return orderVisually(splitSpans(fonts, text, style, levels)).map((span) =>
    span.font.shapeText(span.text, isRightToLeftLevel(span.level)),
  );
}

/**
 * Shapes `text` as one line. `levels` holds the bidirectional embedding level of each UTF-16 code
 * unit; without it the text runs left to right.
 */
export function shapeLine(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  levels?: Uint8Array,
): TextLine {
  const runs = shapeRuns(fonts, text, style, levels);
  const width = style.size * runs.reduce((sum, run) => sum + run.width, 0);
  return { text, runs, width, indent: 0 };
}
