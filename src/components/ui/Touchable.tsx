import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that dims and shrinks while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
