import { exportClaim, type ExportClaimInput } from '../../services/exports/exportClaim';
import type { ExportFileType } from '../../services/exports/exportFiles';
import type { ExportResult } from '../../services/exports/exportJob';
import { exportRental, type ExportRentalInput } from '../../services/exports/exportRental';
import {
  getCachedExportFiles,
  shareExport,
  type ShareExportInput,
  shareMessage,
} from '../../services/exports/shareExport';
import { api, callService, getRentalTags } from '../api';

// A mutation's argument is never stored, so an export's can hold its signal and progress callback.
export const {
  useExportRentalMutation,
  useExportClaimMutation,
  useShareExportMutation,
  useShareMessageMutation,
  useGetCachedExportFilesQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    exportRental: build.mutation<ExportResult, ExportRentalInput>({
      queryFn: callService(exportRental),
      invalidatesTags: (_result, _error, { rentalId }) => getRentalTags(rentalId),
    }),
    exportClaim: build.mutation<ExportResult, ExportClaimInput>({
      queryFn: callService(exportClaim),
      invalidatesTags: (_result, _error, { rentalId }) => getRentalTags(rentalId),
    }),
    shareExport: build.mutation<void, ShareExportInput>({ queryFn: callService(shareExport) }),
    shareMessage: build.mutation<void, { title: string; message: string }>({
      queryFn: callService(shareMessage),
    }),
    getCachedExportFiles: build.query<Record<string, ExportFileType[]>, string>({
      queryFn: callService(getCachedExportFiles),
      // Exporting any rental can remove this one's ZIP, which the list's tag covers.
      providesTags: (_result, _error, rentalId) => getRentalTags(rentalId),
    }),
  }),
});
