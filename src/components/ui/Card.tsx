import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../design-system';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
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
  divider: { height: 1, backgroundColor: colors.border },
}));
