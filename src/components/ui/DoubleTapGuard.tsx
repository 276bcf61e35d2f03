import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_WINDOW_MS } from '../../design-system';

/**
 * Covers its earlier siblings for a moment after it mounts. The second press of a double tap would
 * otherwise reach whichever button appears under the finger, such as one that finishes a stage.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  // A view that draws nothing is otherwise removed from the native tree.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
