import type { MarkOrigin } from './damageMarks';
import { DIAGRAM_SIZE } from './vehicleDiagram';
import {
  createCirclePath,
  createRoundedRectanglePath,
  type Point,
  type Rectangle,
  transformPath,
} from './vehiclePaths';
import { ZONE_SHAPES } from './vehicleZoneShapes';
import { ZONE_KEYS, type ZoneKey } from './zones';

export interface MarkPosition<Mark> extends Point {
  mark: Mark;
  radius: number;
  /** Set when the mark did not fit in its zone: the point in the zone to draw a line to. */
  leaderTarget: Point | null;
}

const MARK_RADIUS = 14;
/** Used once any zone has more than `MAX_UNCROWDED_MARK_COUNT` marks, so that more fit inside it. */
const CROWDED_MARK_RADIUS = 11.5;
const MAX_UNCROWDED_MARK_COUNT = 3;
/** Marks shrink so that together they cover at most this share of the diagram. */
const MAX_COVERAGE = 0.14;
/** Between centres, in radii. More than 2, since a square mark's corners exceed its radius. */
const MARK_SPACING = 2.2;
const ROUNDING_TOLERANCE = 0.01;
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

function getMarkRadius(zones: ZoneKey[]): number {
  const isCrowded = ZONE_KEYS.some(
    (zone) => zones.filter((other) => other === zone).length > MAX_UNCROWDED_MARK_COUNT,
  );
  const areaPerMark = (DIAGRAM_SIZE.width * DIAGRAM_SIZE.height * MAX_COVERAGE) / zones.length;
  return Math.min(isCrowded ? CROWDED_MARK_RADIUS : MARK_RADIUS, Math.sqrt(areaPerMark / Math.PI));
}

/** A grid through the anchor of `zone` that covers the diagram, best position first. */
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
  const zones = marks.map(({ zone }) => zone);
  const radius = getMarkRadius(zones);
  const spacing = radius * MARK_SPACING;
  const occupied = [...new Set(zones)].map((zone) => ZONE_SHAPES[zone].anchor);
  const remainingCandidates = new Map<ZoneKey, Point[]>();

  function reservePosition(zone: ZoneKey): Point {
    const candidates = remainingCandidates.get(zone) ?? listCandidates(zone, spacing);
    const index = candidates.findIndex((candidate) =>
      occupied.every((other) => getDistance(candidate, other) > spacing - ROUNDING_TOLERANCE),
    );
    const point = candidates[index];
    if (!point) {
      throw new Error(`No free position in zone ${zone} for ${marks.length} marks`);
    }
    remainingCandidates.set(zone, candidates.slice(index + 1));
    occupied.push(point);
    return point;
  }

  return marks.map((mark, index) => {
    const { anchor, area } = ZONE_SHAPES[mark.zone];
    const point = zones.indexOf(mark.zone) === index ? anchor : reservePosition(mark.zone);
    return { ...point, mark, radius, leaderTarget: isInside(point, area) ? null : anchor };
  });
}
