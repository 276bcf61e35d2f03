import { spacing } from '../../design-system';
import type { DisplayLayout } from '../layout/useDisplayLayout';

/** Below this height, in dp at the default text size, pinned buttons would leave no room to read. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 440;

/** From this width, in dp at the default text size, the buttons fit beside the content. */
const MIN_WIDTH_FOR_SIDE_FOOTER = 560;

/** The margins that keep a sheet clear of system bars and on one side of a hinge. */
function getMargins({ insets, fold, hasTwoPanes }: DisplayLayout) {
  const foldEnd = fold ? fold.start + fold.size : 0;
  const gap = hasTwoPanes ? spacing.md : 0;
  return {
    marginTop: (fold?.posture === 'tabletop' ? foldEnd : insets.top) + spacing.md,
    marginLeft: (fold?.posture === 'book' ? foldEnd : insets.left) + gap,
    marginRight: insets.right + gap,
    marginBottom: hasTwoPanes ? insets.bottom + gap : 0,
  };
}

export interface SheetLayout {
  margins: ReturnType<typeof getMargins>;
  maxHeight: number;
  /** `inline` buttons scroll with the content. `side` suits an area that is short and wide. */
  footerPosition: 'bottom' | 'side' | 'inline';
}

export function getSheetLayout(display: DisplayLayout): SheetLayout {
  const margins = getMargins(display);
  const maxWidth = display.width - margins.marginLeft - margins.marginRight;
  const maxHeight = display.height - margins.marginTop - margins.marginBottom;
  if (maxHeight / display.fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER) {
    return { margins, maxHeight, footerPosition: 'bottom' };
  }
  const hasRoomBeside = maxWidth / display.fontScale >= MIN_WIDTH_FOR_SIDE_FOOTER;
  return { margins, maxHeight, footerPosition: hasRoomBeside ? 'side' : 'inline' };
}
