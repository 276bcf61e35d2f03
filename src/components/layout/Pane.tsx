import { type ReactNode, useContext } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../design-system';
import { CompactContext } from './CompactContext';
import { PaneFooter } from './PaneFooter';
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
  const { insets } = useDisplayLayout();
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
        <PaneFooter
          bottomInset={bottomInset}
          columnStyle={columnStyle}
          onLayout={footerLayout.onLayout}
        >
          {footer}
        </PaneFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  compactColumn: { paddingHorizontal: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
});
