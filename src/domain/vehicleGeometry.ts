/** The damage diagram's geometry. The screen and the PDF both draw from it. */
export { DIAGRAM_LABELS, DIAGRAM_PARTS, DIAGRAM_SIZE } from './vehicleDiagram';
export type { DiagramLabel, DiagramPart, DiagramRole } from './vehicleDiagram';
export { getMarkFontSize, getMarkPath, getMarkPositions } from './vehicleMarks';
export type { MarkPosition } from './vehicleMarks';
export { ZONE_SHAPES } from './vehicleZoneShapes';
export type { ZoneShape } from './vehicleZoneShapes';
