import { Card, Divider, LinkRow, ListRow, Notice, SectionTitle } from '../../../components/ui';
import { formatByteLength } from '../../../domain/format';
import { useGetStorageUsageQuery } from '../../../redux/endpoints/settings';

interface EvidenceSectionProps {
  onExport(): void;
  onCheckPackage(): void;
}

export function EvidenceSection({ onExport, onCheckPackage }: EvidenceSectionProps) {
  const { data, isError } = useGetStorageUsageQuery(undefined, { refetchOnMountOrArgChange: true });
  const pendingText = isError ? 'Couldn’t be measured' : 'Measuring…';
  return (
    <>
      <SectionTitle title="Your evidence" />
      <Card>
        <Notice
          tone="warning"
          icon="phone-portrait-outline"
          message="This phone holds the only copy of your photos. They aren’t in any cloud backup."
        />
        <LinkRow
          icon="share-outline"
          title="Export a rental"
          subtitle="The full package is your backup"
          onPress={onExport}
        />
        <Divider />
        <LinkRow
          icon="archive-outline"
          title="Check or restore a package"
          subtitle="Open a ZIP that Scuffproof exported"
          onPress={onCheckPackage}
        />
        <Divider />
        <ListRow
          icon="server-outline"
          title="Storage used"
          subtitle={data ? formatByteLength(data.byteLength) : pendingText}
        />
      </Card>
    </>
  );
}
