import { StyleSheet } from 'react-native';

import { iconSizes, spacing } from '../../design-system';
import type { MarkOrigin } from '../../domain/damageMarks';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MarkBadge } from './MarkBadge';

const LEGEND_ENTRIES: { origin: MarkOrigin; label: string }[] = [
  { origin: 'pickup', label: 'Marked at pickup' },
  { origin: 'return', label: 'Marked at return' },
  { origin: 'addendum', label: 'Added later' },
];

/** Explains the shape of each of `origins`, which may repeat and be in any order. */
export function MarkLegend({ origins }: { origins: readonly MarkOrigin[] }) {
  const entries = LEGEND_ENTRIES.filter(({ origin }) => origins.includes(origin));
  if (entries.length === 0) {
    return null;
  }
  return (
    <Row isWrapping style={styles.legend}>
      {entries.map(({ origin, label }) => (
        <Row key={origin} gap="xs">
          <MarkBadge origin={origin} size={iconSizes.small} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg, rowGap: spacing.xs },
});
