import { useDisplayLayout } from '../../../components/layout';
import { Card, ListRow, SectionTitle } from '../../../components/ui';
import { FramedCarIllustration } from '../../../components/vehicle/FramedCarIllustration';

export function PackageBenefits() {
  const { hasTallPanes } = useDisplayLayout();
  return (
    <>
      <SectionTitle title="In the full package" />
      <Card>
        {hasTallPanes && <FramedCarIllustration />}
        <ListRow
          icon="document-text-outline"
          title="The report"
          subtitle="No watermark, small enough to email"
        />
        <ListRow
          icon="images-outline"
          title="Every original"
          subtitle="With fingerprints anyone can check"
        />
        <ListRow
          icon="archive-outline"
          title="A backup"
          subtitle="Restore the rental on any phone"
        />
      </Card>
    </>
  );
}
