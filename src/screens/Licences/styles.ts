import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../design-system';

export const styles = StyleSheet.create({
  textPane: { gap: spacing.md, padding: spacing.lg },
  row: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
