import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { Icon, type IconName, Touchable } from '../../../components/ui';
import { type ColorName, createThemedStyles, radii, sizes, spacing } from '../../../design-system';
import { CameraText } from './CameraText';

interface ControlButtonProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  /** A short form of `label` to show below the icon. */
  caption?: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A round button beside the shutter. Five large captions do not fit one row, so they are hidden. */
export function ControlButton(props: ControlButtonProps) {
  const styles = useStyles();
  const { isTextLarge } = useDisplayLayout();
  const { icon, iconColor = 'onDark', label, caption = label, isPrimary } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={styles.button}
    >
      <View style={[styles.disc, isPrimary && styles.primaryDisc]}>
        <Icon name={icon} size="large" color={isPrimary ? 'navy' : iconColor} />
      </View>
      {!isTextLarge && <CameraText variant="caption">{caption}</CameraText>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: spacing.xs },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onDarkFill,
  },
  primaryDisc: { backgroundColor: colors.gold },
}));
