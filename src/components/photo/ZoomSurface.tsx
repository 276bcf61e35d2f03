import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitSize, type Size } from '../../domain/photoGeometry';
import { useMeasuredSize } from '../layout';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 60;

/** `x` and `y` move the content's centre from the surface's centre, in dp. */
interface Transform {
  scale: number;
  x: number;
  y: number;
}

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

export type Zoom = SharedValue<Transform>;

/** Surfaces and layers that share one `Zoom` move together. Remount its owner to reset it. */
export function useZoom(): Zoom {
  return useSharedValue(IDENTITY);
}

/** Keeps the edges of `content` from moving inside the edges of `surface`. */
function clampTransform({ scale, x, y }: Transform, content: Size, surface: Size): Transform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - surface.width) / 2);
  const maxY = Math.max(0, (content.height * scale - surface.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales `from` so that the content under `point`, in surface coordinates, stays there. */
function scaleAroundPoint(
  from: Transform,
  requestedScale: number,
  point: { x: number; y: number },
  surface: Size,
): Transform {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / from.scale;
  return {
    scale,
    x: from.x * ratio + (point.x - surface.width / 2) * (1 - ratio),
    y: from.y * ratio + (point.y - surface.height / 2) * (1 - ratio),
  };
}

interface ZoomSurfaceProps {
  zoom: Zoom;
  /** The photo's upright size; only its aspect ratio matters. */
  photoSize: Size;
  /** A horizontal drag while not zoomed. `step` is 1 for the next item and -1 for the previous. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Turns pinch, pan and double tap into changes of `zoom`. It fills its parent. */
export function ZoomSurface({ zoom, photoSize, onSwipe, children }: ZoomSurfaceProps) {
  const { size: surface, onLayout } = useMeasuredSize();
  const content = fitSize(photoSize, surface);
  const isSwiping = useSharedValue(false);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwiping.set(false);
    const point = { x: focalX, y: focalY };
    const next = scaleAroundPoint(zoom.get(), zoom.get().scale * scaleChange, point, surface);
    zoom.set(clampTransform(next, content, surface));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(zoom.get().scale === 1 && numberOfPointers === 1);
    })
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const next = { scale, x: x + changeX, y: y + changeY };
      zoom.set(isSwiping.get() ? { ...next, y: 0 } : clampTransform(next, content, surface));
    })
    .onEnd(({ translationX }) => {
      if (!isSwiping.get()) {
        return;
      }
      zoom.set(withTiming({ ...IDENTITY }));
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const next = scaleAroundPoint(zoom.get(), scale, { x, y }, surface);
      zoom.set(withTiming({ ...clampTransform(next, content, surface) }));
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} onLayout={onLayout} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Content that follows `zoom`. It fills its parent. */
export function ZoomLayer({ zoom, children }: { zoom: Zoom; children: ReactNode }) {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[styles.layer, transformStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
