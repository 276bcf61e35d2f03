import type { ViewStyle } from 'react-native';

import type { DisplayLayout } from '../../components/layout';
import type { Size } from '../../domain/photoGeometry';

const LANDSCAPE_FRAME: Size = { width: 4, height: 3 };
const PORTRAIT_FRAME: Size = { width: 3, height: 4 };
const MIN_PANEL_WIDTH = 296;
const MAX_PANEL_WIDTH = 420;
/** Below these heights, in dp, the controls shrink to one row. */
const MIN_FULL_SCREEN_HEIGHT = 700;
const MIN_FULL_PANEL_HEIGHT = 340;
/** From this height, in dp at the default text size, a side panel lists every shot. */
const MIN_CHECKLIST_PANEL_HEIGHT = 560;

export interface CaptureLayout {
  direction: 'row' | 'column';
  /** The aspect ratio of the sensor's frame, which turns with the window. */
  frameAspect: Size;
  /** Whether the header and the instruction are beside the viewfinder, and not above and over it. */
  isHeaderInPanel: boolean;
  /** All controls share the shutter's row. */
  isCompact: boolean;
  hasShotStrip: boolean;
  hasInlineChecklist: boolean;
  viewfinderStyle: ViewStyle;
  panelStyle: ViewStyle;
}

type Arrangement = Omit<CaptureLayout, 'frameAspect' | 'hasShotStrip' | 'hasInlineChecklist'>;

/** `size` is the window inside its insets. */
function getArrangement({ fold, insets, isLandscape }: DisplayLayout, size: Size): Arrangement {
  if (fold?.posture === 'tabletop') {
    const viewfinderHeight = fold.start - insets.top;
    return {
      direction: 'column',
      isHeaderInPanel: true,
      isCompact: size.height - viewfinderHeight - fold.size < MIN_FULL_PANEL_HEIGHT,
      viewfinderStyle: { height: viewfinderHeight, marginBottom: fold.size },
      panelStyle: { flex: 1 },
    };
  }
  const sideBySide = {
    direction: 'row',
    isHeaderInPanel: true,
    isCompact: size.height < MIN_CHECKLIST_PANEL_HEIGHT,
  } as const;
  if (fold) {
    const viewfinderStyle = { width: fold.start - insets.left, marginRight: fold.size };
    return { ...sideBySide, viewfinderStyle, panelStyle: { flex: 1 } };
  }
  if (isLandscape) {
    const spareWidth = size.width - (size.height * LANDSCAPE_FRAME.width) / LANDSCAPE_FRAME.height;
    const width = Math.min(Math.max(spareWidth, MIN_PANEL_WIDTH), MAX_PANEL_WIDTH);
    return { ...sideBySide, viewfinderStyle: { flex: 1 }, panelStyle: { width } };
  }
  return {
    direction: 'column',
    isHeaderInPanel: false,
    isCompact: size.height < MIN_FULL_SCREEN_HEIGHT,
    viewfinderStyle: { flex: 1 },
    panelStyle: {},
  };
}

export function getCaptureLayout(display: DisplayLayout): CaptureLayout {
  const { insets } = display;
  const size = {
    width: display.width - insets.left - insets.right,
    height: display.height - insets.top - insets.bottom,
  };
  const arrangement = getArrangement(display, size);
  return {
    ...arrangement,
    frameAspect: display.isLandscape ? LANDSCAPE_FRAME : PORTRAIT_FRAME,
    isCompact: arrangement.isCompact || display.isTextLarge,
    hasShotStrip: !display.isTextLarge && (arrangement.isHeaderInPanel || !arrangement.isCompact),
    hasInlineChecklist:
      arrangement.direction === 'row' &&
      size.height / display.fontScale >= MIN_CHECKLIST_PANEL_HEIGHT,
  };
}
