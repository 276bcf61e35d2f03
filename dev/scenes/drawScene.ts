import {
  type Drawing,
  formatViewBox,
  type FrameOrientation,
  getViewBox,
  MIRROR_TRANSFORM,
} from '../../src/components/vehicle/drawings/drawing';
import { getSlotDrawing } from '../../src/components/vehicle/drawings/slotDrawings';
import { isPaperworkSlot, type SlotKey } from '../../src/domain/slots';
import type { StageKind } from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import { drawCarPark } from './drawCarPark';
import { CLOSE_UPS, drawDamage } from './drawDamage';
import { drawReadings, type Readings } from './drawReadings';
import { drawTint, LIGHTINGS } from './lighting';
import { paintDrawing, type PaintOptions, paintShading } from './paintDrawing';
import { DRAWING_SHADINGS } from './shading/drawingShadings';
import {
  createElement,
  defineGradient,
  drawGroup,
  fillPath,
  fillRectangle,
  fillSoftPath,
  SCENE_BOUNDS,
} from './svg';

export interface SceneOptions extends Partial<Readings> {
  slotKey: SlotKey;
  stageKind: StageKind;
  /** The damaged zone, when `slotKey` is `damage`. */
  zone?: ZoneKey | null;
  paintColor?: string;
  orientation: FrameOrientation;
}

const DEFAULT_PAINT_COLOR = '#1F6FC4';
const DEFAULT_PLATE = 'KX26 TRN';
const DEFAULT_ZONE: ZoneKey = 'door_rear_left';
const DEFAULT_READINGS = {
  pickup: { odometerReading: 18_204, energyLevelPercent: 92 },
  return: { odometerReading: 18_871, energyLevelPercent: 85 },
};

const PIXEL_SIZES = {
  landscape: { width: 1600, height: 1200 },
  portrait: { width: 1200, height: 1600 },
};

const SUNLIGHT_PATCH = 'M-40,-100 L760,-390 L1240,-390 L1240,-60 L-40,380 Z';
const DESK_COLORS = ['#D9B68A', '#B98B5C'];
const CABIN_COLORS = ['#A9AFBA', '#6C7381'];

/** The surface on which a flat drawing lies. */
function drawSurface(slotKey: SlotKey, drawing: Drawing, paintColor: string): string {
  const isOnDesk = isPaperworkSlot(slotKey) || slotKey === 'extra_keys';
  const surfaceColors = isOnDesk ? DESK_COLORS : CABIN_COLORS;
  const colors = slotKey === 'extra_number_plate' ? [paintColor, paintColor] : surfaceColors;
  return [
    defineGradient('surface', colors),
    fillRectangle(SCENE_BOUNDS, 'url(#surface)'),
    fillPath(SUNLIGHT_PATCH, '#FFFFFF', 0.1),
    drawGroup({ transform: 'translate(6 16)' }, fillSoftPath(drawing.subject, '#000000', 18, 0.25)),
  ].join('');
}

function drawSlot(slotKey: SlotKey, readings: Readings, options: PaintOptions): string {
  const { drawing, isMirrored } = getSlotDrawing(slotKey, readings.powerType);
  const shading = DRAWING_SHADINGS.get(drawing);
  if (!shading) {
    return [
      drawSurface(slotKey, drawing, options.paintColor),
      paintDrawing(drawing, options),
      drawReadings(slotKey, readings),
    ].join('');
  }
  return drawGroup(
    { transform: isMirrored ? MIRROR_TRANSFORM : undefined },
    shading.ground ? drawCarPark(shading.ground, options.lighting) : '',
    fillPath(drawing.subject, '#14161B'),
    paintDrawing(drawing, options),
    paintShading(drawing, shading, options.lighting),
  );
}

/** A self-contained SVG of what the camera would see, aligned with the slot's framing outline. */
export function drawScene(scene: SceneOptions): string {
  const { slotKey, stageKind, orientation } = scene;
  const readings: Readings = {
    powerType: scene.powerType ?? 'fuel',
    plate: scene.plate ?? DEFAULT_PLATE,
    odometerReading: scene.odometerReading ?? DEFAULT_READINGS[stageKind].odometerReading,
    energyLevelPercent: scene.energyLevelPercent ?? DEFAULT_READINGS[stageKind].energyLevelPercent,
  };
  const options: PaintOptions = {
    paintColor: scene.paintColor ?? DEFAULT_PAINT_COLOR,
    markingColor: isPaperworkSlot(slotKey) ? '#1B3F94' : '#DCE4F0',
    lighting: LIGHTINGS[stageKind],
  };

  const closeUp = CLOSE_UPS[scene.zone ?? DEFAULT_ZONE];
  const picture =
    slotKey === 'damage'
      ? drawDamage(drawSlot(closeUp.slotKey, readings, options), closeUp)
      : drawSlot(slotKey, readings, options);

  const { drawing } = getSlotDrawing(slotKey, readings.powerType);
  return createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      ...PIXEL_SIZES[orientation],
      viewBox: formatViewBox(getViewBox(drawing, orientation)),
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    picture,
    drawTint(options.lighting),
  );
}
