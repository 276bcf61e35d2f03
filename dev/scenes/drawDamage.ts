import type { SlotKey } from '../../src/domain/slots';
import { createCirclePath, repeatPathAround } from '../../src/domain/vehiclePaths';
import type { ZoneKey } from '../../src/domain/zones';
import { drawGroup, fillPath, fillSoftPath, strokePath } from './svg';

type DamageKind = 'scuff' | 'dent' | 'chip' | 'stain';

/** A damage photo is an enlargement of a slot's scene around `x`, `y`, as that scene displays. */
export interface CloseUp {
  slotKey: SlotKey;
  x: number;
  y: number;
  zoom: number;
  kind: DamageKind;
  /** The size of the damage, where the part is too small for the default of 1. */
  damageScale?: number;
}

// prettier-ignore
export const CLOSE_UPS: Record<ZoneKey, CloseUp> = {
  bumper_front: { slotKey: 'exterior_front_left', x: 440, y: 545, zoom: 3, kind: 'scuff', damageScale: 0.8 },
  bonnet: { slotKey: 'exterior_front_left', x: 340, y: 405, zoom: 2.8, kind: 'dent', damageScale: 0.7 },
  windscreen: { slotKey: 'glass_windscreen', x: 820, y: 440, zoom: 1.7, kind: 'chip' },
  light_front_left: { slotKey: 'exterior_front', x: 880, y: 480, zoom: 3.4, kind: 'chip', damageScale: 0.55 },
  light_front_right: { slotKey: 'exterior_front', x: 320, y: 480, zoom: 3.4, kind: 'chip', damageScale: 0.55 },

  wing_front_left: { slotKey: 'exterior_left', x: 330, y: 435, zoom: 3.6, kind: 'scuff', damageScale: 0.7 },
  wheel_front_left: { slotKey: 'wheel_front_left', x: 600, y: 290, zoom: 1.9, kind: 'scuff', damageScale: 0.7 },
  mirror_left: { slotKey: 'exterior_front_left', x: 832, y: 320, zoom: 5, kind: 'scuff', damageScale: 0.5 },
  door_front_left: { slotKey: 'glass_left', x: 400, y: 680, zoom: 2.1, kind: 'dent' },
  door_rear_left: { slotKey: 'glass_left', x: 790, y: 665, zoom: 2.1, kind: 'scuff' },
  windows_left: { slotKey: 'glass_left', x: 460, y: 430, zoom: 2.6, kind: 'chip', damageScale: 0.8 },
  sill_left: { slotKey: 'extra_sill_left', x: 380, y: 478, zoom: 2.4, kind: 'scuff', damageScale: 0.7 },
  wheel_rear_left: { slotKey: 'wheel_rear_left', x: 600, y: 290, zoom: 1.9, kind: 'scuff', damageScale: 0.7 },
  wing_rear_left: { slotKey: 'exterior_rear_left', x: 700, y: 490, zoom: 3.2, kind: 'dent', damageScale: 0.7 },

  bumper_rear: { slotKey: 'exterior_rear', x: 420, y: 595, zoom: 2.4, kind: 'scuff' },
  boot_lid: { slotKey: 'exterior_rear', x: 690, y: 385, zoom: 2.6, kind: 'dent', damageScale: 0.6 },
  window_rear: { slotKey: 'glass_rear', x: 400, y: 400, zoom: 2, kind: 'chip', damageScale: 0.8 },
  light_rear_left: { slotKey: 'exterior_rear', x: 290, y: 400, zoom: 3.4, kind: 'chip', damageScale: 0.5 },
  light_rear_right: { slotKey: 'exterior_rear', x: 910, y: 400, zoom: 3.4, kind: 'chip', damageScale: 0.5 },

  wing_front_right: { slotKey: 'exterior_right', x: 870, y: 435, zoom: 3.6, kind: 'scuff', damageScale: 0.7 },
  wheel_front_right: { slotKey: 'wheel_front_right', x: 600, y: 290, zoom: 1.9, kind: 'scuff', damageScale: 0.7 },
  mirror_right: { slotKey: 'exterior_front_right', x: 368, y: 320, zoom: 5, kind: 'scuff', damageScale: 0.5 },
  door_front_right: { slotKey: 'glass_right', x: 800, y: 680, zoom: 2.1, kind: 'dent' },
  door_rear_right: { slotKey: 'glass_right', x: 410, y: 665, zoom: 2.1, kind: 'scuff' },
  windows_right: { slotKey: 'glass_right', x: 740, y: 430, zoom: 2.6, kind: 'chip', damageScale: 0.8 },
  sill_right: { slotKey: 'extra_sill_right', x: 820, y: 478, zoom: 2.4, kind: 'scuff', damageScale: 0.7 },
  wheel_rear_right: { slotKey: 'wheel_rear_right', x: 600, y: 290, zoom: 1.9, kind: 'scuff', damageScale: 0.7 },
  wing_rear_right: { slotKey: 'exterior_rear_right', x: 500, y: 490, zoom: 3.2, kind: 'dent', damageScale: 0.7 },

  roof: { slotKey: 'extra_roof', x: 600, y: 450, zoom: 2, kind: 'dent' },
  interior: { slotKey: 'interior_front_seats', x: 720, y: 680, zoom: 2.1, kind: 'stain' },
};

// Each kind of damage is drawn around the centre of the frame.
const CENTER = { x: 600, y: 450 };
const DEEP_SCRATCHES =
  'M400,470 C480,452 560,452 640,440 L664,438 M684,434 C730,428 770,424 812,410 M450,486 C520,474 600,474 700,456';
const FINE_SCRATCHES =
  'M430,450 C500,436 560,436 620,428 M470,462 L590,446 M520,492 C590,486 660,478 742,458 M640,420 L750,404 M560,464 L770,436 M492,428 L556,420 M420,492 L470,484 M610,494 L680,484';
const PAINT_FLAKES =
  'M548,448 L590,440 L612,446 L586,456 L556,458 Z M636,456 L668,448 L678,456 L646,465 Z M490,472 L512,467 L516,475 L494,479 Z';
const CRACKS =
  'M600,450 L660,418 L700,412 L790,362 M600,450 L548,412 L520,372 M600,450 L530,474 L488,470 L430,500 M600,450 L618,506 L650,548 M600,450 L672,470 M600,450 L606,396';

function drawScuff(): string {
  return [
    fillSoftPath(
      'M450,468 C540,446 660,440 760,428 C660,466 540,472 450,468 Z',
      '#FFFFFF',
      30,
      0.25,
    ),
    drawGroup({ transform: 'translate(0 3)' }, strokePath(DEEP_SCRATCHES, '#10141C', 4, 0.6)),
    strokePath(DEEP_SCRATCHES, '#F4F5F7', 4),
    strokePath(FINE_SCRATCHES, '#F4F5F7', 1.8, 0.8),
    fillPath(PAINT_FLAKES, '#3A3E46'),
    strokePath(PAINT_FLAKES, '#F4F5F7', 2),
  ].join('');
}

function drawDent(): string {
  return [
    fillSoftPath(
      'M470,446 C510,392 660,376 730,406 C640,404 560,430 470,446 Z',
      '#050A18',
      44,
      0.36,
    ),
    fillSoftPath(
      'M500,506 C580,502 660,478 730,470 C680,510 580,526 500,506 Z',
      '#FFFFFF',
      40,
      0.26,
    ),
    fillSoftPath(
      'M500,464 C560,436 640,422 716,424 C640,438 580,460 500,464 Z',
      '#050A18',
      14,
      0.3,
    ),
    strokePath('M530,470 C580,466 630,446 680,438', '#F4F5F7', 3, 0.85),
  ].join('');
}

function drawChip(): string {
  return [
    fillSoftPath(createCirclePath(600, 450, 20), '#FFFFFF', 24, 0.4),
    strokePath(CRACKS, '#0A0F1A', 5, 0.4),
    strokePath(CRACKS, '#F4F9FF', 2.4),
    strokePath(repeatPathAround('M604,440 L612,418 L624,424', CENTER, 7), '#F4F9FF', 1.6, 0.85),
    fillPath('M588,442 L602,436 L614,446 L608,462 L592,461 Z', '#FFFFFF'),
  ].join('');
}

function drawStain(): string {
  const stain = `M490,450 C480,400 560,396 600,410 C660,386 730,420 700,456 C720,500 630,510 590,494 C540,512 494,490 490,450 Z ${createCirclePath(748, 470, 13)} ${createCirclePath(458, 480, 9)}`;
  return fillSoftPath(stain, '#4A2E14', 6, 0.5) + strokePath(stain, '#3A220C', 4, 0.25);
}

const DAMAGE_PAINTERS = { scuff: drawScuff, dent: drawDent, chip: drawChip, stain: drawStain };

function getZoomTransform(x: number, y: number, zoom: number): string {
  return `translate(${CENTER.x} ${CENTER.y}) scale(${zoom}) translate(${-x} ${-y})`;
}

/** Enlarges `scene`, the markup of the close-up's slot, and draws the damage on it. */
export function drawDamage(scene: string, { x, y, zoom, kind, damageScale = 1 }: CloseUp): string {
  return (
    drawGroup({ transform: getZoomTransform(x, y, zoom) }, scene) +
    drawGroup(
      { transform: getZoomTransform(CENTER.x, CENTER.y, damageScale) },
      DAMAGE_PAINTERS[kind](),
    )
  );
}
