import { useContext } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../design-system';
import { CompactContext } from '../layout/CompactContext';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the target is far larger than the track. */
export function ToggleRow({ isOn, isDisabled, onChange, ...row }: ToggleRowProps) {
  const styles = useStyles();
  const isCompact = useContext(CompactContext);
  const { isTextLarge } = useDisplayLayout();
  const isSubtitleBelow = isCompact || isTextLarge;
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
        subtitle={isSubtitleBelow ? undefined : row.subtitle}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
      {isSubtitleBelow && row.subtitle ? (
        <Text variant="secondary" color="textSecondary">
          {row.subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.white },
}));
