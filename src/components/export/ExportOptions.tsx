import { listBackupOmissions } from '../../domain/exportSummary';
import { joinAsList } from '../../domain/format';
import { ChoiceCard, Notice, Stack } from '../ui';
import { ExportToggles } from './ExportToggles';
import type { ExportFlow } from './useExportFlow';

export function ExportOptions({ flow }: { flow: ExportFlow }) {
  const { record, kind, options, setKind } = flow;
  const backupOmissions = kind === 'fullPackage' ? listBackupOmissions(record, options) : [];
  return (
    <>
      <Stack role="radiogroup" aria-label="What to send" gap="md">
        <ChoiceCard
          icon="archive-outline"
          title="Full package"
          subtitle="PDF and ZIP with the originals"
          isSelected={kind === 'fullPackage'}
          onPress={() => setKind('fullPackage')}
        />
        <ChoiceCard
          icon="document-outline"
          title="PDF preview"
          subtitle="Free, with a watermark"
          isSelected={kind === 'pdfPreview'}
          onPress={() => setKind('pdfPreview')}
        />
      </Stack>
      <ExportToggles flow={flow} />
      {backupOmissions.length > 0 && (
        <Notice
          tone="info"
          message={`This package is not a complete backup. It leaves out ${joinAsList(backupOmissions)}.`}
        />
      )}
    </>
  );
}
