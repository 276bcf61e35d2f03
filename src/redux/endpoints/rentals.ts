import type { RentalFieldsInput } from '../../domain/rentalFields';
import type { RentalRecord, RentalSummary } from '../../domain/types';
import { createRental } from '../../services/rentals/createRental';
import { deleteRental } from '../../services/rentals/deleteRental';
import { getRentalRecord } from '../../services/rentals/getRentalRecord';
import { listRentals } from '../../services/rentals/listRentals';
import { updateRental, type UpdateRentalInput } from '../../services/rentals/updateRental';
import { api, callService, getInputRentalTags } from '../api';

export const rentalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRentals: build.query<RentalSummary[], { limit?: number } | void>({
      queryFn: callService(listRentals),
      providesTags: ['RentalList'],
    }),
    getRentalRecord: build.query<RentalRecord, string>({
      queryFn: callService(getRentalRecord),
      providesTags: (_result, _error, rentalId) => [{ type: 'Rental', id: rentalId }],
    }),
    createRental: build.mutation<{ rentalId: string }, RentalFieldsInput>({
      queryFn: callService(createRental),
      invalidatesTags: ['RentalList'],
    }),
    updateRental: build.mutation<void, UpdateRentalInput>({
      queryFn: callService(updateRental),
      invalidatesTags: getInputRentalTags,
    }),
    deleteRental: build.mutation<void, { rentalId: string }>({
      queryFn: callService(deleteRental),
      invalidatesTags: getInputRentalTags,
    }),
  }),
});

export const {
  useListRentalsQuery,
  useGetRentalRecordQuery,
  useCreateRentalMutation,
  useUpdateRentalMutation,
  useDeleteRentalMutation,
} = rentalsApi;
