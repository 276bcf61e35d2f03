import type { Coordinates } from '../domain/types';

export const MAP_SIZE = { width: 600, height: 400 };

/** At zoom 0 the whole world is one tile of this many pixels. */
const TILE_SIZE = 512;
const MAX_LATITUDE = 85.0511;
const MAX_ZOOM = 16;
/** Keeps a pin, which is drawn above its position, inside the image and clear of the attribution. */
const MARGIN = 64;

export interface Viewport extends Coordinates {
  zoom: number;
}

/** Web Mercator. The world is the unit square, with y pointing south. */
interface WorldPoint {
  x: number;
  y: number;
}

export function clampLatitude(lat: number): number {
  return Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
}

function toWorldPoint({ lat, lon }: Coordinates): WorldPoint {
  const latRadians = (clampLatitude(lat) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

function toCoordinates({ x, y }: WorldPoint): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lon: ((x % 1) - 0.5) * 360 };
}

function getRange(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** The narrower of the range as given and the range across the 180th meridian. */
function getHorizontalRange(xValues: number[]) {
  const direct = getRange(xValues);
  const wrapped = getRange(xValues.map((x) => (x < 0.5 ? x + 1 : x)));
  return wrapped.span < direct.span ? wrapped : direct;
}

function getFittingZoom(imageSize: number, worldSpan: number): number {
  return Math.log2((imageSize - 2 * MARGIN) / (worldSpan * TILE_SIZE));
}

/** The closest view that shows every one of `locations`, which must not be empty. */
export function getViewport(locations: Coordinates[]): Viewport {
  const points = locations.map(toWorldPoint);
  const horizontal = getHorizontalRange(points.map(({ x }) => x));
  const vertical = getRange(points.map(({ y }) => y));
  const zoom = Math.min(
    MAX_ZOOM,
    getFittingZoom(MAP_SIZE.width, horizontal.span),
    getFittingZoom(MAP_SIZE.height, vertical.span),
  );
  return {
    ...toCoordinates({ x: horizontal.center, y: vertical.center }),
    zoom: Math.max(0, zoom),
  };
}

/** The position of `location` on the whole world's map at `zoom`, in pixels. */
export function toPixelPosition(location: Coordinates, zoom: number): { x: number; y: number } {
  const { x, y } = toWorldPoint(location);
  const worldSize = TILE_SIZE * 2 ** zoom;
  return { x: x * worldSize, y: y * worldSize };
}
