import type { Drawing, DrawingPart, PartRole } from '../../src/components/vehicle/drawings/drawing';
import type { Lighting } from './lighting';
import { DETAIL_COLORS, type Shading } from './shading/shading';
import {
  applyMask,
  createElement,
  defineGradient,
  fillPath,
  fillSoftPath,
  strokePath,
} from './svg';

type LineRole = 'seam' | 'marking' | 'guide';
type AreaRole = Exclude<PartRole, LineRole>;

export interface PaintOptions {
  paintColor: string;
  /** The colour of markings: light on a dial, dark on a page. */
  markingColor: string;
  lighting: Lighting;
}

const BAND_FEATHER_WIDTH = 14;
const SEAM_COLOR = '#0A0F1A';
/** Parts that have a gap or a stitched edge around them. */
const EDGED_ROLES: PartRole[] = ['paint', 'glass', 'headlight', 'rearLight', 'plate', 'upholstery'];
const GLASS_GLARE =
  'M430,-390 L640,-390 L500,1290 L290,1290 Z M690,-390 L740,-390 L600,1290 L550,1290 Z';

/** Each area's colours from top to bottom. */
function getMaterials({ paintColor, lighting }: PaintOptions): Record<AreaRole, string[]> {
  return {
    paint: [paintColor, paintColor],
    glass: ['#4A7096', '#1B3047', '#0C1622'],
    trim: ['#25282E', '#16181C'],
    cavity: ['#111317', '#1B1D22'],
    headlight: ['#1E2733', '#7F93A8'],
    rearLight: ['#D8262C', '#8C0F18'],
    tyre: ['#2E3137', '#1C1E22'],
    metal: ['#F6F8FA', '#CDD3DB', '#A3ABB7'],
    plate: ['#FFFFFF', '#E6E9ED'],
    upholstery: ['#DCC5A4', '#C0A27C'],
    darkLining: ['#757C89', '#606672'],
    lining: ['#DAD8D4', '#C4C2BF'],
    daylight: lighting.sky.slice(1),
    screen: ['#16233B', '#090E18'],
    paper: ['#FFFFFF', '#F0EFEA'],
    accent: ['#2F78D8', '#1B4FA3'],
  };
}

function paintPart({ role, path }: DrawingPart, markingColor: string): string {
  switch (role) {
    case 'guide':
      return '';
    case 'seam':
      return strokePath(path, SEAM_COLOR, 2.2, 0.5);
    case 'marking':
      return strokePath(path, markingColor, 6);
    default: {
      // The stroke closes the hairline gap between neighbouring parts.
      const fill = `url(#${role})`;
      return createElement('path', { d: path, fill, stroke: fill, 'fill-rule': 'evenodd' });
    }
  }
}

function listPaths(drawing: Drawing, isIncluded: (role: PartRole) => boolean): string[] {
  return Object.values(drawing.parts)
    .filter(({ role }) => isIncluded(role))
    .map(({ path }) => path);
}

export function paintDrawing(drawing: Drawing, options: PaintOptions): string {
  return [
    ...Object.entries(getMaterials(options)).map(([role, colors]) => defineGradient(role, colors)),
    ...Object.values(drawing.parts).map((part) => paintPart(part, options.markingColor)),
    applyMask(
      'glassMask',
      listPaths(drawing, (role) => role === 'glass' || role === 'screen'),
      fillPath(GLASS_GLARE, options.lighting.reflection, 0.07),
    ),
  ].join('');
}

/** The fine details, light and shade that go over a painted perspective drawing. */
export function paintShading(drawing: Drawing, shading: Shading, lighting: Lighting): string {
  const details: Partial<Record<string, string>> = shading.details ?? {};
  return [
    ...Object.entries(DETAIL_COLORS).map(([name, color]) => fillPath(details[name] ?? '', color)),
    applyMask(
      'shadowMask',
      listPaths(drawing, (role) => role !== 'seam' && role !== 'daylight'),
      ...shading.shadows.map((path) => fillSoftPath(path, '#050A18', BAND_FEATHER_WIDTH, 0.17)),
    ),
    applyMask(
      'highlightMask',
      listPaths(drawing, (role) => role === 'paint' || role === 'upholstery'),
      ...shading.highlights.map((path) => fillSoftPath(path, '#FFFFFF', BAND_FEATHER_WIDTH, 0.1)),
    ),
    fillPath(shading.reflections ?? '', lighting.reflection, 0.16),
    ...Object.values(drawing.parts)
      .filter(({ role, isFillOnly }) => EDGED_ROLES.includes(role) && !isFillOnly)
      .map(({ path }) => strokePath(path, SEAM_COLOR, 2, 0.55)),
  ].join('');
}
