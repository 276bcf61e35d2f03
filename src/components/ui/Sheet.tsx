import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, sizes, spacing } from '../../design-system';
import { type DisplayLayout, useDisplayLayout } from '../layout/useDisplayLayout';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const SLIDE_DURATION_MS = 200;
const SLIDE_DISTANCE = 48;
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;
/** Below this height, in dp at the default text size, pinned buttons would leave no room to read. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 440;

export interface SheetProps {
  title: string;
  message?: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
  /** Buttons below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The margins that keep a sheet clear of system bars and on one side of a hinge. */
function getSheetMargins({ insets, fold, hasTwoPanes }: DisplayLayout) {
  const foldEnd = fold ? fold.start + fold.size : 0;
  const gap = hasTwoPanes ? spacing.md : 0;
  return {
    marginTop: (fold?.posture === 'tabletop' ? foldEnd : insets.top) + spacing.md,
    marginLeft: (fold?.posture === 'book' ? foldEnd : insets.left) + gap,
    marginRight: insets.right + gap,
    marginBottom: hasTwoPanes ? insets.bottom + gap : 0,
  };
}

/**
 * A bottom sheet, or a centred dialog where the display has two panes. It is open while mounted.
 * To show a sheet above another, render it among the other's children.
 */
export function Sheet(props: SheetProps) {
  const styles = useStyles();
  const [isPresented, setIsPresented] = useState(false);

  // iOS cannot present a modal in the frame that dismisses the previous one.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <Modal
      aria-label={props.title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={[...ORIENTATIONS]}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => props.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({ title, message, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const layout = useDisplayLayout();
  const isDialog = layout.hasTwoPanes;
  const isFooterPinned = layout.height / layout.fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;

  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View style={[styles.area, isDialog && styles.dialogArea, getSheetMargins(layout)]}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isDialog ? styles.dialog : { paddingBottom: Math.max(layout.insets.bottom, spacing.lg) },
          slideStyle,
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          {footer && !isFooterPinned && <Stack gap="sm">{footer}</Stack>}
        </ScrollView>
        {footer && isFooterPinned && <View style={styles.footer}>{footer}</View>}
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
  header: { paddingTop: spacing.md, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  title: { flex: 1 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
