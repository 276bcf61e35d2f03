import type { QualityIssue } from '../../domain/photoQuality';
import type { Photo } from '../../domain/types';
import { checkPhotoQuality } from '../../services/quality/checkPhotoQuality';
import { api, callService } from '../api';

const qualityApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because each photo is checked once and the result needs no cache.
    checkPhotoQuality: build.mutation<QualityIssue | null, Pick<Photo, 'filePath' | 'slotKey'>>({
      queryFn: callService(checkPhotoQuality),
    }),
  }),
});

export const { useCheckPhotoQualityMutation } = qualityApi;
