import { exportClaim, type ExportClaimInput } from '../../services/exports/exportClaim';
import type { ExportFileType } from '../../services/exports/exportFiles';
import type { ExportResult } from '../../services/exports/exportJob';
import { exportRental, type ExportRentalInput } from '../../services/exports/exportRental';
import { getCachedExportFiles } from '../../services/exports/getCachedExportFiles';
import { shareExport, type ShareExportInput } from '../../services/exports/shareExport';
import { shareMessage } from '../../services/exports/shareMessage';
import { api, callService, getInputRentalTags, getRentalTags } from '../api';

// A mutation's argument is never stored, so an export's can hold its signal and progress callback.
const exportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    exportRental: build.mutation<ExportResult, ExportRentalInput>({
      queryFn: callService(exportRental),
      invalidatesTags: getInputRentalTags,
    }),
    exportClaim: build.mutation<ExportResult, ExportClaimInput>({
      queryFn: callService(exportClaim),
      invalidatesTags: getInputRentalTags,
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

export const {
  useExportRentalMutation,
  useExportClaimMutation,
  useShareExportMutation,
  useShareMessageMutation,
  useGetCachedExportFilesQuery,
} = exportsApi;
