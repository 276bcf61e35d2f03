import { createThemedStyles, radii, spacing } from '../../design-system';

const SIDE_PANEL_WIDTH = 340;

export const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  titleBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  panel: { backgroundColor: colors.card },
  bottomPanel: {
    height: '40%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  wideBottomPanel: { height: '34%' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  details: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  detailRow: { alignItems: 'flex-start' },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
