import type { MarkOrigin } from './damageMarks';
import { DIAGRAM_SIZE } from './vehicleDiagram';
import {
  createCirclePath,
  createRoundedRectanglePath,
  transformPath,
  type Point,
  type Rectangle,
} from './vehiclePaths';
import { ZONE_SHAPES } from './vehicleZoneShapes';
import type { ZoneKey } from './zones';

export interface MarkPosition<Mark> extends Point {
  mark: Mark;
  radius: number;
  /** Set when the mark did not fit in its zone: the point in the zone to draw a line to. */
  leaderTarget: Point | null;
}

const MAX_MARK_RADIUS = 14;
/** Marks shrink so that together they cover at most this share of the diagram. */
const MAX_COVERAGE = 0.14;
/** Between centres, in radii. More than 2, since a square mark's corners exceed its radius. */
const MARK_SPACING = 2.2;
/** The extra distance that a mark accepts in order to stay inside its zone. */
const OUTSIDE_ZONE_PENALTY = 60;

/** Each origin has its own shape, so marks differ in greyscale. Drawn for a radius of 100. */
const MARK_PATHS: Record<MarkOrigin, string> = {
  pickup: createCirclePath(0, 0, 100),
  return: createRoundedRectanglePath(-90, -90, 180, 180, 42),
  addendum: 'M0,-108 L94,-54 L94,54 L0,108 L-94,54 L-94,-54 Z',
};

export function getMarkPath(origin: MarkOrigin, center: Point, radius: number): string {
  return transformPath(MARK_PATHS[origin], ({ x, y }) => ({
    x: center.x + (x * radius) / 100,
    y: center.y + (y * radius) / 100,
  }));
}

/** The font size at which `markNumber` fits a mark of `radius`. */
export function getMarkFontSize(markNumber: number, radius: number): number {
  return radius * (markNumber < 100 ? 1.15 : 0.85);
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function isInside({ x, y }: Point, area: Rectangle): boolean {
  return x >= area.x && x <= area.x + area.width && y >= area.y && y <= area.y + area.height;
}

function getMarkRadius(markCount: number): number {
  const areaPerMark = (DIAGRAM_SIZE.width * DIAGRAM_SIZE.height * MAX_COVERAGE) / markCount;
  return Math.min(MAX_MARK_RADIUS, Math.sqrt(areaPerMark / Math.PI));
}

/** The candidate positions of `zone`: a grid through its anchor that covers the diagram. */
function listCandidates(zone: ZoneKey, spacing: number): Point[] {
  const { anchor, area } = ZONE_SHAPES[zone];
  const margin = spacing / 2;
  const listSteps = (origin: number, length: number) => {
    const first = margin + ((origin - margin) % spacing);
    const count = Math.floor((length - margin - first) / spacing) + 1;
    return Array.from({ length: count }, (_, index) => first + index * spacing);
  };
  const getCost = (point: Point) =>
    getDistance(point, anchor) + (isInside(point, area) ? 0 : OUTSIDE_ZONE_PENALTY);

  return listSteps(anchor.y, DIAGRAM_SIZE.height)
    .flatMap((y) => listSteps(anchor.x, DIAGRAM_SIZE.width).map((x) => ({ x, y })))
    .map((point) => ({ point, cost: getCost(point) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ point }) => point);
}

/**
 * A position on the diagram for each of `marks`, in the same order. No two overlap. The first mark
 * of each zone takes the zone's anchor, and the others take the nearest free position.
 */
export function getMarkPositions<Mark extends { zone: ZoneKey }>(
  marks: Mark[],
): MarkPosition<Mark>[] {
  const radius = getMarkRadius(marks.length);
  const spacing = radius * MARK_SPACING;
  const occupied = marks.map(({ zone }) => ZONE_SHAPES[zone].anchor);
  const isFree = (point: Point) =>
    occupied.every((other) => getDistance(point, other) > spacing * 0.999);

  return marks.map((mark, index) => {
    const { anchor, area } = ZONE_SHAPES[mark.zone];
    const isFirstInZone = marks.findIndex(({ zone }) => zone === mark.zone) === index;
    const point = isFirstInZone ? anchor : listCandidates(mark.zone, spacing).find(isFree);
    if (!point) {
      throw new Error(`No free position for mark index ${index} of ${marks.length}`);
    }
    occupied.push(point);
    return { ...point, mark, radius, leaderTarget: isInside(point, area) ? null : anchor };
  });
}
