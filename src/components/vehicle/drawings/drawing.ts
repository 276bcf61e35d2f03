import type { Size } from '../../../domain/photoGeometry';
import type { Rectangle } from '../../../domain/vehiclePaths';

/** The landscape frame in which every drawing is made. Close-ups continue above and below it. */
const DRAWING_SIZE: Size = { width: 1200, height: 900 };

/** What a part is made of. `seam`, `marking` and `guide` are open lines; the rest are areas. */
export type PartRole =
  | 'paint'
  | 'glass'
  | 'trim'
  | 'cavity'
  | 'headlight'
  | 'rearLight'
  | 'tyre'
  | 'metal'
  | 'plate'
  | 'upholstery'
  | 'darkLining'
  | 'lining'
  | 'daylight'
  | 'screen'
  | 'paper'
  | 'accent'
  | 'seam'
  /** Print on a dial or a page. */
  | 'marking'
  /** A hint, such as a sample reading, that belongs to the outline and not to the object. */
  | 'guide';

export interface DrawingPart {
  role: PartRole;
  /** Path data as described in `vehiclePaths.ts`, filled by the even-odd rule. */
  path: string;
  /** Set on a part that only adds colour, and whose edge would clutter the framing outline. */
  isFillOnly?: boolean;
}

export interface Drawing {
  /** The edge of what the photo must contain. */
  subject: string;
  /** By name, in painting order. Hidden edges are left out, since an outline has no fills. */
  parts: Record<string, DrawingPart>;
  /** Whether the subject is taller than wide, so that a portrait frame crops the sides. */
  isUpright?: boolean;
}

export type FrameOrientation = 'landscape' | 'portrait';

/** The area of `drawing` that a 4:3 or 3:4 frame shows. */
export function getViewBox(drawing: Drawing, orientation: FrameOrientation): Rectangle {
  const { width, height } = DRAWING_SIZE;
  if (orientation === 'landscape') {
    return { x: 0, y: 0, width, height };
  }
  const portraitWidth = drawing.isUpright ? height * 0.85 : width;
  const portraitHeight = (portraitWidth * width) / height;
  return {
    x: (width - portraitWidth) / 2,
    y: (height - portraitHeight) / 2,
    width: portraitWidth,
    height: portraitHeight,
  };
}

export function formatViewBox({ x, y, width, height }: Rectangle): string {
  return `${x} ${y} ${width} ${height}`;
}

/** The SVG transform that turns a drawing of the car's left side into its right side. */
export const MIRROR_TRANSFORM = `matrix(-1 0 0 1 ${DRAWING_SIZE.width} 0)`;

/** The edges that a framing outline shows besides the subject, as one path. */
export function getDetailPath(drawing: Drawing): string {
  return Object.values(drawing.parts)
    .filter((part) => !part.isFillOnly)
    .map((part) => part.path)
    .join(' ');
}
