import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DisplayGeometry } from '../../platform/views';

const MIN_WIDE_SIDE = 600;
const MIN_TWO_PANE_WIDTH = 640;
const MIN_REGULAR_PANE_WIDTH = 360;
const MIN_TALL_HEIGHT = 480;
const LARGE_FONT_SCALE = 1.3;

export interface DisplayLayout extends DisplayGeometry {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A tablet or an unfolded phone. */
  isWide: boolean;
  /** Wide, folded, or a phone in landscape. */
  hasTwoPanes: boolean;
  /** Wide, with panes of the full height, which have room for pictures beside the essentials. */
  hasTallPanes: boolean;
  /** A phone in landscape, where bars give their padding to the content. */
  isShort: boolean;
  /** A pane is as narrow as a small phone, so crowded rows drop their icon. */
  isNarrow: boolean;
  /** Rows that hold several labels should stack. */
  isTextLarge: boolean;
}

export const GeometryContext = createContext<DisplayGeometry>({
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  fold: null,
  fontScale: 1,
});

export function useDisplayLayout(): DisplayLayout {
  const { width, height } = useWindowDimensions();
  const geometry = useContext(GeometryContext);
  const isWide = Math.min(width, height) >= MIN_WIDE_SIDE || geometry.fold !== null;
  const hasTwoPanes = isWide || width >= MIN_TWO_PANE_WIDTH;
  return {
    ...geometry,
    width,
    height,
    isLandscape: width > height,
    isWide,
    hasTwoPanes,
    hasTallPanes: isWide && geometry.fold?.posture !== 'tabletop',
    isShort: height < MIN_TALL_HEIGHT,
    isNarrow: (hasTwoPanes ? width / 2 : width) < MIN_REGULAR_PANE_WIDTH,
    isTextLarge: geometry.fontScale >= LARGE_FONT_SCALE,
  };
}
