import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../design-system';
import type { Size } from '../../domain/photoGeometry';
import type { SlotKey } from '../../domain/slots';
import type { PowerType } from '../../domain/types';
import { formatViewBox, getDetailPath, getViewBox, MIRROR_TRANSFORM } from './drawings/drawing';
import { getSlotDrawing } from './drawings/slotDrawings';

/** Line widths in dp. The dark edge keeps a white line visible on a white car. */
const SUBJECT_WIDTH = 2.6;
const DETAIL_WIDTH = 1.2;
const EDGE_WIDTH = 1.6;

interface FramingOutlineProps {
  slotKey: SlotKey;
  powerType: PowerType;
  /** The size of the 4:3 or 3:4 camera frame that the outline covers. */
  frame: Size;
}

export const FramingOutline = memo(function FramingOutlineView(props: FramingOutlineProps) {
  const { slotKey, powerType, frame } = props;
  const { colors } = useTheme();
  if (frame.width === 0) {
    return null;
  }

  const { drawing, isMirrored } = getSlotDrawing(slotKey, powerType);
  const viewBox = getViewBox(drawing, frame.width > frame.height ? 'landscape' : 'portrait');
  const unitsPerDp = viewBox.width / frame.width;
  const details = getDetailPath(drawing);

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={frame.width} height={frame.height} viewBox={formatViewBox(viewBox)}>
        <G
          transform={isMirrored ? MIRROR_TRANSFORM : undefined}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <G stroke={colors.black} strokeOpacity={0.4}>
            <Path d={details} strokeWidth={(DETAIL_WIDTH + EDGE_WIDTH) * unitsPerDp} />
            <Path d={drawing.subject} strokeWidth={(SUBJECT_WIDTH + EDGE_WIDTH) * unitsPerDp} />
          </G>
          <G stroke={colors.white}>
            <Path d={details} strokeWidth={DETAIL_WIDTH * unitsPerDp} strokeOpacity={0.8} />
            <Path d={drawing.subject} strokeWidth={SUBJECT_WIDTH * unitsPerDp} />
          </G>
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
