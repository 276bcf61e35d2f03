import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../design-system';

export const styles = StyleSheet.create({
  grid: { padding: spacing.md },
  sectionTitle: { padding: spacing.xs, paddingTop: spacing.md },
  cell: { gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.sm },
  thumbnail: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
