import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../../design-system';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the remaining space along the parent's axis. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap, isFlexible, style, ...props }: StackProps) {
  return (
    <View style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Pushes the first and last child to the two ends. */
  isSpread?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', isWrapping, isSpread, style, ...props }: RowProps) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
