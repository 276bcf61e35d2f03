import type { Display } from '../../dev/shared/displays';
import type { Box, LayoutItem } from './measureLayout';

const MIN_TARGET_SIZE = 48;

/** Absorbs subpixel rounding, in dp. */
const TOLERANCE = 0.6;

/** The areas that hardware or the system covers. A notch lies within an inset. */
function listObstructions({ width, height, insets, fold }: Display): Record<string, Box> {
  const window = { left: 0, top: 0, right: width, bottom: height };
  const hingeStart = fold?.start ?? 0;
  const hingeEnd = hingeStart + (fold?.size ?? 0);
  return {
    'top inset': { ...window, bottom: insets.top },
    'bottom inset': { ...window, top: height - insets.bottom },
    'left inset': { ...window, right: insets.left },
    'right inset': { ...window, left: width - insets.right },
    hinge:
      fold?.posture === 'book'
        ? { ...window, left: hingeStart, right: hingeEnd }
        : { ...window, top: hingeStart, bottom: hingeEnd },
  };
}

function isOverlapping(first: Box, second: Box): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE && height > TOLERANCE;
}

/** A scroll area counts as content, because its content can be scrolled to any part of it. */
export function findObstructedItems(items: LayoutItem[], display: Display): string[] {
  return Object.entries(listObstructions(display)).flatMap(([name, obstruction]) =>
    items
      .filter(({ visibleBox }) => isOverlapping(visibleBox, obstruction))
      .map(({ kind, label }) => `The ${kind} "${label}" is under the ${name}`),
  );
}

export function findSmallTargets(items: LayoutItem[]): string[] {
  return items
    .filter(({ kind, isDiagramZone }) => kind === 'control' && !isDiagramZone)
    .map(({ label, box }) => ({ label, width: box.right - box.left, height: box.bottom - box.top }))
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE)
    .map(
      ({ label, width, height }) => `"${label}" is ${Math.round(width)}×${Math.round(height)} dp`,
    );
}
