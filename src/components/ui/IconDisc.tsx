import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones, useTheme } from '../../design-system';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconDisc({ icon, tone = 'neutral', isLarge }: IconDiscProps) {
  const { colors } = useTheme();
  const { foreground, fill } = tones[tone];
  return (
    <View style={[styles.disc, isLarge && styles.large, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={isLarge ? 'hero' : 'large'} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 2 * sizes.iconDisc, height: 2 * sizes.iconDisc },
});
