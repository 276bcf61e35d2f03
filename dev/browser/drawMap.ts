import type { StageKind } from '../../src/domain/types';
import type { MapMarker } from '../../src/platform/mapImageProvider';
import { encodeDrawing } from './canvas';

const MAP_SIZE = { width: 1200, height: 800 };
const PIN_SPACING = 110;
const PIN_COLORS: Record<StageKind, string> = { pickup: '#112552', return: '#C37B1E' };

const PARKS = 'M90 70l250-28 26 210-250 30zM760 520l230-26 20 170-230 28z';
const RIVER = 'M1200 150C1040 260 1130 470 1050 620S980 760 990 800H1200z';
const STREETS =
  'M0 60L1100 -60M0 320L1090 190M0 590L1070 460M0 810L1000 690M60 0L160 800M360 0L460 800M670 0L770 800M940 0L1010 560';
const MAIN_ROAD = 'M0 470C300 470 420 450 620 420S900 200 1010 0';
const PIN = 'M0 0C-8-22-28-36-28-58a28 28 0 1 1 56 0C28-36 8-22 0 0z';

/** A schematic street plan with one pin for each stage in `markers`. It shows no real place. */
export async function drawMap(markers: MapMarker[]): Promise<Uint8Array> {
  const stageKinds = [...new Set(markers.map((marker) => marker.stageKind))];
  const png = await encodeDrawing(MAP_SIZE, { type: 'image/png' }, (context) => {
    function fillPath(path: string, color: string) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    function strokePath(path: string, color: string, lineWidth: number) {
      Object.assign(context, { strokeStyle: color, lineWidth });
      context.stroke(new Path2D(path));
    }
    fillPath(`M0 0H${MAP_SIZE.width}V${MAP_SIZE.height}H0z`, '#ECE8E1');
    fillPath(PARKS, '#C9E3B4');
    strokePath(STREETS, 'white', 20);
    strokePath(MAIN_ROAD, '#F8D68E', 32);
    fillPath(RIVER, '#A9D3F0');
    context.translate(
      (MAP_SIZE.width - PIN_SPACING * (stageKinds.length - 1)) / 2,
      MAP_SIZE.height / 2,
    );
    for (const stageKind of stageKinds) {
      fillPath(PIN, PIN_COLORS[stageKind]);
      strokePath(PIN, 'white', 4);
      context.translate(PIN_SPACING, 0);
    }
  });
  return new Uint8Array(await png.arrayBuffer());
}
