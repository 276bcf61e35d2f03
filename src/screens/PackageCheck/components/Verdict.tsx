import { usePlatform } from '../../../components/PlatformContext';
import { Card, Divider, IconDisc, ListRow, Stack, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatCount, formatInstant, joinLabels } from '../../../domain/format';
import type { PackageSummary } from '../../../services/packages/types';
import { styles } from '../styles';
import type { PackageCheckState } from '../usePackageCheckScreen';

type ResultState = Extract<PackageCheckState, { check: unknown }>;

function describeVerdict({ status, check }: ResultState) {
  switch (status) {
    case 'failed':
      return {
        icon: 'close-circle',
        tone: 'error',
        title: 'This package failed the check',
        message: `${formatCount(check.failures.length, 'file has', 'files have')} a problem, so it can’t be restored. If you have another copy, check that one.`,
      } as const;
    case 'restored':
      return {
        icon: 'checkmark-circle',
        tone: 'success',
        title: 'Rental restored',
        message: 'It is in your list, marked “Restored from a package”.',
      } as const;
    case 'passed':
    case 'onPhone':
      return {
        icon: 'shield-checkmark',
        tone: 'success',
        title: 'This package passed',
        message: `All ${formatCount(check.fileCount, 'file')} match their fingerprints.`,
      } as const;
  }
}

export function Verdict({ state }: { state: ResultState }) {
  const { icon, tone, title, message } = describeVerdict(state);
  const { summary } = state.check;
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card>
      <Stack role="alert" gap="md" style={styles.verdict}>
        <IconDisc icon={icon} tone={tone} isLarge />
        <Stack gap="xs" style={styles.verdictText}>
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary" isCentered>
            {message}
          </Text>
        </Stack>
      </Stack>
      {summary && (
        <>
          <Divider />
          <RentalRow summary={summary} />
        </>
      )}
    </Card>
  );
}

function RentalRow({ summary }: { summary: PackageSummary }) {
  const { clock } = usePlatform();
  const { vehicleLabel, plate, company, photoCount, exportedAt } = summary;
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(new Date(exportedAt));
  const exportDate = formatInstant(exportedAt, utcOffsetMinutes, 'date');
  const lines = [
    joinLabels(plate, company),
    joinLabels(formatCount(photoCount, 'photo'), `Exported ${exportDate}`),
  ];
  return (
    <ListRow icon="car-outline" title={vehicleLabel} subtitle={lines.filter(Boolean).join('\n')} />
  );
}
