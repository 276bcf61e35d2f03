import { useEffect, useRef, useState } from 'react';

import type { Export } from '../../domain/types';
import { useShareExportMutation } from '../../redux/endpoints/exports';
import type { QueryError } from '../../redux/errors';
import type { ExportFileType } from '../../services/exports/exportFiles';
import type { ExportControls, ExportResult } from '../../services/exports/exportJob';
import type { ExportProgress } from '../../services/exports/exportProgress';
import { usePlatform } from '../PlatformContext';

export type ExportRunState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress }
  | { status: 'unreadable'; photoIds: string[] }
  | { status: 'failed'; error: QueryError }
  | { status: 'ready'; export: Export; fileTypes: ExportFileType[]; isMapMissing: boolean };

type StartExport = (
  controls: ExportControls,
) => Promise<{ data: ExportResult; error?: undefined } | { error: QueryError }>;

function toRunState(result: ExportResult): ExportRunState {
  switch (result.status) {
    case 'cancelled':
      return { status: 'idle' };
    case 'unreadable':
      return result;
    case 'exported': {
      const hasZip = result.export.zipByteLength !== null;
      return { ...result, status: 'ready', fileTypes: hasZip ? ['pdf', 'zip'] : ['pdf'] };
    }
  }
}

/** Runs one export at a time and opens the share sheet at its end, with `message` if given. */
export function useExportRun(startExport: StartExport, message?: string) {
  const { haptics } = usePlatform();
  const [state, setState] = useState<ExportRunState>({ status: 'idle' });
  const [shareExport, shareMutation] = useShareExportMutation();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function start(unreadablePhotoIds?: string[]) {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'running', progress: [] });
    const response = await startExport({
      unreadablePhotoIds,
      signal: controller.signal,
      onProgress: (progress) => setState({ status: 'running', progress }),
    });
    controllerRef.current = null;

    const nextState: ExportRunState =
      response.error === undefined
        ? toRunState(response.data)
        : { status: 'failed', error: response.error };
    setState(nextState);
    if (nextState.status === 'ready' && !controller.signal.aborted) {
      haptics.play('success');
      await shareExport({ exportId: nextState.export.id, fileTypes: nextState.fileTypes, message });
    }
  }

  return {
    state,
    start,
    shareError: shareMutation.error,
    share: (exportId: string, fileTypes: ExportFileType[]) =>
      shareExport({ exportId, fileTypes, message }),
    showEarlierExport: (rentalExport: Export, fileTypes: ExportFileType[]) =>
      setState({ status: 'ready', export: rentalExport, fileTypes, isMapMissing: false }),
    /** Cancels a running export, whose sheet then closes once its files are removed. */
    close() {
      shareMutation.reset();
      if (controllerRef.current) {
        controllerRef.current.abort();
      } else {
        setState({ status: 'idle' });
      }
    },
  };
}

export type ExportRun = ReturnType<typeof useExportRun>;
