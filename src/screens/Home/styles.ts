import { createThemedStyles, radii, sizes, spacing, textVariants } from '../../design-system';

const COVER_SIZE = 76;
const LARGE_COVER_WIDTH = 184;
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
  illustration: { width: '100%', marginBottom: spacing.md },
  steps: { flexGrow: 1, justifyContent: 'center' },
  roomyCard: { gap: spacing.xxl, paddingVertical: spacing.xxl },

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
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },

  emptyList: { flexGrow: 1 },
  listContent: { padding: spacing.lg - LIST_CELL_PADDING },
  listCell: { flexGrow: 1, padding: LIST_CELL_PADDING },
  rentalCard: { flexGrow: 1, justifyContent: 'space-between' },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.thumbnail },
  largeCover: { width: LARGE_COVER_WIDTH, height: (LARGE_COVER_WIDTH * 3) / 4 },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.softFill },
  stageLabels: { rowGap: 0 },
}));
