import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  type ReservedRegion,
  ReservedRegionsProvider,
  useReservedRegions,
} from 'react-native-reserved-regions';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { Fold, GeometryViewProps } from '../platform/views';

/** Occlusions are camera cutouts, which the safe area insets already cover. */
function findFold(regions: readonly ReservedRegion[]): Fold | null {
  const frame = regions.find((region) => region.kind === 'division')?.frame;
  if (!frame) {
    return null;
  }
  return frame.height > frame.width
    ? { posture: 'book', start: frame.x, size: frame.width }
    : { posture: 'tabletop', start: frame.y, size: frame.height };
}

function GeometryConsumer({ children }: GeometryViewProps) {
  const insets = useSafeAreaInsets();
  const fold = findFold(useReservedRegions());
  const { fontScale } = useWindowDimensions();
  return children({ insets, fold, fontScale });
}

export function GeometryView({ children }: GeometryViewProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ReservedRegionsProvider style={styles.window}>
        <GeometryConsumer>{children}</GeometryConsumer>
      </ReservedRegionsProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
