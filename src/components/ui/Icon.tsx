import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { type ColorName, iconSizes, useTheme } from '../../design-system';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'medium', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
