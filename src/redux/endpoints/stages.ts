import { finishPhotoSet, type FinishPhotoSetInput } from '../../services/stages/finishPhotoSet';
import { skipSlot, type SkipSlotInput } from '../../services/stages/skipSlot';
import {
  updateStageDetails,
  type UpdateStageDetailsInput,
} from '../../services/stages/updateStageDetails';
import { api, callService, getInputRentalTags } from '../api';

const stagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateStageDetails: build.mutation<void, UpdateStageDetailsInput>({
      queryFn: callService(updateStageDetails),
      invalidatesTags: getInputRentalTags,
    }),
    skipSlot: build.mutation<void, SkipSlotInput>({
      queryFn: callService(skipSlot),
      invalidatesTags: getInputRentalTags,
    }),
    finishPhotoSet: build.mutation<{ photoSetId: string }, FinishPhotoSetInput>({
      queryFn: callService(finishPhotoSet),
      invalidatesTags: getInputRentalTags,
    }),
  }),
});

export const { useUpdateStageDetailsMutation, useSkipSlotMutation, useFinishPhotoSetMutation } =
  stagesApi;
