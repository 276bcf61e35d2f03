import type { DamageMarkDetail } from '../../domain/damageMarks';
import { fitSize, type Size } from '../../domain/photoGeometry';
import {
  DIAGRAM_LABELS,
  DIAGRAM_PARTS,
  DIAGRAM_SIZE,
  type DiagramRole,
} from '../../domain/vehicleDiagram';
import { getMarkPositions } from '../../domain/vehicleMarks';
import { ZONE_SHAPES } from '../../domain/vehicleZoneShapes';
import type { ZoneKey } from '../../domain/zones';
import { createText } from '../layout/textBoxes';
import type { Box, Canvas } from '../layout/types';
import type { FontSet } from '../text/fontSet';
import { COLORS, TEXT_STYLES } from '../theme';
import { createMarkBadge } from './markBadge';

// Lengths inside the diagram are in its own units, not in points.

const PART_STYLES: Record<DiagramRole, { fill?: string; stroke?: string; lineWidth?: number }> = {
  body: { fill: COLORS.white, stroke: '#55627A', lineWidth: 1.6 },
  panel: { fill: '#EEF2F8', stroke: COLORS.strongBorder },
  glass: { fill: '#CFE0F3', stroke: COLORS.strongBorder },
  glare: { fill: '#E5EEF8' },
  headlight: { fill: '#FCF1CF', stroke: COLORS.strongBorder },
  rearLight: { fill: '#F3B5AE', stroke: COLORS.strongBorder },
  trim: { fill: '#B4BFD1', stroke: COLORS.strongBorder },
  tyre: { fill: '#33405A', stroke: '#33405A' },
  seam: { stroke: COLORS.strongBorder },
};

const LABEL_STYLE = { ...TEXT_STYLES.caption, size: 12, lineHeight: 16 };
const ZONE_TINT = '#FAD98F';
const ZONE_TINT_OPACITY = 0.75;

function drawVehicle({ document }: Canvas): void {
  for (const { role, path } of DIAGRAM_PARTS) {
    const { fill, stroke, lineWidth = 1 } = PART_STYLES[role];
    document.lineWidth(lineWidth).path(path);
    if (fill && stroke) {
      document.fillAndStroke(fill, stroke);
    } else if (fill) {
      document.fill(fill);
    } else {
      document.stroke(stroke);
    }
  }
}

function drawLabels(fonts: FontSet, canvas: Canvas): void {
  for (const { text, x, y, isLengthwise } of DIAGRAM_LABELS) {
    const label = createText(fonts, text, LABEL_STYLE);
    canvas.document.save().translate(x, y);
    canvas.document.rotate(isLengthwise ? -90 : 0);
    label.draw(canvas, -label.width / 2, -label.height / 2);
    canvas.document.restore();
  }
}

function drawZones({ document }: Canvas, zones: ZoneKey[]): void {
  document.save().fillOpacity(ZONE_TINT_OPACITY).lineWidth(1.6);
  for (const zone of new Set(zones)) {
    document.path(ZONE_SHAPES[zone].path).fillAndStroke(ZONE_TINT, COLORS.navy);
  }
  document.restore();
}

function drawMarks(fonts: FontSet, canvas: Canvas, marks: DamageMarkDetail[]): void {
  const positions = getMarkPositions(marks);
  for (const { x, y, leaderTarget } of positions) {
    if (leaderTarget) {
      canvas.document.moveTo(x, y).lineTo(leaderTarget.x, leaderTarget.y);
      canvas.document.lineWidth(1.2).stroke(COLORS.navy);
    }
  }
  for (const { mark, x, y, radius } of positions) {
    createMarkBadge(fonts, mark, radius).draw(canvas, x - radius, y - radius);
  }
}

/** The car with `marks` numbered and `highlightedZones` tinted, as large as `bounds` allow. */
export function createDiagram(
  fonts: FontSet,
  marks: DamageMarkDetail[],
  highlightedZones: ZoneKey[],
  bounds: Size,
): Box {
  const size = fitSize(DIAGRAM_SIZE, bounds);
  return {
    ...size,
    draw(canvas, x, y) {
      canvas.document.save().translate(x, y);
      canvas.document.scale(size.width / DIAGRAM_SIZE.width).lineJoin('round');
      drawVehicle(canvas);
      drawZones(canvas, highlightedZones);
      drawLabels(fonts, canvas);
      drawMarks(fonts, canvas, marks);
      canvas.document.restore();
    },
  };
}
