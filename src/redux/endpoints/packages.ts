import { checkPackage, type PackageCheck } from '../../services/packages/checkPackage';
import { discardPackage } from '../../services/packages/discardPackage';
import { type PackageFile, pickPackage } from '../../services/packages/pickPackage';
import { restorePackage } from '../../services/packages/restorePackage';
import { api, callService, getRentalTags } from '../api';

const packagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    pickPackage: build.mutation<PackageFile | null, void>({ queryFn: callService(pickPackage) }),
    checkPackage: build.mutation<PackageCheck, PackageFile>({ queryFn: callService(checkPackage) }),
    restorePackage: build.mutation<{ rentalId: string }, PackageFile>({
      queryFn: callService(restorePackage),
      invalidatesTags: (result) => (result ? getRentalTags(result.rentalId) : []),
    }),
    discardPackage: build.mutation<void, PackageFile>({ queryFn: callService(discardPackage) }),
  }),
});

export const {
  usePickPackageMutation,
  useCheckPackageMutation,
  useRestorePackageMutation,
  useDiscardPackageMutation,
} = packagesApi;
