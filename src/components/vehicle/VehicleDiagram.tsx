import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { fitSize } from '../../domain/photoGeometry';
import { getMarkPositions, type MarkPosition } from '../../domain/vehicleMarks';
import type { Rectangle } from '../../domain/vehiclePaths';
import { ZONE_SHAPES } from '../../domain/vehicleZoneShapes';
import { ZONE_KEYS, type ZoneKey, ZONES } from '../../domain/zones';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { CarLayer, LabelLayer, MarkLayer, ZoneHighlight } from './DiagramLayers';
import {
  type DiagramOrientation,
  getOrientationTransform,
  getOrientedSize,
  orientRectangle,
} from './diagramOrientation';
import { describeZone, type DiagramMark } from './zoneLabels';

interface VehicleDiagramProps {
  marks: DiagramMark[];
  orientation: DiagramOrientation;
  selectedZone?: ZoneKey | null;
  /** Without it the diagram is a picture only. */
  onZonePress?(zone: ZoneKey): void;
}

interface TouchTarget {
  zone: ZoneKey;
  label: string;
  area: Rectangle;
}

/** Every zone and, above them, each mark that overflowed its zone and so covers another. */
function listTouchTargets(markPositions: MarkPosition<DiagramMark>[]): TouchTarget[] {
  const marks = markPositions.map(({ mark }) => mark);
  const zoneTargets = ZONE_KEYS.map((zone) => ({
    zone,
    label: describeZone(zone, marks),
    area: ZONE_SHAPES[zone].area,
  }));
  const markTargets = markPositions
    .filter(({ leaderTarget }) => leaderTarget !== null)
    .map(({ mark, x, y, radius }) => ({
      zone: mark.zone,
      label: `Damage ${mark.number}, ${ZONES[mark.zone].label}`,
      area: { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius },
    }));
  return [...zoneTargets, ...markTargets];
}

function getTouchTargetStyle(target: TouchTarget, orientation: DiagramOrientation): ViewStyle {
  const size = getOrientedSize(orientation);
  const area = orientRectangle(target.area, orientation);
  return {
    position: 'absolute',
    left: `${(area.x / size.width) * 100}%`,
    top: `${(area.y / size.height) * 100}%`,
    width: `${(area.width / size.width) * 100}%`,
    height: `${(area.height / size.height) * 100}%`,
  };
}

/** The damage map. It takes its parent's width, and shrinks if the parent limits its height. */
export function VehicleDiagram(props: VehicleDiagramProps) {
  const { marks, orientation, selectedZone, onZonePress } = props;
  const { size: bounds, onLayout } = useMeasuredSize();
  const [pressedZone, setPressedZone] = useState<ZoneKey | null>(null);
  const markPositions = useMemo(() => getMarkPositions(marks), [marks]);
  const size = getOrientedSize(orientation);
  const highlightedZone = pressedZone ?? selectedZone;
  const markedZones = ZONE_KEYS.filter((zone) => marks.some((mark) => mark.zone === zone));

  return (
    <View onLayout={onLayout} style={[styles.bounds, { aspectRatio: size.width / size.height }]}>
      <View style={[styles.diagram, fitSize(size, bounds)]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
            <G transform={getOrientationTransform(orientation)}>
              <CarLayer />
              {markedZones.map((zone) => (
                <ZoneHighlight key={zone} zone={zone} />
              ))}
              {highlightedZone && <ZoneHighlight zone={highlightedZone} isSelected />}
            </G>
            <LabelLayer orientation={orientation} />
            <MarkLayer markPositions={markPositions} orientation={orientation} />
          </Svg>
        </View>
        {onZonePress &&
          listTouchTargets(markPositions).map((target) => (
            <Pressable
              key={target.label}
              testID="diagram-zone"
              role="button"
              aria-label={target.label}
              onPress={() => onZonePress(target.zone)}
              onPressIn={() => setPressedZone(target.zone)}
              onPressOut={() => setPressedZone(null)}
              style={getTouchTargetStyle(target, orientation)}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    width: '100%',
    flexShrink: 1,
    // When the height shrinks, Yoga narrows the box to keep `aspectRatio`.
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  diagram: { position: 'absolute' },
});
