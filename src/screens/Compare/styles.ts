import { createThemedStyles, radii, shadows, sizes, spacing } from '../../design-system';

const OVERVIEW_THUMBNAIL_HEIGHT = 52;
const HEADER_CONTROLS_WIDTH = 280;

export const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  stage: { flex: 3, gap: spacing.md, padding: spacing.md },
  sideBySide: { flexDirection: 'row' },
  photoCard: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  photoArea: { flex: 1, backgroundColor: colors.softFill },
  missingPhoto: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.softFill,
  },
  caption: { minHeight: 40, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  sliderCaptions: { alignItems: 'flex-start' },
  trailingCaption: { alignItems: 'flex-end' },

  wipe: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    alignItems: 'center',
  },
  handleLine: { flex: 1, width: 2, backgroundColor: colors.white },
  handleKnob: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },

  headerControls: { width: HEADER_CONTROLS_WIDTH },
  overviewPane: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  overviewContent: { padding: spacing.md },
  overview: { flexDirection: 'row', flexWrap: 'wrap' },
  overviewTile: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTile: { borderColor: colors.primary },
  overviewThumbnail: { flex: 1, height: OVERVIEW_THUMBNAIL_HEIGHT, borderRadius: radii.tag },
}));
