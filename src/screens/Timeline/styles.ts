import { createThemedStyles, sizes, spacing } from '../../design-system';

export const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  event: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, minHeight: spacing.lg, backgroundColor: colors.border },
  text: { minHeight: sizes.iconDisc },
  textBeforeNext: { paddingBottom: spacing.lg },
}));
