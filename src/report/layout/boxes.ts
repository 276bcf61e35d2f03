import type { Box } from './types';

export interface Placement {
  box: Box;
  x?: number;
  y?: number;
}

export interface PanelStyle {
  paddingX: number;
  paddingY: number;
  radius: number;
  fill?: string;
  stroke?: string;
}

/** Lists of boxes may hold these in place of a box that does not apply. */
export type OptionalBox = Box | null | false;

const PANEL_LINE_WIDTH = 0.8;

function omitAbsent(boxes: OptionalBox[]): Box[] {
  return boxes.filter((box) => box !== null && box !== false);
}

/** Draws each box at its own offset. */
export function placeBoxes(placements: Placement[]): Box {
  return {
    width: Math.max(0, ...placements.map(({ box, x = 0 }) => x + box.width)),
    height: Math.max(0, ...placements.map(({ box, y = 0 }) => y + box.height)),
    draw(canvas, left, top) {
      for (const { box, x = 0, y = 0 } of placements) {
        box.draw(canvas, left + x, top + y);
      }
    },
  };
}

/** From top to bottom, aligned on the left. */
export function stackBoxes(boxes: OptionalBox[], gap = 0): Box {
  const presentBoxes = omitAbsent(boxes);
  if (presentBoxes.length === 1 && presentBoxes[0]) {
    return presentBoxes[0];
  }
  let bottom = -gap;
  return placeBoxes(
    presentBoxes.map((box) => {
      const y = bottom + gap;
      bottom = y + box.height;
      return { box, y };
    }),
  );
}

/** From left to right. */
export function joinBoxes(
  boxes: OptionalBox[],
  gap: number,
  alignment: 'center' | 'top' = 'center',
): Box {
  const presentBoxes = omitAbsent(boxes);
  const height = Math.max(0, ...presentBoxes.map((box) => box.height));
  let right = -gap;
  return placeBoxes(
    presentBoxes.map((box) => {
      const x = right + gap;
      right = x + box.width;
      return { box, x, y: alignment === 'top' ? 0 : (height - box.height) / 2 };
    }),
  );
}

/** Rows of `columnCount` boxes, whose left edges are `columnStep` apart. */
export function arrangeGrid(
  boxes: Box[],
  columnCount: number,
  columnStep: number,
  rowGap = 0,
): Box {
  const rows = splitRows(boxes, columnCount).map((row) =>
    placeBoxes(row.map((box, index) => ({ box, x: index * columnStep }))),
  );
  return stackBoxes(rows, rowGap);
}

function splitRows<Item>(items: Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function createSpacer(height: number): Box {
  return { width: 0, height, draw: () => undefined };
}

export function createRule(width: number, color: string, thickness = 0.5): Box {
  return {
    width,
    height: thickness,
    draw: ({ document }, x, y) => document.rect(x, y, width, thickness).fill(color),
  };
}

/** `content` on a rounded rectangle, which by default is as wide as the content needs. */
export function createPanel(content: Box, style: PanelStyle, fixedWidth?: number): Box {
  const width = fixedWidth ?? content.width + 2 * style.paddingX;
  const height = content.height + 2 * style.paddingY;
  return {
    width,
    height,
    draw(canvas, x, y) {
      const tracePanel = () => canvas.document.roundedRect(x, y, width, height, style.radius);
      if (style.fill) {
        tracePanel().fill(style.fill);
      }
      if (style.stroke) {
        tracePanel().lineWidth(PANEL_LINE_WIDTH).stroke(style.stroke);
      }
      content.draw(canvas, x + style.paddingX, y + style.paddingY);
    },
  };
}
