import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../design-system';
import {
  ZONE_GROUP_LABELS,
  ZONE_KEYS,
  type ZoneGroup,
  type ZoneKey,
  ZONES,
} from '../../domain/zones';
import { Icon, ListRow, Stack, Text, Touchable } from '../ui';
import { describeMarkCount, describeZone, type DiagramMark } from './zoneLabels';

const ZONE_GROUPS = Object.keys(ZONE_GROUP_LABELS) as ZoneGroup[];

export interface ZoneListProps {
  marks: DiagramMark[];
  selectedZone?: ZoneKey | null;
  onSelect(zone: ZoneKey): void;
}

/** The diagram's zones as full-size rows, grouped by the side of the car. */
export function ZoneList(props: ZoneListProps) {
  const styles = useStyles();
  return (
    <Stack gap="lg">
      {ZONE_GROUPS.map((group) => (
        <Stack key={group} gap="sm">
          <Text role="heading" variant="secondaryStrong" color="textSecondary">
            {ZONE_GROUP_LABELS[group]}
          </Text>
          <View style={styles.group}>
            {ZONE_KEYS.filter((zone) => ZONES[zone].group === group).map((zone) => (
              <ZoneRow key={zone} zone={zone} {...props} />
            ))}
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

function ZoneRow({ zone, marks, selectedZone, onSelect }: ZoneListProps & { zone: ZoneKey }) {
  const styles = useStyles();
  const isSelected = zone === selectedZone;
  return (
    <Touchable
      aria-label={describeZone(zone, marks)}
      onPress={() => onSelect(zone)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ListRow
        title={ZONES[zone].label}
        subtitle={describeMarkCount(zone, marks)}
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" color="primary" />
          ) : (
            <Icon name="chevron-forward" color="textSecondary" />
          )
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 2, backgroundColor: colors.card },
  selectedRow: { backgroundColor: colors.softFill },
}));
