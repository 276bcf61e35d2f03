import { createThemedStyles, radii, sizes, spacing } from '../../design-system';

export const useStyles = createThemedStyles((colors) => ({
  wideScreen: { flex: 1, backgroundColor: colors.background },
  wideRow: { flex: 1, flexDirection: 'row' },
  compactRow: { marginHorizontal: spacing.xs },
  stagePane: { flex: 5 },
  pane: { flex: 4 },
  mapPane: { marginHorizontal: -spacing.md },

  stageHeading: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stageTitle: { flexShrink: 1 },
  stripCell: { flex: 1, height: 56, borderRadius: radii.thumbnail },
  stripCount: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.softFill },
  stageLinks: { marginBottom: -spacing.sm, marginTop: -spacing.xs, rowGap: 0 },
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },

  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },

  compactCard: { paddingVertical: spacing.md },

  tallMapCard: { flexGrow: 1 },
  diagram: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
  },
}));
