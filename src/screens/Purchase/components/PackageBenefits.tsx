import { Card, ListRow, SectionTitle } from '../../../components/ui';

export function PackageBenefits() {
  return (
    <>
      <SectionTitle title="In the full package" />
      <Card>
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
