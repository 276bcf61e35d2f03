import type { MarkOrigin } from '../../domain/damageMarks';
import { getMarkFontSize, getMarkPath } from '../../domain/vehicleMarks';
import { createText } from '../layout/textBoxes';
import type { Box } from '../layout/types';
import type { FontSet } from '../text/fontSet';
import { COLORS } from '../theme';

const BADGE_COLORS: Record<MarkOrigin, { fill: string; edge: string; text: string }> = {
  pickup: { fill: COLORS.gold, edge: COLORS.white, text: COLORS.navy },
  return: { fill: COLORS.navy, edge: COLORS.white, text: COLORS.white },
  addendum: { fill: COLORS.white, edge: COLORS.navy, text: COLORS.navy },
};

/** The edge's width, in radii. */
const EDGE_RATIO = 0.12;

/** A mark's shape with its number, or without one for a legend. */
export function createMarkBadge(
  fonts: FontSet,
  { origin, number }: { origin: MarkOrigin; number?: number },
  radius: number,
): Box {
  const { fill, edge, text } = BADGE_COLORS[origin];
  const diameter = 2 * radius;
  return {
    width: diameter,
    height: diameter,
    draw(canvas, x, y) {
      canvas.document
        .path(getMarkPath(origin, { x: x + radius, y: y + radius }, radius))
        .lineWidth(radius * EDGE_RATIO)
        .fillAndStroke(fill, edge);
      if (number !== undefined) {
        const size = getMarkFontSize(number, radius);
        const style = { font: 'sansBold', size, lineHeight: diameter, color: text } as const;
        const label = createText(fonts, String(number), style);
        label.draw(canvas, x + radius - label.width / 2, y);
      }
    },
  };
}
