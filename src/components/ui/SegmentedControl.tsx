import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../design-system';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {icon && <Icon name={icon} color={color} />}
            <Text variant="secondaryStrong" color={color} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selected: { backgroundColor: colors.card, borderColor: colors.controlBorder },
}));
