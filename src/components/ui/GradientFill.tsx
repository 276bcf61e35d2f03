import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { type Theme, useTheme } from '../../design-system';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent, which clips it to any rounded corners with `overflow: 'hidden'`. */
export function GradientFill({ name }: { name: keyof Theme['gradients'] }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
