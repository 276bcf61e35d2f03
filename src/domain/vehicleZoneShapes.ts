import {
  projectSidePath,
  projectSidePoint,
  projectTopPath,
  projectTopPoint,
  type Side,
} from './vehicleDiagram';
import type { Point, Rectangle } from './vehiclePaths';
import { SIDE_VIEW } from './vehicleSideView';
import { TOP_VIEW } from './vehicleTopView';
import type { ZoneKey } from './zones';

export interface ZoneShape {
  path: string;
  /** Where the zone's first mark is drawn. */
  anchor: Point;
  /** The touch target. No two zones' areas overlap. */
  area: Rectangle;
}

type Edges = [left: number, top: number, right: number, bottom: number];
type Anchor = [x: number, y: number];

function projectShape(
  path: string,
  [x, y]: Anchor,
  [left, top, right, bottom]: Edges,
  projectPoint: (point: Point) => Point,
): ZoneShape {
  const start = projectPoint({ x: left, y: top });
  const end = projectPoint({ x: right, y: bottom });
  return {
    path,
    anchor: projectPoint({ x, y }),
    area: {
      x: Math.min(start.x, end.x),
      y: Math.min(start.y, end.y),
      width: Math.abs(end.x - start.x),
      height: Math.abs(end.y - start.y),
    },
  };
}

/** `anchor` and `edges` are in the coordinates of `TOP_VIEW`. */
function defineTopShape(path: string, anchor: Anchor, edges: Edges, side: Side = 'left') {
  return projectShape(projectTopPath(path, side), anchor, edges, (point) =>
    projectTopPoint(point, side),
  );
}

/** `anchor` and `edges` are in the coordinates of `SIDE_VIEW`. */
function defineSideShape(path: string, anchor: Anchor, edges: Edges, side: Side) {
  return projectShape(projectSidePath(path, side), anchor, edges, (point) =>
    projectSidePoint(point, side),
  );
}

/** A bumper wraps around the corners, so it appears in all three views. */
function defineBumperShape(topPath: string, sidePath: string, anchor: Anchor, edges: Edges) {
  const shape = defineTopShape(topPath, anchor, edges);
  const corners = [projectSidePath(sidePath, 'left'), projectSidePath(sidePath, 'right')];
  return { ...shape, path: [shape.path, ...corners].join(' ') };
}

// prettier-ignore
function definePairedShapes(side: Side) {
  return {
    headlight: defineTopShape(TOP_VIEW.headlight, [-52, 42], [-100, 26, -42, 72], side),
    mirror: defineTopShape(TOP_VIEW.mirror, [-83, 138], [-104, 112, -62, 160], side),
    rearLight: defineTopShape(TOP_VIEW.rearLight, [-54, 384], [-78, 366, -34, 398], side),
    frontWing: defineSideShape(SIDE_VIEW.frontWing, [92, 46], [26, 26, 126, 62], side),
    frontWheel: defineSideShape(SIDE_VIEW.frontWheel.tyre, [84, 91], [48, 62, 120, 128], side),
    frontDoor: defineSideShape(SIDE_VIEW.frontDoor, [178, 66], [126, 41, 230, 88], side),
    rearDoor: defineSideShape(SIDE_VIEW.rearDoor, [266, 64], [230, 41, 304, 88], side),
    windows: defineSideShape(SIDE_VIEW.windows, [234, 23], [160, -8, 328, 41], side),
    sill: defineSideShape(SIDE_VIEW.sill, [212, 102], [120, 88, 304, 128], side),
    rearWheel: defineSideShape(SIDE_VIEW.rearWheel.tyre, [337, 91], [304, 62, 372, 128], side),
    rearWing: defineSideShape(SIDE_VIEW.rearWing, [356, 44], [328, 4, 398, 62], side),
  };
}

const LEFT = definePairedShapes('left');
const RIGHT = definePairedShapes('right');

// prettier-ignore
export const ZONE_SHAPES: Record<ZoneKey, ZoneShape> = {
  bumper_front: defineBumperShape(TOP_VIEW.frontBumper, SIDE_VIEW.frontBumper, [0, 11], [-190, -20, 190, 26]),
  bonnet: defineTopShape(TOP_VIEW.bonnet, [0, 66], [-42, 26, 42, 106]),
  windscreen: defineTopShape(TOP_VIEW.windscreen, [0, 139], [-60, 106, 60, 176]),
  light_front_left: LEFT.headlight,
  light_front_right: RIGHT.headlight,

  wing_front_left: LEFT.frontWing,
  wheel_front_left: LEFT.frontWheel,
  mirror_left: LEFT.mirror,
  door_front_left: LEFT.frontDoor,
  door_rear_left: LEFT.rearDoor,
  windows_left: LEFT.windows,
  sill_left: LEFT.sill,
  wheel_rear_left: LEFT.rearWheel,
  wing_rear_left: LEFT.rearWing,

  bumper_rear: defineBumperShape(TOP_VIEW.rearBumper, SIDE_VIEW.rearBumper, [0, 413], [-190, 398, 190, 444]),
  boot_lid: defineTopShape(TOP_VIEW.bootLid, [0, 382], [-34, 366, 34, 398]),
  window_rear: defineTopShape(TOP_VIEW.rearWindow, [0, 350], [-60, 328, 60, 366]),
  light_rear_left: LEFT.rearLight,
  light_rear_right: RIGHT.rearLight,

  wing_front_right: RIGHT.frontWing,
  wheel_front_right: RIGHT.frontWheel,
  mirror_right: RIGHT.mirror,
  door_front_right: RIGHT.frontDoor,
  door_rear_right: RIGHT.rearDoor,
  windows_right: RIGHT.windows,
  sill_right: RIGHT.sill,
  wheel_rear_right: RIGHT.rearWheel,
  wing_rear_right: RIGHT.rearWing,

  roof: defineTopShape(TOP_VIEW.roof, [0, 284], [-60, 256, 60, 328]),
  interior: defineTopShape(TOP_VIEW.cabin, [0, 218], [-60, 176, 60, 256]),
};
