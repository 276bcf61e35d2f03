import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useTheme } from '../../design-system';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
