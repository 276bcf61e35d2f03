import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type Failure, toFailure } from '../domain/errors/AppError';
import type { ServiceContext } from '../services/context';

/** The endpoint files inject their endpoints into this API. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['Rental', 'RentalList', 'PhotoFile', 'Entitlement', 'Settings'],
  endpoints: () => ({}),
});

/** The tags to invalidate after a purchase. Lifetime access unlocks every rental. */
export const ENTITLEMENT_TAGS = ['Entitlement', 'Rental', 'RentalList'] as const;

/** The tags to invalidate after any change to the rental with `rentalId`. */
export function getRentalTags(rentalId: string) {
  return [{ type: 'Rental', id: rentalId }, 'RentalList'] as const;
}

/** The `invalidatesTags` of a mutation that changes the rental named by its input. */
export function getInputRentalTags(_result: unknown, _error: unknown, input: { rentalId: string }) {
  return getRentalTags(input.rentalId);
}

/** Adapts a service function to `queryFn`. The store's extra argument is the service context. */
export function callService<Argument, Result>(
  service: (context: ServiceContext, argument: Argument) => Promise<Result>,
) {
  return async (argument: Argument, { extra }: { extra: unknown }) => {
    try {
      // RTK Query reports `data: undefined` as an error in `queryFn`.
      const data = ((await service(extra as ServiceContext, argument)) ?? null) as Result;
      return { data };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
