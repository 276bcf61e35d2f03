import {
  requestTimestamp,
  type RequestTimestampInput,
} from '../../services/timestamps/requestTimestamp';
import { api, callService, getInputRentalTags } from '../api';

const timestampsApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestTimestamp: build.mutation<void, RequestTimestampInput>({
      queryFn: callService(requestTimestamp),
      invalidatesTags: getInputRentalTags,
    }),
  }),
});

export const { useRequestTimestampMutation } = timestampsApi;
