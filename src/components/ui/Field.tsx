import type { ReactNode } from 'react';

import { createThemedStyles, radii, sizes, spacing } from '../../design-system';
import { useAnnouncement } from '../useAnnouncement';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a form control and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <Text variant="secondaryStrong">{label}</Text>
      {children}
      {error ? (
        <Row gap="xs">
          <Icon name="alert-circle" size="small" color="error" />
          <Text role="alert" variant="secondary" color="error">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The box of a text input, or of a control that should look like one. */
export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
