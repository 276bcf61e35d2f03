import { finishPhotoSet, type FinishPhotoSetInput } from '../../services/stages/finishPhotoSet';
import { skipSlot, type SkipSlotInput } from '../../services/stages/skipSlot';
import {
  updateStageDetails,
  type UpdateStageDetailsInput,
} from '../../services/stages/updateStageDetails';
import { api, callService, getRentalTags } from '../api';

export const stagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateStageDetails: build.mutation<void, UpdateStageDetailsInput>({
      queryFn: callService(updateStageDetails),
      invalidatesTags: (_result, _error, { rentalId }) => getRentalTags(rentalId),
    }),
    skipSlot: build.mutation<void, SkipSlotInput>({
      queryFn: callService(skipSlot),
      invalidatesTags: (_result, _error, { rentalId }) => getRentalTags(rentalId),
    }),
    finishPhotoSet: build.mutation<{ photoSetId: string }, FinishPhotoSetInput>({
      queryFn: callService(finishPhotoSet),
      invalidatesTags: (_result, _error, { rentalId }) => getRentalTags(rentalId),
    }),
  }),
});

export const { useUpdateStageDetailsMutation, useSkipSlotMutation, useFinishPhotoSetMutation } =
  stagesApi;
