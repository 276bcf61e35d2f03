import { Fragment } from 'react';

import {
  Card,
  Divider,
  type IconName,
  LinkRow,
  ListRow,
  SectionTitle,
} from '../../../components/ui';
import { formatByteLength, formatInstant, joinLabels } from '../../../domain/format';
import { EXPORT_KIND_LABELS } from '../../../domain/labels';
import type { Export, ExportKind, RentalRecord } from '../../../domain/types';
import { useGetCachedExportFilesQuery } from '../../../redux/endpoints/exports';
import type { ExportFileType } from '../../../services/exports/exportFiles';

const KIND_ICONS: Record<ExportKind, IconName> = {
  fullPackage: 'archive-outline',
  pdfPreview: 'document-outline',
  claimReport: 'chatbox-ellipses-outline',
};

interface EarlierExportsProps {
  record: RentalRecord;
  onOpen(rentalExport: Export, fileTypes: ExportFileType[]): void;
}

interface ExportRowProps extends Pick<EarlierExportsProps, 'onOpen'> {
  rentalExport: Export;
  /** Undefined while loading. */
  fileTypes: ExportFileType[] | undefined;
}

function ExportRow({ rentalExport, fileTypes, onOpen }: ExportRowProps) {
  const { kind, at, utcOffsetMinutes, pdfByteLength, zipByteLength } = rentalExport;
  const time = formatInstant(at, utcOffsetMinutes, 'dateTime');
  const sizes = joinLabels(
    `PDF ${formatByteLength(pdfByteLength)}`,
    zipByteLength !== null && `ZIP ${formatByteLength(zipByteLength)}`,
  );
  const row = {
    icon: KIND_ICONS[kind],
    title: EXPORT_KIND_LABELS[kind],
    subtitle: `${time}\n${fileTypes?.length === 0 ? 'Files no longer on this phone' : sizes}`,
  };
  return fileTypes?.length ? (
    <LinkRow {...row} onPress={() => onOpen(rentalExport, fileTypes)} />
  ) : (
    <ListRow {...row} />
  );
}

export function EarlierExports({ record, onOpen }: EarlierExportsProps) {
  const { data: cachedFiles } = useGetCachedExportFilesQuery(record.rental.id, {
    refetchOnMountOrArgChange: true,
  });
  if (record.exports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Earlier exports" />
      <Card>
        {record.exports.map((rentalExport, index) => (
          <Fragment key={rentalExport.id}>
            {index > 0 && <Divider />}
            <ExportRow
              rentalExport={rentalExport}
              fileTypes={cachedFiles?.[rentalExport.id]}
              onOpen={onOpen}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
