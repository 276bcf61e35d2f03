import { StyleSheet } from 'react-native';

import { iconSizes, spacing } from '../../design-system';
import { MARK_ORIGIN_LABELS, MARK_ORIGINS, type MarkOrigin } from '../../domain/damageMarks';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MarkBadge } from './MarkBadge';

/** Explains the shape of each of `origins`, which may repeat and be in any order. */
export function MarkLegend({ origins }: { origins: readonly MarkOrigin[] }) {
  const shownOrigins = MARK_ORIGINS.filter((origin) => origins.includes(origin));
  if (shownOrigins.length === 0) {
    return null;
  }
  return (
    <Row isWrapping style={styles.legend}>
      {shownOrigins.map((origin) => (
        <Row key={origin} gap="xs">
          <MarkBadge origin={origin} size={iconSizes.small} />
          <Text variant="caption" color="textSecondary">
            {MARK_ORIGIN_LABELS[origin]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg, rowGap: spacing.xs },
});
