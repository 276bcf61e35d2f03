import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, sizes, spacing } from '../../design-system';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { SheetHost } from './SheetHost';
import { getSheetLayout } from './sheetLayout';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const SLIDE_DURATION_MS = 200;
const SLIDE_DISTANCE = 48;
const SIDE_FOOTER_WIDTH = 260;

/** The title does not scroll, so it grows less than the content. */
const MAX_TITLE_FONT_SCALE = 1.4;

export interface SheetProps {
  title: string;
  message?: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
  /** Buttons below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet, or a centred dialog where the display has two panes. It is open while mounted.
 * Render it after the screen's `Screen`, as its sibling, and render one sheet at a time.
 */
export function Sheet(props: SheetProps) {
  const styles = useStyles();
  return (
    <SheetHost label={props.title} onRequestClose={props.onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => props.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...props} />
        <DoubleTapGuard />
      </KeyboardAvoidingView>
    </SheetHost>
  );
}

function SheetPanel({ title, message, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const layout = useDisplayLayout();
  const isDialog = layout.hasTwoPanes;
  const { margins, footerPosition } = getSheetLayout(layout);
  const isBroad = footerPosition === 'side';

  const viewport = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = Math.floor(contentHeight) > Math.ceil(viewport.size.height);

  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View style={[styles.area, isDialog && styles.dialogArea, margins]}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isDialog ? styles.dialog : { paddingBottom: Math.max(layout.insets.bottom, spacing.lg) },
          isBroad && styles.broadDialog,
          slideStyle,
        ]}
      >
        <Row style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
        </Row>
        <View style={[styles.body, isBroad && styles.broadBody]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={viewport.onLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={isBroad ? styles.fill : styles.scroll}
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
            {footer && footerPosition === 'inline' && <Stack gap="sm">{footer}</Stack>}
          </ScrollView>
          {footer && footerPosition === 'bottom' && (
            <View style={[styles.footer, hasOverflow && styles.dividedFooter]}>{footer}</View>
          )}
          {footer && isBroad && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.sideFooter}
              contentContainerStyle={styles.sideFooterContent}
            >
              {footer}
            </ScrollView>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogArea: { justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: sizes.maxDialogWidth, borderRadius: radii.sheet, paddingBottom: spacing.lg },
  broadDialog: { maxWidth: sizes.maxDialogWidth + SIDE_FOOTER_WIDTH },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  fill: { flex: 1 },
  body: { flexShrink: 1 },
  broadBody: { flexDirection: 'row' },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.border },
  sideFooter: { flexGrow: 0, width: SIDE_FOOTER_WIDTH },
  sideFooterContent: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    paddingBottom: spacing.xs,
  },
}));
