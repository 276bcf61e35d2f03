import { createCirclePath, createRoundedRectanglePath } from '../../src/domain/vehiclePaths';
import type { Lighting } from './lighting';
import type { Ground } from './shading/shading';
import {
  defineGradient,
  drawGroup,
  fillPath,
  fillRectangle,
  fillSoftPath,
  SCENE_BOUNDS,
  strokePath,
} from './svg';

// The skyline is drawn with its base on y = 0, then moved to the horizon.
const SKY = { x: -40, y: -1100, width: 1280, height: 1102 };
const TERMINAL_GLASS = 'M-40,-176 C160,-214 420,-214 640,-160 L640,0 L-40,0 Z';
const TERMINAL_ROOF =
  'M-40,-206 C170,-246 440,-244 700,-172 L696,-154 C430,-212 170,-212 -40,-174 Z M-40,-92 L640,-92 L640,-80 L-40,-80 Z';
const TERMINAL_COLUMNS = Array.from(
  { length: 12 },
  (_, index) => `M${index * 58},0 L${index * 58},${index < 9 ? -200 : -170}`,
).join(' ');
const CONTROL_TOWER =
  'M868,0 L874,-226 L852,-246 L846,-286 L880,-298 L886,-330 L892,-298 L926,-286 L920,-246 L898,-226 L904,0 Z';
const CONTROL_TOWER_GLASS = 'M850,-280 L922,-280 L918,-256 L854,-256 Z';
const LAMP_POST = 'M1100,0 L1100,-330 Q1100,-352 1076,-352 L1040,-352';
const CLOUD =
  'M-170,0 C-160,-24 -124,-30 -100,-24 C-90,-66 -24,-78 4,-44 C30,-64 80,-56 92,-26 C130,-32 166,-20 176,0 Z';
const HEDGE = createRoundedRectanglePath(-60, -34, 1320, 36, 10);

/** The centre's x and the radius of each tree's crown. */
const TREES = [
  [20, 58],
  [110, 42],
  [690, 52],
  [770, 68],
  [980, 56],
  [1060, 44],
  [1170, 76],
] as const;

/** The position and the scale of each cloud. */
const CLOUDS = [
  [200, -340, 1],
  [900, -480, 1.3],
  [620, -270, 0.6],
  [380, -620, 0.9],
] as const;

function drawTree(x: number, radius: number, [shade, lit]: Lighting['foliage']): string {
  const y = -radius * 1.25;
  const drawCrown = (dx: number, dy: number, scale: number, color: string) =>
    fillPath(createCirclePath(x + dx * radius, y + dy * radius, radius * scale), color);
  return [
    drawCrown(-0.55, 0.4, 0.7, shade),
    drawCrown(0.55, 0.35, 0.72, shade),
    drawCrown(0, -0.1, 0.9, shade),
    drawCrown(-0.2, -0.35, 0.58, lit),
    drawCrown(-0.65, 0.2, 0.42, lit),
    drawCrown(0.4, 0, 0.34, lit),
  ].join('');
}

function drawSkyline(lighting: Lighting): string {
  return [
    defineGradient('sky', lighting.sky, { y1: 0.25 }),
    defineGradient('buildingGlass', lighting.buildingGlass),
    fillRectangle(SKY, 'url(#sky)'),
    ...CLOUDS.map(([x, y, scale]) =>
      drawGroup(
        { transform: `translate(${x} ${y}) scale(${scale})` },
        fillPath(CLOUD, lighting.cloud, 0.6),
      ),
    ),
    fillPath(CONTROL_TOWER, lighting.building),
    fillPath(`${TERMINAL_GLASS} ${CONTROL_TOWER_GLASS}`, 'url(#buildingGlass)'),
    strokePath(TERMINAL_COLUMNS, lighting.building, 4, 0.8),
    fillPath(TERMINAL_ROOF, lighting.building),
    ...TREES.map(([x, radius]) => drawTree(x, radius, lighting.foliage)),
    strokePath(LAMP_POST, '#6B7482', 6),
    fillPath(HEDGE, lighting.foliage[0]),
    fillRectangle({ x: -40, y: -2, width: 1280, height: 10 }, lighting.building),
  ].join('');
}

/** An airport car park, with the car's shadow on the ground. */
export function drawCarPark({ horizonY, bayLines, shadow }: Ground, lighting: Lighting): string {
  const asphalt = { ...SCENE_BOUNDS, y: horizonY, height: SCENE_BOUNDS.height };
  return [
    defineGradient('asphalt', lighting.asphalt, { y2: 0.55 }),
    fillRectangle(asphalt, 'url(#asphalt)'),
    drawGroup({ transform: `translate(0 ${horizonY})` }, drawSkyline(lighting)),
    fillPath(bayLines, '#FFFFFF', 0.7),
    fillSoftPath(shadow, '#10141F', 20, 0.72),
  ].join('');
}
