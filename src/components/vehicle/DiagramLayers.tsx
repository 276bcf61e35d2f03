import { memo } from 'react';
import { G, Line, Path } from 'react-native-svg';

import { textVariants, useDiagramColors, useTheme } from '../../design-system';
import { DIAGRAM_LABELS, DIAGRAM_PARTS } from '../../domain/vehicleDiagram';
import type { MarkPosition } from '../../domain/vehicleMarks';
import { ZONE_SHAPES } from '../../domain/vehicleZoneShapes';
import type { ZoneKey } from '../../domain/zones';
import { type DiagramOrientation, orientPoint } from './diagramOrientation';
import { CenteredText, MarkSymbol } from './MarkSymbol';
import type { DiagramMark } from './zoneLabels';

const BODY_PATH = DIAGRAM_PARTS.filter(({ role }) => role === 'body')
  .map(({ path }) => path)
  .join(' ');

export const CarLayer = memo(function CarLayerView() {
  const { fills, outline, seam } = useDiagramColors();
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {/* Twice as wide as it shows: the parts cover its inner half. */}
      <Path d={BODY_PATH} fill="none" stroke={outline} strokeWidth={3.6} />
      {DIAGRAM_PARTS.map(({ role, path }) => (
        <Path key={path} d={path} fill={fills[role]} stroke={role === 'glare' ? 'none' : seam} />
      ))}
    </G>
  );
});

export function ZoneHighlight({ zone, isSelected }: { zone: ZoneKey; isSelected?: boolean }) {
  const { colors } = useTheme();
  return (
    <Path
      d={ZONE_SHAPES[zone].path}
      fill={colors.gold}
      fillOpacity={isSelected ? 0.6 : 0.2}
      stroke={isSelected ? colors.primary : colors.accent}
      strokeWidth={isSelected ? 2.5 : 1.5}
      strokeLinejoin="round"
    />
  );
}

export function LabelLayer({ orientation }: { orientation: DiagramOrientation }) {
  const { colors } = useTheme();
  return DIAGRAM_LABELS.map((label) => {
    const { x, y } = orientPoint(label, orientation);
    const isRotated = label.isLengthwise === (orientation === 'vertical');
    return (
      <CenteredText
        key={label.text}
        x={x}
        y={y}
        transform={isRotated ? `rotate(-90 ${x} ${y})` : undefined}
        fontSize={textVariants.secondary.fontSize}
        letterSpacing={1.5}
        fill={colors.textSecondary}
      >
        {label.text}
      </CenteredText>
    );
  });
}

interface MarkLayerProps {
  markPositions: MarkPosition<DiagramMark>[];
  orientation: DiagramOrientation;
}

export const MarkLayer = memo(function MarkLayerView({
  markPositions,
  orientation,
}: MarkLayerProps) {
  const { colors } = useTheme();
  const positions = markPositions.map((position) => ({
    ...position,
    ...orientPoint(position, orientation),
    leaderTarget: position.leaderTarget && orientPoint(position.leaderTarget, orientation),
  }));
  return (
    <>
      <G stroke={colors.text} strokeWidth={2}>
        {positions.map(
          ({ mark, x, y, leaderTarget }) =>
            leaderTarget && (
              <Line key={mark.id} x1={x} y1={y} x2={leaderTarget.x} y2={leaderTarget.y} />
            ),
        )}
      </G>
      {positions.map(({ mark, x, y, radius }) => (
        <MarkSymbol
          key={mark.id}
          origin={mark.origin}
          number={mark.number}
          x={x}
          y={y}
          radius={radius}
        />
      ))}
    </>
  );
});
