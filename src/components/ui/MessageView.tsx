import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '../../design-system';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { Action } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

/** A centred empty, error or result state. */
export function MessageView({ icon, tone, title, message, action, children }: MessageViewProps) {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconDisc icon={icon} tone={tone} isLarge />
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Stack>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  text: { width: '100%', maxWidth: sizes.maxDialogWidth },
  action: { paddingHorizontal: spacing.xxxl, maxWidth: '100%' },
});
