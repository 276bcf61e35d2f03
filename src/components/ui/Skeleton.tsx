import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, sizes, spacing } from '../../design-system';
import { Card } from './Card';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 800;

/** Pulsing cards that stand where a screen's content will appear. */
export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.disc} />
            <Stack gap="sm" isFlexible>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </Stack>
          </Row>
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  disc: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  line: { height: spacing.md, borderRadius: radii.full, backgroundColor: colors.track },
  title: { width: '65%' },
  subtitle: { width: '40%' },
}));
