import { useMemo } from 'react';
import { View } from 'react-native';

import { Button, Card, PagedItems, Row, Text } from '../../../components/ui';
import { MarkLegend } from '../../../components/vehicle/MarkLegend';
import { VehicleDiagram } from '../../../components/vehicle/VehicleDiagram';
import { getDamageMarkDetails } from '../../../domain/damageMarks';
import { formatCount } from '../../../domain/format';
import { useStyles } from '../styles';
import type { RentalDetail } from '../useRentalDetailScreen';
import { MarkRow } from './MarkRow';

const MARK_PAGE_SIZE = 10;

interface DamageMapCardProps {
  detail: RentalDetail;
  /** True if the card has a pane and a section title of its own. */
  isPane?: boolean;
  /** False where the list would crowd out its neighbours. A zone's sheet lists its marks too. */
  hasMarkList?: boolean;
}

export function DamageMapCard({ detail, isPane, hasMarkList = true }: DamageMapCardProps) {
  const styles = useStyles();
  const marks = useMemo(() => getDamageMarkDetails(detail.record), [detail.record]);
  const origins = [...new Set(marks.map(({ origin }) => origin))];

  return (
    <Card style={isPane && styles.tallMapCard}>
      {!isPane && (
        <Row isSpread isWrapping>
          <Text role="heading" variant="cardTitle">
            Damage map
          </Text>
          <Text variant="secondary" color="textSecondary">
            {marks.length > 0 ? formatCount(marks.length, 'mark') : 'No marks'}
          </Text>
        </Row>
      )}
      <View style={styles.diagram}>
        <VehicleDiagram
          marks={marks}
          orientation={isPane ? 'vertical' : 'horizontal'}
          onZonePress={(zone) => detail.openSheet({ kind: 'zone', zone })}
        />
      </View>
      {marks.length > 0 ? (
        <MarkLegend origins={origins} />
      ) : (
        <Text variant="secondary" color="textSecondary" isCentered>
          Seen a scratch or a dent? Tap where it is.
        </Text>
      )}
      {hasMarkList && (
        <PagedItems items={marks} pageSize={MARK_PAGE_SIZE}>
          {(mark) => <MarkRow key={mark.id} detail={detail} mark={mark} />}
        </PagedItems>
      )}
      <Button
        label="Mark damage"
        icon="add"
        variant="secondary"
        onPress={() => detail.openSheet({ kind: 'zonePicker' })}
      />
    </Card>
  );
}
