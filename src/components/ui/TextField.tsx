import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { textVariants, useTheme } from '../../design-system';
import { Field, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        {...input}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          styles.text,
          { color: colors.text },
          input.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: textVariants.body.fontSize },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
