import { type ReactNode, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles, sizes, spacing } from '../../design-system';
import { CompactContext } from './CompactContext';
import { useDisplayLayout } from './useDisplayLayout';
import { useMeasuredSize } from './useMeasuredSize';

interface PaneProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the pane or scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  /** False for the pane above a tabletop hinge, which the home bar does not touch. */
  isAtBottom?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One column of a screen. */
export function Pane({
  children,
  footer,
  isScrollable = true,
  isAtBottom = true,
  style,
}: PaneProps) {
  const styles = useStyles();
  const { insets, hasTwoPanes } = useDisplayLayout();
  const footerLayout = useMeasuredSize();
  const columnStyle = [styles.column, useContext(CompactContext) && styles.compactColumn];
  const bottomInset = isAtBottom ? insets.bottom : 0;

  return (
    <View style={[styles.pane, !footer && { paddingBottom: bottomInset }, style]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerLayout.size.height + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.pane}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={footerLayout.onLayout}
            style={[
              styles.footer,
              !hasTwoPanes && styles.footerBar,
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  compactColumn: { paddingHorizontal: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  footer: { paddingTop: spacing.md, backgroundColor: colors.background },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm },
}));
