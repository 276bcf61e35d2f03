import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../design-system';
import type { SlotKey } from '../../domain/slots';
import { mirrorPath } from '../../domain/vehiclePaths';
import { TOP_VIEW } from '../../domain/vehicleTopView';
import { type Viewpoint, VIEWPOINTS } from '../../domain/vehicleViewpoints';
import { getDetailPath } from './drawings/drawing';
import { getSlotDrawing } from './drawings/slotDrawings';

const LAP_VIEW_BOX = '-370 -160 740 740';
const SUBJECT_VIEW_BOX = '150 0 900 900';
/** At this size a car of true proportions is too thin to read. */
const CAR_TRANSFORM = 'scale(1.4 1)';
/** Half the width of the field of view, as a share of its length. */
const FIELD_OF_VIEW_SPREAD = 0.62;

const MIRRORS = `${TOP_VIEW.mirror} ${mirrorPath(TOP_VIEW.mirror, 0)}`;

function getFieldOfViewPath({ camera, target }: Viewpoint): string {
  const dx = target.x - camera.x;
  const dy = target.y - camera.y;
  const getEdge = (spread: number) => `${target.x - dy * spread},${target.y + dx * spread}`;
  const apex = `${target.x + dx * 0.35},${target.y + dy * 0.35}`;
  return `M${camera.x},${camera.y} L${getEdge(FIELD_OF_VIEW_SPREAD)} Q${apex} ${getEdge(-FIELD_OF_VIEW_SPREAD)} Z`;
}

/** Shows where to stand, with the car's nose up, or else a miniature of the slot's subject. */
export function StandingPosition({ slotKey, size }: { slotKey: SlotKey; size: number }) {
  const viewpoint = VIEWPOINTS[slotKey];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewpoint ? LAP_VIEW_BOX : SUBJECT_VIEW_BOX}>
        {viewpoint ? (
          <ViewpointFigure viewpoint={viewpoint} />
        ) : (
          <SubjectFigure slotKey={slotKey} />
        )}
      </Svg>
    </View>
  );
}

function ViewpointFigure({ viewpoint }: { viewpoint: Viewpoint }) {
  const { colors } = useTheme();
  const { x, y } = viewpoint.camera;
  return (
    <>
      <G transform={CAR_TRANSFORM}>
        <Path d={MIRRORS} fill={colors.white} stroke={colors.white} strokeWidth={10} />
        <Path d={TOP_VIEW.body} fill={colors.white} />
        <Path d={`${TOP_VIEW.windscreen} ${TOP_VIEW.rearWindow}`} fill={colors.navy} />
      </G>
      <Path d={getFieldOfViewPath(viewpoint)} fill={colors.gold} fillOpacity={0.6} />
      <Circle cx={x} cy={y} r={48} fill={colors.gold} stroke={colors.navy} strokeWidth={12} />
    </>
  );
}

function SubjectFigure({ slotKey }: { slotKey: SlotKey }) {
  const { colors } = useTheme();
  const { drawing } = getSlotDrawing(slotKey, 'fuel');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={getDetailPath(drawing)} stroke={colors.gold} strokeWidth={18} />
      <Path d={drawing.subject} stroke={colors.white} strokeWidth={34} />
    </G>
  );
}
