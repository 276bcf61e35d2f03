import { formatByteLength, joinLabels } from '../../domain/format';
import type { Export } from '../../domain/types';
import type { ExportFileType } from '../../services/exports/exportFiles';
import { Icon, type IconName, ListRow, Notice, TouchableCard } from '../ui';

const FILE_DETAILS: Record<ExportFileType, { icon: IconName; title: string; purpose: string }> = {
  pdf: { icon: 'document-text-outline', title: 'PDF report', purpose: 'To read or print' },
  zip: { icon: 'archive-outline', title: 'ZIP package', purpose: 'To verify and keep' },
};

interface ExportFileListProps {
  rentalExport: Export;
  /** The files that are still on the phone. */
  fileTypes: ExportFileType[];
  onShare(fileType: ExportFileType): void;
}

export function ExportFileList({ rentalExport, fileTypes, onShare }: ExportFileListProps) {
  const byteLengths = { pdf: rentalExport.pdfByteLength, zip: rentalExport.zipByteLength ?? 0 };
  const isZipRemoved = rentalExport.zipByteLength !== null && !fileTypes.includes('zip');
  return (
    <>
      {fileTypes.map((fileType) => {
        const { icon, title, purpose } = FILE_DETAILS[fileType];
        const size = formatByteLength(byteLengths[fileType]);
        return (
          <TouchableCard
            key={fileType}
            aria-label={`Share ${title}, ${size}`}
            onPress={() => onShare(fileType)}
          >
            <ListRow
              icon={icon}
              title={title}
              subtitle={joinLabels(size, purpose)}
              trailing={<Icon name="share-outline" size="large" />}
            />
          </TouchableCard>
        );
      })}
      {isZipRemoved && (
        <Notice
          tone="info"
          message="To save space, only the newest ZIP stays on this phone. Exporting again is free."
        />
      )}
    </>
  );
}
