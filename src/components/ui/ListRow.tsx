import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, type Tone } from '../../design-system';
import { joinLabels } from '../../domain/format';
import { CompactContext } from '../layout/CompactContext';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon disc. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing }: ListRowProps) {
  const isCompact = useContext(CompactContext);
  const { isTextLarge } = useDisplayLayout();
  const hasRoomForIcon = !isCompact && !isTextLarge;
  return (
    <Row gap={isCompact ? 'sm' : 'md'} style={styles.row}>
      {leading ?? (icon && hasRoomForIcon && <IconDisc icon={icon} tone={tone} />)}
      <Stack isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Row>
  );
}

/** A row that leads somewhere. `trailing` defaults to a chevron. */
export function LinkRow({ onPress, ...row }: ListRowProps & { onPress(): void }) {
  return (
    <Touchable aria-label={joinLabels(row.title, row.subtitle)} onPress={() => onPress()}>
      <ListRow trailing={<Icon name="chevron-forward" color="textSecondary" />} {...row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
