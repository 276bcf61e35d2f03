import { DIAL_CENTER } from '../../src/components/vehicle/drawings/gauges';
import type { SlotKey } from '../../src/domain/slots';
import type { PowerType } from '../../src/domain/types';
import { createCirclePath, createRoundedRectanglePath } from '../../src/domain/vehiclePaths';
import { applyMask, drawGroup, drawText, fillPath, strokePath } from './svg';

/** The values that a scene prints on gauges, plates and paperwork. */
export interface Readings {
  powerType: PowerType;
  odometerReading: number;
  energyLevelPercent: number;
  plate: string;
}

const DIAL_TEXT = { fill: '#F2F6FC', 'text-anchor': 'middle' };
const INK = '#1D2738';
const SPEEDS = [0, 30, 60, 90, 120, 150, 180, 210, 240];
/** In degrees clockwise from straight up. */
const SPEED_SCALE = { startAngle: -105, stepAngle: 26.25, labelRadius: 240 };
const FUEL_SCALE = { emptyAngle: -60, fullAngle: 60 };

function drawNeedle(angle: number): string {
  const { x, y } = DIAL_CENTER;
  return drawGroup(
    { transform: `translate(${x} ${y}) rotate(${angle})` },
    fillPath('M-9,-28 L-3,-300 L3,-300 L9,-28 Z', '#FF5A3C'),
    strokePath(createCirclePath(0, 0, 30), '#8C96A6', 4),
  );
}

function drawOdometer({ odometerReading }: Readings): string {
  const { startAngle, stepAngle, labelRadius } = SPEED_SCALE;
  const labels = SPEEDS.map((speed, index) => {
    const angle = ((startAngle + index * stepAngle) * Math.PI) / 180;
    const x = DIAL_CENTER.x + labelRadius * Math.sin(angle);
    const y = DIAL_CENTER.y - labelRadius * Math.cos(angle) + 13;
    return drawText(String(speed), { ...DIAL_TEXT, x, y, 'font-size': 38 });
  });
  const digits = String(odometerReading).padStart(6, '0');
  return [
    ...labels,
    drawNeedle(startAngle),
    strokePath(createRoundedRectanglePath(390, 570, 420, 110, 18), '#56709A', 3),
    drawText(digits, { ...DIAL_TEXT, x: 600, y: 656, 'font-size': 86, 'letter-spacing': 8 }),
    drawText('km', { ...DIAL_TEXT, x: 600, y: 756, 'font-size': 56 }),
  ].join('');
}

function drawEnergyLevel({ powerType, energyLevelPercent }: Readings): string {
  const level = energyLevelPercent / 100;
  if (powerType === 'fuel') {
    const { emptyAngle, fullAngle } = FUEL_SCALE;
    return drawNeedle(emptyAngle + (fullAngle - emptyAngle) * level);
  }
  return [
    fillPath(createRoundedRectanglePath(350, 290, Math.max(470 * level, 32), 190, 16), '#3FD284'),
    fillPath('M612,300 L528,400 L578,400 L560,470 L644,368 L594,368 Z', '#FFFFFF'),
    drawText(`${energyLevelPercent}%`, { ...DIAL_TEXT, x: 600, y: 650, 'font-size': 124 }),
  ].join('');
}

function drawPlate({ plate }: Readings): string {
  const fontSize = Math.min(160, 1150 / plate.length);
  const position = { x: 646, y: 450 + fontSize * 0.36, 'text-anchor': 'middle' };
  return drawText(plate, { ...position, fill: INK, 'font-size': fontSize });
}

function drawNavigationMap(): string {
  return applyMask(
    'mapMask',
    [createRoundedRectanglePath(600, 300, 270, 150, 8)],
    fillPath('M590,290 L880,290 L880,460 L590,460 Z', '#DDE8DC'),
    fillPath('M800,460 C810,410 840,390 880,380 L880,460 Z', '#A9CDEE'),
    strokePath(
      'M590,350 L880,326 M590,420 L800,396 M660,290 L680,460 M780,290 L770,460',
      '#FFF',
      8,
    ),
    strokePath('M676,436 L674,410 L774,399 L778,335 L850,328', '#2F78D8', 7),
  );
}

function drawDocumentText(x: number, title: string, lines: string[]): string {
  return [
    drawText(title, { x, y: 142, fill: '#112552', 'font-size': 36, 'font-weight': 700 }),
    ...lines.map((line, index) =>
      drawText(line, { x: Math.max(x, 400), y: 234 + index * 44, fill: INK, 'font-size': 24 }),
    ),
  ].join('');
}

function listVehicleLines({ plate, odometerReading, energyLevelPercent, powerType }: Readings) {
  return [
    `Vehicle: ${plate}`,
    `Odometer: ${odometerReading.toLocaleString('en-GB')} km`,
    `${powerType === 'fuel' ? 'Fuel' : 'Battery'}: ${energyLevelPercent}%`,
  ];
}

const SLOT_READINGS: Partial<Record<SlotKey, (readings: Readings) => string>> = {
  odometer: drawOdometer,
  energy_level: drawEnergyLevel,
  extra_number_plate: drawPlate,
  interior_dashboard: drawNavigationMap,
  paperwork_agreement: (readings) =>
    drawDocumentText(370, 'Rental agreement', listVehicleLines(readings)),
  paperwork_check_out_sheet: () => drawDocumentText(370, 'Check-out sheet', []),
  paperwork_return_receipt: (readings) =>
    drawDocumentText(440, 'Return receipt', listVehicleLines(readings)),
};

/** What takes the position of a drawing's `guide` parts in a scene. */
export function drawReadings(slotKey: SlotKey, readings: Readings): string {
  return SLOT_READINGS[slotKey]?.(readings) ?? '';
}
