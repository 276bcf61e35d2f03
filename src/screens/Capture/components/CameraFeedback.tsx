import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../../design-system';

const FADE_DURATION_MS = 220;
const FLASH_OPACITY = 0.85;
const FOCUS_RING_SIZE = 72;
const FOCUS_RING_DURATION_MS = 700;

/** Dims the picture on each shutter press; a white flash would dazzle in a dark garage. */
export function ShutterFlash({ shutterCount }: { shutterCount: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (shutterCount > 0) {
      opacity.set(FLASH_OPACITY);
      opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
    }
  }, [shutterCount, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.flash, fadeStyle]} />;
}

export function FocusRing({ point }: { point: { x: number; y: number } }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fadeOut = withTiming(0, { duration: FADE_DURATION_MS });
    opacity.set(1);
    // Reduced motion drops the fade, but the ring must still stay long enough to be seen.
    opacity.set(withDelay(FOCUS_RING_DURATION_MS, fadeOut, ReduceMotion.Never));
  }, [point, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.ring, { left: point.x, top: point.y }, fadeStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  flash: { position: 'absolute', inset: 0, backgroundColor: colors.black },
  ring: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onDarkAccent,
  },
}));
