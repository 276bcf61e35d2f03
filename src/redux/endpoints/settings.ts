import type { Settings } from '../../domain/types';
import { getSettings } from '../../services/settings/getSettings';
import { updateSettings } from '../../services/settings/updateSettings';
import { getStorageStatus, type StorageStatus } from '../../services/storage/getStorageStatus';
import { getStorageUsage } from '../../services/storage/getStorageUsage';
import { api, callService } from '../api';

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      queryFn: callService(getSettings),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<Settings, Partial<Settings>>({
      queryFn: callService(updateSettings),
      invalidatesTags: ['Settings'],
    }),
    // Other apps change the free space too, so neither result outlives its screen.
    getStorageStatus: build.query<StorageStatus, void>({
      queryFn: callService(getStorageStatus),
      keepUnusedDataFor: 0,
    }),
    getStorageUsage: build.query<{ byteLength: number }, void>({
      queryFn: callService(getStorageUsage),
      providesTags: ['RentalList'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetSettingsQuery,
  useUpdateSettingsMutation,
  useGetStorageStatusQuery,
  useGetStorageUsageQuery,
} = settingsApi;
