import { useContext } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, shadows, sizes, spacing, useTheme } from '../../design-system';
import { CompactContext } from '../layout/CompactContext';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'plainDestructive';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; fill?: ColorName }> = {
  primary: { foreground: 'onPrimary', fill: 'primary' },
  secondary: { foreground: 'text', fill: 'softFill' },
  plain: { foreground: 'text' },
  destructive: { foreground: 'onError', fill: 'error' },
  plainDestructive: { foreground: 'error' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, trailingIcon, isBusy, isDisabled } = props;
  const { colors } = useTheme();
  const isCompact = useContext(CompactContext);
  const { isTextLarge } = useDisplayLayout();
  const hasRoomForIcon = !isCompact && !isTextLarge;
  const { foreground, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        variant === 'primary' && styles.raised,
        variant === 'secondary' && [styles.outlined, { borderColor: colors.border }],
        props.style,
      ]}
    >
      {variant === 'primary' && <GradientFill name="primary" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && hasRoomForIcon && !isBusy && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} isCentered>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  filled: { minHeight: sizes.button },
  outlined: { borderWidth: 1 },
  raised: { boxShadow: shadows.raised },
});
