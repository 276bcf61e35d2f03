import { useDisplayLayout } from '../../../components/layout';
import { Card, Divider, ListRow } from '../../../components/ui';
import { styles } from '../styles';

export function ChecksExplainer() {
  const { hasTwoPanes } = useDisplayLayout();
  return (
    <Card style={hasTwoPanes && styles.centeredInPane}>
      <ListRow
        icon="finger-print-outline"
        title="Every file is checked"
        subtitle="Each fingerprint is worked out again. Anything changed or missing is named."
      />
      <Divider />
      <ListRow
        icon="time-outline"
        title="So is every timestamp"
        subtitle="It must match the photos and be correctly signed. You see who signed it."
      />
      <Divider />
      <ListRow
        icon="download-outline"
        title="Then restore it, if you like"
        subtitle="A package that passes can come back as a rental, on a new phone too."
      />
    </Card>
  );
}
