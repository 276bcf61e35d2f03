import { ExportRunSheet } from './ExportRunSheet';
import type { ExportFlow } from './useExportFlow';

export function ExportSheets({ flow }: { flow: ExportFlow }) {
  return <ExportRunSheet record={flow.record} run={flow.run} />;
}
