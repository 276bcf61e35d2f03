import { formatCount, formatInstant } from '../../domain/format';
import { EXPORT_KIND_LABELS } from '../../domain/labels';
import type { RentalRecord } from '../../domain/types';
import { Button, ErrorNotice, Notice, Sheet, type SheetProps } from '../ui';
import { ExportFileList } from './ExportFileList';
import { ExportSteps } from './ExportSteps';
import { UnreadablePhotoList } from './UnreadablePhotoList';
import type { ExportRun, ExportRunState } from './useExportRun';

interface ExportRunSheetProps {
  record: RentalRecord;
  run: ExportRun;
}

type SheetContent = Omit<SheetProps, 'onClose'>;

function getReadyContent(
  run: ExportRun,
  { export: rentalExport, fileTypes, isMapMissing }: ExportRunState & { status: 'ready' },
): SheetContent {
  const time = formatInstant(rentalExport.at, rentalExport.utcOffsetMinutes, 'dateTime');
  return {
    title: `${EXPORT_KIND_LABELS[rentalExport.kind]} ready`,
    message: `Exported ${time}`,
    children: (
      <>
        <ExportFileList
          rentalExport={rentalExport}
          fileTypes={fileTypes}
          onShare={(fileType) => run.share(rentalExport.id, [fileType])}
        />
        {isMapMissing && (
          <Notice
            tone="warning"
            message="The map couldn’t be loaded, so the report lists the coordinates without it."
          />
        )}
        <ErrorNotice error={run.shareError} />
      </>
    ),
    footer: (
      <>
        {fileTypes.length > 1 && (
          <Button
            label="Share both"
            icon="share-outline"
            onPress={() => run.share(rentalExport.id, fileTypes)}
          />
        )}
        <Button label="Done" variant="secondary" onPress={run.close} />
      </>
    ),
  };
}

function getContent({ record, run }: ExportRunSheetProps): SheetContent | null {
  const { state } = run;
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={run.close} />;
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return {
        title: 'Exporting',
        message: 'Keep Scuffproof open until this finishes.',
        children: <ExportSteps progress={state.progress} />,
        footer: cancelButton,
      };
    case 'unreadable':
      return {
        title: `${formatCount(state.photoIds.length, 'photo')} can’t be exported`,
        message:
          'The original is missing from this phone or no longer matches its fingerprint. You ' +
          'can export the rest, and the report will say what is left out.',
        children: <UnreadablePhotoList record={record} photoIds={state.photoIds} />,
        footer: (
          <>
            <Button label="Export the rest" onPress={() => run.start(state.photoIds)} />
            {cancelButton}
          </>
        ),
      };
    case 'failed':
      return {
        title: 'The export didn’t finish',
        message: 'Nothing was shared, and your photos are unchanged.',
        children: <ErrorNotice error={state.error} />,
        footer: (
          <>
            <Button label="Try again" icon="refresh" onPress={() => run.start()} />
            {cancelButton}
          </>
        ),
      };
    case 'ready':
      return getReadyContent(run, state);
  }
}

/** One sheet serves every state, so that it does not slide in again between them. */
export function ExportRunSheet(props: ExportRunSheetProps) {
  const content = getContent(props);
  return content && <Sheet {...content} onClose={props.run.close} />;
}
