import {
  requestTimestamp,
  type RequestTimestampInput,
} from '../../services/timestamps/requestTimestamp';
import { api, callService, getRentalTags } from '../api';

export const { useRequestTimestampMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestTimestamp: build.mutation<void, RequestTimestampInput>({
      queryFn: callService(requestTimestamp),
      invalidatesTags: (_result, _error, { rentalId }) => getRentalTags(rentalId),
    }),
  }),
});
