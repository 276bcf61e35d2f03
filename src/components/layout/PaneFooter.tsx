import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles, spacing, useTheme } from '../../design-system';
import { useDisplayLayout } from './useDisplayLayout';

interface PaneFooterProps {
  bottomInset: number;
  columnStyle: StyleProp<ViewStyle>;
  onLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** A pane's pinned actions. They scroll if large text would leave the content no room. */
export function PaneFooter({ bottomInset, columnStyle, onLayout, children }: PaneFooterProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { hasTwoPanes } = useDisplayLayout();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={styles.limit}>
      <View
        onLayout={onLayout}
        style={[styles.footer, !hasTwoPanes && styles.bar, { paddingBottom: bottomInset }]}
      >
        {hasTwoPanes && (
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
        )}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.content,
            hasTwoPanes && styles.contentBelowFade,
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  limit: { maxHeight: '60%' },
  footer: { flexShrink: 1, backgroundColor: colors.background },
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    right: 0,
    left: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  contentBelowFade: { paddingTop: spacing.xs },
}));
