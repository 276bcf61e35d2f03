import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../design-system';
import { FramedCarIllustration, SMALL_ILLUSTRATION_WIDTH } from '../vehicle/FramedCarIllustration';
import { Pane } from './Pane';
import { useDisplayLayout } from './useDisplayLayout';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** A second pane where the display has room for one; otherwise it follows `children`. */
  secondary?: ReactNode;
  /** The primary action, pinned at the bottom of the last pane. */
  footer?: ReactNode;
  /** False if `children` and `secondary` fill their panes or scroll themselves, without padding. */
  isScrollable?: boolean;
}

/** Arranges a screen for the display: one column, two panes, or either side of a hinge. */
export function Screen({ header, children, secondary, footer, isScrollable }: ScreenProps) {
  const styles = useStyles();
  const { fold, insets, hasTwoPanes } = useDisplayLayout();
  const isSplit = fold !== null || (hasTwoPanes && Boolean(secondary));
  const isTabletop = fold?.posture === 'tabletop';
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  const secondPane = isSplit && (
    <Pane footer={footer} isScrollable={isScrollable}>
      {secondary || (
        <View style={styles.illustration}>
          <FramedCarIllustration maxWidth={isTabletop ? SMALL_ILLUSTRATION_WIDTH : undefined} />
        </View>
      )}
    </Pane>
  );

  return (
    <View style={styles.screen}>
      <View style={isTabletop ? { height: fold.start, marginBottom: fold.size } : styles.fill}>
        {header}
        <View style={[styles.row, sideInsets]}>
          <View
            style={
              fold?.posture === 'book'
                ? { width: fold.start - insets.left, marginRight: fold.size }
                : styles.fill
            }
          >
            <Pane footer={!isSplit && footer} isScrollable={isScrollable} isAtBottom={!isTabletop}>
              {children}
              {!isSplit && secondary}
            </Pane>
          </View>
          {!isTabletop && secondPane}
        </View>
      </View>
      {isTabletop && <View style={[styles.row, sideInsets]}>{secondPane}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  illustration: { flex: 1, justifyContent: 'center', padding: spacing.lg },
}));
