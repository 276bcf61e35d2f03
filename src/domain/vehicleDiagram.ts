import type { Size } from './photoGeometry';
import { type Point, transformPath } from './vehiclePaths';
import { SIDE_VIEW } from './vehicleSideView';
import { TOP_VIEW } from './vehicleTopView';

/** The car from above, nose up, with each side unfolded beside it. Its left is the picture's left. */
export const DIAGRAM_SIZE: Size = { width: 420, height: 480 };

export type Side = 'left' | 'right';

/** `seam` is stroked only. `glare` is filled only. Every other role is filled and stroked. */
export type DiagramRole =
  'body' | 'panel' | 'glass' | 'glare' | 'headlight' | 'rearLight' | 'trim' | 'tyre' | 'seam';

export interface DiagramPart {
  role: DiagramRole;
  path: string;
}

export interface DiagramLabel extends Point {
  text: string;
  /** Whether the text runs along the car's length, reading upwards. `x` and `y` are its centre. */
  isLengthwise: boolean;
}

const CENTER_X = DIAGRAM_SIZE.width / 2;
const NOSE_Y = 30;
/** From the centre line to the roof of a side view. */
const SIDE_VIEW_OFFSET = 78;

export function projectTopPoint({ x, y }: Point, side: Side = 'left'): Point {
  return { x: side === 'left' ? CENTER_X + x : CENTER_X - x, y: NOSE_Y + y };
}

export function projectSidePoint({ x, y }: Point, side: Side): Point {
  return projectTopPoint({ x: -SIDE_VIEW_OFFSET - y, y: x }, side);
}

export function projectTopPath(path: string, side: Side = 'left'): string {
  return transformPath(path, (point) => projectTopPoint(point, side));
}

export function projectSidePath(path: string, side: Side): string {
  return transformPath(path, (point) => projectSidePoint(point, side));
}

function createSideParts(side: Side): DiagramPart[] {
  const createPart = (role: DiagramRole, path: string) => ({
    role,
    path: projectSidePath(path, side),
  });
  return [
    createPart('trim', SIDE_VIEW.wheelWells),
    createPart('body', SIDE_VIEW.body),
    createPart('panel', SIDE_VIEW.frontBumper),
    createPart('panel', SIDE_VIEW.rearBumper),
    createPart('panel', SIDE_VIEW.sill),
    createPart('seam', `${SIDE_VIEW.frontDoor} ${SIDE_VIEW.rearDoor}`),
    createPart('glass', SIDE_VIEW.windows),
    createPart('headlight', SIDE_VIEW.headlight),
    createPart('rearLight', SIDE_VIEW.rearLight),
    createPart('trim', `${SIDE_VIEW.handles} ${SIDE_VIEW.intake}`),
    ...[SIDE_VIEW.frontWheel, SIDE_VIEW.rearWheel].flatMap((wheel) => [
      createPart('tyre', wheel.tyre),
      createPart('panel', wheel.rim),
      createPart('tyre', wheel.openings),
    ]),
  ];
}

function createTopParts(): DiagramPart[] {
  const createPart = (role: DiagramRole, path: string) => ({ role, path: projectTopPath(path) });
  const createPair = (role: DiagramRole, path: string) => ({
    role,
    path: `${projectTopPath(path, 'left')} ${projectTopPath(path, 'right')}`,
  });
  return [
    createPair('body', TOP_VIEW.mirror),
    createPart('body', TOP_VIEW.body),
    createPart('panel', TOP_VIEW.frontBumper),
    createPart('panel', TOP_VIEW.rearBumper),
    createPart('seam', `${TOP_VIEW.bonnet} ${TOP_VIEW.bonnetCreases}`),
    createPart('seam', `${TOP_VIEW.roof} ${TOP_VIEW.bootLid}`),
    createPart('glass', `${TOP_VIEW.windscreen} ${TOP_VIEW.rearWindow}`),
    createPart('glare', TOP_VIEW.windscreenGlare),
    createPair('glass', TOP_VIEW.sideGlass),
    createPair('headlight', TOP_VIEW.headlight),
    createPair('rearLight', TOP_VIEW.rearLight),
    createPart('trim', `${TOP_VIEW.grille} ${TOP_VIEW.cabin} ${TOP_VIEW.aerial}`),
    createPart('panel', `${TOP_VIEW.seats} ${TOP_VIEW.rearPlate}`),
  ];
}

/** In painting order. */
export const DIAGRAM_PARTS: DiagramPart[] = [
  ...createSideParts('left'),
  ...createSideParts('right'),
  ...createTopParts(),
];

export const DIAGRAM_LABELS: DiagramLabel[] = [
  { text: 'FRONT', x: CENTER_X, y: 13, isLengthwise: false },
  { text: 'REAR', x: CENTER_X, y: 467, isLengthwise: false },
  { text: 'LEFT', x: 10, y: 240, isLengthwise: true },
  { text: 'RIGHT', x: 410, y: 240, isLengthwise: true },
];
