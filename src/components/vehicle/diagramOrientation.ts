import type { Size } from '../../domain/photoGeometry';
import { DIAGRAM_SIZE } from '../../domain/vehicleDiagram';
import type { Point, Rectangle } from '../../domain/vehiclePaths';

/** `vertical` has the car's nose up. `horizontal` is a quarter turn, with the nose to the left. */
export type DiagramOrientation = 'horizontal' | 'vertical';

export function getOrientedSize(orientation: DiagramOrientation): Size {
  const { width, height } = DIAGRAM_SIZE;
  return orientation === 'vertical' ? { width, height } : { width: height, height: width };
}

/** The SVG transform that is equivalent to `orientPoint`. */
export function getOrientationTransform(orientation: DiagramOrientation): string | undefined {
  return orientation === 'vertical' ? undefined : `matrix(0 -1 1 0 0 ${DIAGRAM_SIZE.width})`;
}

export function orientPoint({ x, y }: Point, orientation: DiagramOrientation): Point {
  return orientation === 'vertical' ? { x, y } : { x: y, y: DIAGRAM_SIZE.width - x };
}

export function orientRectangle(area: Rectangle, orientation: DiagramOrientation): Rectangle {
  if (orientation === 'vertical') {
    return area;
  }
  const corner = orientPoint({ x: area.x + area.width, y: area.y }, orientation);
  return { ...corner, width: area.height, height: area.width };
}
