import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, tones, useTheme } from '../../design-system';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function Badge({ icon, label, tone }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size="small" color={foreground} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
});
