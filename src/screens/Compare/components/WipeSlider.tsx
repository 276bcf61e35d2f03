import { type ComponentProps, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredSize } from '../../../components/layout';
import { ZoomSurface } from '../../../components/photo/ZoomSurface';
import { Icon } from '../../../components/ui';
import { useStyles } from '../styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.1;
/** Keeps enough of the handle inside the photo to take hold of it again. */
const EDGE_FRACTION = 0.03;

interface WipeSliderProps {
  surface: Omit<ComponentProps<typeof ZoomSurface>, 'children'>;
  leading: ReactNode;
  trailing: ReactNode;
}

/** Shows `leading` left of a draggable line and `trailing` right of it. */
export function WipeSlider({ surface, leading, trailing }: WipeSliderProps) {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const [fraction, setFraction] = useState(0.5);
  const moveBy = (change: number) =>
    setFraction((value) => Math.max(EDGE_FRACTION, Math.min(value + change, 1 - EDGE_FRACTION)));
  const drag = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onChange(({ changeX }) => moveBy(changeX / size.width));
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    moveBy(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP);
  const position = fraction * size.width;

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ZoomSurface {...surface}>
        {trailing}
        <View style={[styles.wipe, { width: position }]}>
          <View style={size}>{leading}</View>
        </View>
      </ZoomSurface>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label="Wipe between pickup and return"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fraction * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAction}
          style={[styles.handle, { left: position }]}
        >
          <View style={styles.handleLine} />
          <View style={styles.handleKnob}>
            <Icon name="code-outline" size="large" color="navy" />
          </View>
          <View style={styles.handleLine} />
        </View>
      </GestureDetector>
    </View>
  );
}
