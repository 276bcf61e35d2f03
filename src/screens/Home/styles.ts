import { createThemedStyles, radii, sizes, spacing, textVariants } from '../../design-system';

const COVER_SIZE = 76;
const MAX_ILLUSTRATION_WIDTH = 320;
const LIST_CELL_PADDING = spacing.md / 2;

export const useStyles = createThemedStyles((colors) => ({
  purchaseEntry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.onDarkFill,
  },
  purchaseLabels: { rowGap: 0 },

  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  illustration: { width: '100%', maxWidth: MAX_ILLUSTRATION_WIDTH, marginBottom: spacing.md },
  steps: { flexGrow: 1, justifyContent: 'center' },

  searchBar: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },

  listContent: { padding: spacing.lg - LIST_CELL_PADDING },
  listCell: { flexGrow: 1, padding: LIST_CELL_PADDING },
  rentalCard: { flexGrow: 1, justifyContent: 'space-between' },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.thumbnail },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.softFill },
  stageMeters: { alignItems: 'flex-end' },
  stageLabels: { rowGap: 0 },
}));
