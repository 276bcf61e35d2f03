import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

interface SheetHostProps {
  label: string;
  /** Called by Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Shows `children` above the screen, and keeps touches and the screen reader away from the screen.
 *
 * On iOS a `Modal` is a presented view controller. One that opens or closes during a navigation
 * transition, or beneath the share sheet, can stay presented and block every touch.
 */
export function SheetHost({ label, onRequestClose, children }: SheetHostProps) {
  if (Platform.OS === 'ios') {
    return <ScreenOverlay>{children}</ScreenOverlay>;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** Covers its parent, which must be the navigator's screen. */
function ScreenOverlay({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const overlayRef = useRef<View>(null);

  // The back swipe would remove the screen together with text typed in the sheet.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    if (overlayRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(overlayRef.current, 'focus');
    }
  }, []);

  return (
    <View ref={overlayRef} accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
