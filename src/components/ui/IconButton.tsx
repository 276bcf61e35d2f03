import { StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, useTheme } from '../../design-system';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  /** On the header, a photo or the camera. */
  onDark: { foreground: 'onDark', fill: 'onDarkFill' },
  active: { foreground: 'navy', fill: 'gold' },
  soft: { foreground: 'text', fill: 'softFill' },
  plain: { foreground: 'textSecondary', fill: undefined },
} satisfies Record<string, { foreground: ColorName; fill: ColorName | undefined }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, fill } = VARIANT_COLORS[props.variant ?? 'onDark'];
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={props.icon} size="large" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
