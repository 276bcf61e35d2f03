import type { FontSet } from '../text/fontSet';
import type { TextStyle } from '../text/types';
import { truncateText, wrapText } from '../text/wrapText';
import { CONTENT_WIDTH } from '../theme';
import { stackBoxes } from './boxes';
import type { Box } from './types';

/** One box a line, so that a page break can fall between them. */
export function createTextLines(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  maxWidth = CONTENT_WIDTH,
): Box[] {
  return wrapText(fonts, text, style, maxWidth).map((line) => ({
    width: line.indent + line.width,
    height: style.lineHeight,
    draw: ({ textPainter }, x, y) => textPainter.drawLine(line, style, x, y),
  }));
}

export function createText(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  maxWidth = CONTENT_WIDTH,
): Box {
  return stackBoxes(createTextLines(fonts, text, style, maxWidth));
}

export function createTruncatedText(
  fonts: FontSet,
  text: string,
  style: TextStyle,
  maxWidth: number,
): Box {
  return createText(fonts, truncateText(fonts, text, style, maxWidth), style);
}

export function getPageDestination(pageNumber: number): string {
  return `page-${pageNumber}`;
}

/**
 * One line that names the page of `anchor` and links to it, or nothing if the report lacks the
 * anchor. Its width is unknown until the pages are, so it must come last in its row.
 */
export function createPageReference(
  fonts: FontSet,
  anchor: string,
  style: TextStyle,
  formatLabel: (pageNumber: number) => string,
): Box {
  return {
    width: 0,
    height: style.lineHeight,
    draw(canvas, x, y) {
      const pageNumber = canvas.findPageNumber(anchor);
      if (pageNumber !== undefined) {
        const label = createText(fonts, formatLabel(pageNumber), style);
        label.draw(canvas, x, y);
        canvas.document.goTo(x, y, label.width, label.height, getPageDestination(pageNumber));
      }
    },
  };
}
