import { View } from 'react-native';

import { createThemedStyles, radii } from '../../design-system';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the target is far larger than the track. */
export function ToggleRow({ isOn, isDisabled, onChange, ...row }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.white },
}));
