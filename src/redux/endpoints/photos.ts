import type { PhotoDestination } from '../../domain/photoTarget';
import type { Photo } from '../../domain/types';
import { deletePhoto } from '../../services/photos/deletePhoto';
import { discardTemporaryPhoto } from '../../services/photos/discardTemporaryPhoto';
import { getPhotoUri, type GetPhotoUriInput } from '../../services/photos/getPhotoUri';
import { importPhoto } from '../../services/photos/importPhoto';
import type { PhotoReference } from '../../services/photos/photoRules';
import { savePhoto, type SavePhotoInput } from '../../services/photos/savePhoto';
import {
  setDamageMarkListed,
  type SetDamageMarkListedInput,
} from '../../services/photos/setDamageMarkListed';
import { undoReplacement } from '../../services/photos/undoReplacement';
import { updatePhotoNote, type UpdatePhotoNoteInput } from '../../services/photos/updatePhotoNote';
import { api, callService, getInputRentalTags, getRentalTags } from '../api';

const photosApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPhotoUri: build.query<{ uri: string | null }, GetPhotoUriInput>({
      queryFn: callService(getPhotoUri),
      providesTags: (_result, _error, { photoId }) => [{ type: 'PhotoFile', id: photoId }],
    }),
    savePhoto: build.mutation<Photo, SavePhotoInput>({
      queryFn: callService(savePhoto),
      invalidatesTags: getInputRentalTags,
    }),
    importPhoto: build.mutation<Photo | null, PhotoDestination>({
      queryFn: callService(importPhoto),
      invalidatesTags: getInputRentalTags,
    }),
    discardTemporaryPhoto: build.mutation<void, { temporaryPath: string }>({
      queryFn: callService(discardTemporaryPhoto),
    }),
    undoReplacement: build.mutation<void, PhotoReference>({
      queryFn: callService(undoReplacement),
      invalidatesTags: getInputRentalTags,
    }),
    deletePhoto: build.mutation<void, PhotoReference>({
      queryFn: callService(deletePhoto),
      invalidatesTags: (_result, _error, { rentalId, photoId }) => [
        ...getRentalTags(rentalId),
        { type: 'PhotoFile', id: photoId },
      ],
    }),
    updatePhotoNote: build.mutation<void, UpdatePhotoNoteInput>({
      queryFn: callService(updatePhotoNote),
      invalidatesTags: getInputRentalTags,
    }),
    setDamageMarkListed: build.mutation<void, SetDamageMarkListedInput>({
      queryFn: callService(setDamageMarkListed),
      invalidatesTags: getInputRentalTags,
    }),
  }),
});

export const {
  useGetPhotoUriQuery,
  useSavePhotoMutation,
  useImportPhotoMutation,
  useDiscardTemporaryPhotoMutation,
  useUndoReplacementMutation,
  useDeletePhotoMutation,
  useUpdatePhotoNoteMutation,
  useSetDamageMarkListedMutation,
} = photosApi;
