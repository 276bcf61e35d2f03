import { useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../design-system';
import { CompactContext } from '../layout/CompactContext';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle() {
  const styles = useStyles();
  return [styles.card, useContext(CompactContext) && styles.compact];
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable style={[useCardStyle(), style]} {...props} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  compact: { padding: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
