import { Card, Icon, LinkRow, Row, Text, TouchableCard } from '../../../components/ui';
import { useStyles } from '../styles';
import type { RentalDetail } from '../useRentalDetailScreen';

const TOOLS = [
  { name: 'Compare', icon: 'git-compare-outline' },
  { name: 'Export', icon: 'share-outline' },
  { name: 'Timeline', icon: 'time-outline' },
] as const;

export function ToolTiles({
  detail,
  hasExportTile,
}: {
  detail: RentalDetail;
  hasExportTile?: boolean;
}) {
  const styles = useStyles();
  return (
    <>
      <Row isWrapping style={styles.tiles}>
        {TOOLS.filter(({ name }) => hasExportTile || name !== 'Export').map(({ name, icon }) => (
          <TouchableCard
            key={name}
            aria-label={name}
            onPress={() => detail.openScreen(name)}
            style={styles.tile}
          >
            <Icon name={icon} size="large" />
            <Text variant="secondaryStrong">{name}</Text>
          </TouchableCard>
        ))}
      </Row>
      {detail.record.stages.pickup.status === 'finished' && (
        <Card style={styles.compactCard}>
          <LinkRow
            icon="chatbox-ellipses-outline"
            title="Answer a claim"
            subtitle="Send just the photos of one part"
            onPress={() => detail.openScreen('Claim')}
          />
        </Card>
      )}
    </>
  );
}
