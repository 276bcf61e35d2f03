/**
 * The SVG paths of the vehicle drawings use only the absolute commands
 * M, L, Q, C and Z and write every point as `x,y`, so they can be transformed as text.
 */

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

const POINT_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

/** The control-point distance at which a cubic curve approximates a quarter of a unit circle. */
const CIRCLE_CONTROL_RATIO = 0.5523;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}

export function transformPath(path: string, transformPoint: (point: Point) => Point): string {
  return path.replace(POINT_PATTERN, (_match, x: string, y: string) =>
    formatPoint(transformPoint({ x: Number(x), y: Number(y) })),
  );
}

/** `path` reflected in the vertical line at `axisX`. */
export function mirrorPath(path: string, axisX: number): string {
  return transformPath(path, ({ x, y }) => ({ x: 2 * axisX - x, y }));
}

/** `count` copies of `path`, each turned a further `stepDegrees` clockwise around `center`. */
export function repeatPathAround(
  path: string,
  center: Point,
  count: number,
  stepDegrees = 360 / count,
): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (index * stepDegrees * Math.PI) / 180;
    return transformPath(path, ({ x, y }) => ({
      x: center.x + (x - center.x) * Math.cos(angle) - (y - center.y) * Math.sin(angle),
      y: center.y + (x - center.x) * Math.sin(angle) + (y - center.y) * Math.cos(angle),
    }));
  }).join(' ');
}

export function createRoundedRectanglePath(
  left: number,
  top: number,
  width: number,
  height: number,
  radius: number,
): string {
  const right = left + width;
  const bottom = top + height;
  const inset = radius * (1 - CIRCLE_CONTROL_RATIO);
  const formatXy = (x: number, y: number) => formatPoint({ x, y });
  return [
    `M${formatXy(left + radius, top)} L${formatXy(right - radius, top)}`,
    `C${formatXy(right - inset, top)} ${formatXy(right, top + inset)} ${formatXy(right, top + radius)}`,
    `L${formatXy(right, bottom - radius)}`,
    `C${formatXy(right, bottom - inset)} ${formatXy(right - inset, bottom)} ${formatXy(right - radius, bottom)}`,
    `L${formatXy(left + radius, bottom)}`,
    `C${formatXy(left + inset, bottom)} ${formatXy(left, bottom - inset)} ${formatXy(left, bottom - radius)}`,
    `L${formatXy(left, top + radius)}`,
    `C${formatXy(left, top + inset)} ${formatXy(left + inset, top)} ${formatXy(left + radius, top)} Z`,
  ].join(' ');
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return createRoundedRectanglePath(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}
