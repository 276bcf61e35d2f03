import type { Entitlement, ProductId } from '../../domain/types';
import type { StoreProduct } from '../../platform/billing';
import { type BuyOutcome, buyProduct } from '../../services/purchases/buyProduct';
import { getEntitlement } from '../../services/purchases/getEntitlement';
import { listProducts } from '../../services/purchases/listProducts';
import { restoreLifetime, type RestoreOutcome } from '../../services/purchases/restoreLifetime';
import { unlockRental } from '../../services/purchases/unlockRental';
import { api, callService, ENTITLEMENT_TAGS } from '../api';

const purchasesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEntitlement: build.query<Entitlement, void>({
      queryFn: callService(getEntitlement),
      providesTags: ['Entitlement'],
    }),
    listProducts: build.query<StoreProduct[], void>({ queryFn: callService(listProducts) }),
    buyProduct: build.mutation<BuyOutcome, ProductId>({
      queryFn: callService(buyProduct),
      invalidatesTags: ENTITLEMENT_TAGS,
    }),
    restoreLifetime: build.mutation<RestoreOutcome, void>({
      queryFn: callService(restoreLifetime),
      invalidatesTags: ENTITLEMENT_TAGS,
    }),
    unlockRental: build.mutation<void, { rentalId: string }>({
      queryFn: callService(unlockRental),
      invalidatesTags: ENTITLEMENT_TAGS,
    }),
  }),
});

export const {
  useGetEntitlementQuery,
  useListProductsQuery,
  useBuyProductMutation,
  useRestoreLifetimeMutation,
  useUnlockRentalMutation,
} = purchasesApi;
